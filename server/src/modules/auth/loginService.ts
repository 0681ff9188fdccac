import { hash, verify } from '@node-rs/argon2';
import { assertSessionActive } from '../../access/authentication.js';
import type { Actor, Context, RequestContext } from '../../context.js';
import { isUniqueViolation } from '../../database/constraintErrors.js';
import { ConflictError, InvalidFieldError, UnauthenticatedError } from '../../errors/httpErrors.js';
import { publishEvents } from '../../live/events.js';
import { revokeUserLinks } from '../links/index.js';
import { findLoginByEmail, lockLogin, updateLogin, type Login } from './loginQueries.js';
import { deleteLoginTokens, deletePasswordTokens } from './passwordQueries.js';
import { deleteLoginSessions, deleteUserSessions } from './sessionQueries.js';

/** Locks the caller's login. Throws 401 when the caller's session ended before the lock was granted. */
export async function lockActorLogin(context: Context, actor: Actor): Promise<Login> {
  const login = await lockLogin(context, actor.loginId);
  if (!login) throw new UnauthenticatedError(`login ${actor.loginId} was deleted`);
  await assertSessionActive(context, actor.sessionId);
  return login;
}

/** Makes every instance close the sockets of `endedSessions`. */
export async function publishEndedSessions(
  context: Context,
  endedSessions: { userId: string }[],
): Promise<void> {
  const userIds = [...new Set(endedSessions.map(({ userId }) => userId))];
  await publishEvents(
    context,
    userIds.map((userId) => ({ type: 'sessions_ended', userId })),
  );
}

/** Ends the links, sockets and sessions of one membership or invitation. */
export async function revokeAccess(context: Context, userId: string): Promise<void> {
  await deletePasswordTokens(context, userId);
  await revokeUserLinks(context, { id: userId });
  await publishEndedSessions(context, await deleteUserSessions(context, userId));
}

/** Ends the links, sockets and sessions of every membership, except on the device of `keptSessionId`. */
export async function revokeLoginAccess(
  context: Context,
  loginId: string,
  keptSessionId?: string,
): Promise<void> {
  await deleteLoginTokens(context, loginId);
  await revokeUserLinks(context, { loginId });
  await publishEndedSessions(context, await deleteLoginSessions(context, loginId, keptSessionId));
}

export function createEmailTakenError(): ConflictError {
  return new ConflictError('email_taken', 'email belongs to another account');
}

/** Changes the email of the login and of its memberships. The new address is not verified. */
export async function changeLoginEmail(context: Context, loginId: string, email: string): Promise<void> {
  await updateLogin(context, loginId, { email, isEmailVerified: false }).catch((error: unknown) => {
    throw isUniqueViolation(error) ? createEmailTakenError() : error;
  });
}

/** Throws 400 unless `currentPassword` is the actor's. Wrong attempts are rate limited. */
export async function verifyCurrentPassword(context: RequestContext, currentPassword: string): Promise<void> {
  const { loginId, email } = context.actor;
  await context.rateLimits.consume('password', loginId);
  const login = await findLoginByEmail(context, email);
  if (!login || !(await verify(login.passwordHash, currentPassword))) {
    throw new InvalidFieldError('currentPassword', 'wrong_password', 'currentPassword is incorrect');
  }
  await context.rateLimits.reset('password', loginId);
}

/** Throws 400 when `newPassword` equals `currentPassword`. */
export function hashNewPassword(newPassword: string, currentPassword: string): Promise<string> {
  if (newPassword === currentPassword) {
    throw new InvalidFieldError(
      'newPassword',
      'password_unchanged',
      'newPassword equals the current password',
    );
  }
  return hash(newPassword);
}
