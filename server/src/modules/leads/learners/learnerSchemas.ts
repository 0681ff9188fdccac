import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema } from '../../../http/schemas.js';

export const MAX_LEARNER_COUNT = 10;

export const learnerSchema = z
  .object({
    id: z.string(),
    leadId: z.string(),
    name: z.string(),
    age: z.number().nullable(),
    /** The placement level, in the terms of a class's `level`. */
    level: z.string().nullable(),
    /** The student that the learner became. */
    studentId: z.string().nullable(),
  })
  .meta({ id: 'LeadLearner' });
export type Learner = z.infer<typeof learnerSchema>;

export const learnerInputSchema = z.object({
  name: createTextSchema(200),
  age: z.int().min(1).max(120).nullish(),
  level: createOptionalTextSchema(60),
});
export type LearnerInput = z.infer<typeof learnerInputSchema>;

export const updateLearnerSchema = learnerInputSchema.partial();
export type UpdateLearnerInput = z.infer<typeof updateLearnerSchema>;
