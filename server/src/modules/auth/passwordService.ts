import { hash, verify } from '@node-rs/argon2';
import { addHours } from 'date-fns';
import { runInTransaction, type Context, type RequestContext } from '../../context.js';
import type { PasswordTokenPurpose } from '../../database/schema.generated.js';
import { HttpError, InvalidFieldError } from '../../http/errors.js';
import { findStoredResponse, runIdempotently, type IdempotencyKey } from '../../http/idempotency.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { publishEvents } from '../../live/events.js';
import { createUnitContext } from '../units/unitContext.js';
import { sendPasswordLinkJob, type PasswordLinkRequest } from './jobs.js';
import { composePasswordMail } from './passwordMail.js';
import {
  deletePasswordTokens,
  deleteUserSessions,
  findActiveAccountByEmail,
  findActiveAccountByToken,
  insertPasswordToken,
  updatePasswordHash,
} from './passwordQueries.js';
import type { ChangePasswordInput, ResetResult, SetPasswordInput } from './schemas.js';
import { assertSessionActive, getLoginRateLimitKey } from './sessionService.js';
import { generateToken, hashToken } from './tokens.js';

const linkLifetimeHours: Record<PasswordTokenPurpose, number> = { invitation: 7 * 24, reset: 1 };

async function createPasswordLink(
  context: Context,
  userId: string,
  purpose: PasswordTokenPurpose,
): Promise<string> {
  const token = generateToken();
  const expiresAt = addHours(context.now, linkLifetimeHours[purpose]);
  await insertPasswordToken(context, { tokenHash: hashToken(token), userId, purpose, expiresAt });
  return `${context.config.PUBLIC_URL}/auth/password?token=${token}`;
}

/** Returns the URL of a new link, and ends the user's earlier links. */
export async function replacePasswordLink(
  context: Context,
  userId: string,
  purpose: PasswordTokenPurpose,
): Promise<string> {
  await deletePasswordTokens(context, userId);
  return createPasswordLink(context, userId, purpose);
}

async function endSessions(context: Context, userId: string, keptSessionId?: string): Promise<void> {
  await deleteUserSessions(context, userId, keptSessionId);
  await publishEvents(context, [{ type: 'sessions_ended', userId }]);
}

/** Ends the user's links, sockets and sessions, except `keptSessionId`. */
export async function revokeAccess(context: Context, userId: string, keptSessionId?: string): Promise<void> {
  await deletePasswordTokens(context, userId);
  await endSessions(context, userId, keptSessionId);
}

/** The job looks the account up, so neither the response nor its duration reveals whether `email` has one. */
export async function requestPasswordReset(context: Context, email: string): Promise<ResetResult> {
  await context.rateLimits.consume('resetEmail', email);
  const isMailConfigured = context.adapters.mailSender !== null;
  if (isMailConfigured) await enqueueJob(context, sendPasswordLinkJob, { email, purpose: 'reset' });
  return { isMailConfigured };
}

export async function sendPasswordLink(
  context: Context,
  { email, purpose }: PasswordLinkRequest,
): Promise<void> {
  const { mailSender } = context.adapters;
  const account = await findActiveAccountByEmail(context, email);
  if (!mailSender || !account) return;
  const url = await runInTransaction(
    await createUnitContext(context, account.unitId),
    async (transaction) => {
      // A change of email ends the account's links, and must not miss one for the previous address.
      const currentAccount = await findActiveAccountByEmail(transaction, email);
      if (currentAccount?.id !== account.id) return null;
      if (purpose === 'invitation' && currentAccount.passwordHash) return null;
      return createPasswordLink(transaction, account.id, purpose);
    },
  );
  if (url) await mailSender.sendMail(composePasswordMail(account, purpose, url));
}

function createExpiredLinkError(): HttpError {
  return new HttpError(400, 'link_expired', 'token is unknown, used or expired');
}

export async function setPassword(
  context: Context,
  { token, password }: SetPasswordInput,
  clientAddress: string,
): Promise<void> {
  const tokenHash = hashToken(token);
  const account = await findActiveAccountByToken(context, tokenHash);
  if (!account) throw createExpiredLinkError();
  const passwordHash = await hash(password);
  await runInTransaction(await createUnitContext(context, account.unitId), async (transaction) => {
    await updatePasswordHash(transaction, account.id, passwordHash);
    // Of two concurrent requests with one link, only the first deletes its row.
    const deletedTokens = await deletePasswordTokens(transaction, account.id);
    if (!deletedTokens.some((row) => row.tokenHash === tokenHash)) throw createExpiredLinkError();
    await endSessions(transaction, account.id);
    // Staff see the invitation accepted. Admins must not learn of a franchisor's account.
    if (account.role !== 'franchisor') {
      await publishEvents(transaction, [{ type: 'account', unitId: account.unitId, userId: account.id }]);
    }
  });
  // The wrong guesses that led to this reset must not block the new password.
  await context.rateLimits.reset('password', getLoginRateLimitKey(clientAddress, account.email));
}

/** Throws 400 unless `currentPassword` is the actor's. Wrong attempts are rate limited. */
export async function verifyCurrentPassword(context: RequestContext, currentPassword: string): Promise<void> {
  const { userId, email } = context.actor;
  await context.rateLimits.consume('password', userId);
  const account = await findActiveAccountByEmail(context, email);
  if (!account?.passwordHash || !(await verify(account.passwordHash, currentPassword))) {
    throw new InvalidFieldError('currentPassword', 'wrong_password', 'currentPassword is incorrect');
  }
  await context.rateLimits.reset('password', userId);
}

/** Keeps the caller's session and ends the others. */
export async function changePassword(
  context: RequestContext,
  input: ChangePasswordInput,
  requestKey: IdempotencyKey | undefined,
): Promise<void> {
  const { userId, sessionId } = context.actor;
  // A fast hash of passwords must not be stored, so a repeat is recognized by its new password instead.
  const idempotencyKey = requestKey && { ...requestKey, requestHash: '' };
  if (idempotencyKey && (await findStoredResponse(context, idempotencyKey))) {
    return verifyCurrentPassword(context, input.password);
  }
  await verifyCurrentPassword(context, input.currentPassword);

  const passwordHash = await hash(input.password);
  await runIdempotently(context, idempotencyKey, async (transaction) => {
    await assertSessionActive(transaction, sessionId);
    await updatePasswordHash(transaction, userId, passwordHash);
    await revokeAccess(transaction, userId, sessionId);
    return null;
  });
}
