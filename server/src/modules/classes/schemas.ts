import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchSchema,
  timeSchema,
} from '../../http/schemas.js';
import { roomNameSchema } from './rooms/roomSchemas.js';

const meetingUrlSchema = z
  .url({ protocol: /^https$/, normalize: true })
  .max(1000)
  .nullish();

export const minutesSchema = z.number().int().min(5).max(720);

const slotSchema = z
  .object({ weekday: z.number().int().min(1).max(7), start: timeSchema, minutes: minutesSchema })
  .meta({ id: 'Slot' });
export type Slot = z.infer<typeof slotSchema>;

/** `ended` is past its end date and not yet closed. */
const classStatusSchema = z.enum(['upcoming', 'running', 'ended', 'closed']).meta({ id: 'ClassStatus' });
export type ClassStatus = z.infer<typeof classStatusSchema>;

/** `monthly` makes `tuitionAmount` the price of one month, and ignores `installmentCount`. */
export const billingModeSchema = z.enum(['course', 'monthly']).meta({ id: 'BillingMode' });

export const classSummarySchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    name: z.string(),
    level: z.string(),
    teacherId: z.string(),
    teacherName: z.string(),
    roomId: z.string().nullable(),
    room: z.string().nullable(),
    /** The address of an online class's video call. */
    meetingUrl: z.string().nullable(),
    capacity: z.number(),
    startDate: z.string(),
    endDate: z.string(),
    slots: z.array(slotSchema),
    status: classStatusSchema,
    /** Active and finished enrolments. An open class has no finished ones. */
    studentCount: z.number(),
    /** Seats that are not taken, held, or due to a waiting student. */
    freeSeatCount: z.number(),
    /** Seats held for a waiting student or a renewal offer. */
    heldSeatCount: z.number(),
    /** Students on the waiting list who hold no seat yet. */
    waitingCount: z.number(),
    billingMode: billingModeSchema,
    /** Null for anyone but staff. */
    tuitionAmount: z.string().nullable(),
    installmentCount: z.number().nullable(),
  })
  .meta({ id: 'ClassSummary' });
export type ClassSummary = z.infer<typeof classSummarySchema>;

export const classSchema = z
  .object({
    ...classSummarySchema.shape,
    closedAt: z.date().nullable(),
    /** True for the class of the hour package with the same id. Lists of classes omit it. */
    isPrivate: z.boolean(),
    /** The last day of the slots. Null unless a moved or added lesson has made `endDate` later. */
    plannedEndDate: z.string().nullable(),
    /** What the caller may do to the class now. */
    allowedActions: z.array(
      z.enum(['edit', 'enrol', 'renew', 'close', 'reopen', 'delete']).meta({ id: 'ClassAction' }),
    ),
    /** Lessons that are not cancelled. */
    lessonCount: z.number(),
    heldLessonCount: z.number(),
    course: z.object({ id: z.string(), name: z.string() }).nullable(),
    /** The latest class that renewed this one. */
    nextClass: z.object({ id: z.string(), name: z.string() }).nullable(),
  })
  .meta({ id: 'Class' });
export type Class = z.infer<typeof classSchema>;

export const scheduleSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  slots: z.array(slotSchema).min(1).max(21),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const createClassSchema = scheduleSchema.extend({
  /** Gives the class the course's topics, assessments, pass marks and books. */
  courseId: idSchema.nullish(),
  name: createTextSchema(120),
  level: createTextSchema(60),
  teacherId: idSchema,
  room: roomNameSchema,
  meetingUrl: meetingUrlSchema,
  capacity: z.number().int().min(1).max(1000),
  billingMode: billingModeSchema.optional(),
  tuitionAmount: amountSchema.nullish(),
  installmentCount: z.number().int().min(1).max(60).nullish(),
});
export type CreateClassInput = z.infer<typeof createClassSchema>;

export const updateClassSchema = createClassSchema.partial();
export type UpdateClassInput = z.infer<typeof updateClassSchema>;

export const classQuerySchema = pageQuerySchema.extend({
  /** `open` is every class that is not closed. */
  status: z.enum(['open', ...classStatusSchema.options]).optional(),
  teacherId: idSchema.optional(),
  courseId: idSchema.optional(),
  search: searchSchema,
});
export type ClassQuery = z.infer<typeof classQuerySchema>;

export const clashSchema = z
  .object({
    /** Null, like `className`, when the teacher is busy in another unit. */
    classId: z.string().nullable(),
    className: z.string().nullable(),
    sharesTeacher: z.boolean(),
    sharesRoom: z.boolean(),
    firstDate: z.string(),
    lessonCount: z.number(),
  })
  .meta({ id: 'Clash' });
export type Clash = z.infer<typeof clashSchema>;

export const schedulePreviewInputSchema = scheduleSchema.extend({
  /** The class that is being edited. */
  classId: idSchema.optional(),
  teacherId: idSchema.optional(),
  room: roomNameSchema,
});
export type SchedulePreviewInput = z.infer<typeof schedulePreviewInputSchema>;

export const schedulePreviewSchema = z
  .object({
    lessonCount: z.number(),
    totalMinutes: z.number(),
    /** Slot occurrences that fall on holidays. */
    holidayLessonCount: z.number(),
    clashes: z.array(clashSchema),
  })
  .meta({ id: 'SchedulePreview' });
export type SchedulePreview = z.infer<typeof schedulePreviewSchema>;
