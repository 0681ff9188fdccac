import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { RequestContext } from '../../context.js';
import { matchPeriod } from '../../database/period.js';
import type { Period } from '../../values/dates.js';
import { leadStages, type LeadMetrics } from './schemas.js';
import { selectScopedUnits } from './scopeQueries.js';

const stageCounts = leadStages.map(
  (stage) => sql`${sql.lit(stage)}, count(*) filter (where stage = ${sql.lit(stage)})`,
);
const leadMetrics = [
  sql<number>`count(*)::int`.as('leadCount'),
  sql<LeadMetrics['stageCounts']>`json_build_object(${sql.join(stageCounts)})`.as('stageCounts'),
  sql<number | null>`round(100 * avg((stage = 'won')::int), 1)::float8`.as('conversionPct'),
] as const;

/** The leads created in `period`, counted by the stage that they are in now. */
export function findLeadMetrics(context: RequestContext, period: Period) {
  const periodLeads = context.database
    .selectFrom(selectScopedUnits(context).as('units'))
    .innerJoin('leads', 'leads.unitId', 'units.id')
    .select(['source', 'stage'])
    .where(matchPeriod(sql`(leads.created_at at time zone units.time_zone)::date`, period));

  return context.database
    .with('periodLeads', () => periodLeads)
    .selectFrom('periodLeads')
    .select(leadMetrics)
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('periodLeads')
          .select(['source', ...leadMetrics])
          .groupBy('source')
          .orderBy('leadCount', 'desc')
          .orderBy('source'),
      ).as('sources'),
    )
    .executeTakeFirstOrThrow();
}
