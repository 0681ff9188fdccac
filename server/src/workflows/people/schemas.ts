import { z } from 'zod';
import { documentSchema } from '../../modules/documents/index.js';
import { familySchema } from '../../modules/people/index.js';

export const deletionPreviewSchema = z.object({ isDeletable: z.boolean() });
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const studentOverviewSchema = familySchema
  .extend({
    studentName: z.string(),
    /** What is overdue or due today, with late fees. `payerId` owes the oldest installment. */
    amountDue: z.object({ amount: z.string(), oldestDueDate: z.string(), payerId: z.string() }).nullable(),
    unacceptedContracts: z.array(documentSchema),
  })
  .meta({ id: 'StudentOverview' });
export type StudentOverview = z.infer<typeof studentOverviewSchema>;
