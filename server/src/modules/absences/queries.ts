import { sql } from 'kysely';
import { z } from 'zod';
import { matchStudentScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import { decodeCursor } from '../../http/pagination.js';
import { dateSchema, idSchema, timeSchema } from '../../http/schemas.js';
import type { AbsenceKey, AbsenceReason, ReportableLessonQuery, ReportedAbsence } from './schemas.js';

const sortKeySchema = z.tuple([dateSchema, timeSchema, idSchema, idSchema]);

/** For rows of `lessons` and `people`: those that follow `cursor` in the order of `operator`. */
export function matchStudentLessonsAfter(operator: '<' | '>', cursor?: string) {
  if (!cursor) return sql<boolean>`true`;
  const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
  return sql<boolean>`(lessons.date, lessons.start, lessons.id, people.id) ${sql.raw(operator)} (${sortKey})`;
}

/** The student's report for the lesson, or null. The arguments name columns of the outer query. */
export function selectReportedAbsence(lessonIdColumn: string, studentIdColumn: string) {
  return sql<ReportedAbsence | null>`(
    select json_build_object('reason', reason, 'reportedAt', to_char(reported_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
    from reported_absences
    where reported_absences.lesson_id = ${sql.ref(lessonIdColumn)}
      and reported_absences.student_id = ${sql.ref(studentIdColumn)})`;
}

/** For rows of `people`, `lessons` and `classes`. */
export const studentLessonColumns = [
  'people.id as studentId',
  'people.fullName as studentName',
  'lessons.id as lessonId',
  'lessons.classId',
  'classes.name as className',
  'lessons.date',
  'lessons.start',
  selectReportedAbsence('lessons.id', 'people.id').as('reportedAbsence'),
] as const;

/** One row per visible student and lesson of theirs that is still scheduled for today or later. */
function selectReportableLessons(context: UnitContext) {
  const { database, unit, today, now } = context;
  const earnedExpiry = sql`case
    when not classes.is_private and (lessons.date + lessons.start::time) at time zone ${unit.timeZone}
      >= ${now}::timestamptz + make_interval(hours => settings.make_up_notice_hours)
    then lessons.date + settings.make_up_valid_days end`;
  return database
    .selectFrom('people')
    .innerJoin('enrolments', 'enrolments.studentId', 'people.id')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('lessons', 'lessons.classId', 'classes.id')
    .innerJoin('settings', 'settings.unitId', 'people.unitId')
    .leftJoin('reportedAbsences as reports', (join) =>
      join.onRef('reports.lessonId', '=', 'lessons.id').onRef('reports.studentId', '=', 'people.id'),
    )
    .select(studentLessonColumns)
    .select([
      sql<string | null>`case when reports.lesson_id is null then ${earnedExpiry}
        else reports.make_up_expires_on end`.as('makeUpExpiresOn'),
      sql<number | null>`case when not classes.is_private then settings.make_up_notice_hours end`.as(
        'makeUpNoticeHours',
      ),
      sql<boolean>`exists (
        select from lesson_guests where student_id = people.id and missed_lesson_id = lessons.id and mark is null
      )`.as('hasBookedMakeUp'),
    ])
    .where('people.unitId', '=', unit.id)
    .where(matchStudentScope(context, 'people.id'))
    .where('lessons.status', '=', 'scheduled')
    .where('lessons.date', '>=', today)
    .where(sql<boolean>`is_in_class(enrolments, lessons.date)`);
}

export function findReportableLesson(context: UnitContext, { lessonId, studentId }: AbsenceKey) {
  return selectReportableLessons(context)
    .where('lessons.id', '=', lessonId)
    .where('people.id', '=', studentId)
    .executeTakeFirst();
}

/** Omits private lessons, which the student cancels instead. */
export function findReportableLessons(context: UnitContext, filter: ReportableLessonQuery) {
  let query = selectReportableLessons(context)
    .where('classes.isPrivate', '=', false)
    .where(matchStudentLessonsAfter('>', filter.cursor));
  if (filter.studentId) query = query.where('people.id', '=', filter.studentId);
  if (filter.lessonId) query = query.where('lessons.id', '=', filter.lessonId);
  return query
    .orderBy('lessons.date')
    .orderBy('lessons.start')
    .orderBy('lessons.id')
    .orderBy('people.id')
    .limit(filter.limit + 1)
    .execute();
}

/** A report that lapsed when its lesson moved is replaced. One that still applies keeps its time. */
export async function upsertAbsenceReport(
  { database, unit, now }: UnitContext,
  { lessonId, studentId }: AbsenceKey,
  values: { lessonDate: string; reason: AbsenceReason | null; makeUpExpiresOn: string | null },
) {
  const reportedAt = sql<Date>`case when absence_reports.lesson_date = excluded.lesson_date
    then absence_reports.reported_at else excluded.reported_at end`;
  await database
    .insertInto('absenceReports')
    .values({ unitId: unit.id, lessonId, studentId, reportedAt: now, ...values })
    .onConflict((conflict) =>
      conflict.columns(['lessonId', 'studentId']).doUpdateSet({ ...values, reportedAt }),
    )
    .execute();
}

/** Reports the absence if the student is on the roster of a lesson that is not held and has no report. */
export async function insertImpliedReport({ database, unit, now }: UnitContext, key: AbsenceKey) {
  await sql`
    insert into absence_reports (unit_id, lesson_id, student_id, lesson_date, reported_at)
    select distinct unit_id, lesson_id, student_id, lesson_date, ${now}::timestamptz from lesson_enrolments
    where unit_id = ${unit.id} and lesson_id = ${key.lessonId} and student_id = ${key.studentId}
      and lesson_status = 'scheduled'
    on conflict (lesson_id, student_id) do update
    set lesson_date = excluded.lesson_date, reported_at = excluded.reported_at, make_up_expires_on = null
    where absence_reports.lesson_date <> excluded.lesson_date`.execute(database);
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
