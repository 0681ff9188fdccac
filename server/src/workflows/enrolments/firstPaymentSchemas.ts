import { z } from 'zod';
import { expectedAmountSchema } from '../../http/schemas.js';
import { paymentMethodSchema } from '../../modules/finance/index.js';
import { createdEnrolmentSchema, createEnrolmentSchema } from './schemas.js';

/** Takes the first payment as one receipt. Nothing is recorded when nothing is due. */
export const firstPaymentInputSchema = z.object({
  method: paymentMethodSchema,
  /** Compared with the preview's `amountDue`. */
  expectedAmount: expectedAmountSchema,
});
export type FirstPaymentInput = z.infer<typeof firstPaymentInputSchema>;

/** The first installment of each invoice that enrolling issues. */
export const firstPaymentSchema = z
  .object({
    tuitionAmount: z.string(),
    feeAmount: z.string(),
    materialAmount: z.string(),
    /** What the payer's credit covers of the three amounts above. */
    creditAmount: z.string(),
    amountDue: z.string(),
  })
  .meta({ id: 'FirstPayment' });
export type FirstPayment = z.infer<typeof firstPaymentSchema>;

export const paidEnrolmentInputSchema = createEnrolmentSchema.extend({
  firstPayment: firstPaymentInputSchema.optional(),
});
export type PaidEnrolmentInput = z.infer<typeof paidEnrolmentInputSchema>;

export const paidEnrolmentSchema = z
  .object({ ...createdEnrolmentSchema.shape, receiptId: z.string().nullable() })
  .meta({ id: 'CreatedEnrolment' });
export type PaidEnrolment = z.infer<typeof paidEnrolmentSchema>;
