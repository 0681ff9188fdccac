import { tzOffset } from '@date-fns/tz';
import { hash, verify } from '@node-rs/argon2';
import { addDays } from 'date-fns';
import { getPrincipal, type Principal } from '../../access/authentication.js';
import { getPermissions } from '../../access/roles.js';
import { deriveNextRefreshToken, generateToken, hashToken, signAccessToken } from '../../access/tokens.js';
import { runInTransaction, type Context } from '../../context.js';
import { HttpError, UnauthenticatedError } from '../../errors/httpErrors.js';
import { publishEvents } from '../../live/events.js';
import type { CurrentUser, LoginInput, Session } from './schemas.js';
import {
  deleteSession,
  findCredentials,
  insertSession,
  lockCredentials,
  rotateRefreshToken,
} from './sessionQueries.js';

const SESSION_IDLE_LIFETIME_DAYS = 90;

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

export async function startSession(context: Context, userId: string): Promise<Session> {
  const refreshToken = generateToken();
  const expiresAt = addDays(context.now, SESSION_IDLE_LIFETIME_DAYS);
  const { id } = await insertSession(context, userId, hashToken(refreshToken), expiresAt);
  return toSession(context, id, refreshToken);
}

function createInvalidCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'email or password is incorrect');
}

export function getLoginRateLimitKey(clientAddress: string, email: string): string {
  return `${clientAddress} ${email}`;
}

export async function logIn(context: Context, input: LoginInput, clientAddress: string): Promise<Session> {
  const rateLimitKey = getLoginRateLimitKey(clientAddress, input.email);
  await context.rateLimits.consume('password', rateLimitKey);
  const user = await findCredentials(context, input.email);
  const isPasswordCorrect = await verify(
    user?.passwordHash ?? (await placeholderPasswordHash),
    input.password,
  );
  if (!user || !isPasswordCorrect) throw createInvalidCredentialsError();
  await context.rateLimits.reset('password', rateLimitKey);
  if (!user.active) throw new HttpError(403, 'account_disabled', 'the account is disabled');
  return runInTransaction(context, async (transaction) => {
    // A password change ends all sessions, and must not miss one that starts at the same time.
    if (!(await lockCredentials(transaction, user.id, user.passwordHash)))
      throw createInvalidCredentialsError();
    return startSession(transaction, user.id);
  });
}

export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const nextToken = deriveNextRefreshToken(context, refreshToken);
  const expiresAt = addDays(context.now, SESSION_IDLE_LIFETIME_DAYS);
  const session = await rotateRefreshToken(context, hashToken(refreshToken), hashToken(nextToken), expiresAt);
  if (!session) throw new UnauthenticatedError('refreshToken is invalid or expired');
  return toSession(context, session.id, nextToken);
}

export async function logOut(context: Context, refreshToken: string): Promise<void> {
  const session = await deleteSession(context, hashToken(refreshToken));
  if (session) await publishEvents(context, [{ type: 'sessions_ended', userId: session.userId }]);
}
