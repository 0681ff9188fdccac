import { z } from 'zod';
import {
  dayOrderSchema,
  decimalSeparatorSchema,
  formatQuestionSchema,
} from '../../fileFormats/sheets/columnFormat.js';
import { MAX_COLUMN_COUNT } from '../../fileFormats/sheets/limits.js';
import { receiptSchema } from '../../modules/finance/index.js';
import { lineStatusSchema } from './lines/lineSchemas.js';

const statementFieldSchema = z
  .enum(['date', 'description', 'amount', 'credit', 'debit', 'direction', 'currency'])
  .meta({ id: 'StatementField' });
export type StatementField = z.infer<typeof statementFieldSchema>;

const columnFieldSchema = z.union([statementFieldSchema, z.null()]);

const sheetOptionsSchema = z.object({
  /** One per column. */
  fields: z.array(columnFieldSchema).max(MAX_COLUMN_COUNT),
  hasHeader: z.boolean(),
  /** Applies only when the dates leave it open. Defaults to the order of the unit's country. */
  dayOrder: dayOrderSchema.optional(),
  decimalSeparator: decimalSeparatorSchema.optional(),
});
export type SheetOptions = z.infer<typeof sheetOptionsSchema>;

export const updateStatementSchema = sheetOptionsSchema.partial();

export const sheetLayoutSchema = z
  .object({
    options: sheetOptionsSchema,
    columns: z.array(z.object({ header: z.string(), example: z.string(), field: columnFieldSchema })),
    /** False until a date and an amount are mapped. The statement has no lines until then. */
    isComplete: z.boolean(),
    dateQuestion: formatQuestionSchema.nullable(),
    amountQuestion: formatQuestionSchema.nullable(),
  })
  .meta({ id: 'StatementLayout' });
export type SheetLayout = z.infer<typeof sheetLayoutSchema>;

export const statementSummarySchema = z
  .object({
    id: z.string(),
    fileName: z.string(),
    uploadedAt: z.date(),
    startDate: z.string().nullable(),
    endDate: z.string().nullable(),
    needsMapping: z.boolean(),
    creditCount: z.number(),
    /** The credits that are neither recorded nor ignored. */
    openCreditCount: z.number(),
  })
  .meta({ id: 'BankStatementSummary' });
export type StatementSummary = z.infer<typeof statementSummarySchema>;

export const statementSchema = statementSummarySchema
  .extend({
    /** The lines that an earlier statement already had. They are listed in both, and stored once. */
    repeatedLineCount: z.number(),
    /** One item per status that has lines. Amounts are signed. */
    totals: z.array(z.object({ status: lineStatusSchema, count: z.number(), amount: z.string() })),
    /** What a commit does with the `matched` lines. */
    commitEffect: z.object({
      linkedCount: z.number(),
      createdCount: z.number(),
      createdAmount: z.string(),
      waivedLateFee: z.string(),
      /** The new receipts whose bank date is in a locked period. */
      deferredCount: z.number(),
    }),
    missingTransferCount: z.number(),
    /** How a CSV or XLSX is read. Null for other formats, and once a line is recorded. */
    layout: z.union([sheetLayoutSchema, z.null()]),
  })
  .meta({ id: 'BankStatement' });
export type Statement = z.infer<typeof statementSchema>;

export const commitResultSchema = z.object({
  recordedCount: z.number(),
  /** The matches that were no longer certain. Their lines stay open. */
  skippedCount: z.number(),
});
export type CommitResult = z.infer<typeof commitResultSchema>;

export const missingTransferSchema = receiptSchema
  .pick({ id: true, number: true, payerName: true, amount: true, method: true, receivedOn: true })
  .meta({ id: 'MissingTransfer' });
export type MissingTransfer = z.infer<typeof missingTransferSchema>;
