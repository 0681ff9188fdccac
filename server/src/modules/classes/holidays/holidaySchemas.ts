import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import { createTextSchema, dateSchema } from '../../../http/schemas.js';

export const holidaySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    cancelledLessonCount: z.number(),
  })
  .meta({ id: 'Holiday' });
export type Holiday = z.infer<typeof holidaySchema>;

export const createHolidaySchema = z.object({
  name: createTextSchema(120),
  startDate: dateSchema,
  /** Defaults to `startDate`. */
  endDate: dateSchema.optional(),
});
export type CreateHolidayInput = z.infer<typeof createHolidaySchema>;

export const holidayQuerySchema = pageQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type HolidayQuery = z.infer<typeof holidayQuerySchema>;
