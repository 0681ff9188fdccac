import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import {
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from '../../../http/schemas.js';

export const paymentMethodSchema = z
  .enum(['cash', 'transfer', 'card', 'online'])
  .meta({ id: 'PaymentMethod' });

export const paymentSchema = z
  .object({
    id: z.string(),
    installmentId: z.string(),
    installmentNumber: z.number(),
    invoiceId: z.string(),
    invoiceNumber: z.number(),
    studentId: z.string(),
    studentName: z.string(),
    currency: z.string(),
    /** All money received, lateFeeAmount included. Negative for a reversal. */
    amount: z.string(),
    lateFeeAmount: z.string(),
    method: paymentMethodSchema,
    receivedOn: z.string(),
    receiptNumber: z.number().nullable(),
    reversesPaymentId: z.string().nullable(),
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

export const reversePaymentSchema = z.object({ reason: createTextSchema(300) });

/** `date` is the payments' receivedOn, and defaults to today. */
export const paymentFilterSchema = z.object({ date: dateSchema.optional() });

export const paymentQuerySchema = pageQuerySchema.extend(paymentFilterSchema.shape);
export type PaymentQuery = z.infer<typeof paymentQuerySchema>;

/** Amounts are net of reversals, and paymentCount counts neither reversals nor reversed payments. */
const paymentSubtotalSchema = z.object({ amount: z.string(), paymentCount: z.number() });
const methodSubtotalSchema = paymentSubtotalSchema.extend({ method: paymentMethodSchema });

export const paymentTotalsSchema = paymentSubtotalSchema
  .extend({
    date: z.string(),
    today: z.string(),
    currency: z.string(),
    byMethod: z.array(methodSubtotalSchema),
    /** A null userId groups the payments that no staff member took. */
    byStaffMember: z.array(
      paymentSubtotalSchema.extend({
        userId: z.string().nullable(),
        name: z.string().nullable(),
        byMethod: z.array(methodSubtotalSchema),
      }),
    ),
  })
  .meta({ id: 'PaymentTotals' });
export type PaymentTotals = z.infer<typeof paymentTotalsSchema>;
