import { z } from 'zod';
import { createOptionalTextSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { reportedAbsenceSchema } from '../absences/index.js';
import { attendanceMarkSchema, lessonSchema } from '../classes/index.js';
import { guestRecordsSchema, rosterGuestSchema } from '../guests/index.js';
import {
  earlierHomeworkSchema,
  homeworkInputSchema,
  lessonHomeworkSchema,
  lessonTimeSchema,
} from '../homework/index.js';

const rosterStudentSchema = z
  .object({
    studentId: z.string(),
    fullName: z.string(),
    careNote: z.string().nullable(),
    mark: z.union([attendanceMarkSchema, z.null()]),
    updatedAt: z.string().nullable(),
    /** The enrolment's start date, when it is after the lesson. The lesson then counts only if marked. */
    joinedOn: z.string().nullable(),
    /** Consecutive lessons of the class that the student missed just before this one. */
    previousAbsenceCount: z.number(),
    /** The family's notice that the student will miss this lesson. */
    reportedAbsence: z.union([reportedAbsenceSchema, z.null()]),
  })
  .meta({ id: 'RosterStudent' });
export type RosterStudent = z.infer<typeof rosterStudentSchema>;

const previousLessonSchema = z
  .object({ id: z.string(), date: z.string(), topic: z.string().nullable(), note: z.string().nullable() })
  .meta({ id: 'PreviousLesson' });

export const rosterSchema = z
  .object({
    ...lessonSchema.shape,
    students: z.array(rosterStudentSchema),
    guests: z.array(rosterGuestSchema),
    /** The class's uncancelled lesson before this one. */
    previousLesson: z.union([previousLessonSchema, z.null()]),
    /** The homework of earlier lessons that is due at this one or later. */
    earlierHomework: z.array(earlierHomeworkSchema),
    /** The homework that this lesson sets. */
    homework: z.union([lessonHomeworkSchema, z.null()]),
    /** The first lessons at which `homework` can be due. */
    nextLessons: z.array(lessonTimeSchema),
    /** False for a substitute, who does not read the students' records. */
    canOpenStudents: z.boolean(),
    /** True when the caller may book a guest into the lesson now, given a free seat. */
    acceptsGuests: z.boolean(),
    /** True when the caller is a teacher who was replaced, and so can only read the roster. */
    isTeacherReplaced: z.boolean(),
  })
  .meta({ id: 'Roster' });
export type Roster = z.infer<typeof rosterSchema>;

export const teacherScheduleSchema = z.object({ rosters: z.array(rosterSchema) });
export type TeacherSchedule = z.infer<typeof teacherScheduleSchema>;

const markInputSchema = z.object({
  studentId: idSchema,
  /** Null clears the student's mark. */
  mark: z.union([attendanceMarkSchema, z.null()]),
  updatedAt: instantSchema,
});
export type MarkInput = z.infer<typeof markInputSchema>;

export const saveAttendanceSchema = z.object({
  ...guestRecordsSchema.shape,
  /** Omitted saves only the other fields, and leaves the lesson's status as it is. */
  marks: z.array(markInputSchema).max(1000).optional(),
  topic: createOptionalTextSchema(200),
  note: createOptionalTextSchema(2000),
  /** Omitted keeps the lesson's homework, and null removes it. */
  homework: z.union([homeworkInputSchema, z.null()]).optional(),
});
export type SaveAttendanceInput = z.infer<typeof saveAttendanceSchema>;

export const savedRosterSchema = z.object({
  ...rosterSchema.shape,
  /** Students in the request who are not on the roster. Their marks were not stored. */
  refusedStudentIds: z.array(z.string()),
  /** Guests in the request whose booking was moved or cancelled. */
  refusedGuestIds: z.array(z.string()),
});
export type SavedRoster = z.infer<typeof savedRosterSchema>;

export const attendanceRecordSchema = z
  .object({
    lessonId: z.string(),
    classId: z.string(),
    className: z.string(),
    date: z.string(),
    start: z.string(),
    topic: z.string().nullable(),
    /** Null when the student was left unmarked, which counts as not attending. */
    mark: z.union([attendanceMarkSchema, z.null()]),
    /** True when the student missed the lesson and attended its make-up, which counts as attending. */
    isMadeUp: z.boolean(),
  })
  .meta({ id: 'AttendanceRecord' });
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;
