import { z } from 'zod';

const mentionSchema = z
  .object({
    /** A hash of the source, the owner and the text, so an edited text gets another id. */
    id: z.string(),
    source: z.enum([
      'activity',
      'assessment',
      'class',
      'credit',
      'enrolment',
      'expense',
      'faq',
      'holiday',
      'import',
      'invoice',
      'lead',
      'lesson',
      'material',
      'message',
      'order',
      'payment',
      'person',
      'task',
    ]),
    /** The person or lead to whom the records belong. */
    ownerName: z.string().nullable(),
    /** The text, split at each occurrence of the name. */
    segments: z.array(z.object({ text: z.string(), isName: z.boolean() })),
    /** The number of the owner's records that have this text. */
    recordCount: z.number(),
  })
  .meta({ id: 'Mention' });
export type Mention = z.infer<typeof mentionSchema>;

export const anonymizationPreviewSchema = z
  .object({
    fullName: z.string(),
    pseudonym: z.string(),
    /** The guardians who are erased with a student. */
    guardianNames: z.array(z.string()),
    mentions: z.array(mentionSchema),
  })
  .meta({ id: 'AnonymizationPreview' });
export type AnonymizationPreview = z.infer<typeof anonymizationPreviewSchema>;

export const anonymizePersonSchema = z.object({
  /** The preview's mentions in which the name is replaced too. */
  mentionIds: z.array(z.string().max(32)).max(1000).optional(),
});

/** `id` changes with each deletion, merge or anonymization. The app then drops its cached data. */
export const lastErasureSchema = z.object({ id: z.string().nullable() });
