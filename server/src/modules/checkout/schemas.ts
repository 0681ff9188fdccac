import { z } from 'zod';
import { expectedAmountSchema, idSchema } from '../../http/schemas.js';
import { additionalInstallmentIdsSchema, debtSchema, payerInstallmentSchema } from '../finance/index.js';
import { noticeStatusSchema, paymentNoticeSchema } from './notices/noticeSchemas.js';

export const paymentRequestSchema = z.object({
  /** More installments of the same payer, a sibling's included. */
  additionalInstallmentIds: additionalInstallmentIdsSchema.default([]),
  expectedAmount: expectedAmountSchema,
});

export interface PaymentRequest {
  installmentIds: string[];
  expectedAmount?: string;
}

export function toPaymentRequest(
  installmentId: string,
  { additionalInstallmentIds, expectedAmount }: z.infer<typeof paymentRequestSchema>,
): PaymentRequest {
  return { installmentIds: [installmentId, ...additionalInstallmentIds], expectedAmount };
}

/** Installments of one payer that are paid together, with the amount due. */
export interface PricedInstallments {
  payerId: string;
  installmentIds: string[];
  amount: string;
}

export const checkoutQuerySchema = z.object({
  // A parameter that occurs once arrives as a string.
  additionalInstallmentIds: z
    .union([additionalInstallmentIdsSchema, idSchema.transform((id) => [id])])
    .default([]),
});

export const checkoutSchema = z
  .object({
    ...debtSchema.shape,
    payerId: z.string(),
    /** The payer's outstanding installments that the caller may see, oldest first. */
    installments: z.array(
      z.object({
        ...payerInstallmentSchema.shape,
        isSelected: z.boolean(),
        /** True while the installment has an open notice. */
        isReported: z.boolean(),
      }),
    ),
    canPayOnline: z.boolean(),
    /** The amount of an earlier charge whose outcome is unknown. Paying again resolves that charge. */
    unconfirmedAmount: z.string().nullable(),
    transferInstructions: z.string().nullable(),
    pixCode: z.string().nullable(),
    noticeStatus: noticeStatusSchema,
    notices: z.array(paymentNoticeSchema),
  })
  .meta({ id: 'Checkout' });
export type Checkout = z.infer<typeof checkoutSchema>;

export const chargeOutcomeSchema = z
  .object({
    outcome: z.enum(['paid', 'refused', 'unknown']),
    amount: z.string(),
    /** The receipt's first payment of a selected installment. */
    paymentId: z.string().nullable(),
    /** Null unless the caller is the payer. */
    receiptId: z.string().nullable(),
    /** The part of a paid amount that the selected installments no longer owed. Null when there is none. */
    surplusAmount: z.string().nullable(),
  })
  .meta({ id: 'ChargeOutcome' });
export type ChargeOutcome = z.infer<typeof chargeOutcomeSchema>;

export const pendingPaymentFilterSchema = z.object({
  payerId: idSchema.optional(),
  invoiceId: idSchema.optional(),
});
export type PendingPaymentFilter = z.infer<typeof pendingPaymentFilterSchema>;

/** Money that may have arrived and has no receipt. */
export const pendingPaymentsSchema = z
  .object({
    notices: z.array(paymentNoticeSchema),
    unconfirmedCharges: z.array(z.object({ id: z.string(), amount: z.string(), startedOn: z.string() })),
  })
  .meta({ id: 'PendingPayments' });
export type PendingPayments = z.infer<typeof pendingPaymentsSchema>;
