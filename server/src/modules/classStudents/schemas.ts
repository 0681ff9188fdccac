import { z } from 'zod';
import { attendanceMarkSchema } from '../classes/index.js';
import { skillRecordSchema } from '../grades/index.js';
import { homeworkSummarySchema } from '../homework/index.js';

/** A student as the teacher of one class sees them. It holds no contact and no finance. */
export const classStudentSchema = z
  .object({
    studentId: z.string(),
    fullName: z.string(),
    careNote: z.string().nullable(),
    className: z.string(),
    attendedCount: z.number(),
    heldCount: z.number(),
    attendancePct: z.number().nullable(),
    finalGrade: z.number().nullable(),
    skills: z.union([skillRecordSchema, z.null()]),
    /** The latest lessons that count for the student, latest first. */
    lessons: z.array(
      z.object({
        lessonId: z.string(),
        date: z.string(),
        topic: z.string().nullable(),
        mark: z.union([attendanceMarkSchema, z.null()]),
        isMadeUp: z.boolean(),
      }),
    ),
    /** Latest first. A null `score` is an exemption. */
    scores: z.array(
      z.object({
        assessmentId: z.string(),
        title: z.string(),
        date: z.string(),
        score: z.number().nullable(),
      }),
    ),
    /** The latest homework, with the teacher's comments. */
    homework: z.array(homeworkSummarySchema),
  })
  .meta({ id: 'ClassStudent' });
export type ClassStudent = z.infer<typeof classStudentSchema>;
