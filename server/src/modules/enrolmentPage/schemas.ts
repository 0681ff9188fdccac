import { z } from 'zod';
import { createOptionalTextSchema } from '../../http/schemas.js';
import { languageSchema } from '../../values/language.js';

export const MAX_FIELD_LENGTH = 200;
export const LEARNER_FIELDSET_COUNT = 4;

export const enrolmentPageSchema = z
  .object({
    isEnabled: z.boolean(),
    url: z.string(),
    /** The classes that the page lists now. */
    classCount: z.number(),
  })
  .meta({ id: 'EnrolmentPage' });
export type EnrolmentPage = z.infer<typeof enrolmentPageSchema>;

export const updateEnrolmentPageSchema = enrolmentPageSchema.pick({ isEnabled: true });

export const pageQuerySchema = z.object({
  /** Defaults to the browser's. */
  language: languageSchema.optional(),
  /** Shows the confirmation. */
  sent: z.literal('true').optional(),
});

const fieldSchema = createOptionalTextSchema(MAX_FIELD_LENGTH);
const repeatedFieldSchema = z
  .union([z.array(fieldSchema).max(LEARNER_FIELDSET_COUNT), fieldSchema.transform((value) => [value])])
  .optional();

/** The form as it was typed. `validateForm` checks it, so that a mistake is shown beside its field. */
export const formValuesSchema = z.object({
  name: fieldSchema,
  phone: fieldSchema,
  consent: fieldSchema,
  // One element for each learner's fieldset.
  learnerName: repeatedFieldSchema,
  learnerAge: repeatedFieldSchema,
  learnerClassId: repeatedFieldSchema,
});
export type FormValues = z.infer<typeof formValuesSchema>;
