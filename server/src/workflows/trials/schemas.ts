import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { guestActionSchema } from '../../modules/guests/index.js';

export const trialSchema = z
  .object({
    /** The guest's id. */
    id: z.string(),
    leadId: z.string(),
    learnerId: z.string(),
    learnerName: z.string(),
    /** Null, like `className`, when the lesson was deleted. */
    lessonId: z.string().nullable(),
    className: z.string().nullable(),
    date: z.string(),
    start: z.string(),
    status: z
      .enum(['booked', 'attended', 'missed', 'unmarked', 'lesson_cancelled'])
      .meta({ id: 'TrialStatus' }),
    suggestedLevel: z.string().nullable(),
    allowedActions: z.array(guestActionSchema),
  })
  .meta({ id: 'Trial' });
export type Trial = z.infer<typeof trialSchema>;

export const trialListSchema = z.object({ items: z.array(trialSchema) });

export interface BookTrialInput {
  leadId: string;
  learnerId?: string;
}

export const moveGuestSchema = z.object({ lessonId: idSchema });
