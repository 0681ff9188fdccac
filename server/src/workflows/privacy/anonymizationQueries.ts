import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { createNamePattern } from './namePattern.js';
import { personalTables } from './personalTables.js';
import { matchSubjectRows, type DataSubject } from './queries.js';

/** Applies each table's `erase` rule that deletes rows or clears columns. */
export async function eraseSubjectRows({ database }: UnitContext, subject: DataSubject) {
  for (const [tableName, table] of Object.entries(personalTables)) {
    const isSubjectRow = matchSubjectRows(table, subject);
    if (!isSubjectRow) continue;
    if (table.erase === 'delete') {
      await sql`delete from ${sql.table(tableName)} where ${isSubjectRow}`.execute(database);
    } else if (Array.isArray(table.erase)) {
      const assignments = sql.join(table.erase.map((column) => sql`${sql.ref(column)} = null`));
      await sql`update ${sql.table(tableName)} set ${assignments} where ${isSubjectRow}`.execute(database);
    }
  }
}

export async function clearPerson({ database, now }: UnitContext, personId: string, pseudonym: string) {
  const contact = { docId: null, birthDate: null, phone: null, email: null, address: null, guardianId: null };
  await database
    .updateTable('people')
    .set({
      ...contact,
      fullName: pseudonym,
      formerNames: [],
      notes: null,
      careNote: null,
      photoKey: null,
      adultReviewOn: null,
      status: 'left',
      anonymizedAt: now,
    })
    .where('id', '=', personId)
    .execute();
  await database
    .updateTable('enrolments')
    .set({ cancellationReason: null })
    .where('studentId', '=', personId)
    .execute();
}

/** The rows stay, because payments and activities refer to them. A login is deleted with its last membership. */
export async function clearUsers({ database }: UnitContext, { userIds }: DataSubject, pseudonym: string) {
  await sql`
    update users set email = id || '@anonymized.invalid', display_name = ${pseudonym}, login_id = null,
      active = false, is_anonymized = true, guardian_id = null
    where id = any(${userIds})`.execute(database);
}

/** A guardian's payer stays under the pseudonym, because invoices and receipts refer to it. */
export async function deleteGuardians(
  { database }: UnitContext,
  { guardianIds }: DataSubject,
  pseudonym: string,
) {
  await sql`update payers set guardian_id = null, name = ${pseudonym} where id = any(${guardianIds})`.execute(
    database,
  );
  await sql`delete from guardians where id = any(${guardianIds})`.execute(database);
}

/** A lead keeps its stage, source and trials for the sales figures. A learner who became another student stays. */
export async function clearLeads(
  { database }: UnitContext,
  { leadIds, personIds }: DataSubject,
  pseudonym: string,
) {
  await sql`
    update leads set name = ${pseudonym}, phone = null, notes = null
    where id = any(${leadIds})`.execute(database);
  await sql`
    update lead_learners set name = ${pseudonym}, age = null
    where student_id = any(${personIds}) or (student_id is null and lead_id = any(${leadIds}))`.execute(
    database,
  );
}

/** A reminder without payer_id identifies its recipient only by name. */
export async function deleteRemindersByName(
  { database }: UnitContext,
  studentIds: string[],
  names: string[],
) {
  await sql`
    delete from outbound_messages
    where student_id = any(${studentIds}) and payer_id is null and recipient_name = any(${names})`.execute(
    database,
  );
}

/**
 * A notification's copy or a self-service answer names a student, often by first name, in the conversation of a
 * guardian, payer or lead who stays. It reads the guardian links, so it runs before `eraseSubjectRows`.
 */
export async function deleteAutomaticMessages({ database }: UnitContext, { personIds, names }: DataSubject) {
  const firstNames = names.map((name) => name.split(' ')[0] ?? name);
  await sql`
    delete from outbound_messages
    where kind in ('notification', 'auto_reply') and concat(text, ' ', content) ~* ${createNamePattern(firstNames)}
      and id in (
        select outbound_message_id from conversation_messages where conversation_id in (
          select guardian_id from student_guardians where student_id = any(${personIds})
          union select guardian_id from former_guardians where student_id = any(${personIds})
          union select payer_id from enrolments where student_id = any(${personIds})
          union select lead_id from lead_learners where student_id = any(${personIds})))`.execute(database);
}

/** `content` repeats a message's text for its delivery, and no screen shows it. */
export async function clearMessageContents({ database, unit }: UnitContext, { names }: DataSubject) {
  await sql`
    update outbound_messages set content = null
    where unit_id = ${unit.id} and status <> 'queued' and content::text ~* ${createNamePattern(names)}`.execute(
    database,
  );
}

/** A proof of a transfer shows names and a bank account. Its notice stays. */
export async function deletePaymentProofs(
  { database }: UnitContext,
  { personIds, guardianIds }: DataSubject,
) {
  await sql`
    delete from files where key in (
      select proof_key from payment_notices
      join payment_notice_installments on notice_id = payment_notices.id
      join installments on installments.id = installment_id
      where student_id = any(${personIds}) or payment_notices.payer_id = any(${guardianIds}))`.execute(
    database,
  );
}

export async function renameInActivities(
  { database, unit }: UnitContext,
  { personIds, guardianIds, leadIds, userIds }: DataSubject,
  pseudonym: string,
) {
  await sql`
    update activities set parameters = jsonb_set(parameters, '{name}', to_jsonb(${pseudonym}::text), false)
    where unit_id = ${unit.id}
      and (person_id = any(${[...personIds, ...guardianIds]}) or entity_id = any(${[...leadIds, ...userIds]}))
  `.execute(database);
}

/** An uploaded sheet that was never committed can list anyone. */
export async function deletePendingImports({ database, unit }: UnitContext) {
  await database.deleteFrom('imports').where('unitId', '=', unit.id).where('sheet', 'is not', null).execute();
}

/** A memo holds its sender's name in the bank's spelling, and their tax id. A statement's sheet can list anyone. */
export async function clearBankStatements(
  { database, unit }: UnitContext,
  { personIds, guardianIds }: DataSubject,
) {
  const payerIds = [...personIds, ...guardianIds];
  await sql`
    update bank_lines set memo = ''
    where id in (select line_id from bank_line_receipts where payer_id = any(${payerIds}))`.execute(database);
  await database
    .updateTable('bankStatements')
    .set({ sheet: null, layout: null })
    .where('unitId', '=', unit.id)
    .execute();
}

/** A private class has its student's name, which its activities and its teachers' notifications repeat. */
export async function clearPrivateClassNames(
  { database, unit }: UnitContext,
  { personIds }: DataSubject,
  pseudonym: string,
) {
  const recordIds = sql`(
    select id from hour_packages where student_id = any(${personIds}::uuid[])
    union all
    select lessons.id from lessons join hour_packages on hour_packages.id = class_id
    where student_id = any(${personIds}::uuid[]))`;
  await sql`delete from notifications where unit_id = ${unit.id} and record_id in ${recordIds}`.execute(
    database,
  );
  await sql`
    update activities set parameters = jsonb_set(parameters, '{className}', to_jsonb(${pseudonym}::text), false)
    where unit_id = ${unit.id} and entity_id in ${recordIds}`.execute(database);
}
