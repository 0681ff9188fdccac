import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext } from '../../context.js';
import { selectFinalGrades } from '../grades/index.js';
import type { ClassReportQuery, StudentRowsQuery } from './schemas.js';
import { matchClassScope, selectGroupName } from './scopeQueries.js';
import { getStudentRowOrder, matchStudentRowsAfter, studentRowColumns } from './studentRowQueries.js';

// An average is taken over the final grades before rounding, so it is rounded only once.
const gradeMetrics = [
  sql<number>`count(*)::int`.as('gradeCount'),
  sql<number | null>`round(avg(exact_final_grade), 1)::float8`.as('averageGrade'),
] as const;

function selectScopedFinalGrades(context: RequestContext, filter: ClassReportQuery) {
  const finalGrades = selectFinalGrades(context, filter).where(
    matchClassScope(context, 'assessments', filter.classId),
  );
  return context.database
    .selectFrom(finalGrades.as('finalGrades'))
    .innerJoin('classes', 'classes.id', 'finalGrades.classId');
}

export function findGradeMetrics(context: RequestContext, filter: ClassReportQuery) {
  const results = selectScopedFinalGrades(context, filter).select([
    sql.ref<string>(context.isNetworkScope ? 'classes.unitId' : 'classes.id').as('groupId'),
    'level',
    'exactFinalGrade',
    sql<number>`least(floor(final_grade), 9)::int`.as('binIndex'),
  ]);

  return context.database
    .with('results', () => results)
    .selectFrom('results')
    .select(gradeMetrics)
    .select(({ selectFrom }) => [
      jsonArrayFrom(selectFrom('results').select(['binIndex', gradeMetrics[0]]).groupBy('binIndex')).as(
        'bins',
      ),
      jsonArrayFrom(
        selectFrom('results')
          .select(['level', ...gradeMetrics])
          .groupBy('level')
          .orderBy('level'),
      ).as('levels'),
      jsonArrayFrom(
        selectFrom('results')
          .select(['groupId as id', selectGroupName(context).as('name'), ...gradeMetrics])
          .groupBy('groupId')
          .orderBy('averageGrade')
          .orderBy('name'),
      ).as('groups'),
    ])
    .executeTakeFirstOrThrow();
}

export function findStudentGradeRows(context: RequestContext, filter: StudentRowsQuery) {
  return selectScopedFinalGrades(context, filter)
    .innerJoin('people', 'people.id', 'finalGrades.studentId')
    .select([...studentRowColumns, 'finalGrade'])
    .where(matchUnitScope(context, 'people.unitId'))
    .where(matchStudentRowsAfter('finalGrade', filter.cursor))
    .orderBy(getStudentRowOrder('finalGrade'))
    .limit(filter.limit + 1)
    .execute();
}
