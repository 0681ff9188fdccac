import { z } from 'zod';
import { ALL_ROLES } from '../../http/defineRoute.js';
import { languageSchema } from '../../values/language.js';

export const roleSchema = z.enum(ALL_ROLES).meta({ id: 'Role' });

export const currentUserSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    unitId: z.string(),
    personId: z.string().nullable(),
    language: languageSchema,
    unit: z
      .object({
        id: z.string(),
        name: z.string(),
        parentUnitId: z.string().nullable(),
        currency: z.string(),
        countryCode: z.string(),
        timeZone: z.string(),
        /** The unit's current offset from UTC. Phones lack reliable time zone data. */
        utcOffsetMinutes: z.number(),
      })
      .meta({ id: 'ActiveUnit' }),
  })
  .meta({ id: 'CurrentUser' });
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: currentUserSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const loginSchema = z.object({
  email: z.string().trim().toLowerCase().max(254),
  password: z.string().max(200),
});
export type LoginInput = z.infer<typeof loginSchema>;

export const refreshTokenSchema = z.object({ refreshToken: z.string().max(200) });
