import type { Schemas } from '@/common/api/types';

export const rankingMetrics = ['revenue', 'overduePct', 'activeStudentCount', 'attendancePct'] as const;
export type RankingMetric = (typeof rankingMetrics)[number];

/** From the highest value, with units that have none last. Revenue compares only units in `currency`. */
export function rankUnits(
  units: Schemas['UnitFigures'][],
  metric: RankingMetric,
  currency: string,
): Schemas['UnitFigures'][] {
  const getSortValue = (unit: Schemas['UnitFigures']): number => Number(unit[metric] ?? -1);
  return units
    .filter((unit) => metric !== 'revenue' || unit.currency === currency)
    .sort((first, second) => getSortValue(second) - getSortValue(first));
}
