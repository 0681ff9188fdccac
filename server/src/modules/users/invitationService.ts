import { getHolderKind, getManagingPermission, isNetworkRole } from '../../access/accountRoles.js';
import { assertPermission } from '../../access/roles.js';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type RequestContext } from '../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { createRecordOnce, type IdempotencyKey } from '../../http/idempotency.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import {
  createEmailTakenError,
  insertUser,
  replacePasswordLink,
  sendPasswordLinkJob,
  updateUserRow,
} from '../auth/index.js';
import { assertNotArchived, getEditablePerson, getPerson } from '../people/index.js';
import { findGuardian, findPersonUnit } from './queries.js';
import type { CreateUserInput, InvitedUser, ResendInvitationInput } from './schemas.js';
import { assertNotAnonymized, getUser, recordUserActivity, setInvitationEmail } from './service.js';

interface AccountHolder {
  personId?: string;
  guardianId?: string;
  displayName: string;
}

/** The context of the unit that the new account belongs to. */
async function selectUnit(context: RequestContext, input: CreateUserInput): Promise<RequestContext> {
  const { actor } = context;
  assertPermission(actor, getManagingPermission(input.role));
  if (!isNetworkRole(actor)) {
    if (input.unitId && input.unitId !== actor.unitId) throw new NotFoundError('unit', input.unitId);
    return context;
  }
  const person =
    context.isNetworkScope && input.personId ? await findPersonUnit(context, input.personId) : null;
  const unitId = isNetworkRole(input) ? actor.unitId : (input.unitId ?? person?.unitId ?? context.unit.id);
  return { ...(await createUnitContext(context, unitId)), actor, isNetworkScope: false };
}

async function getGuardianHolder(context: RequestContext, input: CreateUserInput): Promise<AccountHolder> {
  const student = input.personId ? await getPerson(context, input.personId, 'student') : null;
  const guardianId = input.guardianId ?? student?.guardianId;
  if (!guardianId) {
    const message = 'role guardian requires guardianId, or the personId of a student who has a guardian';
    throw new InvalidFieldError('guardianId', 'required', message);
  }
  const guardian = await findGuardian(context, guardianId);
  if (!guardian) throw new NotFoundError('guardian', guardianId);
  return { guardianId, displayName: guardian.fullName };
}

async function getAccountHolder(context: RequestContext, input: CreateUserInput): Promise<AccountHolder> {
  const { role, personId, email } = input;
  const holderKind = getHolderKind(role);
  if (!holderKind) return { displayName: getEmailLocalPart(email) };
  if (holderKind === 'guardian') return getGuardianHolder(context, input);
  if (!personId) throw new InvalidFieldError('personId', 'required', `role ${role} requires personId`);
  const person = await getEditablePerson(context, personId, holderKind);
  // An archived student may still need an account, to pay.
  if (holderKind === 'teacher') assertNotArchived(person);
  return { personId, displayName: person.fullName };
}

export function getEmailLocalPart(email: string): string {
  return email.slice(0, email.lastIndexOf('@'));
}

async function issueInvitation(context: RequestContext, userId: string): Promise<InvitedUser> {
  const user = await getUser(context, userId);
  const invitationUrl = await replacePasswordLink(context, userId, 'invitation');
  const isEmailQueued = context.adapters.mailSender !== null;
  if (isEmailQueued)
    await enqueueJob(context, sendPasswordLinkJob, { email: user.email, purpose: 'invitation', userId });
  await recordUserActivity(context, 'user_invited', user);
  return { ...user, invitationUrl, isEmailQueued };
}

async function createUser(context: RequestContext, input: CreateUserInput): Promise<string> {
  const holder = await getAccountHolder(context, input);
  const insertedUser = await insertUser(context, {
    ...holder,
    unitId: context.unit.id,
    role: input.role,
    email: input.email,
    displayName: input.displayName ?? holder.displayName,
    language: input.language ?? context.unit.language,
  });
  if (insertedUser) return insertedUser.id;
  if (!holder.personId && !holder.guardianId) throw createEmailTakenError();
  throw new ConflictError('account_exists', 'the person or guardian already has an account');
}

/** A repeat creates no second account. The first link's token was not stored, so it gets a new link. */
export async function inviteUser(
  context: RequestContext,
  input: CreateUserInput,
  idempotencyKey: IdempotencyKey | undefined,
): Promise<InvitedUser> {
  return runInTransaction(await selectUnit(context, input), async (transaction) => {
    const userId = await createRecordOnce(transaction, idempotencyKey, () => createUser(transaction, input));
    return resendInvitation(transaction, userId, {});
  });
}

/** Issues a new link and ends the earlier ones. */
export async function resendInvitation(
  context: RequestContext,
  id: string,
  { email }: ResendInvitationInput,
): Promise<InvitedUser> {
  const user = await getUser(context, id);
  assertNotAnonymized(user);
  if (user.hasPassword)
    throw new ConflictError('invitation_accepted', `user ${id} has accepted the invitation`);
  if (!user.active) throw new ConflictError('account_disabled', `user ${id} is disabled`);
  if (email) await setInvitationEmail(context, id, email);
  await updateUserRow(context, id, { hasInvitationMailFailed: false, isInvitationDeclined: false });
  return issueInvitation(context, id);
}
