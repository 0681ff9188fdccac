import { assertSessionActive } from '../../access/authentication.js';
import { runInTransaction, type RequestContext } from '../../context.js';
import { ConflictError, ForbiddenError, HttpError } from '../../errors/httpErrors.js';
import {
  findLoginByEmail,
  lockLogin,
  replacePasswordLink,
  requestEmailChange,
  resetSecondFactor,
  revokeAccess,
  verifyCurrentPassword,
} from '../auth/index.js';
import type { UserRow } from './queries.js';
import type { ChangeEmailInput, ResetLink } from './schemas.js';
import { getUser, recordUserActivity, setInvitationEmail } from './service.js';

/** Reads the user under its login's lock, so that the login gains no membership until the transaction ends. */
async function getLockedUser(context: RequestContext, id: string): Promise<UserRow> {
  const { loginId } = await getUser(context, id);
  if (loginId) await lockLogin(context, loginId);
  return getUser(context, id);
}

/** Whoever holds a login's reset link or chooses its email can sign in to each of its memberships. */
function assertManagesLogin({ actor }: RequestContext, user: UserRow): void {
  if (!user.isLowerRank) {
    throw new ForbiddenError(`role ${actor.role} cannot restore access to an account of role ${user.role}`);
  }
  if (user.isManagedElsewhere) throw createManagedElsewhereError(user);
}

function createManagedElsewhereError({ id }: UserRow): HttpError {
  const message = `the caller does not manage every membership of the login of user ${id}`;
  return new HttpError(403, 'login_managed_elsewhere', message);
}

/** A link for staff to hand over when the user cannot get one by email. It ends the user's earlier links. */
export function createResetLink(requestContext: RequestContext, id: string): Promise<ResetLink> {
  return runInTransaction(requestContext, async (context) => {
    const user = await getLockedUser(context, id);
    assertManagesLogin(context, user);
    if (!user.loginId && (await findLoginByEmail(context, user.email)))
      throw createManagedElsewhereError(user);
    if (!user.active) throw new ConflictError('account_disabled', `user ${id} is disabled`);
    await recordUserActivity(context, 'user_reset_link_created', user);
    return { url: await replacePasswordLink(context, id, 'reset') };
  });
}

/** A login's new email may need confirmation; see `requestEmailChange`. An invitation is readdressed at once. */
export async function changeEmail(
  context: RequestContext,
  id: string,
  input: ChangeEmailInput,
): Promise<void> {
  const isOwnAccount = (await getUser(context, id)).id === context.actor.userId;
  if (isOwnAccount) await verifyCurrentPassword(context, input.currentPassword);

  await runInTransaction(context, async (transaction) => {
    const user = await getLockedUser(transaction, id);
    await assertSessionActive(transaction, context.actor.sessionId);
    if (!isOwnAccount) assertManagesLogin(transaction, user);
    if (user.loginId) {
      await requestEmailChange(transaction, { ...user, userId: id, loginId: user.loginId }, input.email);
      return;
    }
    if (input.email === user.email) return;
    await setInvitationEmail(transaction, id, input.email);
    await revokeAccess(transaction, id);
    await recordUserActivity(transaction, 'user_email_changed', user);
  });
}

/** For a user who has lost both the authenticator and the recovery codes. */
export async function resetTwoFactor(
  context: RequestContext,
  id: string,
  currentPassword: string,
): Promise<void> {
  assertManagesLogin(context, await getUser(context, id));
  await verifyCurrentPassword(context, currentPassword);
  await runInTransaction(context, async (transaction) => {
    const user = await getLockedUser(transaction, id);
    assertManagesLogin(transaction, user);
    if (user.loginId && (await resetSecondFactor(transaction, user.loginId))) {
      await recordUserActivity(transaction, 'user_two_factor_reset', user);
    }
  });
}
