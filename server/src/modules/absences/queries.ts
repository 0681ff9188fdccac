import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { AbsenceKey, AbsenceReason, ReportedAbsence } from './schemas.js';

/** The student's report for the lesson, or null. The arguments name columns of the outer query. */
export function selectReportedAbsence(lessonIdColumn: string, studentIdColumn: string) {
  return sql<ReportedAbsence | null>`(
    select json_build_object('reason', reason, 'reportedAt', to_char(reported_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
    from reported_absences
    where reported_absences.lesson_id = ${sql.ref(lessonIdColumn)}
      and reported_absences.student_id = ${sql.ref(studentIdColumn)})`;
}

/** The lesson, when it is still scheduled for today or later and has the student on its roster. */
export function findReportableLesson(
  { database, unit, today }: UnitContext,
  { lessonId, studentId }: AbsenceKey,
) {
  return database
    .selectFrom('lessons')
    .select(['classId', 'date'])
    .where('unitId', '=', unit.id)
    .where('id', '=', lessonId)
    .where('status', '=', 'scheduled')
    .where('date', '>=', today)
    .where(
      sql<boolean>`exists (select from lesson_enrolments where lesson_id = lessons.id and student_id = ${studentId})`,
    )
    .executeTakeFirst();
}

export async function upsertAbsenceReport(
  { database, unit, now }: UnitContext,
  { lessonId, studentId }: AbsenceKey,
  values: { lessonDate: string; reason: AbsenceReason | null },
) {
  await database
    .insertInto('absenceReports')
    .values({ unitId: unit.id, lessonId, studentId, reportedAt: now, ...values })
    .onConflict((conflict) => conflict.columns(['lessonId', 'studentId']).doUpdateSet(values))
    .execute();
}

export async function deleteAbsenceReport(
  { database, unit }: UnitContext,
  { lessonId, studentId }: AbsenceKey,
) {
  await database
    .deleteFrom('absenceReports')
    .where('unitId', '=', unit.id)
    .where('lessonId', '=', lessonId)
    .where('studentId', '=', studentId)
    .execute();
}
