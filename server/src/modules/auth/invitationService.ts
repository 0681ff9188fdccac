import { getManagingPermission } from '../../access/accountRoles.js';
import { hashToken } from '../../access/tokens.js';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type RequestContext } from '../../context.js';
import type { UserRole } from '../../database/schema.generated.js';
import { HttpError, NotFoundError } from '../../errors/httpErrors.js';
import { publishEvents } from '../../live/events.js';
import { findLoginByEmail, updateLogin, type Login } from './loginQueries.js';
import { hashNewPassword, lockActorLogin, revokeLoginAccess, verifyCurrentPassword } from './loginService.js';
import { attachUserToLogin, findInvitations, type InvitationRow } from './membershipQueries.js';
import type {
  AcceptInvitationInput,
  InvitationDetails,
  InvitationReference,
  Membership,
} from './membershipSchemas.js';
import { deletePasswordTokens, findActiveAccountByToken } from './passwordQueries.js';
import { updateUserRow } from './userQueries.js';

export function createExpiredLinkError(): HttpError {
  return new HttpError(400, 'link_expired', 'token is unknown, used or expired');
}

/** Refreshes the account on the screens of those who manage it. */
export async function publishAccountChange(
  context: Context,
  { userId, unitId, role }: { userId: string; unitId: string; role: UserRole },
): Promise<void> {
  await publishEvents(context, [
    { type: 'account', unitId, userId, permission: getManagingPermission(role) },
  ]);
}

/** What the holder of an invitation's link sees before accepting it. */
export async function getInvitationDetails(context: Context, token: string): Promise<InvitationDetails> {
  const account = await findActiveAccountByToken(context, hashToken(token));
  if (!account || account.loginId) throw createExpiredLinkError();
  return { ...account, userId: account.id };
}

/** Throws unless `token` is the link of an open invitation to `email`. */
export async function getInvitationByToken(
  context: Context,
  email: string,
  token: string,
): Promise<InvitationRow> {
  const [invitation] = await findInvitations(context, email, hashToken(token));
  if (invitation) return invitation;
  await getInvitationDetails(context, token);
  throw new HttpError(404, 'invitation_for_other_login', 'token belongs to an invitation to another email');
}

/**
 * Without its link, an invitation needs a verified email. Any unit can invite an address first and choose the
 * password itself, and must not collect what other units then send to that address.
 */
async function getAcceptableInvitation(
  context: Context,
  email: string,
  { token, userId }: InvitationReference,
): Promise<InvitationRow> {
  if (token !== undefined) return getInvitationByToken(context, email, token);
  const login = await findLoginByEmail(context, email);
  const invitations = login?.isEmailVerified ? await findInvitations(context, email) : [];
  const invitation = invitations.find((candidate) => candidate.userId === userId);
  if (!invitation) throw new NotFoundError('invitation', String(userId));
  return invitation;
}

interface Acceptance {
  newPasswordHash: string | undefined;
  /** Its device stays signed in. */
  keptSessionId?: string;
}

/**
 * Ends the login's links and other devices, since another unit's staff may hold one and would reach this
 * membership too. The transaction must hold the locks of the invitation's unit and of `login`.
 */
export async function addMembership(
  context: Context,
  login: Login,
  reference: InvitationReference,
  { newPasswordHash, keptSessionId }: Acceptance,
): Promise<Membership> {
  const invitation = await getAcceptableInvitation(context, login.email, reference);
  await attachUserToLogin(context, invitation.userId, login);
  if (newPasswordHash) await updateLogin(context, login.id, { passwordHash: newPasswordHash });
  await revokeLoginAccess(context, login.id, keptSessionId);
  await publishAccountChange(context, invitation);
  return invitation;
}

export async function acceptInvitation(
  context: RequestContext,
  { newPassword, currentPassword = '', ...reference }: AcceptInvitationInput,
): Promise<Membership> {
  const { actor } = context;
  const { unitId } = await getAcceptableInvitation(context, actor.email, reference);
  if (newPassword) await verifyCurrentPassword(context, currentPassword);
  const newPasswordHash = newPassword && (await hashNewPassword(newPassword, currentPassword));
  return runInTransaction(await createUnitContext(context, unitId), async (transaction) => {
    const login = await lockActorLogin(transaction, actor);
    return addMembership(transaction, login, reference, { newPasswordHash, keptSessionId: actor.sessionId });
  });
}

/** Ends the invitation's links. Its unit sees that it was declined, and can send it again. */
export async function declineInvitation(
  context: RequestContext,
  reference: InvitationReference,
): Promise<void> {
  const { email } = context.actor;
  const { unitId } = await getAcceptableInvitation(context, email, reference);
  await runInTransaction(await createUnitContext(context, unitId), async (transaction) => {
    const invitation = await getAcceptableInvitation(transaction, email, reference);
    await deletePasswordTokens(transaction, invitation.userId);
    await updateUserRow(transaction, invitation.userId, {
      isInvitationDeclined: true,
      hasInvitationMailFailed: false,
    });
    await publishAccountChange(transaction, invitation);
  });
}
