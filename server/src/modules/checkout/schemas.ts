import { z } from 'zod';
import { createOptionalTextSchema, expectedAmountSchema, idSchema } from '../../http/schemas.js';
import { additionalInstallmentIdsSchema, debtSchema } from '../finance/index.js';

export const paymentDetailsSchema = z
  .object({
    transferInstructions: z.string().nullable(),
    pixKey: z.string().nullable(),
    pixCity: z.string().nullable(),
  })
  .meta({ id: 'PaymentDetails' });
export type PaymentDetails = z.infer<typeof paymentDetailsSchema>;

export const paymentDetailsInputSchema = z.object({
  transferInstructions: createOptionalTextSchema(1000),
  pixKey: createOptionalTextSchema(100),
  pixCity: createOptionalTextSchema(60),
});
export type PaymentDetailsInput = z.infer<typeof paymentDetailsInputSchema>;

export const noticeStatusSchema = z.enum(['pending', 'declined']).nullable();

export const paymentRequestSchema = z.object({
  additionalInstallmentIds: additionalInstallmentIdsSchema.default([]),
  expectedAmount: expectedAmountSchema,
});

export const checkoutQuerySchema = z.object({
  // A parameter that occurs once arrives as a string.
  additionalInstallmentIds: z
    .union([additionalInstallmentIdsSchema, idSchema.transform((id) => [id])])
    .default([]),
});

/** Installments of one student that are paid together. */
export interface InstallmentSelection {
  installmentId: string;
  additionalInstallmentIds: string[];
}

export type PaymentRequest = InstallmentSelection & z.infer<typeof paymentRequestSchema>;

export const checkoutSchema = z
  .object({
    ...debtSchema.shape,
    canPayOnline: z.boolean(),
    /** The amount of an earlier charge whose outcome is unknown. Paying again resolves that charge. */
    unconfirmedAmount: z.string().nullable(),
    transferInstructions: z.string().nullable(),
    pixCode: z.string().nullable(),
    noticeStatus: noticeStatusSchema,
  })
  .meta({ id: 'Checkout' });
export type Checkout = z.infer<typeof checkoutSchema>;

export const chargeOutcomeSchema = z
  .object({
    /** `unapplied`: the charge was approved after an installment had been settled or cancelled. */
    outcome: z.enum(['paid', 'refused', 'unknown', 'unapplied']),
    amount: z.string(),
    paymentId: z.string().nullable(),
  })
  .meta({ id: 'ChargeOutcome' });
export type ChargeOutcome = z.infer<typeof chargeOutcomeSchema>;
