import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, RequestContext } from '../../../context.js';
import { activeUnitColumns } from '../../../database/activeUnit.js';
import { decodeCursor } from '../../../http/pagination.js';
import { recordsByMetric } from './metricQueries.js';
import type { MetricName, RecordQuery, ScorecardRecord } from './scorecardSchemas.js';

/** One month of one unit. `endDate` is the month's last day, or the unit's `today` when that is earlier. */
export interface ScorecardPeriod {
  unitId: string;
  timeZone: string;
  today: string;
  startDate: string;
  endDate: string;
}

function selectPeriods(periods: ScorecardPeriod[]) {
  const rows = periods.map((period, index) => ({ ...period, index }));
  return sql`(
    select index, "unitId" as unit_id, "timeZone" as time_zone, today, "startDate" as start_date, "endDate" as end_date
    from jsonb_to_recordset(${JSON.stringify(rows)})
      as input (index int, "unitId" uuid, "timeZone" text, today date, "startDate" date, "endDate" date)
    where "startDate" <= today
  ) as periods`;
}

/** The network's schools. The franchisor's own unit is not one of them. */
export function findSchools({ database, actor }: RequestContext) {
  return database
    .selectFrom('units')
    .select([...activeUnitColumns, 'creditBalance'])
    .where('id', '!=', actor.unitId)
    .orderBy('searchName')
    .orderBy('id')
    .execute();
}

export interface MetricSum {
  periodIndex: number;
  reason: ScorecardRecord['reason'];
  count: number;
  total: number;
}

/** The sums of the metric's records for each period and reason. A period without records has no row. */
export async function findMetricSums({ database }: Context, metric: MetricName, periods: ScorecardPeriod[]) {
  const { rows } = await sql<MetricSum>`
    select periods.index as period_index, sums.* from ${selectPeriods(periods)}, lateral (
      select reason, sum(count)::int as count, sum(total)::int as total
      from (${recordsByMetric[metric]}) as records group by reason
    ) as sums`.execute(database);
  return rows;
}

const sourceByEntity = {
  person: sql`(select id, full_name as name from people)`,
  class: sql`classes`,
  lead: sql`leads`,
};

const recordSortKeySchema = z.tuple([z.number(), z.string(), z.string()]);

/** By the share that a record meets, so that those which lower a rate come first. */
export async function findRecords(
  { database }: Context,
  period: ScorecardPeriod,
  entity: ScorecardRecord['entity'],
  { metric, cursor, limit }: RecordQuery,
) {
  const sortKey = cursor ? decodeCursor(cursor, recordSortKeySchema) : undefined;
  const { rows } = await sql<Omit<ScorecardRecord, 'entity'> & { share: number }>`
    select * from (
      select records.*, entities.name, (select name from classes where id = records.class_id) as class_name,
        concat(entity_id, class_id) as key,
        count::float8 / total as share
      from ${selectPeriods([period])}, lateral (${recordsByMetric[metric]}) as records
      join ${sourceByEntity[entity]} as entities on entities.id = records.entity_id
      where ${metric === 'overdue' ? sql`count > 0` : sql`true`}
    ) as records
    where ${sortKey ? sql`(share, name, key) > (${sql.join(sortKey)})` : sql`true`}
    order by share, name, key
    limit ${limit + 1}`.execute(database);
  return rows;
}
