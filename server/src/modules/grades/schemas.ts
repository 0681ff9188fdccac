import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { skillRecordSchema } from './skillSchemas.js';

export const createAssessmentSchema = z.object({
  title: createTextSchema(120),
  weight: z.number().positive().max(1000).multipleOf(0.01),
  date: dateSchema,
});
export type CreateAssessmentInput = z.infer<typeof createAssessmentSchema>;

export const updateAssessmentSchema = createAssessmentSchema.partial();
export type UpdateAssessmentInput = z.infer<typeof updateAssessmentSchema>;

export const assessmentSchema = z
  .object({
    id: z.string(),
    classId: z.string(),
    title: z.string(),
    weight: z.number(),
    date: z.string(),
    averageScore: z.number().nullable(),
    scoreCount: z.number(),
    /** Active students with neither a score nor an exemption. */
    blankCount: z.number(),
  })
  .meta({ id: 'Assessment' });
export type Assessment = z.infer<typeof assessmentSchema>;

const studentGradeShape = {
  studentId: z.string(),
  fullName: z.string(),
  finalGrade: z.number().nullable(),
  /** True while the student has a blank score in the class. */
  isProvisional: z.boolean(),
};

export const scoreSheetSchema = z
  .object({
    ...assessmentSchema.shape,
    className: z.string(),
    isClassClosed: z.boolean(),
    passingGrade: z.number(),
    grades: z.array(
      z
        .object({ ...studentGradeShape, score: z.number().nullable(), isExempt: z.boolean() })
        .meta({ id: 'ScoreSheetRow' }),
    ),
  })
  .meta({ id: 'ScoreSheet' });
export type ScoreSheet = z.infer<typeof scoreSheetSchema>;

const gradeInputSchema = z
  .object({
    studentId: idSchema,
    /** Null is a blank, or an exemption when `isExempt` is true. */
    score: z.number().min(0).max(10).multipleOf(0.01).nullable(),
    isExempt: z.boolean().optional(),
  })
  .refine((grade) => !grade.isExempt || grade.score === null, {
    path: ['score'],
    error: 'score must be null when isExempt is true',
  });
export type GradeInput = z.infer<typeof gradeInputSchema>;

export const saveGradesSchema = z.object({
  grades: z
    .array(gradeInputSchema)
    .max(1000)
    .refine(
      (grades) => new Set(grades.map((grade) => grade.studentId)).size === grades.length,
      'grades must hold each studentId once',
    ),
});

export const gradebookSummarySchema = z
  .object({
    classId: z.string(),
    className: z.string(),
    level: z.string(),
    isClassClosed: z.boolean(),
    assessmentCount: z.number(),
    /** Blank scores of active students, in assessments dated today or earlier. */
    dueScoreCount: z.number(),
    /** The mean of the students' final grades. */
    averageGrade: z.number().nullable(),
  })
  .meta({ id: 'GradebookSummary' });
export type GradebookSummary = z.infer<typeof gradebookSummarySchema>;

export const gradebookSchema = z
  .object({
    ...gradebookSummarySchema.shape,
    passingGrade: z.number(),
    minimumAttendancePct: z.number(),
    attendancePct: z.number().nullable(),
    assessments: z.array(assessmentSchema),
    students: z.array(
      z
        .object({ ...studentGradeShape, attendancePct: z.number().nullable() })
        .meta({ id: 'GradebookStudent' }),
    ),
  })
  .meta({ id: 'Gradebook' });
export type Gradebook = z.infer<typeof gradebookSchema>;

export const studentScoreSchema = z
  .object({
    assessmentId: z.string(),
    classId: z.string(),
    className: z.string(),
    title: z.string(),
    weight: z.number(),
    date: z.string(),
    /** Null for an exemption. */
    score: z.number().nullable(),
  })
  .meta({ id: 'StudentScore' });
export type StudentScore = z.infer<typeof studentScoreSchema>;

const transcriptItemSchema = z
  .object({
    classId: z.string(),
    className: z.string(),
    level: z.string(),
    /** The unit that a move carried the row from. Its `classId` then opens nothing, and `teacherName` is empty. */
    unitName: z.string().nullable(),
    teacherName: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    status: z.enum(['active', 'finished', 'cancelled']),
    /** True when a transfer ended the enrolment. A later class's figures may include this one's. */
    isTransferred: z.boolean(),
    result: z.enum(['passed', 'failed']).nullable(),
    finalGrade: z.number().nullable(),
    isProvisional: z.boolean(),
    attendancePct: z.number().nullable(),
    attendedCount: z.number(),
    heldCount: z.number(),
    /** The class's own pass marks, or those of the unit that a row was carried from. Null when the transcript's apply. */
    passingGrade: z.number().nullable(),
    minimumAttendancePct: z.number().nullable(),
    skills: z.union([skillRecordSchema, z.null()]),
  })
  .meta({ id: 'TranscriptItem' });
export type TranscriptItem = z.infer<typeof transcriptItemSchema>;

export const transcriptSchema = z
  .object({
    studentId: z.string(),
    studentName: z.string(),
    passingGrade: z.number(),
    minimumAttendancePct: z.number(),
    /** Pooled over every class. */
    attendancePct: z.number().nullable(),
    attendedCount: z.number(),
    heldCount: z.number(),
    /** The mean of the final grades. */
    averageGrade: z.number().nullable(),
    items: z.array(transcriptItemSchema),
    /** A transcript is never paged. */
    nextCursor: z.null(),
  })
  .meta({ id: 'Transcript' });
export type Transcript = z.infer<typeof transcriptSchema>;
