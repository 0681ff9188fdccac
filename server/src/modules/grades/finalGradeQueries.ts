import { sql } from 'kysely';
import type { Context } from '../../context.js';
import { matchPeriod } from '../../database/period.js';
import type { Period } from '../../values/dates.js';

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

/** The class's assessments in which the student has neither a score nor an exemption. */
export function countBlankScores(studentIdColumn: string, classIdColumn: string) {
  return sql<number>`(
    select count(*)::int from assessments as class_assessments
    where class_assessments.class_id = ${sql.ref(classIdColumn)} and not exists (
      select from grades
      where grades.assessment_id = class_assessments.id and grades.student_id = ${sql.ref(studentIdColumn)}))`;
}
