import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

/** A trial has `leadId`. A make-up has `studentId` and `missedLessonId`. */
export const bookGuestSchema = z.object({
  leadId: idSchema.optional(),
  /** Defaults to the lead's first learner who is not a student. A lead without learners becomes its own. */
  learnerId: idSchema.optional(),
  studentId: idSchema.optional(),
  missedLessonId: idSchema.optional(),
});
export type BookGuestInput = z.infer<typeof bookGuestSchema>;
