import { z } from 'zod';
import { idSchema } from '../../../http/schemas.js';

export const classIssueQuerySchema = z.object({ classId: idSchema });

export const classIssueInputSchema = classIssueQuerySchema.extend({
  /** Receives the copies that the stock lacks. Without it, a shortage answers 409 `not_enough_copies`. */
  addsMissingCopies: z.boolean().default(false),
});
export type ClassIssueInput = z.infer<typeof classIssueInputSchema>;

export const classIssueSchema = z
  .object({
    /** The class's students who get a copy. */
    recipientCount: z.number(),
    /** Those who already hold one. */
    holderCount: z.number(),
    /** The copies that the stock lacks, after the students' own reservations. */
    missingCopyCount: z.number(),
  })
  .meta({ id: 'ClassIssue' });
export type ClassIssue = z.infer<typeof classIssueSchema>;
