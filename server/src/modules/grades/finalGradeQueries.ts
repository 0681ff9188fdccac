import { sql } from 'kysely';
import type { Context } from '../../context.js';
import { matchPeriod } from '../../database/period.js';
import type { Period } from '../../values/dates.js';
import { matchInClassOn, resultClassIds } from '../enrolments/index.js';

/** Aggregate over `selectScores`: the weighted mean, not rounded, for averages that must round only once. */
export const exactFinalGrade = sql<string>`sum(grades.score * assessments.weight) / sum(assessments.weight)`;

/** Aggregate over `selectScores`: the weighted mean, rounded half up to one decimal. */
export const finalGrade = sql<number>`round(${exactFinalGrade}, 1)::float8`;

/**
 * Entered scores with their assessments. Blanks and exemptions are left out. It applies no access scope:
 * the caller filters by `assessments.unitId`, `assessments.classId` or `grades.studentId`.
 */
export function selectScores({ database }: Context, period?: Period) {
  const query = database
    .selectFrom('grades')
    .innerJoin('assessments', 'assessments.id', 'grades.assessmentId')
    .where('grades.score', 'is not', null);
  return period ? query.where(matchPeriod(sql.ref('assessments.date'), period)) : query;
}

/** The final grade per student and class. A pair with no score has no row. */
export function selectFinalGrades(context: Context, period?: Period) {
  return selectScores(context, period)
    .select([
      'grades.studentId',
      'assessments.classId',
      finalGrade.as('finalGrade'),
      exactFinalGrade.as('exactFinalGrade'),
    ])
    .groupBy(['grades.studentId', 'assessments.classId']);
}

/** An assessment needs no score from before the student joined, from a pause, or from after their last day. */
export function matchScoreExpected(assessmentTable: string, enrolmentTable = 'enrolments') {
  return matchInClassOn(sql.ref(`${assessmentTable}.date`), enrolmentTable);
}

/** The class's assessments in which the student needs a score, and has neither one nor an exemption. */
export function countBlankScores(studentIdColumn: string, classIdColumn: string) {
  const studentId = sql.ref(studentIdColumn);
  return sql<number>`(
    select count(distinct class_assessments.id)::int
    from assessments as class_assessments
    join enrolments as seats on seats.class_id = class_assessments.class_id and seats.student_id = ${studentId}
    where class_assessments.class_id = ${sql.ref(classIdColumn)}
      and not exists (select from grades where grades.assessment_id = class_assessments.id and grades.student_id = ${studentId})
      and ${matchScoreExpected('class_assessments', 'seats')})`;
}

/** For a row of `enrolments`: the final grade over every class that its result counts. */
export function selectResultGrade(context: Context) {
  return selectScores(context)
    .select(finalGrade.as('finalGrade'))
    .where(
      sql<boolean>`grades.student_id = enrolments.student_id and assessments.class_id = any(${resultClassIds})`,
    );
}
