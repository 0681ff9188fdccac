import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { leadStageSchema, lostReasonSchema } from '../leads/index.js';

export const reportQuerySchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  unitId: idSchema.optional(),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const classReportQuerySchema = reportQuerySchema.extend({ classId: idSchema.optional() });
export type ClassReportQuery = z.infer<typeof classReportQuerySchema>;

export const studentRowsQuerySchema = classReportQuerySchema.extend(pageQuerySchema.shape);
export type StudentRowsQuery = z.infer<typeof studentRowsQuerySchema>;

const groupShape = { id: z.string(), name: z.string() };
const studentRowShape = {
  studentId: z.string(),
  studentName: z.string(),
  classId: z.string(),
  className: z.string(),
};

const attendanceMetricsSchema = z.object({
  attendedCount: z.number(),
  heldCount: z.number(),
  attendancePct: z.number().nullable(),
});
export type AttendanceMetrics = z.infer<typeof attendanceMetricsSchema>;

export const attendanceReportSchema = attendanceMetricsSchema
  .extend({
    /** `month` is the month's first day. A month with no held lesson is left out. */
    months: z.array(attendanceMetricsSchema.extend({ month: z.string() })),
    groupedBy: z.enum(['unit', 'class']),
    groups: z.array(attendanceMetricsSchema.extend(groupShape)),
  })
  .meta({ id: 'AttendanceReport' });
export type AttendanceReport = z.infer<typeof attendanceReportSchema>;

export const studentAttendanceRowSchema = attendanceMetricsSchema
  .extend(studentRowShape)
  .meta({ id: 'StudentAttendanceRow' });
export type StudentAttendanceRow = z.infer<typeof studentAttendanceRowSchema>;

const gradeMetricsSchema = z.object({ gradeCount: z.number(), averageGrade: z.number().nullable() });
export type GradeMetrics = z.infer<typeof gradeMetricsSchema>;

export const gradeReportSchema = gradeMetricsSchema
  .extend({
    /** Ten counts of final grades: from 0 to 0.9 first, from 9 to 10 last. */
    distribution: z.array(z.number()),
    levels: z.array(gradeMetricsSchema.extend({ level: z.string() })),
    groupedBy: z.enum(['unit', 'class']),
    groups: z.array(gradeMetricsSchema.extend(groupShape)),
  })
  .meta({ id: 'GradeReport' });
export type GradeReport = z.infer<typeof gradeReportSchema>;

export const studentGradeRowSchema = z
  .object({ ...studentRowShape, finalGrade: z.number() })
  .meta({ id: 'StudentGradeRow' });
export type StudentGradeRow = z.infer<typeof studentGradeRowSchema>;

const cashFlowSchema = z.object({ revenue: z.string(), expenses: z.string(), net: z.string() });
export type CashFlow = z.infer<typeof cashFlowSchema>;

const currencyFinancesSchema = cashFlowSchema
  .extend({
    currency: z.string(),
    months: z.array(cashFlowSchema.extend({ month: z.string() })),
    units: z.array(cashFlowSchema.extend(groupShape)),
    expenseCategories: z.array(z.object({ category: z.string(), amount: z.string() })),
    /** Unpaid principal that falls due from today on, whatever the period. */
    expectedMonths: z.array(
      z.object({ month: z.string(), amount: z.string(), installmentCount: z.number() }),
    ),
  })
  .meta({ id: 'CurrencyFinances' });
export type CurrencyFinances = z.infer<typeof currencyFinancesSchema>;

export const financeReportSchema = z
  .object({ from: z.string(), to: z.string(), currencies: z.array(currencyFinancesSchema) })
  .meta({ id: 'FinanceReport' });
export type FinanceReport = z.infer<typeof financeReportSchema>;

const overdueMetricsSchema = z.object({ amount: z.string(), studentCount: z.number() });
export type OverdueMetrics = z.infer<typeof overdueMetricsSchema>;

const currencyAgingSchema = overdueMetricsSchema
  .extend({
    currency: z.string(),
    /** An installment belongs to one bucket by its own age, so a student can be in several. */
    buckets: z.array(overdueMetricsSchema.extend({ minDays: z.number(), maxDays: z.number().nullable() })),
    units: z.array(overdueMetricsSchema.extend(groupShape)),
  })
  .meta({ id: 'CurrencyAging' });
export type CurrencyAging = z.infer<typeof currencyAgingSchema>;

export const agingReportSchema = z.object({ currencies: z.array(currencyAgingSchema) });
export type AgingReport = z.infer<typeof agingReportSchema>;

export const leadStages = leadStageSchema.options;

const leadMetricsSchema = z.object({
  leadCount: z.number(),
  stageCounts: z.object({
    new: z.number(),
    contacted: z.number(),
    trial: z.number(),
    proposal: z.number(),
    won: z.number(),
    lost: z.number(),
  }),
  conversionPct: z.number().nullable(),
  /** Leads with a trial in a lesson that was not cancelled. */
  trialBookedCount: z.number(),
  trialAttendedCount: z.number(),
  /** Leads that missed a trial and attended none. */
  trialMissedCount: z.number(),
  /** Leads that attended a trial and are won. */
  trialWonCount: z.number(),
  /** `trialWonCount` of `trialAttendedCount`. */
  trialConversionPct: z.number().nullable(),
});
export type LeadMetrics = z.infer<typeof leadMetricsSchema>;

export const leadReportSchema = leadMetricsSchema
  .extend({
    sources: z.array(leadMetricsSchema.extend({ source: z.string() })),
    lostReasons: z.array(z.object({ reason: z.union([lostReasonSchema, z.null()]), leadCount: z.number() })),
  })
  .meta({ id: 'LeadReport' });

const teachingMetricsSchema = z.object({ lessonCount: z.number(), hours: z.number() });
export type TeachingMetrics = z.infer<typeof teachingMetricsSchema>;

export const teachingReportSchema = teachingMetricsSchema
  .extend({
    months: z.array(teachingMetricsSchema.extend({ month: z.string() })),
    groupedBy: z.enum(['unit', 'teacher']),
    groups: z.array(teachingMetricsSchema.extend(groupShape)),
  })
  .meta({ id: 'TeachingReport' });
export type TeachingReport = z.infer<typeof teachingReportSchema>;
