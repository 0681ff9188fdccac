import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import { decodeCursor, type PageQuery } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { attendancePct, selectCountedAttendance } from '../attendance/index.js';
import { selectVisibleClasses } from '../classes/index.js';
import { selectFinalGrades } from './finalGradeQueries.js';
import {
  assessmentBlankCount,
  selectAssessments,
  selectClassStudentIds,
  selectClassStudents,
} from './queries.js';
import { studentResultClassIds } from '../enrolments/index.js';

const sortKeySchema = z.tuple([z.boolean(), z.string(), idSchema]);
const isClassClosed = sql<boolean>`(classes.closed_at is not null)`;

function selectGradebookSummaries(context: UnitContext) {
  const finalGrades = selectFinalGrades(context).where(sql<boolean>`assessments.class_id = classes.id`);
  return selectVisibleClasses(context)
    .where('classes.isPrivate', '=', false)
    .select([
      'classes.id as classId',
      'classes.name as className',
      'classes.level',
      'classes.searchName',
      isClassClosed.as('isClassClosed'),
      sql<number>`(select count(*)::int from assessments where class_id = classes.id)`.as('assessmentCount'),
      sql<number>`(
      select coalesce(sum(${assessmentBlankCount}), 0)::int from assessments
      where class_id = classes.id and date <= ${context.today})`.as('dueScoreCount'),
      sql<number | null>`(
      select round(avg(exact_final_grade), 1)::float8 from ${finalGrades} as final_grades)`.as(
        'averageGrade',
      ),
    ]);
}

/** Open classes first, then by name. */
export function findGradebookSummaries(context: UnitContext, { limit, cursor }: PageQuery) {
  let query = selectGradebookSummaries(context);
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
    query = query.where(sql<boolean>`(${isClassClosed}, classes.search_name, classes.id) > (${sortKey})`);
  }
  return query
    .orderBy(isClassClosed)
    .orderBy('classes.searchName')
    .orderBy('classes.id')
    .limit(limit + 1)
    .execute();
}

export function findGradebook(context: UnitContext, classId: string) {
  const classAttendancePct = selectCountedAttendance(context)
    .select(attendancePct.as('attendancePct'))
    .where('attendance.classId', '=', classId);
  const studentAttendancePct = selectCountedAttendance(context)
    .select(attendancePct.as('attendancePct'))
    .where(
      sql<boolean>`attendance.student_id = people.id and attendance.class_id = any(${studentResultClassIds})`,
    );
  const students = selectClassStudents(context)
    .select(studentAttendancePct.as('attendancePct'))
    .where(sql<boolean>`people.id in (${selectClassStudentIds(context)})`);
  const assessments = selectAssessments(context)
    .where('assessments.classId', '=', classId)
    .orderBy('assessments.date', 'desc')
    .orderBy('assessments.title');
  return selectGradebookSummaries(context)
    .innerJoin('settings', 'settings.unitId', 'classes.unitId')
    .select([
      sql<number>`coalesce(classes.passing_grade, settings.passing_grade)::float8`.as('passingGrade'),
      sql<number>`coalesce(classes.minimum_attendance_pct, settings.minimum_attendance_pct)::float8`.as(
        'minimumAttendancePct',
      ),
      // The condition on lesson_id lets the primary key find the class's rows.
      classAttendancePct
        .where(sql<boolean>`attendance.lesson_id in (select id from lessons where class_id = ${classId})`)
        .as('attendancePct'),
      jsonArrayFrom(assessments).as('assessments'),
      jsonArrayFrom(students).as('students'),
    ])
    .where('classes.id', '=', classId)
    .executeTakeFirst();
}
