import { z } from 'zod';
import {
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  expectedAmountSchema,
  idSchema,
} from '../../../http/schemas.js';
import { payerBalanceSchema, payerInstallmentSchema } from '../payers/payerSchemas.js';
import {
  correctionKindSchema,
  deferIfLockedSchema,
  paymentMethodSchema,
  paymentSchema,
} from '../payments/paymentSchemas.js';

const correctionSchema = z
  .object({
    id: z.string(),
    kind: correctionKindSchema,
    reopensDebt: z.boolean(),
    amount: z.string(),
    method: paymentMethodSchema,
    /** The day whose revenue it lowers: a void's is the receipt's own, unless that day is locked. */
    effectiveOn: z.string(),
    recordedOn: z.string(),
    // The fields below are null for students and guardians.
    reason: z.string().nullable(),
    recordedByName: z.string().nullable(),
  })
  .meta({ id: 'Correction' });

export const receiptSchema = z
  .object({
    id: z.string(),
    number: z.number(),
    payerId: z.string(),
    payerName: z.string(),
    currency: z.string(),
    amount: z.string(),
    method: paymentMethodSchema,
    receivedOn: z.string(),
    /** The day on which the money arrived, when that day was locked. */
    paidOn: z.string().nullable(),
    at: z.date(),
    status: z
      .enum(['valid', 'voided', 'partly_refunded', 'refunded', 'partly_reversed', 'reversed'])
      .meta({ id: 'ReceiptStatus' }),
    /** `amount` less the corrections. */
    remainingAmount: z.string(),
    /** The part of remainingAmount that no installment has taken. */
    creditAmount: z.string(),
    /** The part of remainingAmount that pays installments which were not selected. */
    excessAmount: z.string(),
    /** The positive payments. Each one's remainingAmount shows what was taken back. */
    payments: z.array(paymentSchema),
    corrections: z.array(correctionSchema),
    /** What the caller may do to the receipt now. */
    allowedCorrections: z.array(correctionKindSchema),
    // The fields below are null for students and guardians.
    externalRef: z.string().nullable(),
    recordedByName: z.string().nullable(),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.infer<typeof receiptSchema>;

export const previewReceiptSchema = z.object({
  payerId: idSchema,
  /** Defaults to what the selected installments owe. */
  amount: amountSchema.optional(),
  /** Defaults to today. */
  receivedOn: dateSchema.optional(),
  /** The date of the payment notice that the receipt would confirm. */
  reportedOn: dateSchema.optional(),
  /** The payer's installments that the amount settles first. Defaults to those due by receivedOn. */
  installmentIds: z.array(idSchema).max(1000).optional(),
});
export type PreviewReceiptInput = z.infer<typeof previewReceiptSchema>;

export const recordReceiptSchema = previewReceiptSchema.omit({ reportedOn: true }).extend({
  amount: amountSchema,
  method: paymentMethodSchema,
  externalRef: createOptionalTextSchema(200),
  deferIfLocked: deferIfLockedSchema,
  /** Compared with what the selected installments owe, which is the preview's amountDue. */
  expectedAmount: expectedAmountSchema,
});
export type RecordReceiptInput = z.infer<typeof recordReceiptSchema>;

export const receiptPreviewSchema = z
  .object({
    payerName: z.string(),
    currency: z.string(),
    today: z.string(),
    amount: z.string(),
    /** Every outstanding installment of the payer, oldest first, as of receivedOn. */
    installments: z.array(
      z.object({
        ...payerInstallmentSchema.shape,
        isSelected: z.boolean(),
        /** The part of `amount` that goes to this installment. */
        appliedAmount: z.string(),
      }),
    ),
    // The totals of the selected installments.
    unpaidAmount: z.string(),
    lateFee: z.string(),
    amountDue: z.string(),
    /** What the selected installments still owe afterwards. */
    remainingAmount: z.string(),
    waivedLateFee: z.string(),
    excessAmount: z.string(),
    creditAmount: z.string(),
    /** True when the amount or the date lowers a fee and the caller may not lower a debt. */
    requiresAdmin: z.boolean(),
  })
  .meta({ id: 'ReceiptPreview' });
export type ReceiptPreview = z.infer<typeof receiptPreviewSchema>;

export const correctionReasonSchema = z.object({ reason: createTextSchema(300) });

export const refundSchema = correctionReasonSchema.extend({
  amount: amountSchema,
  /** True for money paid by mistake. By default the charge is forgiven. */
  reopensDebt: z.boolean().optional(),
  /** How the money is returned. Defaults to the receipt's method. */
  method: paymentMethodSchema.optional(),
});

/** `amount` and `reopensDebt` apply to a refund only, whose amount defaults to the receipt's remainder. */
export const previewCorrectionSchema = refundSchema
  .pick({ amount: true, reopensDebt: true })
  .partial()
  .extend({ kind: correctionKindSchema });
export type CorrectionInput = z.infer<typeof previewCorrectionSchema> & Partial<z.infer<typeof refundSchema>>;

export const correctionPreviewSchema = z
  .object({
    currency: z.string(),
    /** By how much the revenue of effectiveOn falls. */
    amount: z.string(),
    effectiveOn: z.string(),
    reopensDebt: z.boolean(),
    /** The part of `amount` that comes from the receipt's unspent credit. */
    creditAmount: z.string(),
    /** The rest of `amount`, by the payment that it is taken from. */
    payments: z.array(
      paymentSchema.pick({
        id: true,
        installmentId: true,
        installmentNumber: true,
        installmentCount: true,
        invoiceId: true,
        studentName: true,
        description: true,
        dueDate: true,
        amount: true,
      }),
    ),
    /** The principal that is owed again, or that is forgiven. */
    reopenedAmount: z.string(),
    forgivenAmount: z.string(),
    /** The payer's balance afterwards, with any other credit applied. */
    balance: payerBalanceSchema,
  })
  .meta({ id: 'CorrectionPreview' });
export type CorrectionPreview = z.infer<typeof correctionPreviewSchema>;
