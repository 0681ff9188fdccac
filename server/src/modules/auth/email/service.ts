import { addHours } from 'date-fns';
import { z } from 'zod';
import { isNetworkRole } from '../../../access/accountRoles.js';
import { hasPermission } from '../../../access/roles.js';
import { generateToken, hashToken } from '../../../access/tokens.js';
import { createUnitContext } from '../../../access/unitContext.js';
import { runInTransaction, type Context, type RequestContext, type UnitContext } from '../../../context.js';
import { ForbiddenError } from '../../../errors/httpErrors.js';
import { getTranslator } from '../../../i18n/translator.js';
import { enqueueJob, type Job } from '../../../jobs/defineJob.js';
import { recordActivity } from '../../activity/index.js';
import { composeMail } from '../../branding/index.js';
import { createExpiredLinkError, publishAccountChange } from '../invitationService.js';
import { findLoginByEmail, lockLogin } from '../loginQueries.js';
import {
  changeLoginEmail,
  createEmailTakenError,
  lockActorLogin,
  revokeLoginAccess,
  verifyCurrentPassword,
} from '../loginService.js';
import {
  deleteEmailChange,
  findEmailChange,
  findEmailChangeByToken,
  insertEmailChange,
  storeEmailChangeToken,
  type EmailChange,
} from './queries.js';
import type { ChangeOwnEmailInput, EmailChangeResult } from './schemas.js';
import { enqueueSecurityNotices } from './securityNotices.js';

const LINK_LIFETIME_HOURS = 48;

type Membership = Pick<EmailChange, 'userId' | 'loginId' | 'role' | 'displayName' | 'personId'>;

/** The handler issues the link's token itself, so no usable token is ever stored in the queue. */
export const sendEmailConfirmationJob: Job<{ id: string }> = {
  name: 'send_email_confirmation',
  payloadSchema: z.object({ id: z.string() }),
  pool: 'mail',
};

async function applyEmailChange(
  context: UnitContext,
  membership: Membership,
  email: string,
  keptSessionId: string,
): Promise<void> {
  await changeLoginEmail(context, membership.loginId, email);
  await revokeLoginAccess(context, membership.loginId, keptSessionId);
  // Admins read their unit's activities, and must not learn of a franchisor's account.
  if (isNetworkRole(membership)) return;
  await recordActivity(context, {
    type: 'user_email_changed',
    parameters: { name: membership.displayName },
    entity: 'user',
    entityId: membership.userId,
    personId: membership.personId ?? undefined,
  });
}

/**
 * With mail, sends a confirmation link to `email`; without, changes the email at once. Either way it cancels an
 * earlier request, and the login's current email does only that. The transaction must hold the login's lock.
 */
export async function requestEmailChange(
  context: RequestContext,
  membership: Membership,
  email: string,
): Promise<EmailChangeResult> {
  const { userId, loginId } = membership;
  const { actor } = context;
  await deleteEmailChange(context, loginId);
  const existingLogin = await findLoginByEmail(context, email);
  if (existingLogin?.id === loginId) return { pendingEmail: null };
  if (existingLogin) throw createEmailTakenError();
  if (!context.adapters.mailSender) {
    await applyEmailChange(context, membership, email, actor.sessionId);
    return { pendingEmail: null };
  }
  const { id } = await insertEmailChange(context, {
    loginId,
    userId,
    email,
    requestedBy: actor.userId,
    requestingSessionId: actor.sessionId,
    expiresAt: addHours(context.now, LINK_LIFETIME_HOURS),
  });
  await enqueueJob(context, sendEmailConfirmationJob, { id });
  return { pendingEmail: email };
}

export async function changeOwnEmail(
  context: RequestContext,
  { email, currentPassword }: ChangeOwnEmailInput,
): Promise<EmailChangeResult> {
  const { actor } = context;
  // Nothing proves an address without mail, and a login that takes one blocks its real owner.
  if (!context.adapters.mailSender && !hasPermission(actor, 'staff.manage')) {
    throw new ForbiddenError('without SMTP_URL, only staff can change an email', 'email_change_needs_staff');
  }
  await verifyCurrentPassword(context, currentPassword);
  await context.rateLimits.consume('emailChange', actor.loginId);
  return runInTransaction(context, async (transaction) => {
    await lockActorLogin(transaction, actor);
    return requestEmailChange(transaction, actor, email);
  });
}

export async function sendEmailConfirmation(context: Context, { id }: { id: string }): Promise<void> {
  const change = await findEmailChange(context, id);
  if (!change) return;
  const token = generateToken();
  await storeEmailChangeToken(context, id, hashToken(token));
  const { email, language, unitName } = change;
  const text = getTranslator(language, 'security')('confirmationMail', { unitName, returnObjects: true });
  const link = { label: text.action, url: `${context.config.PUBLIC_URL}/auth/email?token=${token}` };
  await context.adapters.mailSender?.sendMail(
    await composeMail(context, { email, language }, { ...text, link }),
  );
}

async function getEmailChangeByToken(context: Context, token: string): Promise<EmailChange> {
  const change = await findEmailChangeByToken(context, hashToken(token));
  if (!change) throw createExpiredLinkError();
  return change;
}

export async function confirmEmailChange(context: Context, token: string): Promise<void> {
  const { unitId, loginId } = await getEmailChangeByToken(context, token);
  await runInTransaction(await createUnitContext(context, unitId), async (transaction) => {
    await lockLogin(transaction, loginId);
    const change = await getEmailChangeByToken(transaction, token);
    const { email, previousEmail, language } = change;
    await applyEmailChange(transaction, change, email, change.requestingSessionId);
    await publishAccountChange(transaction, change);
    await enqueueSecurityNotices(transaction, 'emailChanged', [{ email: previousEmail, language }], {
      email,
    });
  });
}
