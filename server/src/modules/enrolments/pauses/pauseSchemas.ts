import { z } from 'zod';

export const pauseBillingSchema = z.enum(['keep', 'postpone', 'waive']).meta({ id: 'PauseBilling' });

export const pauseSchema = z
  .object({
    id: z.string(),
    startDate: z.string(),
    /** Inclusive. Null is until further notice. */
    endDate: z.string().nullable(),
    /** Null for everyone but staff. */
    billing: z.union([pauseBillingSchema, z.null()]),
  })
  .meta({ id: 'Pause' });
export type Pause = z.infer<typeof pauseSchema>;
