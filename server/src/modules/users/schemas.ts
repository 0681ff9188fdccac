import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, emailSchema, idSchema, searchSchema } from '../../http/schemas.js';
import { languageSchema } from '../../values/language.js';
import { currentPasswordSchema, roleSchema } from '../auth/index.js';

export const userActionSchema = z
  .enum(['rename', 'change_email', 'create_reset_link', 'reset_two_factor', 'resend_invitation'])
  .meta({ id: 'UserAction' });
export type UserAction = z.infer<typeof userActionSchema>;

const userBaseSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  unitName: z.string(),
  role: roleSchema,
  personId: z.string().nullable(),
  guardianId: z.string().nullable(),
  email: z.string(),
  displayName: z.string(),
  language: languageSchema,
  active: z.boolean(),
  /** False until the invitation is accepted. */
  hasPassword: z.boolean(),
  hasTwoFactor: z.boolean(),
  /** A new email that its owner has not confirmed yet. */
  pendingEmail: z.string().nullable(),
  /** True when the mail server refused the latest attempt to send the invitation. */
  hasInvitationMailFailed: z.boolean(),
  isInvitationDeclined: z.boolean(),
  /** True when the invitation is not accepted and has no link that still works. */
  isInvitationExpired: z.boolean(),
  /** True when the caller's role is above the account's, so that the caller may restore access to it. */
  isLowerRank: z.boolean(),
  /** True when the login has another membership that the caller does not manage. Only its owner restores it. */
  isManagedElsewhere: z.boolean(),
  allowedActions: z.array(userActionSchema),
});

export const userSchema = userBaseSchema.extend({}).meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const invitedUserSchema = userBaseSchema
  .extend({
    invitationUrl: z.string(),
    /** False when the server has no mail configuration, so the link must be shared another way. */
    isEmailQueued: z.boolean(),
  })
  .meta({ id: 'InvitedUser' });
export type InvitedUser = z.infer<typeof invitedUserSchema>;

export const createUserSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  /** The teacher or student. For a guardian: one of the linked students, in place of `guardianId`. */
  personId: idSchema.nullish(),
  guardianId: idSchema.nullish(),
  /** For a franchisor: the unit to invite into, in place of the X-Unit-Id header. */
  unitId: idSchema.optional(),
  /** Defaults to the person's name, else to the email's local part. */
  displayName: createTextSchema(200).optional(),
  /** Defaults to the unit's language. */
  language: languageSchema.optional(),
});
export type CreateUserInput = z.infer<typeof createUserSchema>;

export const updateUserSchema = z
  .object({ active: z.boolean(), displayName: createTextSchema(200) })
  .partial();
export type UpdateUserInput = z.infer<typeof updateUserSchema>;

export const resendInvitationSchema = z.object({
  /** Corrects the address first. */
  email: emailSchema.optional(),
});
export type ResendInvitationInput = z.infer<typeof resendInvitationSchema>;

export const resetLinkSchema = z.object({ url: z.string() });
export type ResetLink = z.infer<typeof resetLinkSchema>;

export const changeEmailSchema = z.object({
  email: emailSchema,
  /** Required for the caller's own account. */
  currentPassword: currentPasswordSchema.default(''),
});
export type ChangeEmailInput = z.infer<typeof changeEmailSchema>;

export const userQuerySchema = pageQuerySchema.extend({
  role: roleSchema.optional(),
  unitId: idSchema.optional(),
  personId: idSchema.optional(),
  guardianId: idSchema.optional(),
  search: searchSchema,
});
export type UserQuery = z.infer<typeof userQuerySchema>;

export const updateCurrentUserSchema = z.object({ language: languageSchema });

export const resetTwoFactorSchema = z.object({ currentPassword: currentPasswordSchema });

export const twoFactorPolicySchema = z
  .object({
    isRequired: z.boolean(),
    /** True when the network requires a second factor of this unit's staff, whatever `isRequired`. */
    isInherited: z.boolean(),
    /** The staff who have no second factor. */
    unenrolledStaffCount: z.number(),
  })
  .meta({ id: 'TwoFactorPolicy' });
export type TwoFactorPolicy = z.infer<typeof twoFactorPolicySchema>;

export const setTwoFactorPolicySchema = z.object({ isRequired: z.boolean() });
