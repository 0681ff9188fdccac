import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext } from '../../context.js';
import { matchPeriod } from '../../database/period.js';
import type { Period } from '../../values/dates.js';
import { selectGroupName, toMonthStart } from './scopeQueries.js';

const teachingMetrics = [
  sql<number>`count(*)::int`.as('lessonCount'),
  sql<number>`round(coalesce(sum(minutes), 0) / 60.0, 2)::float8`.as('hours'),
] as const;

/** A lesson counts for the teacher who gave it, so a substitute's lessons are the substitute's. */
export function findTeachingMetrics(context: RequestContext, period: Period) {
  const groupName = context.isNetworkScope
    ? selectGroupName(context)
    : sql<string>`(select full_name from people where id = group_id)`;
  const heldLessons = context.database
    .selectFrom('lessons')
    .select([
      sql.ref<string>(context.isNetworkScope ? 'unitId' : 'teacherId').as('groupId'),
      'date',
      'minutes',
    ])
    .where(matchUnitScope(context, 'unitId'))
    .where('status', '=', 'held')
    .where(matchPeriod(sql.ref('date'), period));

  return context.database
    .with('heldLessons', () => heldLessons)
    .selectFrom('heldLessons')
    .select(teachingMetrics)
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('heldLessons')
          .select([toMonthStart('date').as('month'), ...teachingMetrics])
          .groupBy('month')
          .orderBy('month'),
      ).as('months'),
      jsonArrayFrom(
        selectFrom('heldLessons')
          .select(['groupId as id', groupName.as('name'), ...teachingMetrics])
          .groupBy('groupId')
          .orderBy('hours', 'desc')
          .orderBy('name'),
      ).as('groups'),
    ])
    .executeTakeFirstOrThrow();
}
