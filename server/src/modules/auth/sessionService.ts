import { tzOffset } from '@date-fns/tz';
import { hash, verify } from '@node-rs/argon2';
import { addDays } from 'date-fns';
import { getPrincipal, type Principal } from '../../access/authentication.js';
import { getPermissions } from '../../access/roles.js';
import { deriveNextRefreshToken, generateToken, hashToken, signAccessToken } from '../../access/tokens.js';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context } from '../../context.js';
import { ConflictError, HttpError, UnauthenticatedError } from '../../errors/httpErrors.js';
import { addMembership, getInvitationByToken } from './invitationService.js';
import { findLoginByEmail, lockLogin, type Login } from './loginQueries.js';
import { hashNewPassword, publishEndedSessions } from './loginService.js';
import { findMemberships } from './membershipQueries.js';
import type { Membership } from './membershipSchemas.js';
import type { CurrentUser, LoginInput, Session } from './schemas.js';
import {
  deleteDeviceSessions,
  findSessionByRefreshToken,
  insertSession,
  insertSessionCopy,
  rotateRefreshToken,
} from './sessionQueries.js';
import { removeUnverifiedSecondFactor } from './twoFactor/removalService.js';
import { consumeCode, limitCodeAttempts } from './twoFactor/verificationService.js';

export const SESSION_IDLE_LIFETIME_DAYS = 90;

// Verified for an unknown email, so that the response time does not reveal which accounts exist.
const placeholderPasswordHash = hash(generateToken());

export function toCurrentUser({ actor, unit }: Principal, now: Date): CurrentUser {
  return {
    ...actor,
    id: actor.userId,
    permissions: getPermissions(actor),
    unit: { ...unit, utcOffsetMinutes: tzOffset(unit.timeZone, now) },
  };
}

async function toSession(context: Context, sessionId: string, refreshToken: string): Promise<Session> {
  const principal = await getPrincipal(context, sessionId);
  const accessToken = signAccessToken(context, principal.actor);
  return { accessToken, refreshToken, user: toCurrentUser(principal, context.now) };
}

export async function startSession(context: Context, userId: string, deviceName?: string): Promise<Session> {
  const refreshToken = generateToken();
  const expiresAt = addDays(context.now, SESSION_IDLE_LIFETIME_DAYS);
  const { id } = await insertSession(context, {
    userId,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt,
    deviceName,
  });
  return toSession(context, id, refreshToken);
}

/** Starts a session of `userId` on the device of `sourceSessionId`. */
export async function copySession(
  context: Context,
  sourceSessionId: string,
  userId: string,
): Promise<Session> {
  const refreshToken = generateToken();
  const { id } = await insertSessionCopy(context, sourceSessionId, {
    userId,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: addDays(context.now, SESSION_IDLE_LIFETIME_DAYS),
  });
  return toSession(context, id, refreshToken);
}

function createInvalidCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'email or password is incorrect');
}

export function getLoginRateLimitKey(clientAddress: string, email: string): string {
  return `${clientAddress} ${email}`;
}

async function verifyCredentials(context: Context, input: LoginInput, clientAddress: string): Promise<Login> {
  const rateLimitKey = getLoginRateLimitKey(clientAddress, input.email);
  await context.rateLimits.consume('password', rateLimitKey);
  const login = await findLoginByEmail(context, input.email);
  const isPasswordCorrect = await verify(
    login?.passwordHash ?? (await placeholderPasswordHash),
    input.password,
  );
  if (!login || !isPasswordCorrect) throw createInvalidCredentialsError();
  await context.rateLimits.reset('password', rateLimitKey);
  return login;
}

async function getOldestMembership(context: Context, loginId: string): Promise<Membership> {
  const [membership] = await findMemberships(context, loginId);
  if (!membership) throw new HttpError(403, 'account_disabled', 'every membership of the login is disabled');
  return membership;
}

/** A password change ends all sessions, and must not miss one that starts at the same time. */
async function lockUnchangedLogin(context: Context, { id, passwordHash }: Login): Promise<Login> {
  const login = await lockLogin(context, id);
  if (login?.passwordHash !== passwordHash) throw createInvalidCredentialsError();
  return login;
}

function logInToOldestMembership(context: Context, login: Login, input: LoginInput): Promise<Session> {
  return runInTransaction(context, async (transaction) => {
    await lockUnchangedLogin(transaction, login);
    await consumeCode(transaction, login.id, input.code);
    const { userId } = await getOldestMembership(transaction, login.id);
    return startSession(transaction, userId, input.deviceName);
  });
}

async function logInToInvitation(
  context: Context,
  login: Login,
  input: LoginInput,
  token: string,
): Promise<Session> {
  const { unitId } = await getInvitationByToken(context, login.email, token);
  if (!login.isEmailVerified && !input.newPassword) {
    throw new ConflictError(
      'new_password_required',
      'newPassword is required, since staff may know password',
    );
  }
  const newPasswordHash = input.newPassword && (await hashNewPassword(input.newPassword, input.password));
  return runInTransaction(await createUnitContext(context, unitId), async (transaction) => {
    const lockedLogin = await lockUnchangedLogin(transaction, login);
    if (input.removesSecondFactor) await removeUnverifiedSecondFactor(transaction, lockedLogin);
    await consumeCode(transaction, login.id, input.code);
    const { userId } = await addMembership(transaction, lockedLogin, { token }, { newPasswordHash });
    return startSession(transaction, userId, input.deviceName);
  });
}

export async function logIn(context: Context, input: LoginInput, clientAddress: string): Promise<Session> {
  const login = await verifyCredentials(context, input, clientAddress);
  return limitCodeAttempts(context, login.id, input.code, () =>
    input.invitationToken
      ? logInToInvitation(context, login, input, input.invitationToken)
      : logInToOldestMembership(context, login, input),
  );
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const nextToken = deriveNextRefreshToken(context, refreshToken);
  const expiresAt = addDays(context.now, SESSION_IDLE_LIFETIME_DAYS);
  const session = await rotateRefreshToken(context, hashToken(refreshToken), hashToken(nextToken), expiresAt);
  if (!session) throw new UnauthenticatedError('refreshToken is invalid or expired');
  return toSession(context, session.id, nextToken);
}

/** Ends the sessions of every membership on the device that holds `refreshToken`. */
export async function logOut(context: Context, refreshToken: string): Promise<void> {
  const { loginId, deviceId } = (await findSessionByRefreshToken(context, hashToken(refreshToken))) ?? {};
  if (!loginId || !deviceId) return;
  await runInTransaction(context, async (transaction) => {
    await lockLogin(transaction, loginId);
    await publishEndedSessions(transaction, await deleteDeviceSessions(transaction, deviceId));
  });
}
