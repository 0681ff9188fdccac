import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import { dateSchema, idSchema, timeSchema } from '../../../http/schemas.js';
import { occurrenceSchema } from '../../classes/index.js';

const MAX_WINDOW_COUNT = 98;

const windowSchema = z
  .object({ weekday: z.int().min(1).max(7), start: timeSchema, end: timeSchema })
  .meta({ id: 'AvailabilityWindow' });
export type AvailabilityWindow = z.infer<typeof windowSchema>;

export const availabilitySchema = z.object({ windows: z.array(windowSchema).max(MAX_WINDOW_COUNT) });
export type Availability = z.infer<typeof availabilitySchema>;

export const openTimesQuerySchema = z.object({
  minutes: z.coerce.number().pipe(occurrenceSchema.shape.minutes),
  /** The lesson that is being moved. */
  lessonId: idSchema.optional(),
});
export type OpenTimesQuery = z.infer<typeof openTimesQuerySchema>;

export const openTimesSchema = z.object({
  /** The days of the next six weeks that have a time. */
  days: z.array(z.object({ date: z.string(), starts: z.array(z.string()) })),
});
export type OpenTimes = z.infer<typeof openTimesSchema>;

const requestKindSchema = z.enum(['book', 'move', 'cancel']).meta({ id: 'LessonRequestKind' });
export type RequestKind = z.infer<typeof requestKindSchema>;

export const createRequestSchema = z.discriminatedUnion('kind', [
  occurrenceSchema.extend({ kind: z.literal('book') }),
  z.object({ kind: z.literal('move'), lessonId: idSchema, date: dateSchema, start: timeSchema }),
  z.object({ kind: z.literal('cancel'), lessonId: idSchema }),
]);
export type CreateRequestInput = z.infer<typeof createRequestSchema>;

export const requestSchema = z
  .object({
    id: z.string(),
    packageId: z.string(),
    kind: requestKindSchema,
    studentName: z.string(),
    teacherName: z.string(),
    /** The requested time. For a cancellation, the lesson's. */
    date: z.string(),
    start: z.string(),
    minutes: z.number(),
    /** The lesson to move or cancel, at its present time. */
    lesson: z.object({ id: z.string(), date: z.string(), start: z.string() }).nullable(),
    /** True for a cancellation that was requested inside the notice period, which uses the hours. */
    isLate: z.boolean(),
    allowedActions: z.array(z.enum(['confirm', 'decline', 'withdraw']).meta({ id: 'LessonRequestAction' })),
  })
  .meta({ id: 'LessonRequest' });
export type LessonRequest = z.infer<typeof requestSchema>;

export const requestQuerySchema = pageQuerySchema.extend({ packageId: idSchema.optional() });
export type RequestQuery = z.infer<typeof requestQuerySchema>;
