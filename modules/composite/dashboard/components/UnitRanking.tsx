import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { BarList, type BarListItem } from '@/common/charts/BarList';
import { FilterChips } from '@/common/components/controls/Chip';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Section } from '@/common/components/layout/Section';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { openInUnit } from '@/common/hooks/useOpenRecord';
import { rankingMetrics, rankUnits, type RankingMetric } from '../rankUnits';

type Unit = Schemas['UnitFigures'];

export function UnitRanking({ units, currency }: { units: Unit[]; currency: string }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatMoney, formatNumber, formatPercent } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const [metric, setMetric] = useState<RankingMetric>('revenue');

  function describeUnit(unit: Unit): Pick<BarListItem, 'valueText' | 'detail'> {
    const moneyOptions = { currency: unit.currency };
    switch (metric) {
      case 'revenue':
        return { valueText: formatMoney(unit.revenue, moneyOptions) };
      case 'overduePct':
        return {
          valueText: formatPercent(unit.overduePct),
          detail: t('ranking.overdueAmount', { amount: formatMoney(unit.overdueAmount, moneyOptions) }),
        };
      case 'activeStudentCount':
        return { valueText: formatNumber(unit.activeStudentCount) };
      case 'attendancePct':
        return { valueText: formatPercent(unit.attendancePct) };
    }
  }

  const options = rankingMetrics.map((value) => ({ value, label: t(`ranking.metrics.${value}`) }));
  const selection = { options, value: metric, onChange: setMetric };
  const items = rankUnits(units, metric, currency).map((unit) => ({
    key: unit.id,
    label: unit.name,
    value: Number(unit[metric]),
    onPress: () => void openInUnit(unit.id, '/'),
    ...describeUnit(unit),
  }));

  return (
    <Section title={t(`ranking.titles.${metric}`)}>
      {isNarrow ? <FilterChips {...selection} /> : <SegmentedControl {...selection} />}
      <BarList
        items={items}
        initialRowCount={5}
        maximum={metric === 'attendancePct' ? 100 : undefined}
        color={metric === 'overduePct' ? 'error' : 'primary'}
      />
    </Section>
  );
}
