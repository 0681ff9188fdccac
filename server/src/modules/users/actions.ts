import type { Actor } from '../../context.js';
import type { UserRow } from './queries.js';
import { userActionSchema, type User, type UserAction } from './schemas.js';

/** Adds the actions that `actor` may take on the account. */
export function addAllowedActions(actor: Actor, user: UserRow): UserRow & User {
  const managesLogin = user.hasPassword && user.isLowerRank && !user.isManagedElsewhere;
  const isAllowed: Record<UserAction, boolean> = {
    // Any other account takes the name on its holder's record.
    rename: !user.personId && !user.guardianId,
    change_email: managesLogin || user.id === actor.userId,
    create_reset_link: managesLogin && user.active,
    reset_two_factor: managesLogin && user.hasTwoFactor,
    resend_invitation: !user.hasPassword && user.active,
  };
  return { ...user, allowedActions: userActionSchema.options.filter((action) => isAllowed[action]) };
}
