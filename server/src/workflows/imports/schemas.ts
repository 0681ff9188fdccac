import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';

export const importFieldSchema = z
  .enum([
    'fullName',
    'firstName',
    'lastName',
    'docId',
    'birthDate',
    'phone',
    'email',
    'address',
    'guardianName',
    'guardianDocId',
    'guardianPhone',
    'guardianEmail',
    'className',
    'balance',
    'dueDate',
  ])
  .meta({ id: 'ImportField' });
export type ImportField = z.infer<typeof importFieldSchema>;

const dayOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DayOrder = z.infer<typeof dayOrderSchema>;

const decimalSeparatorSchema = z.enum(['comma', 'point']);
export type DecimalSeparator = z.infer<typeof decimalSeparatorSchema>;

const formatSchema = z.enum([...dayOrderSchema.options, ...decimalSeparatorSchema.options]);
export type Format = z.infer<typeof formatSchema>;

/** How to read each column whose values can be read in two ways. */
const formatsSchema = z.object({
  birthDate: dayOrderSchema.optional(),
  dueDate: dayOrderSchema.optional(),
  balance: decimalSeparatorSchema.optional(),
});
export type Formats = z.infer<typeof formatsSchema>;

export const importOptionsSchema = z.object({
  /** An index into the preview's sheetNames. Changing it resets the other options. */
  sheetIndex: z.int().min(0),
  /** The field of each column, by column index. Null ignores the column. */
  fields: z.array(z.union([importFieldSchema, z.null()])).refine((fields) => {
    const assignedFields = fields.filter((field) => field !== null);
    return new Set(assignedFields).size === assignedFields.length;
  }, 'a field can be assigned to only one column'),
  hasHeader: z.boolean(),
  formats: formatsSchema,
  /** By row number: the key of the matching candidate, or "new" for a different person. */
  decisions: z.record(z.string().regex(/^\d{1,7}$/), z.string().max(40)),
  /** Decides every row that has one candidate and no entry in `decisions`. */
  acceptNameMatches: z.boolean(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** `formats` and `decisions` are merged into the stored ones. */
export const updateImportSchema = importOptionsSchema.partial();
export type UpdateImportInput = z.infer<typeof updateImportSchema>;

const problemCodeSchema = z
  .enum([
    'name_required',
    'not_a_student',
    'extra_cells',
    'too_long',
    'formula_error',
    'scientific_notation',
    'invalid_phone',
    'invalid_email',
    'invalid_date',
    'nonexistent_date',
    'future_date',
    'format_required',
    'invalid_amount',
    'negative_amount',
    'due_date_required',
    'balance_conflict',
    'guardian_name_required',
    'doc_id_conflict',
    'student_archived',
    'class_not_found',
    'class_ambiguous',
    'class_full',
  ])
  .meta({ id: 'ImportProblemCode' });
export type ProblemCode = z.infer<typeof problemCodeSchema>;

/** `value` is the cell's text. For doc_id_conflict it is the other person's name. */
const problemSchema = z.object({ code: problemCodeSchema, field: importFieldSchema, value: z.string() });
export type Problem = z.infer<typeof problemSchema>;

const candidateSchema = z.object({
  key: z.string(),
  fullName: z.string(),
  docId: z.string().nullable(),
  birthDate: z.string().nullable(),
  phone: z.string().nullable(),
  /** Set when the candidate is an earlier row of the same file. */
  rowNumber: z.number().nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;

const rowStatusSchema = z.enum(['new', 'existing', 'undecided', 'error']).meta({ id: 'ImportRowStatus' });

export const importRowSchema = z
  .object({
    rowNumber: z.number(),
    status: rowStatusSchema,
    fullName: z.string(),
    docId: z.string().nullable(),
    birthDate: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    guardianName: z.string().nullable(),
    /** The class in which the commit enrols the student. */
    className: z.string().nullable(),
    /** The opening balance that the commit invoices. */
    balance: z.object({ amount: z.string(), dueDate: z.string() }).nullable(),
    problems: z.array(problemSchema),
    /** The people who match on the name alone. */
    candidates: z.array(candidateSchema),
  })
  .meta({ id: 'ImportRow' });
export type ImportRow = z.infer<typeof importRowSchema>;

export const importRowQuerySchema = pageQuerySchema.extend({ status: rowStatusSchema.optional() });
export type ImportRowQuery = z.infer<typeof importRowQuerySchema>;

export const importSummarySchema = z
  .object({
    newCount: z.number(),
    existingCount: z.number(),
    undecidedCount: z.number(),
    errorCount: z.number(),
    enrolmentCount: z.number(),
    balanceCount: z.number(),
    balanceTotal: z.string(),
    currency: z.string(),
  })
  .meta({ id: 'ImportSummary' });
export type ImportSummary = z.infer<typeof importSummarySchema>;

/** An ambiguous value, with what it means under each format. */
const questionSchema = z.object({
  field: formatsSchema.keyof(),
  example: z.string(),
  answer: formatSchema.nullable(),
  choices: z.array(z.object({ format: formatSchema, value: z.string().nullable() })),
});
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
    columns: z.array(
      z.object({ header: z.string(), example: z.string(), field: z.union([importFieldSchema, z.null()]) }),
    ),
    /** Every field that a column can be given, in display order. */
    availableFields: z.array(importFieldSchema),
    questions: z.array(questionSchema),
    summary: importSummarySchema,
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;
