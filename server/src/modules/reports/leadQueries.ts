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
  sql<number>`count(trial_outcome)::int`.as('trialBookedCount'),
  sql<number>`(count(*) filter (where trial_outcome = 'attended'))::int`.as('trialAttendedCount'),
  sql<number>`(count(*) filter (where trial_outcome = 'missed'))::int`.as('trialMissedCount'),
  sql<number>`(count(*) filter (where trial_outcome = 'attended' and stage = 'won'))::int`.as(
    'trialWonCount',
  ),
  sql<
    number | null
  >`round(100 * avg((stage = 'won')::int) filter (where trial_outcome = 'attended'), 1)::float8`.as(
    'trialConversionPct',
  ),
] as const;

/** The best outcome of the trials of a row of `leads`. Null when it has none in a lesson that was not cancelled. */
const trialOutcome = sql<string | null>`(
  select case when bool_or(mark <> 'absent') then 'attended' when bool_or(mark = 'absent') then 'missed' else 'booked' end
  from lead_learners
  join lesson_guests on learner_id = lead_learners.id
  join lessons on lessons.id = lesson_id and status <> 'cancelled'
  where lead_id = leads.id
  having count(*) > 0)`;

/** The leads created in `period`, counted by the stage that they are in now. */
export function findLeadMetrics(context: RequestContext, period: Period) {
  const periodLeads = context.database
    .selectFrom(selectScopedUnits(context).as('units'))
    .innerJoin('leads', 'leads.unitId', 'units.id')
    .select(['source', 'stage', 'lostReason', trialOutcome.as('trialOutcome')])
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
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('periodLeads')
          .select(['lostReason as reason', sql<number>`count(*)::int`.as('leadCount')])
          .where('stage', '=', 'lost')
          .groupBy('lostReason')
          .orderBy(sql`lost_reason is null`)
          .orderBy('leadCount', 'desc')
          .orderBy('lostReason'),
      ).as('lostReasons'),
    )
    .executeTakeFirstOrThrow();
}
