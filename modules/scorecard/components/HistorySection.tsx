import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { BarChart } from '@/common/charts/BarChart';
import { FilterChips } from '@/common/components/controls/Chip';
import { Card } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { useMonths } from '@/common/hooks/useMonths';
import { rateNames, useMetricText, type MetricName } from '../metrics';

const metricNames: MetricName[] = [...rateNames, 'left'];

export function HistorySection({ history }: Pick<Schemas['UnitScorecard'], 'history'>): ReactElement {
  const { t } = useTranslation('scorecard');
  const { formatDate } = useFormatter();
  const { formatMonth } = useMonths();
  const describeMetric = useMetricText();
  const [name, setName] = useState<MetricName>('seats');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const points = history.map(({ month, metrics }) => ({ month, ...describeMetric(metrics, name) }));
  const shownPoint = points.at(selectedIndex ?? -1);

  return (
    <Section title={t('history')}>
      <FilterChips
        options={metricNames.map((value) => ({ value, label: t(`metrics.${value}.label`) }))}
        value={name}
        onChange={setName}
      />
      <Card>
        {shownPoint && <DetailRow label={formatMonth(shownPoint.month)} value={shownPoint.valueText} />}
        <BarChart
          groups={points.map(({ month, value, valueText }) => ({
            label: formatDate(`${month}-01`, 'shortMonth'),
            values: [value ?? 0],
            description: `${formatMonth(month)}: ${valueText}`,
          }))}
          isPercent={name !== 'left'}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </Card>
    </Section>
  );
}
