import { getManagingPermission, isNetworkRole } from '../../access/accountRoles.js';
import { assertPermission, hasPermission } from '../../access/roles.js';
import type { Context, RequestContext } from '../../context.js';
import { isUniqueViolation } from '../../database/constraintErrors.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import type { Language } from '../../values/language.js';
import { recordActivity, type Activity } from '../activity/index.js';
import {
  createEmailTakenError,
  revokeAccess,
  toCurrentUser,
  updateDisplayName,
  updateLogin,
  updateUserRow,
  type CurrentUser,
} from '../auth/index.js';
import { addAllowedActions } from './actions.js';
import { findActiveUsers, findPersonAccount, findUser, findUsers, type UserRow } from './queries.js';
import type { UpdateUserInput, User, UserQuery } from './schemas.js';

export async function listUsers(context: RequestContext, query: UserQuery): Promise<Page<User>> {
  const users = (await findUsers(context, query)).map((user) => addAllowedActions(context.actor, user));
  return toPage(users, query.limit, (user) => [user.searchText, user.id]);
}

export async function getUser(context: RequestContext, id: string): Promise<UserRow & User> {
  const user = await findUser(context, id);
  if (!user) throw new NotFoundError('user', id);
  return addAllowedActions(context.actor, user);
}

export function assertNotAnonymized({ id, isAnonymized }: UserRow): void {
  if (isAnonymized) throw new ConflictError('person_anonymized', `user ${id} is anonymized`);
}

export async function recordUserActivity(
  context: RequestContext,
  type: Activity['type'],
  user: UserRow,
): Promise<void> {
  // Admins read their unit's activities, and must not learn of a franchisor's account.
  if (isNetworkRole(user)) return;
  await recordActivity(context, {
    type,
    parameters: { name: user.displayName },
    entity: 'user',
    entityId: user.id,
    personId: user.personId ?? undefined,
  });
}

export async function setInvitationEmail(context: Context, id: string, email: string): Promise<void> {
  await updateUserRow(context, id, { email, isInvitationDeclined: false }).catch((error: unknown) => {
    throw isUniqueViolation(error) ? createEmailTakenError() : error;
  });
}

async function assertAnotherAdminIsActive(context: RequestContext, user: User): Promise<void> {
  const activeUsers = await findActiveUsers(context, user.unitId, user.role);
  const otherUsers = activeUsers.filter(({ id }) => id !== user.id);
  // A user who disables their own account must leave someone who can already sign in.
  const successors =
    user.id === context.actor.userId ? otherUsers.filter((other) => other.hasPassword) : otherUsers;
  if (successors.length === 0) {
    throw new ConflictError('last_admin', `user ${user.id} is the last active ${user.role} of its unit`);
  }
}

export async function updateUser(context: RequestContext, id: string, input: UpdateUserInput): Promise<User> {
  const user = await getUser(context, id);
  assertNotAnonymized(user);
  const isDisabling = user.active && input.active === false;
  // A higher rank can still run the unit, and invite its next admin.
  if (isDisabling && !user.isLowerRank && hasPermission(user, 'staff.manage')) {
    await assertAnotherAdminIsActive(context, user);
  }
  const isDisabledByDeparture = user.isDisabledByDeparture && input.active === undefined;
  await updateUserRow(context, id, { ...input, isDisabledByDeparture });
  if (isDisabling) {
    await revokeAccess(context, id);
    await recordUserActivity(context, 'user_disabled', user);
  }
  if (!user.active && input.active) await recordUserActivity(context, 'user_enabled', user);
  return getUser(context, id);
}

/** Disables the account of a person who has left, if there is an enabled one. */
export async function disablePersonAccount(context: RequestContext, personId: string): Promise<void> {
  const user = await findPersonAccount(context, personId);
  if (!user?.active) return;
  assertPermission(context.actor, getManagingPermission(user.role));
  await updateUser(context, user.id, { active: false });
  await updateUserRow(context, user.id, { isDisabledByDeparture: true });
}

/** Undoes `disablePersonAccount`. An account that staff disabled themselves stays disabled. */
export async function restorePersonAccount(context: RequestContext, personId: string): Promise<void> {
  const user = await findPersonAccount(context, personId);
  if (!user?.isDisabledByDeparture) return;
  assertPermission(context.actor, getManagingPermission(user.role));
  await updateUser(context, user.id, { active: true });
}

/** Gives the account of `holder`, if there is one, the name on the holder's record. */
export async function renameHolderAccount(
  context: Context,
  holder: { personId: string } | { guardianId: string },
  fullName: string,
): Promise<void> {
  await updateDisplayName(context, holder, fullName);
}

export async function setCurrentUserLanguage(
  context: RequestContext,
  language: Language,
): Promise<CurrentUser> {
  await updateLogin(context, context.actor.loginId, { language });
  return toCurrentUser({ actor: { ...context.actor, language }, unit: context.unit }, context.now);
}
