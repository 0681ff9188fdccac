import { z } from 'zod';
import { dateSchema } from '../../http/schemas.js';
import { lessonSchema } from '../classes/index.js';

const resourceSchema = z.object({ id: z.string(), name: z.string() });

const timetableLessonSchema = z
  .object({
    ...lessonSchema.shape,
    roomId: z.string().nullable(),
    /** The students on its roster. */
    studentCount: z.number(),
    guestCount: z.number(),
  })
  .meta({ id: 'TimetableLesson' });

export const timetableQuerySchema = z.object({ date: dateSchema });

export const timetableSchema = z
  .object({
    /** The rooms that are not archived. A lesson can name another. */
    rooms: z.array(resourceSchema),
    /** The teachers who can take a lesson. A lesson can name another. */
    teachers: z.array(resourceSchema),
    /** The day's lessons that are not cancelled, by start. */
    lessons: z.array(timetableLessonSchema),
  })
  .meta({ id: 'Timetable' });
export type Timetable = z.infer<typeof timetableSchema>;
