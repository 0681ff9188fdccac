import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  expectedAmountSchema,
  idSchema,
  monthSchema,
} from '../../http/schemas.js';

export const payRateSchema = z
  .object({
    id: z.string(),
    teacherId: z.string(),
    hourlyRate: z.string(),
    startDate: z.string(),
    classId: z.string().nullable(),
    className: z.string().nullable(),
    isPrivate: z.boolean(),
    /** A later rate for the same lessons has started. */
    isSuperseded: z.boolean(),
  })
  .meta({ id: 'PayRate' });
export type PayRate = z.infer<typeof payRateSchema>;

export const createPayRateSchema = z
  .object({
    hourlyRate: amountSchema,
    startDate: dateSchema,
    /** Limits the rate to one class. */
    classId: idSchema.nullish(),
    /** Limits the rate to private lessons. */
    isPrivate: z.boolean().optional(),
  })
  .refine(({ classId, isPrivate }) => !(classId && isPrivate), {
    path: ['classId'],
    message: 'classId and isPrivate exclude each other',
  });
export type CreatePayRateInput = z.infer<typeof createPayRateSchema>;

export const createPayExtraSchema = z.object({
  teacherId: idSchema,
  month: monthSchema,
  description: createTextSchema(120),
  amount: amountSchema,
  isDeduction: z.boolean().optional(),
});
export type CreatePayExtraInput = z.infer<typeof createPayExtraSchema>;

export const payExtraSchema = z
  .object({
    id: z.string(),
    teacherId: z.string(),
    month: z.string(),
    description: z.string(),
    amount: z.string(),
  })
  .meta({ id: 'PayExtra' });
export type PayExtra = z.infer<typeof payExtraSchema>;

export const payQuerySchema = z
  .object({
    id: z.string(),
    teacherId: z.string(),
    month: z.string(),
    lineDescription: z.string().nullable(),
    lineDate: z.string().nullable(),
    question: z.string(),
    answer: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'PayQuery' });
export type PayQuery = z.infer<typeof payQuerySchema>;

export const createPayQuerySchema = z.object({
  month: monthSchema,
  lineDescription: createOptionalTextSchema(300),
  lineDate: dateSchema.nullish(),
  question: createTextSchema(1000),
});
export type CreatePayQueryInput = z.infer<typeof createPayQuerySchema>;

export const answerPayQuerySchema = z.object({ answer: createTextSchema(1000) });

/** `missed` is a private lesson that was charged although missed. `carry` moves a negative total to a later month. */
const payLineTypeSchema = z
  .enum(['class', 'substitution', 'private', 'missed', 'extra', 'carry'])
  .meta({ id: 'PayLineType' });
export type PayLineType = z.infer<typeof payLineTypeSchema>;

const payLineSchema = z
  .object({
    type: payLineTypeSchema,
    /** The lesson or the extra. */
    sourceId: z.string().nullable(),
    date: z.string(),
    /** The class, the private student, or the extra's text. */
    description: z.string().nullable(),
    /** Negative when the line takes back a lesson that an earlier statement paid. */
    minutes: z.number().nullable(),
    hourlyRate: z.string().nullable(),
    amount: z.string(),
  })
  .meta({ id: 'PayLine' });

const payGroupSchema = z
  .object({
    /** `correction` holds the changes to the lessons of earlier months. */
    type: z.enum([...payLineTypeSchema.options, 'correction']),
    /** The class, or the extra's text. */
    description: z.string().nullable(),
    level: z.string().nullable(),
    minutes: z.number().nullable(),
    hourlyRate: z.string().nullable(),
    amount: z.string(),
    lines: z.array(payLineSchema),
    allowedActions: z.array(z.enum(['delete'])),
  })
  .meta({ id: 'PayGroup' });
export type PayGroup = z.infer<typeof payGroupSchema>;

const uncountedLessonSchema = z
  .object({ lessonId: z.string(), className: z.string(), date: z.string(), minutes: z.number() })
  .meta({ id: 'UncountedLesson' });

const payTotalsSchema = z.object({
  teacherId: z.string(),
  teacherName: z.string(),
  month: z.string(),
  /** Null for a draft. */
  statementId: z.string().nullable(),
  total: z.string(),
  /** Of the month's own lessons, without corrections. */
  minutes: z.number(),
  lessonCount: z.number(),
});

export const payMonthSchema = payTotalsSchema
  .extend({
    currency: z.string(),
    approvedAt: z.date().nullable(),
    groups: z.array(payGroupSchema),
    /** Lessons that have ended and have no attendance. */
    unmarkedLessons: z.array(uncountedLessonSchema),
    /** Lessons that were given and have no rate. */
    unratedLessons: z.array(uncountedLessonSchema),
    /** The changes to an approved month that wait for the next statement. */
    pendingChangeCount: z.number(),
    queries: z.array(payQuerySchema),
    allowedActions: z.array(z.enum(['approve', 'add_extra', 'undo', 'query'])),
  })
  .meta({ id: 'PayMonth' });
export type PayMonth = z.infer<typeof payMonthSchema>;

export const payStatementSchema = payMonthSchema.extend({ id: z.string() }).meta({ id: 'PayStatement' });
export type PayStatement = z.infer<typeof payStatementSchema>;

export const payMonthQuerySchema = z.object({ month: monthSchema });

export const MAX_APPROVAL_COUNT = 200;

export const payrollQuerySchema = pageQuerySchema.extend({ month: monthSchema });
export type PayrollQuery = z.infer<typeof payrollQuerySchema>;

/** A page of teachers. The other fields cover every page. */
export const payrollSchema = z
  .object({
    items: z.array(
      payTotalsSchema
        .extend({
          unmarkedCount: z.number(),
          unratedCount: z.number(),
          openQueryCount: z.number(),
          /** A draft that has lines, with no lesson that lacks a rate and no open query. */
          isReady: z.boolean(),
        })
        .meta({ id: 'PayrollItem' }),
    ),
    nextCursor: z.string().nullable(),
    total: z.string(),
    teacherCount: z.number(),
    approvedCount: z.number(),
    /** The drafts that are ready, up to the number that one request approves. */
    ready: z.object({
      total: z.string(),
      unmarkedCount: z.number(),
      approvals: z.array(z.object({ teacherId: z.string(), expectedAmount: z.string() })),
    }),
  })
  .meta({ id: 'Payroll' });
export type Payroll = z.infer<typeof payrollSchema>;

export const teacherPaySchema = z
  .object({
    teacherId: z.string(),
    teacherName: z.string(),
    current: payTotalsSchema,
    /** The previous month and every earlier one that is approved, latest first. A draft has no total. */
    earlierMonths: z.array(z.object({ month: z.string(), total: z.string().nullable() })),
    rates: z.array(payRateSchema),
    /** Open ones first, then the latest. */
    queries: z.array(payQuerySchema),
  })
  .meta({ id: 'TeacherPay' });
export type TeacherPay = z.infer<typeof teacherPaySchema>;

const approvalSchema = z.object({ teacherId: idSchema, expectedAmount: expectedAmountSchema });

export const approvePaySchema = approvalSchema.extend({ month: monthSchema });
export type ApprovePayInput = z.infer<typeof approvePaySchema>;

export const approvePayrollSchema = z.object({
  month: monthSchema,
  approvals: z.array(approvalSchema).min(1).max(MAX_APPROVAL_COUNT),
});
export type ApprovePayrollInput = z.infer<typeof approvePayrollSchema>;
