import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { DataSubject } from './queries.js';

export async function clearPerson({ database, now }: UnitContext, personId: string, pseudonym: string) {
  const contact = { docId: null, birthDate: null, phone: null, email: null, address: null, guardianId: null };
  await database
    .updateTable('people')
    .set({
      ...contact,
      fullName: pseudonym,
      notes: null,
      careNote: null,
      photoKey: null,
      adultReviewOn: null,
      status: 'left',
      anonymizedAt: now,
    })
    .where('id', '=', personId)
    .execute();
  await database.deleteFrom('studentGuardians').where('studentId', '=', personId).execute();
  await database
    .updateTable('enrolments')
    .set({ cancellationReason: null })
    .where('studentId', '=', personId)
    .execute();
}

/** The rows stay, because payments and activities refer to them. A login is deleted with its last membership. */
export async function clearUsers({ database }: UnitContext, userIds: string[], pseudonym: string) {
  await sql`
    update users set email = id || '@anonymized.invalid', display_name = ${pseudonym}, login_id = null,
      active = false, guardian_id = null
    where id = any(${userIds})`.execute(database);
}

/** The guardian's payer stays under the pseudonym, because invoices and receipts refer to it. */
export async function deleteGuardian({ database }: UnitContext, guardianId: string, pseudonym: string) {
  await database
    .updateTable('payers')
    .set({ guardianId: null, name: pseudonym })
    .where('id', '=', guardianId)
    .execute();
  await database.deleteFrom('guardians').where('id', '=', guardianId).execute();
}

/** A lead keeps its stage and source for the sales figures. Conversations and tasks are deleted. */
export async function deleteMessagesAndTasks(
  { database }: UnitContext,
  { personId, leadIds }: DataSubject,
  pseudonym: string,
) {
  const isLinked = sql`(student_id = ${personId} or lead_id = any(${leadIds}))`;
  await sql`delete from interactions where lead_id = any(${leadIds})`.execute(database);
  await sql`delete from outbound_messages where ${isLinked}`.execute(database);
  await sql`delete from tasks where ${isLinked}`.execute(database);
  await sql`
    update leads set name = ${pseudonym}, phone = null, notes = null, whatsapp_phone = null, whatsapp_user_id = null
    where id = any(${leadIds})`.execute(database);
}

/** A proof of a transfer shows names and a bank account. Its notice stays. */
export async function deletePaymentProofs({ database }: UnitContext, personId: string) {
  await sql`
    delete from files where key in (
      select proof_key from payment_notices
      join payment_notice_installments on notice_id = payment_notices.id
      join installments on installments.id = installment_id
      where student_id = ${personId})`.execute(database);
}

export async function renameInActivities(
  { database, unit }: UnitContext,
  subject: DataSubject,
  pseudonym: string,
) {
  await sql`
    update activities set parameters = jsonb_set(parameters, '{name}', to_jsonb(${pseudonym}::text), false)
    where unit_id = ${unit.id}
      and (person_id = ${subject.personId} or entity_id = any(${[...subject.leadIds, ...subject.userIds]}))
  `.execute(database);
}

/** The keys stay, so a retried request is still not repeated. It gets an empty response. */
export async function clearStoredResponses({ database, unit }: UnitContext, searchTexts: string[]) {
  await sql`
    update idempotency_keys set response_body = null
    where user_id in (select id from users where unit_id = ${unit.id} or role = 'franchisor')
      and exists (select from unnest(${searchTexts}::text[]) as search_text where strpos(response_body, search_text) > 0)
  `.execute(database);
}

/** An uploaded sheet that was never committed can list anyone. */
export async function deletePendingImports({ database, unit }: UnitContext) {
  await database.deleteFrom('imports').where('unitId', '=', unit.id).where('sheet', 'is not', null).execute();
}
