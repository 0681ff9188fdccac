import { z } from 'zod';
import { dateSchema, expectedAmountSchema, idSchema } from '../../http/schemas.js';
import { classSchema, createClassSchema } from '../../modules/classes/index.js';
import { courseSummarySchema } from '../../modules/courses/index.js';
import { enrolmentResultSchema, enrolmentSchema } from '../../modules/enrolments/index.js';
import { tuitionPreviewSchema } from '../../modules/finance/index.js';

export const closeClassSchema = z.object({
  resolutions: z
    .array(z.object({ studentId: idSchema, assessmentId: idSchema, resolution: z.enum(['zero', 'exempt']) }))
    .max(10_000)
    .default([]),
  /** Replaces the pass marks that the class holds with its course's, or else the unit's. */
  usesCurrentPassMarks: z.boolean().optional(),
});
export type CloseClassInput = z.infer<typeof closeClassSchema>;

const studentResultSchema = z
  .object({
    enrolmentId: z.string(),
    studentId: z.string(),
    studentName: z.string(),
    finalGrade: z.number().nullable(),
    attendancePct: z.number().nullable(),
    isGradeBelowMinimum: z.boolean(),
    isAttendanceBelowMinimum: z.boolean(),
    /** Null when the student has neither a score nor a held lesson. */
    result: z.union([enrolmentResultSchema, z.null()]),
  })
  .meta({ id: 'StudentResult' });
export type StudentResult = z.infer<typeof studentResultSchema>;

export const closingPreviewSchema = z
  .object({
    passingGrade: z.number(),
    minimumAttendancePct: z.number(),
    /** True when the class closed or started under pass marks that differ from today's. */
    hasEarlierPassMarks: z.boolean(),
    /** Scheduled lessons that have started. They count for nobody. */
    unmarkedLessonCount: z.number(),
    /** Scheduled lessons that have not started. Closing cancels them. */
    remainingLessonCount: z.number(),
    /** The unmarked make-ups of the class's lessons. Closing cancels them. */
    bookedMakeUpCount: z.number(),
    /** Every stored blank, whether or not the request resolves it. */
    blankScores: z.array(
      z
        .object({
          studentId: z.string(),
          studentName: z.string(),
          assessmentId: z.string(),
          assessmentTitle: z.string(),
        })
        .meta({ id: 'BlankScore' }),
    ),
    results: z.array(studentResultSchema),
  })
  .meta({ id: 'ClosingPreview' });
export type ClosingPreview = z.infer<typeof closingPreviewSchema>;

export const closingResultSchema = z.object({ results: z.array(studentResultSchema) });

const renewalCandidateSchema = z
  .object({
    ...enrolmentSchema.pick({ studentId: true, studentName: true, discountPct: true }).shape,
    ...studentResultSchema.pick({ finalGrade: true, attendancePct: true, result: true }).shape,
    /** True when a leaving or a transfer is scheduled. */
    isLeaving: z.boolean(),
    isPreselected: z.boolean(),
  })
  .meta({ id: 'RenewalCandidate' });
export type RenewalCandidate = z.infer<typeof renewalCandidateSchema>;

export const renewalCandidatesSchema = z.object({
  items: z.array(renewalCandidateSchema),
  /** The course that follows the class's, or else the class's own. */
  proposedCourse: z.union([courseSummarySchema, z.null()]),
});

export const renewClassSchema = createClassSchema.extend({
  studentIds: z.array(idSchema).max(1000),
  /** Offers the seats through this day, instead of enrolling the students. */
  offerEndDate: dateSchema.optional(),
  /** Compared with the sum of the invoices. */
  expectedAmount: expectedAmountSchema,
});
export type RenewClassInput = z.infer<typeof renewClassSchema>;

export const renewalPreviewInputSchema = renewClassSchema.pick({
  startDate: true,
  endDate: true,
  billingMode: true,
  tuitionAmount: true,
  installmentCount: true,
  studentIds: true,
  offerEndDate: true,
});
export type RenewalPreviewInput = z.infer<typeof renewalPreviewInputSchema>;

export const renewalPreviewSchema = z
  .object({
    outcome: tuitionPreviewSchema.shape.outcome,
    invoiceCount: z.number(),
    total: z.string(),
    /** With `offerEndDate`: each offered price after its discount, for the course or one month. */
    prices: z.array(z.object({ studentId: z.string(), amount: z.string() })).optional(),
  })
  .meta({ id: 'RenewalPreview' });
export type RenewalPreview = z.infer<typeof renewalPreviewSchema>;

export const renewalResultSchema = z.object({
  class: classSchema,
  invoiceCount: z.number(),
  /** Contracts that lack a field. Each has a task. */
  blockedContractCount: z.number(),
});
export type RenewalResult = z.infer<typeof renewalResultSchema>;
