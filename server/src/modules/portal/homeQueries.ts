import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { matchStudentScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import { decodeCursor, getPageLimit } from '../../http/pagination.js';
import { dateSchema, idSchema, timeSchema } from '../../http/schemas.js';
import { selectResultAttendance } from '../attendance/index.js';
import { selectEnrolmentStatus, selectLessonDetails } from '../classes/index.js';
import { selectResultGrade } from '../grades/index.js';
import type { FamilyHome, FamilyLessonQuery } from './schemas.js';

const lessonSortKeySchema = z.tuple([dateSchema, timeSchema, idSchema]);

/** Each active enrolment of the actor's students, with the figures of its transcript row. */
export async function findFamilyClasses(context: UnitContext) {
  const { rows } = await sql<FamilyHome['classes'][number]>`
    select enrolments.student_id, classes.id as class_id, classes.name as class_name,
      result_counts.attendance_pct::float8, result_grade.final_grade::float8 as grade
    from enrolments
    join classes on classes.id = enrolments.class_id and not classes.is_private
    cross join lateral ${selectResultAttendance(context)} as result_counts
    cross join lateral ${selectResultGrade(context)} as result_grade
    where enrolments.unit_id = ${context.unit.id} and ${matchStudentScope(context, 'enrolments.studentId')}
      and ${selectEnrolmentStatus(context.today)} = 'active'
    order by classes.search_name, classes.id`.execute(context.database);
  return rows;
}

/** For a row of `lessons`: the actor's students who attend it. */
export function selectFamilyStudentIds(context: UnitContext) {
  return sql<string[]>`array(
    select student_id from enrolments
    where class_id = lessons.class_id and is_in_class(enrolments, lessons.date)
      and ${matchStudentScope(context, 'enrolments.studentId')}
    union select student_id from current_make_ups
    where lesson_id = lessons.id and ${matchStudentScope(context, 'currentMakeUps.studentId')})`;
}

/** For a row of `lessons`: one of the actor's students attends it as a make-up. */
export function matchFamilyMakeUp(context: UnitContext) {
  return sql<boolean>`exists (
    select from current_make_ups
    where lesson_id = lessons.id and ${matchStudentScope(context, 'currentMakeUps.studentId')})`;
}

export function findFamilyLessons(context: UnitContext, filter: FamilyLessonQuery) {
  const { lessonId, studentId, period, cursor } = filter;
  const order = period === 'past' ? 'desc' : 'asc';
  const studentIds = selectFamilyStudentIds(context);
  let query = selectLessonDetails(context).select([
    studentIds.as('studentIds'),
    sql<string | null>`(select name from holidays where id = lessons.holiday_id)`.as('holidayName'),
    matchFamilyMakeUp(context).as('isMakeUp'),
    sql<string[]>`array(
      select student_id from reported_absences
      where lesson_id = lessons.id and ${matchStudentScope(context, 'reportedAbsences.studentId')})`.as(
      'absentStudentIds',
    ),
  ]);
  query = lessonId
    ? query.where('lessons.id', '=', lessonId)
    : query.where('lessons.date', period === 'past' ? '<' : '>=', context.today);
  if (studentId) query = query.where(sql<SqlBool>`${studentId} = any(${studentIds})`);
  if (cursor) {
    const sortKey = sql`(${sql.join(decodeCursor(cursor, lessonSortKeySchema))})`;
    query = query.where(sql`(lessons.date, lessons.start, lessons.id)`, order === 'asc' ? '>' : '<', sortKey);
  }
  return query
    .orderBy('lessons.date', order)
    .orderBy('lessons.start', order)
    .orderBy('lessons.id', order)
    .limit(getPageLimit(filter))
    .execute();
}

export function findLatestScores(context: UnitContext, limit: number) {
  return context.database
    .selectFrom('grades')
    .innerJoin('assessments', 'assessments.id', 'grades.assessmentId')
    .innerJoin('classes', 'classes.id', 'assessments.classId')
    .select(['grades.studentId', 'grades.assessmentId', 'assessments.title', 'assessments.date'])
    .select(['classes.name as className', sql<number>`grades.score::float8`.as('score')])
    .where('grades.unitId', '=', context.unit.id)
    .where(matchStudentScope(context, 'grades.studentId'))
    .where('grades.score', 'is not', null)
    .orderBy('assessments.date', 'desc')
    .orderBy('assessments.id', 'desc')
    .limit(sql.lit(limit))
    .execute();
}
