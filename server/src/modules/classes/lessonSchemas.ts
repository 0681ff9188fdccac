import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { dateSchema, idSchema } from '../../http/schemas.js';

const lessonStatusSchema = z.enum(['scheduled', 'held', 'cancelled']).meta({ id: 'LessonStatus' });

export const lessonSchema = z
  .object({
    id: z.string(),
    classId: z.string(),
    className: z.string(),
    level: z.string(),
    room: z.string().nullable(),
    date: z.string(),
    start: z.string(),
    end: z.string(),
    minutes: z.number(),
    startsAt: z.date(),
    endsAt: z.date(),
    status: lessonStatusSchema,
    teacherId: z.string(),
    teacherName: z.string(),
    /** True when `teacherId` is not the class's teacher. */
    hasSubstitute: z.boolean(),
    isClassClosed: z.boolean(),
    topic: z.string().nullable(),
    /** Null for students and guardians. */
    note: z.string().nullable(),
  })
  .meta({ id: 'Lesson' });
export type Lesson = z.infer<typeof lessonSchema>;

export const classLessonQuerySchema = pageQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  status: lessonStatusSchema.optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
});

export const lessonQuerySchema = classLessonQuerySchema.extend({
  teacherId: idSchema.optional(),
  /** The lessons within this student's enrolments. */
  studentId: idSchema.optional(),
});
export type LessonQuery = z.infer<typeof lessonQuerySchema> & { classId?: string };
