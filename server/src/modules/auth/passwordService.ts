import { verify } from '@node-rs/argon2';
import { addHours } from 'date-fns';
import { generateToken, hashToken } from '../../access/tokens.js';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type RequestContext } from '../../context.js';
import type { PasswordTokenPurpose, UserRole } from '../../database/schema.generated.js';
import { HttpError, InvalidFieldError } from '../../errors/httpErrors.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { publishEvents } from '../../live/events.js';
import { sendPasswordLinkJob, type PasswordLinkRequest } from './jobs.js';
import { composePasswordMail } from './passwordMail.js';
import {
  deletePasswordTokens,
  deleteUserSessions,
  findActiveAccountByEmail,
  findActiveAccountByToken,
  insertPasswordToken,
} from './passwordQueries.js';
import type { ResetResult } from './schemas.js';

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

/** Throws 400 link_expired unless `token` is an unused link of an active account. */
export async function getPasswordLinkAccount(
  context: Context,
  token: string,
): Promise<{ id: string; unitId: string; role: UserRole; email: string }> {
  const account = await findActiveAccountByToken(context, hashToken(token));
  if (!account) throw createExpiredLinkError();
  return account;
}

/** Ends the user's links and sessions. Of two concurrent requests with one `token`, only the first succeeds. */
export async function consumePasswordLink(context: Context, userId: string, token: string): Promise<void> {
  const tokenHash = hashToken(token);
  const deletedTokens = await deletePasswordTokens(context, userId);
  if (!deletedTokens.some((row) => row.tokenHash === tokenHash)) throw createExpiredLinkError();
  await endSessions(context, userId);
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
