import { z } from 'zod';
import { createTextSchema } from '../../../http/schemas.js';

export const MAX_FULL_NAME_LENGTH = 200;
const MAX_REASON_LENGTH = 500;

export const contractStatusSchema = z.enum(['awaiting', 'accepted', 'superseded', 'void']);
export type ContractStatus = z.infer<typeof contractStatusSchema>;

export const contractTermsSchema = z
  .object({
    className: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    slots: z.array(z.object({ weekday: z.number(), start: z.string() })),
    /** Null when no price was agreed. */
    total: z.string().nullable(),
    installmentCount: z.number(),
    /** Null unless all installments are equal. */
    installmentAmount: z.string().nullable(),
  })
  .meta({ id: 'ContractTerms' });
export type ContractTerms = z.infer<typeof contractTermsSchema>;

const acceptanceSchema = z.object({
  acceptedAt: z.date(),
  method: z.enum(['portal', 'link', 'desk', 'paper']),
  /** As typed. Null for a paper copy, and once the payer is anonymized. */
  fullName: z.string().nullable(),
  ipAddress: z.string().nullable(),
  fileSha256: z.string(),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const contractSchema = z
  .object({
    payerName: z.string(),
    isCompanyPayer: z.boolean(),
    terms: z.union([contractTermsSchema, z.null()]),
    /** Generated before contracts could be accepted. Nobody is asked to accept it. */
    isLegacy: z.boolean(),
    /** Why an awaiting contract cannot be accepted electronically. */
    blocker: z.enum(['payer_changed', 'payer_is_minor']).nullable(),
    acceptance: acceptanceSchema.nullable(),
    remindedAt: z.date().nullable(),
    /** What the school wrote. Null when the end of the enrolment made the contract void. */
    voidReason: z.string().nullable(),
  })
  .meta({ id: 'Contract' });
export type Contract = z.infer<typeof contractSchema>;

export const acceptContractSchema = z.object({ fullName: createTextSchema(MAX_FULL_NAME_LENGTH) });

export const voidContractSchema = z.object({ reason: createTextSchema(MAX_REASON_LENGTH) });

export const acceptanceLinkSchema = z.object({
  url: z.string(),
  expiresAt: z.date(),
  /** A message to the payer that holds `url`, in the unit's language. */
  message: z.string(),
  /** Null when the payer has no phone, or has opted out of WhatsApp. */
  whatsAppPhone: z.string().nullable(),
});
export type AcceptanceLink = z.infer<typeof acceptanceLinkSchema>;

export const acceptancePageQuerySchema = z.object({ token: z.string().default('') });

/** Any text passes, so that a mistake shows the form again instead of a JSON error. */
export const acceptanceFormSchema = z.object({
  fullName: z.string().default(''),
  agreement: z.string().default(''),
});
export type AcceptanceForm = z.infer<typeof acceptanceFormSchema>;
