import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext } from '../../context.js';
import {
  attendedSum,
  calculateAttendancePct,
  heldSum,
  selectAttendanceCounts,
  selectLessonCounts,
} from '../attendance/index.js';
import type { ClassReportQuery, StudentRowsQuery } from './schemas.js';
import { matchClassScope, selectGroupName, toMonthStart } from './scopeQueries.js';
import { getStudentRowOrder, matchStudentRowsAfter, studentRowColumns } from './studentRowQueries.js';

const pooledMetrics = [
  attendedSum.as('attendedCount'),
  heldSum.as('heldCount'),
  calculateAttendancePct(attendedSum, heldSum).as('attendancePct'),
] as const;

export function findAttendanceMetrics(context: RequestContext, filter: ClassReportQuery) {
  const lessonCounts = selectLessonCounts(context, filter)
    .select([
      sql.ref<string>(context.isNetworkScope ? 'unitId' : 'classId').as('groupId'),
      'lessonDate',
      'attendedCount',
      'heldCount',
    ])
    .where(matchClassScope(context, 'attendanceCounts', filter.classId));

  // One pass yields a row per day, whose groupId is null, and a row per group, whose lessonDate is null.
  const subtotals = context.database
    .selectFrom(lessonCounts.as('lessonCounts'))
    .select(['groupId', 'lessonDate', attendedSum.as('attendedCount'), heldSum.as('heldCount')])
    .groupBy(sql`grouping sets (lesson_date, group_id)`);

  return context.database
    .with('subtotals', () => subtotals)
    .selectFrom('subtotals')
    .select(pooledMetrics)
    .where('groupId', 'is', null)
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('subtotals')
          .select([toMonthStart('lessonDate').as('month'), ...pooledMetrics])
          .where('groupId', 'is', null)
          .groupBy('month')
          .orderBy('month'),
      ).as('months'),
      jsonArrayFrom(
        selectFrom('subtotals')
          .select(['groupId as id', selectGroupName(context).as('name'), ...pooledMetrics])
          .where('lessonDate', 'is', null)
          .groupBy('groupId')
          .orderBy('attendancePct')
          .orderBy('name'),
      ).as('groups'),
    ])
    .executeTakeFirstOrThrow();
}

export function findStudentAttendanceRows(context: RequestContext, filter: StudentRowsQuery) {
  const counts = selectAttendanceCounts(context, filter).where(
    matchClassScope(context, 'attendance', filter.classId),
  );
  return context.database
    .selectFrom(counts.as('counts'))
    .innerJoin('people', 'people.id', 'counts.studentId')
    .innerJoin('classes', 'classes.id', 'counts.classId')
    .select([...studentRowColumns, 'attendedCount', 'heldCount', 'attendancePct'])
    .where(matchUnitScope(context, 'people.unitId'))
    .where(matchStudentRowsAfter('attendancePct', filter.cursor))
    .orderBy(getStudentRowOrder('attendancePct'))
    .limit(filter.limit + 1)
    .execute();
}
