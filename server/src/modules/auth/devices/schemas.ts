import { z } from 'zod';

const deviceSchema = z
  .object({
    id: z.string(),
    /** Null when the sign-in sent no `deviceName`. */
    name: z.string().nullable(),
    /** Null for a sign-in to version 0.1.0. */
    signedInAt: z.date().nullable(),
    /** The latest token refresh, so up to 15 minutes before the latest request. */
    lastActiveAt: z.date(),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Device' });

export const deviceListSchema = z.object({ items: z.array(deviceSchema) });
export type DeviceList = z.infer<typeof deviceListSchema>;
