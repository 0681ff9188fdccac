import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useFormatter } from '@/common/format/useFormatter';
import { useMonths } from '@/common/hooks/useMonths';
import { useSession } from '@/common/session/useSession';

export type MetricName = Schemas['ScorecardMetricName'];

export const rateNames = ['renewal', 'seats', 'overdue', 'conversion'] as const;

/** The unit and the month that a scorecard screen shows. */
export interface ScorecardScope {
  unitId: string;
  month: string;
}

/** Defaults to the active unit and the current month. */
export function useScorecardScope(): ScorecardScope {
  const { unit } = useSession();
  const { currentMonth } = useMonths();
  const { unitId = unit.id, month = currentMonth } = useLocalSearchParams<{
    unitId?: string;
    month?: string;
  }>();
  return { unitId, month };
}

export function openRecords({ unitId, month }: ScorecardScope, metric: MetricName): void {
  router.push(`/scorecard/records?unitId=${unitId}&month=${month}&metric=${metric}`);
}

export interface MetricText {
  label: string;
  /** A percentage or a count. Null when a rate has nothing to count. */
  value: number | null;
  valueText: string;
  missesTarget: boolean;
  /** Such as "12 of 14 students". Only a rate has it. */
  detail?: string;
  targetText?: string;
}

export function useMetricText(): (metrics: Schemas['ScorecardMetrics'], name: MetricName) => MetricText {
  const { t } = useTranslation('scorecard');
  const { formatNumber, formatPercent } = useFormatter();
  return (metrics, name) => {
    const label = t(`metrics.${name}.label`);
    if (name === 'left' || name === 'uninvoiced') {
      const value = metrics[`${name}Count`];
      return { label, value, valueText: formatNumber(value), missesTarget: false };
    }
    const { pct, count, total, targetPct, missesTarget } = metrics[name];
    return {
      label,
      value: pct,
      valueText: formatPercent(pct),
      missesTarget,
      detail:
        total === 0
          ? t(`metrics.${name}.empty`)
          : t(`metrics.${name}.detail`, { part: formatNumber(count), total: formatNumber(total) }),
      targetText:
        targetPct === null
          ? undefined
          : t(name === 'overdue' ? 'targets.maximum' : 'targets.minimum', { pct: formatNumber(targetPct) }),
    };
  };
}
