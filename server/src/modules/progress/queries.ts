import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { UnitContext } from '../../context.js';
import { matchAttended, selectCountedAttendance, selectResultAttendance } from '../attendance/index.js';
import { matchCurrentEnrolment, selectVisibleClasses } from '../classes/index.js';
import { selectResultGrade, selectSkillRecord, type SkillLevels, type SkillRecord } from '../grades/index.js';

/** For a row of `classes`: the student's levels when it started, from a class in the same language or an unknown one. */
function selectPreviousLevels(studentIdColumn: string) {
  return sql<SkillLevels | null>`(
    select json_build_object('listening', listening, 'reading', reading, 'speaking', speaking, 'writing', writing)
    from skill_records as earlier
    join classes as earlier_classes on earlier_classes.id = earlier.class_id
    where earlier.student_id = ${sql.ref(studentIdColumn)} and earlier_classes.start_date < classes.start_date
      and least(earlier.recorded_on, earlier_classes.end_date) <= classes.start_date
      and num_nonnulls(listening, reading, speaking, writing) > 0
      and ((select lower(language) from courses where id = earlier_classes.course_id)
        <> (select lower(language) from courses where id = classes.course_id)) is not true
    order by earlier.class_id is distinct from classes.renewed_from_class_id,
      earlier_classes.start_date desc, earlier.recorded_on desc limit 1)`;
}

/** The class's students are those who are in it or finished it. */
export function findSkillSheet(context: UnitContext, classId: string) {
  const students = context.database
    .selectFrom('people')
    .select(['people.id as studentId', 'people.fullName'])
    .select([
      selectSkillRecord('classes.id', 'people.id').as('record'),
      selectPreviousLevels('people.id').as('previousLevels'),
    ])
    .where(
      sql<boolean>`people.id in (
        select student_id from enrolments where class_id = classes.id and ${matchCurrentEnrolment(context.today)})`,
    )
    .orderBy('people.searchName')
    .orderBy('people.id');
  return selectVisibleClasses(context)
    .select(['classes.id as classId', 'classes.name as className', jsonArrayFrom(students).as('students')])
    .select(sql<boolean>`classes.closed_at is not null`.as('isClassClosed'))
    .where('classes.id', '=', classId)
    .executeTakeFirst();
}

/** Deletes a record that has no level and no comment. */
export async function replaceSkillRecords(
  { database, unit, today }: UnitContext,
  classId: string,
  recordByStudentId: Map<string, SkillRecord>,
) {
  await database
    .deleteFrom('skillRecords')
    .where('classId', '=', classId)
    .where(sql<boolean>`student_id = any(${[...recordByStudentId.keys()]}::uuid[])`)
    .execute();
  const rows = [...recordByStudentId]
    .filter(([, record]) => Object.values(record).some(Boolean))
    .map(([studentId, record]) => ({ ...record, unitId: unit.id, classId, studentId, recordedOn: today }));
  if (rows.length > 0) await database.insertInto('skillRecords').values(rows).execute();
}

/** Each record with the student's latest enrolment in its class, latest class first. It applies no access scope. */
export function selectTerms(context: UnitContext) {
  const attendedMinutes = selectCountedAttendance(context)
    .innerJoin('lessons', 'lessons.id', 'attendance.lessonId')
    .select(sql<number>`coalesce(sum(lessons.minutes), 0)::int`.as('minutes'))
    .where(sql<boolean>`attendance.student_id = people.id and attendance.class_id = classes.id`)
    .where(matchAttended('attendance'));
  return context.database
    .selectFrom('skillRecords')
    .innerJoin('people', 'people.id', 'skillRecords.studentId')
    .innerJoin('classes', 'classes.id', 'skillRecords.classId')
    .innerJoin('people as teachers', 'teachers.id', 'classes.teacherId')
    .leftJoin('courses', 'courses.id', 'classes.courseId')
    .innerJoin('enrolments', (join) =>
      join.on(sql<boolean>`enrolments.id = (
        select id from enrolments where student_id = people.id and class_id = classes.id and voided_at is null
        order by status, start_date desc limit 1)`),
    )
    .crossJoinLateral(selectResultGrade(context).as('resultGrade'))
    .crossJoinLateral(selectResultAttendance(context).as('resultCounts'))
    .selectAll('skillRecords')
    .select(['people.fullName as studentName', 'teachers.fullName as teacherName', 'courses.language'])
    .select(['classes.name as className', 'enrolments.id as enrolmentId', 'enrolments.startDate'])
    .select([
      sql<string>`least(enrolments.end_date, classes.end_date)`.as('endDate'),
      sql<number | null>`coalesce(enrolments.final_grade, result_grade.final_grade)::float8`.as('finalGrade'),
      sql<number | null>`coalesce(enrolments.attendance_pct, result_counts.attendance_pct)::float8`.as(
        'attendancePct',
      ),
      sql<number>`${attendedMinutes}`.as('attendedMinutes'),
      selectPreviousLevels('people.id').as('previousLevels'),
    ])
    .where('skillRecords.unitId', '=', context.unit.id)
    .orderBy('classes.startDate', 'desc')
    .orderBy('classes.id');
}

export type TermRow = Awaited<ReturnType<ReturnType<typeof selectTerms>['executeTakeFirstOrThrow']>>;

export function findCompletedClasses({ database }: UnitContext, studentId: string) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .select(['enrolments.id as enrolmentId', 'classes.name as className'])
    .select([
      sql<string>`coalesce(enrolments.end_date, classes.end_date)`.as('endDate'),
      sql<number | null>`enrolments.final_grade::float8`.as('finalGrade'),
      sql<string | null>`(
        select id from documents where enrolment_id = enrolments.id and kind = 'certificate' limit 1
      )`.as('certificateId'),
    ])
    .where('enrolments.studentId', '=', studentId)
    .where('enrolments.result', '=', 'passed')
    .orderBy('endDate', 'desc')
    .execute();
}
