import { z } from 'zod';
import { emailSchema } from '../../../http/schemas.js';
import { currentPasswordSchema, linkTokenSchema } from '../schemas.js';

export const changeOwnEmailSchema = z.object({ email: emailSchema, currentPassword: currentPasswordSchema });
export type ChangeOwnEmailInput = z.infer<typeof changeOwnEmailSchema>;

export const emailChangeResultSchema = z.object({
  /** The address that must confirm the change. Null when nothing is left to confirm. */
  pendingEmail: z.string().nullable(),
});
export type EmailChangeResult = z.infer<typeof emailChangeResultSchema>;

export const confirmEmailSchema = z.object({ token: linkTokenSchema });
