import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createOptionalTextSchema, idSchema, instantSchema, searchSchema } from '../../http/schemas.js';
import { attendanceMarkSchema } from '../classes/index.js';

const nullableMarkSchema = z.union([attendanceMarkSchema, z.null()]);

export const guestActionSchema = z.enum(['move', 'cancel']).meta({ id: 'GuestAction' });
export type GuestAction = z.infer<typeof guestActionSchema>;

export const rosterGuestSchema = z
  .object({
    guestId: z.string(),
    kind: z.enum(['trial', 'make_up']).meta({ id: 'GuestKind' }),
    fullName: z.string(),
    /** Null for a trial, like `careNote` and `missedLesson`. */
    studentId: z.string().nullable(),
    careNote: z.string().nullable(),
    missedLesson: z.object({ className: z.string(), date: z.string() }).nullable(),
    age: z.number().nullable(),
    level: z.string().nullable(),
    suggestedLevel: z.string().nullable(),
    mark: nullableMarkSchema,
    updatedAt: z.string().nullable(),
    /** Null for a caller who cannot open leads. */
    leadId: z.string().nullable(),
    allowedActions: z.array(guestActionSchema),
  })
  .meta({ id: 'RosterGuest' });
export type RosterGuest = z.infer<typeof rosterGuestSchema>;

const MAX_GUEST_RECORD_COUNT = 100;

/** What a batch of attendance records about guests. */
export const guestRecordsSchema = z.object({
  guestMarks: z
    .array(z.object({ guestId: idSchema, mark: nullableMarkSchema, updatedAt: instantSchema }))
    .max(MAX_GUEST_RECORD_COUNT)
    .optional(),
  /** A null or blank level withdraws the suggestion. */
  suggestedLevels: z
    .array(z.object({ guestId: idSchema, level: createOptionalTextSchema(60) }))
    .max(MAX_GUEST_RECORD_COUNT)
    .optional(),
});
export type GuestRecords = z.infer<typeof guestRecordsSchema>;

export const guestLessonSchema = z
  .object({
    id: z.string(),
    classId: z.string(),
    className: z.string(),
    level: z.string(),
    teacherName: z.string(),
    date: z.string(),
    start: z.string(),
    /** The class's free seats, less the lesson's guests. */
    freeSeatCount: z.number(),
  })
  .meta({ id: 'GuestLesson' });
export type GuestLesson = z.infer<typeof guestLessonSchema>;

export const guestLessonQuerySchema = pageQuerySchema.extend({
  /** Compared with the class's level, ignoring case. */
  level: z.string().trim().max(60).optional(),
  /** Searches the class's name. */
  search: searchSchema,
});
export type GuestLessonQuery = z.infer<typeof guestLessonQuerySchema>;
