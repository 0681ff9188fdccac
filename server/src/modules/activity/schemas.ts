import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { activityEntities, activityTypes } from './activityTypes.js';

export const activitySchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    unitName: z.string(),
    type: z.enum(activityTypes).meta({ id: 'ActivityType' }),
    /** The app formats `amount` in `currency`, and `date`, in the reader's language. */
    parameters: z.record(z.string(), z.union([z.string(), z.number()])),
    /** A technical English summary, for API clients that do not translate `type`. */
    text: z.string(),
    entity: z.enum(activityEntities).meta({ id: 'ActivityEntity' }),
    entityId: z.string(),
    isRecordDeleted: z.boolean(),
    actorName: z.string().nullable(),
    at: z.date(),
    /** The date of `at` in the active unit's time zone. */
    date: z.string(),
  })
  .meta({ id: 'Activity' });
export type Activity = z.infer<typeof activitySchema>;

export const activityQuerySchema = pageQuerySchema.extend({ entityId: idSchema.optional() });
export type ActivityQuery = z.infer<typeof activityQuerySchema>;
