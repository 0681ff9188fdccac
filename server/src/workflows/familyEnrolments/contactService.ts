import type { RequestContext, UnitContext } from '../../context.js';
import {
  getGuardian,
  getPerson,
  updateGuardianRecord,
  updatePersonRecord,
} from '../../modules/people/index.js';
import { inviteUser } from '../../modules/users/index.js';
import { hasAccount } from './queries.js';
import type { EnrolledFamily, FamilyContact } from './schemas.js';

/** The record of the family's contact. */
export interface ContactReference {
  kind: 'guardian' | 'student';
  id: string;
}

export async function getContact(
  context: UnitContext,
  { kind, id }: ContactReference,
): Promise<FamilyContact> {
  const record = kind === 'guardian' ? await getGuardian(context, id) : await getPerson(context, id);
  if (await hasAccount(context, id)) return { ...record, invitationState: 'has_account' };
  return { ...record, invitationState: record.email ? 'available' : 'no_email' };
}

export async function setContactOptOut(
  context: UnitContext,
  reference: ContactReference,
  whatsappOptOut: boolean,
): Promise<void> {
  if ((await getContact(context, reference)).whatsappOptOut === whatsappOptOut) return;
  const updateRecord = reference.kind === 'guardian' ? updateGuardianRecord : updatePersonRecord;
  await updateRecord(context, reference.id, { whatsappOptOut });
}

/** Returns null for a contact who has an account or no email. */
export async function inviteContact(
  context: RequestContext,
  reference: ContactReference,
): Promise<EnrolledFamily['invitation']> {
  const { kind, id } = reference;
  const { email, invitationState } = await getContact(context, reference);
  if (!email || invitationState !== 'available') return null;
  const holder = kind === 'guardian' ? { guardianId: id } : { personId: id };
  const user = await inviteUser(
    context,
    { ...holder, role: kind, email, unitId: context.unit.id },
    undefined,
  );
  return { userId: user.id, isEmailQueued: user.isEmailQueued };
}
