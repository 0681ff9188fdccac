import { z } from 'zod';
import { permissions } from '../../access/permissions.js';
import { userRoles } from '../../access/roles.js';
import { emailSchema } from '../../http/schemas.js';
import { languageSchema } from '../../values/language.js';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const roleSchema = z.enum(userRoles).meta({ id: 'Role' });

export const currentUserSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    permissions: z.array(z.enum(permissions).meta({ id: 'Permission' })),
    unitId: z.string(),
    personId: z.string().nullable(),
    language: languageSchema,
    /** While true, every route outside /auth answers 403 two_factor_setup_required. */
    needsTwoFactorSetup: z.boolean(),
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

export const linkTokenSchema = z.string().max(200);

export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const currentPasswordSchema = z.string().max(MAX_PASSWORD_LENGTH);

/** An authenticator's code or a recovery code. Spaces, hyphens and case are ignored. */
export const twoFactorCodeSchema = z.string().max(40);

export const loginSchema = z.object({
  email: z.string().trim().toLowerCase().max(254),
  password: z.string().max(MAX_PASSWORD_LENGTH),
  /** Accepts this invitation and opens its membership, so a login with no enabled membership can accept too. */
  invitationToken: linkTokenSchema.optional(),
  /** With `invitationToken`, replaces `password`. Required there unless the login's email is verified. */
  newPassword: passwordSchema.optional(),
  /** With `invitationToken`, in place of `code`: removes a second factor that someone else set up. */
  removesSecondFactor: z.boolean().optional(),
  /** Required when the login has a second factor. */
  code: twoFactorCodeSchema.optional(),
  /** Names this sign-in in GET /auth/devices. */
  deviceName: z.string().trim().max(250).optional(),
});
export type LoginInput = z.infer<typeof loginSchema>;

export const refreshTokenSchema = z.object({ refreshToken: z.string().max(200) });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetResultSchema = z.object({ isMailConfigured: z.boolean() });
export type ResetResult = z.infer<typeof resetResultSchema>;

export const linkPageQuerySchema = z.object({ token: z.string().default('') });

export const setPasswordSchema = z.object({ token: linkTokenSchema, password: passwordSchema });
export type SetPasswordInput = z.infer<typeof setPasswordSchema>;

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: passwordSchema,
});
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
