import type { Schemas } from '@/common/api/types';
import type { MetricName } from '@/modules/scorecard';

export const networkViews = ['royalties', 'retention', 'seats'] as const;
export type NetworkView = (typeof networkViews)[number];

export type NetworkUnit = Schemas['NetworkScorecard']['units'][number] & {
  statement: Schemas['RoyaltyStatementSummary'] | undefined;
};

export const metricNamesByView: Record<NetworkView, MetricName[]> = {
  royalties: ['renewal', 'seats', 'overdue'],
  retention: ['renewal', 'left', 'overdue'],
  seats: ['seats', 'conversion', 'left'],
};

/** Above any percentage, so that a unit without a rate is last. */
const MISSING_PCT = 1_000;

/** Royalties run from the highest within each currency, and the rates from the lowest. Ties keep their order. */
export function sortUnits(units: NetworkUnit[], view: NetworkView): NetworkUnit[] {
  const getPct = ({ metrics }: NetworkUnit): number =>
    metrics[view === 'retention' ? 'renewal' : 'seats'].pct ?? MISSING_PCT;
  const compareRoyalties = (first: NetworkUnit, second: NetworkUnit): number =>
    Number(!first.statement) - Number(!second.statement) ||
    first.currency.localeCompare(second.currency) ||
    Number(second.statement?.total ?? 0) - Number(first.statement?.total ?? 0);
  return [...units].sort(
    view === 'royalties' ? compareRoyalties : (first, second) => getPct(first) - getPct(second),
  );
}
