import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { matchScoreExpected } from './finalGradeQueries.js';

export interface BlankScoreResolution {
  studentId: string;
  assessmentId: string;
  resolution: 'zero' | 'exempt';
}

/** Each pair of an active student and an assessment of the class that has no score and no exemption. */
export function selectBlankScores({ database, unit }: UnitContext, classId: string) {
  return database
    .selectFrom('assessments')
    .innerJoin('enrolments', 'enrolments.classId', 'assessments.classId')
    .leftJoin('grades', (join) =>
      join
        .onRef('grades.assessmentId', '=', 'assessments.id')
        .onRef('grades.studentId', '=', 'enrolments.studentId'),
    )
    .where('assessments.unitId', '=', unit.id)
    .where('assessments.classId', '=', classId)
    .where('enrolments.status', '=', 'active')
    .where(matchScoreExpected('assessments'))
    .where('grades.studentId', 'is', null);
}

/** Fills only the pairs that are still blank, so a score entered meanwhile is kept. */
export function insertResolvedScores(
  context: UnitContext,
  classId: string,
  resolutions: BlankScoreResolution[],
) {
  const resolutionRows = sql<BlankScoreResolution>`(
    select * from unnest(
      ${resolutions.map((item) => item.studentId)}::uuid[],
      ${resolutions.map((item) => item.assessmentId)}::uuid[],
      ${resolutions.map((item) => item.resolution)}::text[]
    ) as items (student_id, assessment_id, resolution))`;
  return context.database
    .insertInto('grades')
    .columns(['unitId', 'assessmentId', 'studentId', 'score'])
    .expression(
      selectBlankScores(context, classId)
        .innerJoin(resolutionRows.as('resolutions'), (join) =>
          join
            .onRef('resolutions.assessmentId', '=', 'assessments.id')
            .onRef('resolutions.studentId', '=', 'enrolments.studentId'),
        )
        .select([
          'assessments.unitId',
          'assessments.id',
          'enrolments.studentId',
          sql`case resolutions.resolution when 'zero' then 0 end`.as('score'),
        ]),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['assessmentId', 'studentId'])
    .execute();
}
