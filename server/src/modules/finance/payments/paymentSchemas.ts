import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import { amountSchema, createOptionalTextSchema, dateSchema, idSchema } from '../../../http/schemas.js';

export const paymentMethodSchema = z
  .enum(['cash', 'pix', 'transfer', 'card', 'online'])
  .meta({ id: 'PaymentMethod' });

export const correctionKindSchema = z.enum(['void', 'refund', 'reversal']).meta({ id: 'CorrectionKind' });

export const paymentSchema = z
  .object({
    id: z.string(),
    receiptId: z.string(),
    installmentId: z.string(),
    installmentNumber: z.number(),
    installmentCount: z.number(),
    description: z.string(),
    dueDate: z.string(),
    invoiceId: z.string(),
    invoiceNumber: z.number(),
    studentId: z.string(),
    studentName: z.string(),
    currency: z.string(),
    /** The receipt's money that went to this installment, lateFeeAmount included. Negative when taken back. */
    amount: z.string(),
    lateFeeAmount: z.string(),
    /** `amount` less the negative payments that refer to this one. */
    remainingAmount: z.string(),
    /** Whether the installment was selected, took the receipt's excess, or took its credit later. */
    source: z.enum(['selected', 'excess', 'credit']).meta({ id: 'PaymentSource' }),
    /** What made a negative payment. Null when its amount returned to credit. */
    correctionKind: z.union([correctionKindSchema, z.null()]),
    method: paymentMethodSchema,
    receivedOn: z.string(),
    /** Null on a negative payment. */
    receiptNumber: z.number().nullable(),
    reversesPaymentId: z.string().nullable(),
    /** True when remainingAmount is zero. */
    isReversed: z.boolean(),
    at: z.date(),
    // The fields below are null for students and guardians.
    externalRef: z.string().nullable(),
    recordedByName: z.string().nullable(),
    reversalReason: z.string().nullable(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

/** More installments of the same student that the amount settles. */
export const additionalInstallmentIdsSchema = z.array(idSchema).max(200);

/** When receivedOn is locked, dates the receipt today instead of refusing it. The late fee still uses receivedOn. */
export const deferIfLockedSchema = z.boolean().optional();

export const previewPaymentSchema = z.object({
  /** Defaults to the amount due. */
  amount: amountSchema.optional(),
  /** Defaults to today. */
  receivedOn: dateSchema.optional(),
  additionalInstallmentIds: additionalInstallmentIdsSchema.optional(),
});
export type PreviewPaymentInput = z.infer<typeof previewPaymentSchema>;

export const recordPaymentSchema = previewPaymentSchema.extend({
  amount: amountSchema,
  method: paymentMethodSchema,
  externalRef: createOptionalTextSchema(200),
  deferIfLocked: deferIfLockedSchema,
});
export type RecordPaymentInput = z.infer<typeof recordPaymentSchema>;

/** What a selection of one student's installments owes. */
export const debtSchema = z.object({
  studentName: z.string(),
  currency: z.string(),
  lateFeePct: z.number().nullable(),
  /** Every outstanding installment of the student, oldest first, as of receivedOn. */
  installments: z.array(
    z.object({
      id: z.string(),
      number: z.number(),
      installmentCount: z.number(),
      description: z.string(),
      dueDate: z.string(),
      unpaidAmount: z.string(),
      isSelected: z.boolean(),
    }),
  ),
  // The totals of the selected installments.
  unpaidAmount: z.string(),
  lateFee: z.string(),
  amountDue: z.string(),
});

export const paymentPreviewSchema = z
  .object({
    ...debtSchema.shape,
    today: z.string(),
    // The effect of `amount`.
    waivedLateFee: z.string(),
    remainingAmount: z.string(),
  })
  .meta({ id: 'PaymentPreview' });
export type PaymentPreview = z.infer<typeof paymentPreviewSchema>;

/** The days of receivedOn: `from` to `to`, or the one day `date`. The default is today. */
export const paymentFilterSchema = z.object({ date: dateSchema, from: dateSchema, to: dateSchema }).partial();
export type PaymentFilter = z.infer<typeof paymentFilterSchema>;

export const paymentQuerySchema = pageQuerySchema.extend(paymentFilterSchema.shape);
export type PaymentQuery = z.infer<typeof paymentQuerySchema>;
