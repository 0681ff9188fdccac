import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isTeachingScope, matchUnitScope } from '../../access/scope.js';
import type { RequestContext } from '../../context.js';
import { selectVisibleClasses } from '../classes/index.js';

/** The units in scope, each with its own local date. */
export function selectScopedUnits(context: RequestContext) {
  return context.database
    .selectFrom('units')
    .select(['id', 'name', 'currency', 'timeZone'])
    .select(sql<string>`(${context.now}::timestamptz at time zone time_zone)::date`.as('today'))
    .where(matchUnitScope(context, 'id'));
}

/** Matches the rows of `table` in the classes that a report covers. A teacher's report covers their own. */
export function matchClassScope(
  context: RequestContext,
  table: 'attendance' | 'attendanceCounts' | 'assessments',
  classId?: string,
): RawBuilder<SqlBool> {
  const classIdColumn = sql.ref(`${table}.classId`);
  const conditions = [matchUnitScope(context, `${table}.unitId`)];
  if (classId) conditions.push(sql`${classIdColumn} = ${classId}`);
  if (isTeachingScope(context)) {
    conditions.push(sql`${classIdColumn} in ${selectVisibleClasses(context).select('classes.id')}`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}

export function toMonthStart(dateColumn: string) {
  return sql<string>`date_trunc('month', ${sql.ref(dateColumn)}::timestamp)::date`;
}

/** The name of the unit (across the network) or class (within a unit) that `groupId` identifies. */
export function selectGroupName({ isNetworkScope }: RequestContext) {
  return sql<string>`(select name from ${sql.table(isNetworkScope ? 'units' : 'classes')} where id = group_id)`;
}
