import { sql, type RawBuilder } from 'kysely';
import type { UnitContext } from '../../context.js';
import { personalTables } from './personalTables.js';
import { findDataSubject, matchSubjectRows, type DataSubject } from './queries.js';

type QueryBySection = Record<string, RawBuilder<unknown>>;

/** The subject's whole rows in each exported table, under the table's name in camel case. */
function createDefaultQueries(subject: DataSubject): QueryBySection {
  const queries: QueryBySection = {};
  for (const [tableName, table] of Object.entries(personalTables)) {
    const isSubjectRow = matchSubjectRows(table, subject);
    if (!isSubjectRow || table.isExported === false) continue;
    const section = tableName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
    queries[section] = sql`select * from ${sql.table(tableName)} where ${isSubjectRow}`;
  }
  return queries;
}

/** The sections that join other tables, leave columns out, or reach the person through another record. */
function createCustomQueries(personId: string, { leadIds, userIds }: DataSubject): QueryBySection {
  const invoiceIds = sql`(select id from invoices where student_id = ${personId})`;
  const installmentIds = sql`(select id from installments where student_id = ${personId})`;
  const isLinked = sql`(student_id = ${personId} or lead_id = any(${leadIds}))`;
  return {
    users: sql`
      select id, role, email, display_name, language, active, created_at from users where id = any(${userIds})`,
    formerNames: sql`select unnest(former_names) as full_name from people where id = ${personId}`,
    formerGuardians: sql`
      select full_name from former_guardians join guardians on guardians.id = guardian_id
      where student_id = ${personId} order by search_name`,
    studentGuardians: sql`
      select full_name, relationship, pays from student_guardians join guardians on guardians.id = guardian_id
      where student_id = ${personId} order by search_name`,
    enrolments: sql`
      select enrolments.*, classes.name as class_name, classes.level
      from enrolments join classes on classes.id = class_id where student_id = ${personId} order by created_at`,
    enrolmentPauses: sql`
      select classes.name as class_name, pauses.start_date, pauses.end_date, pauses.billing
      from enrolment_pauses as pauses join enrolments on enrolments.id = enrolment_id
      join classes on classes.id = class_id where student_id = ${personId} order by pauses.start_date`,
    attendance: sql`
      select lesson_date, classes.name as class_name, mark, nullif(updated_at, 'epoch') as updated_at
      from attendance join classes on classes.id = class_id where student_id = ${personId} order by lesson_date`,
    grades: sql`
      select date, classes.name as class_name, title, weight, score
      from grades join assessments on assessments.id = assessment_id join classes on classes.id = class_id
      where student_id = ${personId} order by date`,
    classes: sql`
      select name, level, (select name from rooms where id = room_id) as room, start_date, end_date, slots from classes
      where teacher_id = ${personId} order by start_date`,
    lessons: sql`
      select date, start, minutes, classes.name as class_name, status, topic
      from lessons join classes on classes.id = class_id where lessons.teacher_id = ${personId} order by date`,
    replacedTeachers: sql`
      select distinct replaced_at, classes.name as class_name
      from replaced_teachers join lessons on lessons.id = lesson_id join classes on classes.id = class_id
      where replaced_teachers.teacher_id = ${personId} order by replaced_at`,
    invoices: sql`select * from invoices where student_id = ${personId} order by number`,
    invoiceItems: sql`select * from invoice_items where invoice_id in ${invoiceIds} order by invoice_id, position`,
    installments: sql`select * from installments where student_id = ${personId} order by due_date`,
    payments: sql`
      select payments.*, receipts.number as receipt_number, method
      from payments join receipts on receipts.id = receipt_id
      where installment_id in ${installmentIds} order by payments.sequence`,
    adjustments: sql`select * from adjustments where installment_id in ${installmentIds} order by sequence`,
    payers: sql`select id, kind from payers where id = ${personId}`,
    receipts: sql`select * from receipts where payer_id = ${personId} order by number`,
    receiptCorrections: sql`
      select * from receipt_corrections
      where receipt_id in (select id from receipts where payer_id = ${personId}) order by sequence`,
    bankLines: sql`
      select date, amount, memo from bank_lines
      where id in (select line_id from bank_line_receipts where payer_id = ${personId}) order by date, sequence`,
    paymentAttempts: sql`
      select * from payment_attempts
      where id in (select attempt_id from payment_attempt_installments where installment_id in ${installmentIds})`,
    paymentNotices: sql`
      select * from payment_notices
      where id in (select notice_id from payment_notice_installments where installment_id in ${installmentIds})`,
    materials: sql`
      select title, format, number, status from materials join titles on titles.id = title_id
      where holder_student_id = ${personId}`,
    materialTransactions: sql`
      select at, type, title, note from material_transactions
      join materials on materials.id = material_id join titles on titles.id = title_id
      where student_id = ${personId} order by at`,
    contracts: sql`select * from contracts where id in (select id from documents where student_id = ${personId})`,
    documents: sql`
      select id, kind, name, enrolment_id, original_id, created_at from documents
      where student_id = ${personId} order by created_at`,
    leadLearners: sql`select name, age, level from lead_learners where student_id = ${personId} order by sequence`,
    trials: sql`
      select known_starts_at as starts_at, mark, suggested_level from lesson_guests
      where learner_id in (select id from lead_learners where student_id = ${personId}) order by known_starts_at`,
    leads: sql`
      select id, name, phone, stage, source, notes, whatsapp_opt_out, created_at
      from leads where id = any(${leadIds})`,
    interactions: sql`
      select at, channel, text from interactions where lead_id = any(${leadIds}) order by at, sequence`,
    conversationMessages: sql`
      select at, channel, sender, text, media_type from conversation_messages
      where conversation_id = any(${[personId, ...leadIds]}) order by at, sequence`,
    outboundMessages: sql`
      select created_at, kind, status, reason, recipient_name, phone, text from outbound_messages
      where ${isLinked} order by created_at`,
    tasks: sql`select created_at, due_at, title, note, done from tasks where ${isLinked} order by created_at`,
    activities: sql`
      select at, type, parameters from activities
      where person_id = ${personId} or entity_id = any(${[...leadIds, ...userIds]}) order by at, sequence`,
  };
}

export async function findSubjectRecords(context: UnitContext, personId: string) {
  const subject = await findDataSubject(context, [personId]);
  const queries = { ...createDefaultQueries(subject), ...createCustomQueries(personId, subject) };
  const rowsBySection: Record<string, unknown[]> = {};
  for (const [section, query] of Object.entries(queries)) {
    rowsBySection[section] = (await query.execute(context.database)).rows;
  }
  return rowsBySection;
}

export interface SubjectFile {
  fileKey: string;
  archivePath: string;
}

/** The person's photo, their documents and the proofs of the transfers for their installments. */
export async function findSubjectFiles({ database }: UnitContext, personId: string) {
  const { rows } = await sql<SubjectFile>`
    select file_key, directory || '/' || files.name as archive_path
    from (
      select photo_key as file_key, 'photo' as directory from people where id = ${personId}
      union select file_key, 'documents/' || id from documents where student_id = ${personId}
      union select file_key, 'homework/' || homework_id from homework_submissions where student_id = ${personId}
      union select file_key, 'messages/' || id from conversation_messages
        where conversation_id in (select ${personId}::uuid union select id from leads where student_id = ${personId})
      union select proof_key, 'paymentNotices/' || payment_notices.id from payment_notices
        join payment_notice_installments on notice_id = payment_notices.id
        join installments on installments.id = installment_id
        where student_id = ${personId}
    ) as entries
    join files on files.key = file_key
    order by archive_path`.execute(database);
  return rows;
}
