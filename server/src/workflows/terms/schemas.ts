import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { classSchema, createClassSchema } from '../../modules/classes/index.js';
import { enrolmentResultSchema } from '../../modules/enrolments/index.js';

export const closeClassSchema = z.object({
  resolutions: z
    .array(z.object({ studentId: idSchema, assessmentId: idSchema, resolution: z.enum(['zero', 'exempt']) }))
    .max(10_000)
    .default([]),
  /** Replaces the pass marks under which a reopened class closed with the unit's. */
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
    /** True when the class closed before, under pass marks that differ from the unit's. */
    hasEarlierPassMarks: z.boolean(),
    /** Scheduled lessons up to today. They count for nobody. */
    unmarkedLessonCount: z.number(),
    /** Scheduled lessons after today. Closing cancels them. */
    remainingLessonCount: z.number(),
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

export const renewClassSchema = createClassSchema.extend({ studentIds: z.array(idSchema).max(1000) });
export type RenewClassInput = z.infer<typeof renewClassSchema>;

export const renewalResultSchema = z.object({
  class: classSchema,
  invoiceCount: z.number(),
  /** Contracts that lack a field. Each has a task. */
  blockedContractCount: z.number(),
});
export type RenewalResult = z.infer<typeof renewalResultSchema>;
