import { sql, type Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { UnitContext } from '../../context.js';
import type { Assessments } from '../../database/schema.generated.js';
import { matchCurrentEnrolment, selectVisibleClasses } from '../classes/index.js';
import { countBlankScores, finalGrade, matchScoreExpected, selectScores } from './finalGradeQueries.js';
import type { CreateAssessmentInput, GradeInput } from './schemas.js';
import { matchUnenrolledOn, studentResultClassIds } from '../enrolments/index.js';

/** The assessments of the classes that the actor may see. The query is joined to `classes`. */
export function selectVisibleAssessments(context: UnitContext) {
  return selectVisibleClasses(context).innerJoin('assessments', 'assessments.classId', 'classes.id');
}

/** For a row of `assessments`: the active students who need a score and have neither a score nor an exemption. */
export const assessmentBlankCount = sql<number>`(
  select count(*)::int from enrolments
  where enrolments.class_id = assessments.class_id and enrolments.status = 'active'
    and ${matchScoreExpected('assessments')} and not exists (
    select from grades where grades.assessment_id = assessments.id and grades.student_id = enrolments.student_id))`;

export function selectAssessments(context: UnitContext) {
  const scores = sql`grades where grades.assessment_id = assessments.id`;
  return selectVisibleAssessments(context).select([
    'assessments.id',
    'assessments.classId',
    'assessments.title',
    'assessments.date',
    sql<number>`assessments.weight::float8`.as('weight'),
    sql<number | null>`(select round(avg(score), 1)::float8 from ${scores})`.as('averageScore'),
    sql<number>`(select count(score)::int from ${scores})`.as('scoreCount'),
    assessmentBlankCount.as('blankCount'),
  ]);
}

/** For a row of `classes`: the students who are in it or finished it, each with the running final grade. */
export function selectClassStudents(context: UnitContext) {
  return context.database
    .selectFrom('people')
    .select([
      'people.id as studentId',
      'people.fullName',
      selectScores(context)
        .select(finalGrade.as('finalGrade'))
        .where(
          sql<boolean>`grades.student_id = people.id and assessments.class_id = any(${studentResultClassIds})`,
        )
        .as('finalGrade'),
      sql<boolean>`${countBlankScores('people.id', 'classes.id')} > 0`.as('isProvisional'),
    ])
    .orderBy('people.searchName')
    .orderBy('people.id');
}

export function selectClassStudentIds({ today }: UnitContext) {
  return sql`select student_id from enrolments where class_id = classes.id and ${matchCurrentEnrolment(today)}`;
}

export function findAssessment(context: UnitContext, id: string) {
  return selectAssessments(context).where('assessments.id', '=', id).executeTakeFirst();
}

export function findScoreSheet(context: UnitContext, assessmentId: string) {
  // A student is listed until their last day, and after it while they have a score, so that it can be corrected.
  const studentIds = sql`
    select student_id from enrolments
    where class_id = classes.id and (
      (status <> 'finished' and assessments.date between start_date and coalesce(end_date, 'infinity'))
      or (${matchCurrentEnrolment(context.today)} and (status = 'finished' or assessments.date < start_date)))
    union select student_id from grades where assessment_id = ${assessmentId}`;
  const rows = selectClassStudents(context)
    .leftJoin('grades as sheetGrades', (join) =>
      join.onRef('sheetGrades.studentId', '=', 'people.id').on('sheetGrades.assessmentId', '=', assessmentId),
    )
    .select([
      sql<number | null>`sheet_grades.score::float8`.as('score'),
      sql<boolean>`sheet_grades.student_id is not null and sheet_grades.score is null`.as('isExempt'),
    ])
    .where(sql<boolean>`people.id in (${studentIds})`);
  return selectAssessments(context)
    .innerJoin('settings', 'settings.unitId', 'classes.unitId')
    .select([
      'classes.name as className',
      sql<boolean>`classes.closed_at is not null`.as('isClassClosed'),
      sql<number>`coalesce(classes.passing_grade, settings.passing_grade)::float8`.as('passingGrade'),
      jsonArrayFrom(rows).as('grades'),
    ])
    .where('assessments.id', '=', assessmentId)
    .executeTakeFirst();
}

export async function findEnrolledStudentIds({ database }: UnitContext, classId: string) {
  const rows = await database
    .selectFrom('enrolments')
    .select('studentId')
    .where('classId', '=', classId)
    .where('voidedAt', 'is', null)
    .execute();
  return rows.map((row) => row.studentId);
}

export function findGrades({ database }: UnitContext, assessmentId: string) {
  return database
    .selectFrom('grades')
    .select(['studentId', sql<number | null>`score::float8`.as('score')])
    .where('assessmentId', '=', assessmentId)
    .execute();
}

export async function lockAssessmentRow({ database, unit }: UnitContext, id: string) {
  await database
    .selectFrom('assessments')
    .select('id')
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}

export function insertAssessment(
  { database, unit }: UnitContext,
  classId: string,
  input: CreateAssessmentInput,
) {
  return database
    .insertInto('assessments')
    .values({ ...input, classId, unitId: unit.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateAssessmentRow(
  { database }: UnitContext,
  id: string,
  values: Updateable<Assessments>,
) {
  await database
    .updateTable('assessments')
    .set({ ...values, id })
    .where('id', '=', id)
    .execute();
}

export async function deleteAssessmentRow({ database }: UnitContext, id: string) {
  await database.deleteFrom('assessments').where('id', '=', id).execute();
}

/** Replaces the students' rows. A blank is stored as no row. */
export async function replaceGrades(
  { database, unit }: UnitContext,
  assessmentId: string,
  grades: GradeInput[],
) {
  await database
    .deleteFrom('grades')
    .where('assessmentId', '=', assessmentId)
    .where(sql<boolean>`student_id = any(${grades.map((grade) => grade.studentId)}::uuid[])`)
    .execute();
  const rows = grades
    .filter((grade) => grade.score !== null || grade.isExempt)
    .map(({ studentId, score }) => ({ unitId: unit.id, assessmentId, studentId, score }));
  if (rows.length > 0) await database.insertInto('grades').values(rows).execute();
}

/** Deletes the scores that only a voided enrolment explains, and returns their count. */
export async function deleteUnenrolledScores(
  { database }: UnitContext,
  seat: { classId: string; studentId: string },
) {
  const { numDeletedRows } = await database
    .deleteFrom('grades')
    .using('assessments')
    .whereRef('assessments.id', '=', 'grades.assessmentId')
    .where('assessments.classId', '=', seat.classId)
    .where('grades.studentId', '=', seat.studentId)
    .where(matchUnenrolledOn(seat, sql.ref('assessments.date')))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
