import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { booleanQuerySchema } from '../../http/schemas.js';
import { personKindSchema, personStatusSchema } from '../../modules/people/index.js';
import { importFieldSchema } from './fields.js';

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
    'ambiguous_number',
    'future_date',
    'invalid_status',
    'invalid_kind',
    'format_required',
    'invalid_amount',
    'negative_amount',
    'due_date_required',
    'balance_conflict',
    'balance_locked',
    'teacher_balance',
    'guardian_name_required',
    'doc_id_conflict',
    'kind_conflict',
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
  email: z.string().nullable(),
  guardianName: z.string().nullable(),
  /** Set when the candidate is an earlier row of the same file. */
  rowNumber: z.number().nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** A difference between a row and its record. */
const changeSchema = z
  .object({
    /**
     * `update` replaces or fills a value. `add` links a guardian. `restore` enrols a student who had left, or invoices
     * a cancelled balance again. `share` gives a new student the guardian of the student named in `currentValue`.
     */
    kind: z.enum(['update', 'add', 'restore', 'share']),
    field: importFieldSchema,
    currentValue: z.string().nullable(),
    newValue: z.string(),
    /** Null until staff decide. The commit applies only accepted changes. */
    isAccepted: z.boolean().nullable(),
  })
  .meta({ id: 'ImportChange' });
export type Change = z.infer<typeof changeSchema>;

/** `undecided` is an open match, which the commit skips, or a matched row with an undecided change. */
const rowStatusSchema = z.enum(['new', 'existing', 'undecided', 'error']).meta({ id: 'ImportRowStatus' });

export const importRowSchema = z
  .object({
    rowNumber: z.number(),
    status: rowStatusSchema,
    kind: personKindSchema,
    personStatus: z.union([personStatusSchema, z.null()]),
    fullName: z.string(),
    docId: z.string().nullable(),
    birthDate: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    /** The guardian who pays. */
    guardianName: z.string().nullable(),
    otherGuardianNames: z.array(z.string()),
    /** The class in which the commit enrols the student. */
    className: z.string().nullable(),
    /** The opening balance that the commit invoices. */
    balance: z.object({ amount: z.string(), dueDate: z.string() }).nullable(),
    problems: z.array(problemSchema),
    /** The people whom the row may describe, when its details do not decide. */
    candidates: z.array(candidateSchema),
    changes: z.array(changeSchema),
  })
  .meta({ id: 'ImportRow' });
export type ImportRow = z.infer<typeof importRowSchema>;

export const importRowQuerySchema = pageQuerySchema.extend({
  status: rowStatusSchema.optional(),
  hasChanges: booleanQuerySchema.optional(),
});
export type ImportRowQuery = z.infer<typeof importRowQuerySchema>;
