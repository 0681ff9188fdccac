import { z } from 'zod';
import { amountSchema, createTextSchema } from '../../../http/schemas.js';
import { payerBalanceSchema } from '../payers/payerSchemas.js';

export const adjustmentSchema = z
  .object({
    id: z.string(),
    installmentId: z.string(),
    installmentNumber: z.number(),
    /** `refund` is the charge that a refund forgave. `settlement` comes from a leaving, a pause or a transfer. */
    kind: z.enum(['discount', 'write_off', 'refund', 'settlement', 'undo']).meta({ id: 'AdjustmentKind' }),
    /** Taken off the installment. Negative for an `undo`. */
    amount: z.string(),
    allowedActions: z.array(z.enum(['undo'])),
    adjustedOn: z.string(),
    at: z.date(),
    // The fields below are null for students and guardians.
    reason: z.string().nullable(),
    recordedByName: z.string().nullable(),
  })
  .meta({ id: 'Adjustment' });
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const previewAdjustmentSchema = z.object({
  /** Taken off the installment. */
  amount: amountSchema,
});

export const createAdjustmentSchema = previewAdjustmentSchema.extend({
  reason: createTextSchema(300),
  /** Defaults to `discount`. */
  kind: z.enum(['discount', 'write_off']).optional(),
});
export type CreateAdjustmentInput = z.infer<typeof createAdjustmentSchema>;
export type AdjustmentInput = z.infer<typeof previewAdjustmentSchema> & Partial<CreateAdjustmentInput>;

export const adjustmentPreviewSchema = z
  .object({
    currency: z.string(),
    // The installment and its invoice afterwards.
    installmentAmount: z.string(),
    installmentAmountDue: z.string(),
    invoiceTotal: z.string(),
    invoiceAmountDue: z.string(),
    /** What was paid above the new amount. It settles other installments of whoever paid it, or stays as credit. */
    creditAmount: z.string(),
    /** The balance of the invoice's payer afterwards. */
    balance: payerBalanceSchema,
  })
  .meta({ id: 'AdjustmentPreview' });
export type AdjustmentPreview = z.infer<typeof adjustmentPreviewSchema>;
