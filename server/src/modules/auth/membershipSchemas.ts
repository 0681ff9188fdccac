import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { currentPasswordSchema, linkTokenSchema, passwordSchema, roleSchema } from './schemas.js';

const membershipShape = {
  userId: z.string(),
  unitId: z.string(),
  unitName: z.string(),
  role: roleSchema,
  displayName: z.string(),
};

export const membershipSchema = z.object(membershipShape).meta({ id: 'Membership' });
export type Membership = z.infer<typeof membershipSchema>;

export const membershipListSchema = z
  .object({
    /** The login's enabled memberships, oldest first. */
    items: z.array(membershipSchema),
    /** True when the password was chosen through a link that only the login's email address received. */
    isEmailVerified: z.boolean(),
    /** The open invitations. Empty unless `isEmailVerified`: each then needs its link. */
    invitations: z.array(membershipSchema),
    invitationCount: z.number(),
  })
  .meta({ id: 'MembershipList' });
export type MembershipList = z.infer<typeof membershipListSchema>;

export const switchMembershipSchema = z.object({ userId: idSchema });

export const invitationLinkSchema = z.object({ token: linkTokenSchema });

export const invitationDetailsSchema = z
  .object({ ...membershipShape, email: z.string() })
  .meta({ id: 'InvitationDetails' });
export type InvitationDetails = z.infer<typeof invitationDetailsSchema>;

export const invitationReferenceSchema = z
  .object({
    token: linkTokenSchema.optional(),
    /** One of the `invitations` of GET /auth/memberships, in place of `token`. */
    userId: idSchema.optional(),
  })
  .refine(({ token, userId }) => token !== undefined || userId !== undefined, {
    path: ['token'],
    message: 'token or userId is required',
  });
export type InvitationReference = z.infer<typeof invitationReferenceSchema>;

export const acceptInvitationSchema = invitationReferenceSchema.safeExtend({
  /** Replaces the password in the same transaction, so the previous one never opens the new membership. */
  newPassword: passwordSchema.optional(),
  /** Required with `newPassword`. */
  currentPassword: currentPasswordSchema.optional(),
});
export type AcceptInvitationInput = z.infer<typeof acceptInvitationSchema>;
