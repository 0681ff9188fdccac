import { z } from 'zod';
import { amountSchema, idSchema, monthSchema } from '../../http/schemas.js';

const pctSchema = z.number().min(0).max(100).multipleOf(0.01);
/** A total is negative when corrections take back more than the month charges. */
const expectedTotalSchema = z.string().regex(/^-?\d{1,18}(\.\d{1,6})?$/);

export const termsInputSchema = z.object({
  royaltyPct: pctSchema,
  marketingPct: pctSchema.default(0),
  minimumAmount: amountSchema.default('0'),
  startMonth: monthSchema,
});
export type TermsInput = z.infer<typeof termsInputSchema>;

export const termsSchema = z
  .object({
    id: z.string(),
    startMonth: z.string(),
    royaltyPct: z.number(),
    marketingPct: z.number(),
    minimumAmount: z.string(),
  })
  .meta({ id: 'RoyaltyTerms' });
export type Terms = z.infer<typeof termsSchema>;

const statementSummarySchema = z
  .object({
    /** Null for a draft. */
    id: z.string().nullable(),
    unitId: z.string(),
    month: z.string(),
    currency: z.string(),
    baseAmount: z.string(),
    total: z.string(),
    issuedAt: z.date().nullable(),
    /** Why a draft cannot be issued yet. */
    refusal: z.enum(['month_not_ended', 'statement_out_of_order']).nullable(),
  })
  .meta({ id: 'RoyaltyStatementSummary' });
export type StatementSummary = z.infer<typeof statementSummarySchema>;

export const statementSchema = statementSummarySchema
  .extend({
    unitName: z.string(),
    /** The unit's first month without a statement. */
    nextMonth: z.string(),
    /** The revenue of the statement's month, and the corrections of earlier months. */
    revenues: z.array(z.object({ month: z.string(), amount: z.string() })),
    /** The sum of `revenues` when it is negative. The next statement takes them, and `baseAmount` is 0. */
    carriedAmount: z.string().nullable(),
    lines: z.array(
      z.object({
        type: z.enum(['royalty', 'marketing', 'minimum']),
        month: z.string(),
        /** The revenue that `pct` applies to, or the minimum. */
        baseAmount: z.string(),
        pct: z.number().nullable(),
        amount: z.string(),
      }),
    ),
  })
  .meta({ id: 'RoyaltyStatement' });
export type RoyaltyStatement = z.infer<typeof statementSchema>;

export const unitRoyaltiesSchema = z
  .object({
    unitName: z.string(),
    currency: z.string(),
    /** Newest first. Those that start after `lastIssuedMonth` can change. */
    terms: z.array(termsSchema),
    lastIssuedMonth: z.string().nullable(),
    /** The next draft, then the issued statements from the newest. */
    statements: z.array(statementSummarySchema),
  })
  .meta({ id: 'UnitRoyalties' });
export type UnitRoyalties = z.infer<typeof unitRoyaltiesSchema>;

export const networkRoyaltiesSchema = z
  .object({
    month: z.string(),
    /** One for each unit that has terms in the month. */
    statements: z.array(statementSummarySchema),
    currencies: z.array(
      z.object({
        currency: z.string(),
        unitCount: z.number(),
        baseAmount: z.string(),
        total: z.string(),
        /** The drafts that can be issued now. */
        issuableCount: z.number(),
        issuableTotal: z.string(),
      }),
    ),
  })
  .meta({ id: 'NetworkRoyalties' });
export type NetworkRoyalties = z.infer<typeof networkRoyaltiesSchema>;

export const monthQuerySchema = z.object({ month: monthSchema });

export const issueInputSchema = z.object({
  unitId: idSchema,
  month: monthSchema,
  expectedAmount: expectedTotalSchema.optional(),
});
export type IssueInput = z.infer<typeof issueInputSchema>;

export const issueAllInputSchema = z.object({
  month: monthSchema,
  /** The `issuableTotal` of each currency that the user agreed to. An omitted currency counts as 0. */
  expectedTotals: z
    .array(z.object({ currency: z.string().regex(/^[A-Z]{3}$/), amount: expectedTotalSchema }))
    .max(200)
    .optional(),
});
export type IssueAllInput = z.infer<typeof issueAllInputSchema>;
