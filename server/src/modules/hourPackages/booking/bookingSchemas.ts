import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import { clashSchema, createLessonSchema, lessonSchema } from '../../classes/index.js';

export const bookingSchema = createLessonSchema.extend({
  /** Repeats the lesson each week until the hours run out or expire, except on holidays. */
  repeatsWeekly: z.boolean().optional(),
});
export type BookingInput = z.infer<typeof bookingSchema>;

export const bookingPreviewSchema = z
  .object({
    dates: z.array(z.string()),
    /** The weeks that a holiday or another lesson of the package leaves out. */
    skippedDates: z.array(z.string()),
    /** The free minutes that remain after the booking. Negative when the first lesson does not fit. */
    freeMinutes: z.number(),
    /** The holiday on which a single lesson falls. Like a clash, it does not block the booking. */
    holidayName: z.string().nullable(),
    clashes: z.array(clashSchema),
  })
  .meta({ id: 'BookingPreview' });
export type BookingPreview = z.infer<typeof bookingPreviewSchema>;

export const packageLessonQuerySchema = pageQuerySchema.extend({
  /** `booked` is the scheduled lessons, the earliest first. `history` is the others, the latest first. */
  group: z.enum(['booked', 'history']).default('booked'),
});
export type PackageLessonQuery = z.infer<typeof packageLessonQuerySchema>;

export const packageLessonSchema = z
  .object({
    ...lessonSchema.shape,
    /** `unmarked` has started and has no attendance. */
    outcome: z
      .enum([
        'booked',
        'unmarked',
        'attended',
        'missed',
        'cancelled_late',
        'cancelled_in_time',
        'cancelled_by_school',
      ])
      .meta({ id: 'PrivateLessonOutcome' }),
    usedMinutes: z.number(),
    /** How long before the start the student cancelled. */
    noticeMinutes: z.number().nullable(),
    /** True when a cancellation by the student would now use the hours. */
    isInNoticePeriod: z.boolean(),
    /** What the caller may do to the lesson now. A student or guardian does it by a request. */
    packageActions: z.array(z.enum(['move', 'cancel', 'waive']).meta({ id: 'PrivateLessonAction' })),
  })
  .meta({ id: 'PrivateLesson' });
export type PackageLesson = z.infer<typeof packageLessonSchema>;

export const cancelPrivateLessonSchema = z.object({ cancelledBy: z.enum(['student', 'school']) });
export type CancelledBy = z.infer<typeof cancelPrivateLessonSchema>['cancelledBy'];
