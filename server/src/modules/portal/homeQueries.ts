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
    join classes on classes.id = enrolments.class_id
    cross join lateral ${selectResultAttendance(context)} as result_counts
    cross join lateral ${selectResultGrade(context)} as result_grade
    where enrolments.unit_id = ${context.unit.id} and ${matchStudentScope(context, 'enrolments.studentId')}
      and ${selectEnrolmentStatus(context.today)} = 'active'
    order by classes.search_name, classes.id`.execute(context.database);
  return rows;
}

/** The lessons of the actor's students, each with those of them who attend it. */
function selectFamilyLessons(context: UnitContext) {
  return selectLessonDetails(context).select(
    sql<string[]>`array(
      select distinct student_id from enrolments
      where class_id = lessons.class_id and is_in_class(enrolments, lessons.date)
        and ${matchStudentScope(context, 'enrolments.studentId')})`.as('studentIds'),
  );
}

export function findFamilyLessons(context: UnitContext, { lessonId, cursor, limit }: FamilyLessonQuery) {
  let query = selectFamilyLessons(context);
  query = lessonId
    ? query.where('lessons.id', '=', lessonId)
    : query.where('lessons.date', '>=', context.today);
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, lessonSortKeySchema));
    query = query.where(sql<SqlBool>`(lessons.date, lessons.start, lessons.id) > (${sortKey})`);
  }
  return query
    .orderBy('lessons.date')
    .orderBy('lessons.start')
    .orderBy('lessons.id')
    .limit(getPageLimit({ limit }))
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
