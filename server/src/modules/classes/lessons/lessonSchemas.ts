import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import { dateSchema, idSchema, timeSchema } from '../../../http/schemas.js';
import { countDaysBetween } from '../../../values/dates.js';
import { roomNameSchema } from '../rooms/roomSchemas.js';
import { clashSchema, minutesSchema } from '../schemas.js';

const lessonStatusSchema = z.enum(['scheduled', 'held', 'cancelled']).meta({ id: 'LessonStatus' });

export const attendanceMarkSchema = z.enum(['present', 'late', 'absent']).meta({ id: 'AttendanceMark' });

export const lessonSchema = z
  .object({
    id: z.string(),
    classId: z.string(),
    className: z.string(),
    level: z.string(),
    /** The lesson's own room, or else its class's. */
    room: z.string().nullable(),
    /** A family gets it only until the lesson ends or is cancelled. */
    meetingUrl: z.string().nullable(),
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
    /** True when it was added in place of a cancelled lesson. */
    isReplacement: z.boolean(),
    isClassClosed: z.boolean(),
    /** True for a lesson of an hour package. `classId` is then also the package's id. */
    isPrivate: z.boolean(),
    /** The changes to the schedule that the caller may make to the lesson now. */
    allowedActions: z.array(z.enum(['move', 'substitute', 'cancel', 'restore']).meta({ id: 'LessonAction' })),
    topic: z.string().nullable(),
    /** Null for students and guardians. */
    note: z.string().nullable(),
  })
  .meta({ id: 'Lesson' });
export type Lesson = z.infer<typeof lessonSchema>;

export const otherUnitLessonSchema = z
  .object({
    ...lessonSchema.shape,
    /** The caller's membership in the lesson's unit. */
    userId: z.string(),
    unitName: z.string(),
  })
  .meta({ id: 'OtherUnitLesson' });
export type OtherUnitLesson = z.infer<typeof otherUnitLessonSchema>;

const MAX_AGENDA_DAY_COUNT = 62;

export const otherUnitLessonQuerySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => countDaysBetween(from, to) <= MAX_AGENDA_DAY_COUNT, {
    path: ['to'],
    message: `to must be at most ${MAX_AGENDA_DAY_COUNT} days after from`,
  });
export type OtherUnitLessonQuery = z.infer<typeof otherUnitLessonQuerySchema>;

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

export const occurrenceSchema = z.object({ date: dateSchema, start: timeSchema, minutes: minutesSchema });

export const createLessonSchema = occurrenceSchema.extend({
  /** Defaults to the class's teacher. */
  teacherId: idSchema.optional(),
  /** null puts the lesson in its class's room, which is the default. */
  room: roomNameSchema,
});
export type CreateLessonInput = z.infer<typeof createLessonSchema>;

export const updateLessonSchema = createLessonSchema.partial();
export type UpdateLessonInput = z.infer<typeof updateLessonSchema>;

export const cancelLessonSchema = z.object({ addReplacement: z.boolean().default(false) });

export const cancelLessonResultSchema = z.object({
  lesson: lessonSchema,
  replacement: z.union([lessonSchema, z.null()]),
});
export type CancelLessonResult = z.infer<typeof cancelLessonResultSchema>;

export const lessonWarningQuerySchema = createLessonSchema.extend({
  minutes: z.coerce.number().pipe(minutesSchema),
});
export type LessonWarningQuery = z.infer<typeof lessonWarningQuerySchema>;

export const lessonWarningsSchema = z.object({
  clashes: z.array(clashSchema),
  holidayName: z.string().nullable(),
  /** The class's planned last day, when the lesson is after it. */
  exceededEndDate: z.string().nullable(),
});
export type LessonWarnings = z.infer<typeof lessonWarningsSchema>;
