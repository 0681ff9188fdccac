import { z } from 'zod';
import { createPageSchema } from '../../../http/pagination.js';
import { expectedAmountSchema, idSchema } from '../../../http/schemas.js';

/** What one enrolment has waiting to be invoiced. */
const pendingChargeSchema = z
  .object({
    enrolmentId: z.string(),
    studentId: z.string(),
    studentName: z.string(),
    /** One per invoice. */
    descriptions: z.array(z.string()),
    amount: z.string(),
  })
  .meta({ id: 'PendingCharge' });

export const pendingChargesSchema = z
  .object({ ...createPageSchema(pendingChargeSchema).shape, invoiceCount: z.number(), total: z.string() })
  .meta({ id: 'PendingCharges' });
export type PendingCharges = z.infer<typeof pendingChargesSchema>;

export const chargeSelectionSchema = z.object({
  /** Defaults to every enrolment. */
  enrolmentId: idSchema.optional(),
  /** Compared with the selection's total. */
  expectedAmount: expectedAmountSchema,
});
export type ChargeSelection = z.infer<typeof chargeSelectionSchema>;

export const skipChargesSchema = chargeSelectionSchema.extend({ enrolmentId: idSchema });
