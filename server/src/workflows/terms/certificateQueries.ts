import { sql } from 'kysely';
import type { Context, UnitContext } from '../../context.js';
import type { CertificateContent } from './certificate.js';

export interface StudyPeriod {
  enrolmentId: string;
  startDate: string;
  minutes: number;
}

/**
 * For each finished enrolment of the class: the student's first day, and the minutes of the uncancelled lessons
 * that they were enrolled for or attended. Both cover every class that counts in the result.
 */
export async function findStudyPeriods({ database, unit }: UnitContext, classId: string) {
  const resultClassIds = sql`(finished.class_id || finished.carried_class_ids)`;
  const { rows } = await sql<StudyPeriod>`
    select id as enrolment_id,
      (select min(start_date) from enrolments
        where student_id = finished.student_id and class_id = any(${resultClassIds})
          and (id = finished.id or end_date >= start_date)) as start_date,
      (select coalesce(sum(minutes), 0)::int from lessons
        where class_id = any(${resultClassIds}) and status <> 'cancelled' and (
          exists (
            select from enrolments
            where student_id = finished.student_id and class_id = lessons.class_id
              and is_in_class(enrolments, lessons.date) and not is_enrolled_after(enrolments, lessons, ${unit.timeZone}))
          or exists (
            select from attendance
            where lesson_id = lessons.id and student_id = finished.student_id
              and mark in ('present', 'late') and not is_excluded))) as minutes
    from enrolments as finished
    where unit_id = ${unit.id} and class_id = ${classId} and status = 'finished'`.execute(database);
  return rows;
}

export interface CertificateRecord {
  /** The document's id. */
  id: string;
  studentId: string;
  enrolmentId: string;
  content: CertificateContent;
}

export async function insertCertificateRecords(
  { database, unit }: UnitContext,
  records: CertificateRecord[],
) {
  if (records.length === 0) return;
  const rows = records.map((record) => ({
    ...record,
    unitId: unit.id,
    content: JSON.stringify(record.content),
  }));
  await database.insertInto('certificateRecords').values(rows).execute();
}

/** Checks no access: the id is printed on the certificate. It is valid while the enrolment's current one says the same. */
export function findCertificateRecord({ database }: Context, id: string) {
  return database
    .selectFrom('certificateRecords as records')
    .select(['unitId', sql<CertificateContent>`records.content`.as('content')])
    .select(
      sql<'valid' | 'replaced' | 'withdrawn'>`(
        select case bool_or(issued.content = records.content)
          when true then 'valid' when false then 'replaced' else 'withdrawn' end
        from certificate_records as issued join documents using (id)
        where issued.enrolment_id = records.enrolment_id)`.as('state'),
    )
    .where('id', '=', id)
    .executeTakeFirst();
}
