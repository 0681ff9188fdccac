import type { Context, RequestContext } from '../../../context.js';
import type { ActiveUnit } from '../../../database/activeUnit.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { addCalendarDays, addCalendarMonths, getNextMonthStart, getUnitDate } from '../../../values/dates.js';
import { groupBy } from '../../../values/groupBy.js';
import { formatAmount } from '../../../values/money.js';
import { leavingReasonSchema } from '../../enrolments/index.js';
import { canSetTargets, loadTargets, type UnitTargets } from '../../units/index.js';
import {
  findMetricSums,
  findRecords,
  findSchools,
  type MetricSum,
  type ScorecardPeriod,
} from './scorecardQueries.js';
import {
  metricNameSchema,
  type MetricName,
  type Metrics,
  type NetworkScorecard,
  type Rate,
  type RecordQuery,
  type ScorecardRecord,
  type UnitScorecard,
} from './scorecardSchemas.js';

const HISTORY_MONTH_COUNT = 6;

type NamedSum = MetricSum & { metric: MetricName };

function createPeriod({ now }: Context, { id, timeZone }: ActiveUnit, month: string): ScorecardPeriod {
  const today = getUnitDate(now, timeZone);
  const startDate = `${month}-01`;
  const lastDate = addCalendarDays(getNextMonthStart(startDate), -1);
  return { unitId: id, timeZone, today, startDate, endDate: lastDate < today ? lastDate : today };
}

/** One statement per metric, whatever the number of periods. */
async function sumMetrics(context: Context, periods: ScorecardPeriod[]): Promise<NamedSum[]> {
  const sums = await Promise.all(
    metricNameSchema.options.map(async (metric) => {
      const rows = await findMetricSums(context, metric, periods);
      return rows.map((row) => ({ ...row, metric }));
    }),
  );
  return sums.flat();
}

function sumField(sums: MetricSum[], field: 'count' | 'total'): number {
  return sums.reduce((total, sum) => total + sum[field], 0);
}

function toMetrics(sums: NamedSum[], { own, inherited }: UnitTargets): Metrics {
  const sumsByMetric = groupBy(sums, (sum) => sum.metric);
  const getSums = (metric: MetricName): MetricSum[] => sumsByMetric.get(metric) ?? [];

  function toRate(metric: 'renewal' | 'seats' | 'overdue' | 'conversion'): Rate {
    const count = sumField(getSums(metric), 'count');
    const total = sumField(getSums(metric), 'total');
    const pct = total === 0 ? null : Math.round((1000 * count) / total) / 10;
    const targetPct = own[`${metric}Pct`] ?? inherited[`${metric}Pct`];
    const missesTarget =
      pct !== null && targetPct !== null && (metric === 'overdue' ? pct > targetPct : pct < targetPct);
    return { count, total, pct, targetPct, missesTarget };
  }

  const leavingReasons = [...leavingReasonSchema.options, null]
    .map((reason) => ({
      reason,
      count: sumField(
        getSums('left').filter((sum) => sum.reason === reason),
        'count',
      ),
    }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  return {
    renewal: toRate('renewal'),
    seats: toRate('seats'),
    overdue: toRate('overdue'),
    conversion: toRate('conversion'),
    leftCount: sumField(getSums('left'), 'count'),
    leavingReasons,
    uninvoicedCount: sumField(getSums('uninvoiced'), 'count'),
  };
}

export async function getNetworkScorecard(context: RequestContext, month: string): Promise<NetworkScorecard> {
  const schools = await findSchools(context);
  const headOffice = { id: context.actor.unitId, parentUnitId: null };
  const [sums, getUnitTargets] = await Promise.all([
    sumMetrics(
      context,
      schools.map((school) => createPeriod(context, school, month)),
    ),
    loadTargets(context, [headOffice, ...schools]),
  ]);
  const sumsByPeriodIndex = groupBy(sums, (sum) => String(sum.periodIndex));
  return {
    month,
    metrics: toMetrics(sums, getUnitTargets(headOffice)),
    units: schools.map((school, index) => ({
      ...school,
      creditBalance: formatAmount(school.creditBalance, school.currency),
      metrics: toMetrics(sumsByPeriodIndex.get(String(index)) ?? [], getUnitTargets(school)),
    })),
  };
}

export async function getUnitScorecard(context: RequestContext, month: string): Promise<UnitScorecard> {
  const { unit } = context;
  const months = Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) =>
    addCalendarMonths(`${month}-01`, index + 1 - HISTORY_MONTH_COUNT).slice(0, 7),
  );
  const [sums, getUnitTargets] = await Promise.all([
    sumMetrics(
      context,
      months.map((historyMonth) => createPeriod(context, unit, historyMonth)),
    ),
    loadTargets(context, [unit]),
  ]);
  const getMetrics = (index: number): Metrics =>
    toMetrics(
      sums.filter((sum) => sum.periodIndex === index),
      getUnitTargets(unit),
    );
  return {
    unitName: unit.name,
    canSetTargets: canSetTargets(context),
    metrics: getMetrics(HISTORY_MONTH_COUNT - 1),
    history: months.map((historyMonth, index) => ({ month: historyMonth, metrics: getMetrics(index) })),
  };
}

const entityByMetric: Record<MetricName, ScorecardRecord['entity']> = {
  renewal: 'person',
  left: 'person',
  seats: 'class',
  overdue: 'person',
  conversion: 'lead',
  uninvoiced: 'person',
};

export async function listScorecardRecords(
  context: RequestContext,
  query: RecordQuery,
): Promise<Page<ScorecardRecord>> {
  const entity = entityByMetric[query.metric];
  const rows = await findRecords(context, createPeriod(context, context.unit, query.month), entity, query);
  const records = rows.map((row) => ({ ...row, entity }));
  return toPage(records, query.limit, ({ share, name, key }) => [share, name, key]);
}
