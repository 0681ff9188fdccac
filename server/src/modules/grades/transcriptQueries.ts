import { sql } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import { decodeCursor, type PageQuery } from '../../http/pagination.js';
import { dateSchema, idSchema } from '../../http/schemas.js';
import {
  calculateAttendancePct,
  selectAttendanceCounts,
  selectResultAttendance,
} from '../attendance/index.js';
import { selectVisiblePeople } from '../people/index.js';
import { countBlankScores, selectFinalGrades, selectResultGrade } from './finalGradeQueries.js';
import type { Transcript } from './schemas.js';
import type { SkillRecord } from './skillSchemas.js';
import { selectEnrolmentStatus } from '../classes/index.js';

const scoreSortKeySchema = z.tuple([dateSchema, idSchema]);

/** The student's levels and comment in the class, or null. The arguments name columns of the outer query. */
export function selectSkillRecord(classIdColumn: string, studentIdColumn: string) {
  return sql<SkillRecord | null>`(
    select json_build_object(
      'listening', listening, 'reading', reading, 'speaking', speaking, 'writing', writing, 'comment', comment)
    from skill_records where class_id = ${sql.ref(classIdColumn)} and student_id = ${sql.ref(studentIdColumn)})`;
}

/**
 * One row per class. A student who enrolled in it again is described by the latest enrolment. An enrolment
 * that was cancelled before its start has a row only when it has a mark or a score.
 */
function selectEnrolledRows(context: UnitContext, studentId: string) {
  const attendanceCounts = selectAttendanceCounts(context).where('attendance.studentId', '=', studentId);
  const finalGrades = selectFinalGrades(context).where('grades.studentId', '=', studentId);
  const status = selectEnrolmentStatus(context.today);
  const hasStarted = sql`(enrolments.status <> 'cancelled' or enrolments.end_date >= enrolments.start_date)`;

  return sql`
    select distinct on (classes.id)
      classes.id as class_id, classes.name as class_name, classes.level, teachers.full_name as teacher_name,
      min(enrolments.start_date) over (partition by classes.id) as start_date,
      greatest(enrolments.start_date, least(enrolments.end_date, classes.end_date)) as end_date,
      ${status} as status, enrolments.result,
      ${status} = 'cancelled' and enrolments.transferred_to_class_id is not null as is_transferred,
      coalesce(enrolments.final_grade, result_grade.final_grade) as final_grade,
      final_grades.exact_final_grade,
      ${selectSkillRecord('classes.id', 'enrolments.studentId')}::jsonb as skills,
      enrolments.result is null and result_grade.final_grade is not null
        and ${countBlankScores('enrolments.studentId', 'classes.id')} > 0 as is_provisional,
      coalesce(enrolments.attendance_pct, result_counts.attendance_pct) as attendance_pct,
      result_counts.attended_count, result_counts.held_count,
      counts.attended_count as class_attended_count, counts.held_count as class_held_count
    from enrolments
    join classes on classes.id = enrolments.class_id and not classes.is_private
    join people as teachers on teachers.id = classes.teacher_id
    left join ${attendanceCounts} as counts on counts.class_id = classes.id
    left join ${finalGrades} as final_grades on final_grades.class_id = classes.id
    cross join lateral ${selectResultAttendance(context)} as result_counts
    cross join lateral ${selectResultGrade(context)} as result_grade
    where enrolments.student_id = ${studentId} and enrolments.voided_at is null
      and (${hasStarted} or counts.class_id is not null or final_grades.class_id is not null)
    order by classes.id, enrolments.status, enrolments.start_date desc`;
}

const carriedColumns = [
  'class_name',
  'level',
  'start_date',
  'end_date',
  'is_transferred',
  'final_grade',
  'exact_final_grade',
  'is_provisional',
  'attendance_pct',
  'attended_count',
  'held_count',
  'class_attended_count',
  'class_held_count',
  'skills',
].map((column) => sql.id(column));

