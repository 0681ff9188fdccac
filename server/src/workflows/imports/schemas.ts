import { z } from 'zod';
import {
  dayOrderSchema,
  decimalSeparatorSchema,
  formatQuestionSchema,
} from '../../fileFormats/sheets/columnFormat.js';
import { personKindSchema } from '../../modules/people/index.js';
import { importFieldSchema, repeatableFields } from './fields.js';

const rowNumberSchema = z.string().regex(/^\d{1,7}$/);

/** How to read each column whose values can be read in two ways. */
const formatsSchema = z.object({
  birthDate: dayOrderSchema.optional(),
  dueDate: dayOrderSchema.optional(),
  balance: decimalSeparatorSchema.optional(),
});
export type FormatField = keyof z.infer<typeof formatsSchema>;

export const importOptionsSchema = z.object({
  /** An index into the preview's sheetNames. Changing it resets the other options. */
  sheetIndex: z.int().min(0),
  /** The field of each column, by column index. Null ignores the column. */
  fields: z.array(z.union([importFieldSchema, z.null()])).refine((fields) => {
    const assignedFields = fields.filter((field) => field !== null && !repeatableFields.includes(field));
    return new Set(assignedFields).size === assignedFields.length;
  }, 'only repeatableFields can be assigned to several columns'),
  hasHeader: z.boolean(),
  /** The kind of each row that has no value in a `kind` column. */
  defaultKind: personKindSchema,
  formats: formatsSchema,
  /** By row number: the key of the matching candidate, or "new" for a different person. */
  decisions: z.record(rowNumberSchema, z.string().max(40)),
  /** Decides every row that has no entry in `decisions`, and one namesake whom nothing contradicts. */
  acceptNameMatches: z.boolean(),
  /** By row number, then by field: whether to apply that change. */
  changeDecisions: z.record(rowNumberSchema, z.partialRecord(importFieldSchema, z.boolean())),
  /** Accepts every change that has no entry in `changeDecisions`, except to share a guardian. */
  acceptChanges: z.boolean(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** `formats`, `decisions` and `changeDecisions` are merged into the stored ones. */
export const updateImportSchema = importOptionsSchema.partial();
export type UpdateImportInput = z.infer<typeof updateImportSchema>;

export const importSummarySchema = z
  .object({
    /** Students and teachers. */
    newCount: z.number(),
    newTeacherCount: z.number(),
    existingCount: z.number(),
    undecidedCount: z.number(),
    errorCount: z.number(),
    /** The rows that the commit leaves out: errors, and open matches of a person or a guardian. */
    skippedCount: z.number(),
    openMatchCount: z.number(),
    /** The rows whose guardian may be another student's. */
    openGuardianCount: z.number(),
    /** The open matches that `acceptNameMatches` would decide. */
    nameMatchCount: z.number(),
    /** The rows that have any change, an undecided one, and an accepted one. */
    changedCount: z.number(),
    openChangeCount: z.number(),
    updatedCount: z.number(),
    /** The registered people whose status becomes `left`. */
    departureCount: z.number(),
    enrolmentCount: z.number(),
    balanceCount: z.number(),
    balanceTotal: z.string(),
    /** The opening balances that a correction cancels. */
    cancelledBalanceCount: z.number(),
    cancelledBalanceTotal: z.string(),
    currency: z.string(),
  })
  .meta({ id: 'ImportSummary' });
export type ImportSummary = z.infer<typeof importSummarySchema>;

const questionSchema = formatQuestionSchema.extend({ field: formatsSchema.keyof() });
export type Question = z.infer<typeof questionSchema>;

export const importPreviewSchema = z
  .object({
    id: z.string(),
    fileName: z.string(),
    /** A workbook's sheets that have rows. Empty for a CSV. */
    sheetNames: z.array(z.string()),
    sheetIndex: z.number(),
    hasHeader: z.boolean(),
    hasNameColumn: z.boolean(),
    defaultKind: personKindSchema,
    acceptChanges: z.boolean(),
    columns: z.array(
      z.object({ header: z.string(), example: z.string(), field: z.union([importFieldSchema, z.null()]) }),
    ),
    /** Every field that a column can be given, in display order. */
    availableFields: z.array(importFieldSchema),
    /** The fields that several columns can share. */
    repeatableFields: z.array(importFieldSchema),
    questions: z.array(questionSchema),
    summary: importSummarySchema,
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;
