import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import { amountSchema, createTextSchema, idSchema } from '../../../http/schemas.js';

const MAX_PART_COUNT = 10;

/** An open credit is `matched` (preselected), `to_check` or `unknown`. An open debit is `debit`. */
export const lineStatusSchema = z
  .enum(['matched', 'to_check', 'unknown', 'debit', 'recorded', 'ignored'])
  .meta({ id: 'BankLineStatus' });

const matchReasonSchema = z
  .enum([
    'recorded_receipt',
    'reported_transfer',
    'same_amount',
    'without_late_fee',
    'other_amount',
    'other_date',
    'other_receipt',
    'tax_id',
    'payer_name',
    'guardian_name',
    'student_name',
    'shortened_name',
    'similar_name',
    'remembered_name',
  ])
  .meta({ id: 'MatchReason' });
export type MatchReason = z.infer<typeof matchReasonSchema>;

const installmentSchema = z.object({
  studentName: z.string(),
  number: z.number(),
  installmentCount: z.number(),
  dueDate: z.string(),
});

const expenseSchema = z.object({ id: z.string(), category: z.string(), date: z.string() });

const candidateSchema = z
  .object({
    payerId: z.string(),
    payerName: z.string(),
    reasons: z.array(matchReasonSchema),
    receiptNumbers: z.array(z.number()),
    installments: z.array(installmentSchema),
  })
  .meta({ id: 'MatchCandidate' });

export const lineSchema = z
  .object({
    id: z.string(),
    date: z.string(),
    /** Negative for a debit. */
    amount: z.string(),
    /** The unsigned part of `amount` that has no receipt or expense. */
    openAmount: z.string(),
    memo: z.string(),
    status: lineStatusSchema,
    /** Null unless a match is preselected. */
    payerId: z.string().nullable(),
    candidates: z.array(candidateSchema),
    expenseCandidates: z.array(expenseSchema),
    /** An undo voids a receipt, or deletes an expense, whose `isCreated` is true. */
    receipts: z.array(
      z.object({
        id: z.string(),
        number: z.number(),
        payerName: z.string(),
        amount: z.string(),
        isCreated: z.boolean(),
      }),
    ),
    expense: expenseSchema.extend({ isCreated: z.boolean() }).nullable(),
  })
  .meta({ id: 'BankLine' });
export type Line = z.infer<typeof lineSchema>;

export const lineQuerySchema = pageQuerySchema.extend({ status: lineStatusSchema.optional() });
export type LineQuery = z.infer<typeof lineQuerySchema>;

const partSchema = z.object({
  payerId: idSchema,
  /** Defaults to what the other parts leave of the line's openAmount. */
  amount: amountSchema.optional(),
  /** Records a receipt although the payer has one that fits. */
  isNewPayment: z.boolean().optional(),
});
export type MatchPart = z.infer<typeof partSchema>;

/** Several parts split the credit between payers. */
export const matchLineSchema = z.object({ parts: z.array(partSchema).min(1).max(MAX_PART_COUNT) });

export const matchPreviewSchema = z
  .object({
    /** The date of new receipts. It differs from the line's when that is in a locked period. */
    receivedOn: z.string(),
    parts: z.array(
      z.object({
        payerId: z.string(),
        amount: z.string(),
        /** The recorded receipts, all of one day, that the part is linked to. It then changes no debt. */
        receipts: z.array(z.object({ number: z.number(), date: z.string() })),
        installments: z.array(installmentSchema.extend({ id: z.string(), appliedAmount: z.string() })),
        waivedLateFee: z.string(),
        creditAmount: z.string(),
      }),
    ),
  })
  .meta({ id: 'MatchPreview' });
export type MatchPreview = z.infer<typeof matchPreviewSchema>;

export const linkExpenseSchema = z.object({ expenseId: idSchema });

export const createLineExpenseSchema = z.object({ category: createTextSchema(60) });
