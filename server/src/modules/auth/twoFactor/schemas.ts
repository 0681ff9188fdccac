import { z } from 'zod';
import { currentPasswordSchema, twoFactorCodeSchema } from '../schemas.js';

export const twoFactorStatusSchema = z
  .object({
    isEnabled: z.boolean(),
    /** True when a unit or the network requires it of one of the login's memberships. */
    isRequired: z.boolean(),
    recoveryCodeCount: z.number(),
  })
  .meta({ id: 'TwoFactorStatus' });
export type TwoFactorStatus = z.infer<typeof twoFactorStatusSchema>;

export const reauthenticationSchema = z.object({
  currentPassword: currentPasswordSchema,
  /** Required when the login has a second factor. */
  code: twoFactorCodeSchema.optional(),
});
export type ReauthenticationInput = z.infer<typeof reauthenticationSchema>;

export const twoFactorSetupSchema = z
  .object({ secret: z.string(), otpauthUrl: z.string() })
  .meta({ id: 'TwoFactorSetup' });
export type TwoFactorSetup = z.infer<typeof twoFactorSetupSchema>;

export const enableTwoFactorSchema = z.object({ code: twoFactorCodeSchema });

export const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });
export type RecoveryCodes = z.infer<typeof recoveryCodesSchema>;