/** The unit's own rows, then those carried from other units. A student who has returned keeps the unit's own. */
function selectTranscriptRows(context: UnitContext, studentId: string) {
  return sql`
    select class_id, null as unit_name, teacher_name, status::text, result::text, ${sql.join(carriedColumns)}
    from (${selectEnrolledRows(context, studentId)}) as enrolled_rows
    union all
    select class_id, unit_name, '', status, result, ${sql.join(carriedColumns)}
    from carried_results where student_id = ${studentId} and not exists (
      select from enrolments where class_id = carried_results.class_id and student_id = ${studentId})`;
}

/** Copies the student's transcript, as it is now, to their record in another unit. */
export async function carryTranscript(
  context: UnitContext,
  studentId: string,
  target: { unitId: string; studentId: string },
) {
  const updatedColumns = [sql.id('status'), sql.id('result'), ...carriedColumns];
  await sql`
    insert into carried_results (unit_id, student_id, class_id, unit_name, ${sql.join(updatedColumns)})
    select ${target.unitId}, ${target.studentId}, class_id, coalesce(unit_name, ${context.unit.name}),
      case status when 'active' then 'finished' else status end, result, ${sql.join(carriedColumns)}
    from (${selectTranscriptRows(context, studentId)}) as items
    on conflict (student_id, class_id) do update
      set ${sql.join(updatedColumns.map((column) => sql`${column} = excluded.${column}`))}`.execute(
    context.database,
  );
}

type TranscriptTotals = Pick<
  Transcript,
  'items' | 'attendedCount' | 'heldCount' | 'attendancePct' | 'averageGrade'
>;

export function findTranscript(context: UnitContext, studentId: string) {
  const totals = sql<TranscriptTotals>`(
    select
      coalesce(json_agg(items order by status <> 'active', start_date desc, class_name), '[]') as items,
      coalesce(sum(class_attended_count), 0)::int as attended_count,
      coalesce(sum(class_held_count), 0)::int as held_count,
      ${calculateAttendancePct(sql`sum(class_attended_count)`, sql`sum(class_held_count)`)} as attendance_pct,
      round(avg(exact_final_grade), 1)::float8 as average_grade
    from (
      select results.*, coalesce(classes.passing_grade, origin_settings.passing_grade) as passing_grade,
        coalesce(classes.minimum_attendance_pct, origin_settings.minimum_attendance_pct) as minimum_attendance_pct
      from (${selectTranscriptRows(context, studentId)}) as results left join classes on classes.id = results.class_id
      left join settings as origin_settings on origin_settings.unit_id = classes.unit_id and results.unit_name is not null
    ) as items)`;
  return selectVisiblePeople(context)
    .innerJoin('settings', 'settings.unitId', 'people.unitId')
    .crossJoin(totals.as('totals'))
    .selectAll('totals')
    .select([
      'people.id as studentId',
      'people.fullName as studentName',
      sql<number>`settings.passing_grade::float8`.as('passingGrade'),
      sql<number>`settings.minimum_attendance_pct::float8`.as('minimumAttendancePct'),
    ])
    .where('people.id', '=', studentId)
    .where('people.kind', '=', 'student')
    .executeTakeFirst();
}

export function findStudentScores(
  { database }: UnitContext,
  studentId: string,
  { limit, cursor }: PageQuery,
) {
  let query = database
    .selectFrom('grades')
    .innerJoin('assessments', 'assessments.id', 'grades.assessmentId')
    .innerJoin('classes', 'classes.id', 'assessments.classId')
    .select(['grades.assessmentId', 'assessments.classId', 'assessments.title', 'assessments.date'])
    .select([
      'classes.name as className',
      sql<number>`assessments.weight::float8`.as('weight'),
      sql<number | null>`grades.score::float8`.as('score'),
    ])
    .where('grades.studentId', '=', studentId);
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, scoreSortKeySchema));
    query = query.where(sql<boolean>`(assessments.date, assessments.id) < (${sortKey})`);
  }
  return query
    .orderBy('assessments.date', 'desc')
    .orderBy('assessments.id', 'desc')
    .limit(limit + 1)
    .execute();
}
