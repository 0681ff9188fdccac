import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { booleanQuerySchema, idSchema, searchSchema } from '../../http/schemas.js';

export const absenceReasonSchema = z
  .enum(['sick', 'travel', 'school', 'other'])
  .meta({ id: 'AbsenceReason' });
export type AbsenceReason = z.infer<typeof absenceReasonSchema>;

export const reportedAbsenceSchema = z
  .object({ reason: z.union([absenceReasonSchema, z.null()]), reportedAt: z.string() })
  .meta({ id: 'ReportedAbsence' });
export type ReportedAbsence = z.infer<typeof reportedAbsenceSchema>;

export interface AbsenceKey {
  lessonId: string;
  studentId: string;
}

export const reportAbsenceSchema = z.object({ reason: absenceReasonSchema });

const studentLessonShape = {
  studentId: z.string(),
  studentName: z.string(),
  lessonId: z.string(),
  className: z.string(),
  date: z.string(),
  start: z.string(),
  reportedAbsence: z.union([reportedAbsenceSchema, z.null()]),
};

const studentLessonQuerySchema = pageQuerySchema.extend({
  /** Defaults to every student whom the caller can see. */
  studentId: idSchema.optional(),
  lessonId: idSchema.optional(),
});

export const reportableLessonSchema = z
  .object({
    ...studentLessonShape,
    /** The last date of the make-up that the report earned, or that one made now would earn. */
    makeUpExpiresOn: z.string().nullable(),
    /** The notice that earns a make-up. Null when none does. */
    makeUpNoticeHours: z.number().nullable(),
    /** True when withdrawing the report also cancels a make-up. */
    hasBookedMakeUp: z.boolean(),
  })
  .meta({ id: 'ReportableLesson' });
export type ReportableLesson = z.infer<typeof reportableLessonSchema>;

export const reportableLessonQuerySchema = studentLessonQuerySchema;
export type ReportableLessonQuery = z.infer<typeof reportableLessonQuerySchema>;

export const makeUpSchema = z
  .object({
    /** The guest's id. */
    id: z.string(),
    studentId: z.string(),
    missedLessonId: z.string(),
    /** The host lesson, which the other fields describe. */
    lessonId: z.string(),
    classId: z.string(),
    className: z.string(),
    teacherName: z.string(),
    date: z.string(),
    start: z.string(),
  })
  .meta({ id: 'MakeUp' });
export type MakeUp = z.infer<typeof makeUpSchema>;

const makeUpStatusSchema = z
  .enum(['not_earned', 'available', 'expired', 'booked', 'attended', 'missed'])
  .meta({ id: 'MakeUpStatus' });
export type MakeUpStatus = z.infer<typeof makeUpStatusSchema>;

export const absenceSchema = z
  .object({
    ...studentLessonShape,
    makeUpStatus: makeUpStatusSchema,
    /** The last date for which the family can book. Null when the absence earned no make-up. */
    makeUpExpiresOn: z.string().nullable(),
    makeUp: z.union([makeUpSchema, z.null()]),
    allowedActions: z.array(z.enum(['bookMakeUp', 'cancelMakeUp']).meta({ id: 'AbsenceAction' })),
  })
  .meta({ id: 'Absence' });
export type Absence = z.infer<typeof absenceSchema>;

export const absenceQuerySchema = studentLessonQuerySchema.extend({
  /** Only the absences whose make-up is available, or booked for today or later. */
  open: booleanQuerySchema.optional(),
});
export type AbsenceQuery = z.infer<typeof absenceQuerySchema>;

export const makeUpLessonQuerySchema = pageQuerySchema.extend({
  missedLessonId: idSchema,
  /** Also lists the lessons that a family could not book. It needs `makeUps.grant`. */
  anyClass: booleanQuerySchema.optional(),
  /** Searches the class's name. */
  search: searchSchema,
});
export type MakeUpLessonQuery = z.infer<typeof makeUpLessonQuerySchema>;

export const equivalentClassSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    level: z.string(),
    teacherName: z.string(),
    /** Such a class takes make-ups without being marked. */
    isSameCourse: z.boolean(),
    isEquivalent: z.boolean(),
  })
  .meta({ id: 'EquivalentClass' });
export type EquivalentClass = z.infer<typeof equivalentClassSchema>;
