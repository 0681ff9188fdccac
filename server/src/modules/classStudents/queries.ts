import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { UnitContext } from '../../context.js';
import { isMadeUp, selectCountedAttendance, selectResultAttendance } from '../attendance/index.js';
import { selectVisibleClasses } from '../classes/index.js';
import { selectResultGrade, selectSkillRecord } from '../grades/index.js';

const LESSON_COUNT = 8;

/** The figures are those of the student's latest enrolment in the class. */
export function findClassStudent(context: UnitContext, classId: string, studentId: string) {
  const lessons = selectCountedAttendance(context)
    .innerJoin('lessons', 'lessons.id', 'attendance.lessonId')
    .select([
      'attendance.lessonId',
      'attendance.mark',
      'lessons.date',
      'lessons.topic',
      isMadeUp.as('isMadeUp'),
    ])
    .where('attendance.studentId', '=', studentId)
    .where('attendance.classId', '=', classId)
    .orderBy('lessons.date', 'desc')
    .orderBy('lessons.start', 'desc')
    .limit(sql.lit(LESSON_COUNT));
  const scores = context.database
    .selectFrom('grades')
    .innerJoin('assessments', 'assessments.id', 'grades.assessmentId')
    .select(['grades.assessmentId', 'assessments.title', 'assessments.date'])
    .select(sql<number | null>`grades.score::float8`.as('score'))
    .where('grades.studentId', '=', studentId)
    .where('assessments.classId', '=', classId)
    .orderBy('assessments.date', 'desc');

  return selectVisibleClasses(context)
    .innerJoin('enrolments', 'enrolments.classId', 'classes.id')
    .innerJoin('people', 'people.id', 'enrolments.studentId')
    .crossJoinLateral(selectResultAttendance(context).as('counts'))
    .select(['people.id as studentId', 'people.fullName', 'people.careNote', 'classes.name as className'])
    .select(['counts.attendedCount', 'counts.heldCount', 'counts.attendancePct'])
    .select([
      sql<number | null>`(select final_grade::float8 from ${selectResultGrade(context)} as result)`.as(
        'finalGrade',
      ),
      selectSkillRecord('classes.id', 'people.id').as('skills'),
      jsonArrayFrom(lessons).as('lessons'),
      jsonArrayFrom(scores).as('scores'),
    ])
    .where('classes.id', '=', classId)
    .where('people.id', '=', studentId)
    .orderBy('enrolments.startDate', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
}
