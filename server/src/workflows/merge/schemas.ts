import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const mergeSchema = z.object({
  /** The record that disappears. */
  duplicateId: idSchema,
});

export const movedKindSchema = z.enum([
  'enrolments',
  'marks',
  'scores',
  'invoices',
  'receipts',
  'books',
  'documents',
  'classes',
  'lessons',
  'guardians',
  'logins',
  'leads',
  'messages',
  'tasks',
]);
export type MovedKind = z.infer<typeof movedKindSchema>;

const discardedValueSchema = z.object({
  field: z.enum(['name', 'docId', 'birthDate', 'phone', 'email', 'address', 'login']),
  keptValue: z.string(),
  discardedValue: z.string(),
});
export type DiscardedValue = z.infer<typeof discardedValueSchema>;

const collisionSchema = z.object({
  kind: z.enum(['enrolment', 'settlement', 'tuition', 'pauses', 'marks', 'scores', 'guardian']),
  /** The class or the guardian. */
  name: z.string(),
  count: z.number(),
});
export type Collision = z.infer<typeof collisionSchema>;

const mergedRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.date(),
});

export const mergePreviewSchema = z
  .object({
    kept: mergedRecordSchema,
    duplicate: mergedRecordSchema,
    moved: z.array(z.object({ kind: movedKindSchema, count: z.number() })),
    /** The fields in which the two records differ. */
    discardedValues: z.array(discardedValueSchema),
    /** What both records have. */
    collisions: z.array(collisionSchema),
    /** What is unpaid on the merged student's invoices. Null for a teacher or a lead. */
    unpaidAmount: z.string().nullable(),
  })
  .meta({ id: 'MergePreview' });
export type MergePreview = z.infer<typeof mergePreviewSchema>;
