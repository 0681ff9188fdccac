import { hash } from '@node-rs/argon2';
import { addHours } from 'date-fns';
import { generateToken, hashToken } from '../../access/tokens.js';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context } from '../../context.js';
import type { PasswordTokenPurpose } from '../../database/schema.generated.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { createExpiredLinkError, publishAccountChange } from './invitationService.js';
import { sendPasswordLinkJob, type PasswordLinkRequest } from './jobs.js';
import { insertLogin, lockLogin, updateLogin } from './loginQueries.js';
import { revokeLoginAccess } from './loginService.js';
import { attachUserToLogin, updateInvitationMailResult } from './membershipQueries.js';
import { composePasswordMail } from './passwordMail.js';
import {
  deletePasswordTokens,
  findActiveAccountByEmail,
  findActiveAccountByToken,
  insertPasswordToken,
  type LinkAccount,
} from './passwordQueries.js';
import type { ResetResult, SetPasswordInput } from './schemas.js';
import { getLoginRateLimitKey } from './sessionService.js';

const linkLifetimeHours: Record<PasswordTokenPurpose, number> = { invitation: 7 * 24, reset: 1 };

async function createPasswordLink(
  context: Context,
  userId: string,
  purpose: PasswordTokenPurpose,
  { isMailed }: { isMailed: boolean },
): Promise<string> {
  const token = generateToken();
  const expiresAt = addHours(context.now, linkLifetimeHours[purpose]);
  await insertPasswordToken(context, { tokenHash: hashToken(token), userId, purpose, expiresAt, isMailed });
  return `${context.config.PUBLIC_URL}/auth/password?token=${token}`;
}

/** Returns the URL of a new link, and ends the user's earlier links. */
export async function replacePasswordLink(
  context: Context,
  userId: string,
  purpose: PasswordTokenPurpose,
): Promise<string> {
  await deletePasswordTokens(context, userId);
  return createPasswordLink(context, userId, purpose, { isMailed: false });
}

/** The job looks the account up, so neither the response nor its duration reveals whether `email` has one. */
export async function requestPasswordReset(context: Context, email: string): Promise<ResetResult> {
  await context.rateLimits.consume('resetEmail', email);
  const isMailConfigured = context.adapters.mailSender !== null;
  if (isMailConfigured) await enqueueJob(context, sendPasswordLinkJob, { email, purpose: 'reset' });
  return { isMailConfigured };
}

async function recordInvitationMailResult(
  context: Context,
  account: LinkAccount,
  { hasFailed }: { hasFailed: boolean },
): Promise<void> {
  if (await updateInvitationMailResult(context, account, hasFailed)) {
    await publishAccountChange(context, { ...account, userId: account.id });
  }
}

export async function sendPasswordLink(
  context: Context,
  { email, purpose, userId }: PasswordLinkRequest,
): Promise<void> {
  const { mailSender } = context.adapters;
  const account = await findActiveAccountByEmail(context, email, userId);
  if (!mailSender || !account) return;
  const url = await runInTransaction(
    await createUnitContext(context, account.unitId),
    async (transaction) => {
      // A change of email ends the account's links, and must not miss one for the previous address.
      if (account.loginId) await lockLogin(transaction, account.loginId);
      const currentAccount = await findActiveAccountByEmail(transaction, email, account.id);
      if (!currentAccount || currentAccount.isInvitationDeclined) return null;
      if (purpose === 'invitation' && currentAccount.loginId) return null;
      return createPasswordLink(transaction, account.id, purpose, { isMailed: true });
    },
  );
  if (!url) return;
  try {
    await mailSender.sendMail(await composePasswordMail(context, account, purpose, url));
  } catch (error) {
    await recordInvitationMailResult(context, account, { hasFailed: true });
    throw error;
  }
  await recordInvitationMailResult(context, account, { hasFailed: false });
}

/** Throws 400 link_expired unless `token` can set a password, which an invitation to an existing login never can. */
async function getPasswordLinkAccount(
  context: Context,
  token: string,
): Promise<LinkAccount & { isMailed: boolean }> {
  const account = await findActiveAccountByToken(context, hashToken(token));
  if (!account || account.invitesExistingLogin) throw createExpiredLinkError();
  return account;
}

/** Returns the id of the login, which the first password of an invitation creates. */
async function storeLinkPassword(context: Context, token: string, passwordHash: string): Promise<string> {
  const { id, loginId, email, language, isMailed } = await getPasswordLinkAccount(context, token);
  const credentials = { passwordHash, isEmailVerified: isMailed };
  if (loginId) {
    await updateLogin(context, loginId, credentials);
    return loginId;
  }
  const login = await insertLogin(context, { ...credentials, email, language });
  if (!login) throw createExpiredLinkError();
  await attachUserToLogin(context, id, login);
  return login.id;
}

/** Ends the login's links and sessions. Of two concurrent requests with one `token`, only the first succeeds. */
export async function setPassword(
  context: Context,
  { token, password }: SetPasswordInput,
  clientAddress: string,
): Promise<void> {
  const account = await getPasswordLinkAccount(context, token);
  const passwordHash = await hash(password);
  await runInTransaction(await createUnitContext(context, account.unitId), async (transaction) => {
    if (account.loginId) await lockLogin(transaction, account.loginId);
    const loginId = await storeLinkPassword(transaction, token, passwordHash);
    await revokeLoginAccess(transaction, loginId);
    await publishAccountChange(transaction, { ...account, userId: account.id });
  });
  // The wrong guesses that led to this reset must not block the new password.
  await context.rateLimits.reset('password', getLoginRateLimitKey(clientAddress, account.email));
}
