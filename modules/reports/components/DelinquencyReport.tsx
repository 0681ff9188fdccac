import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { BarChart } from '@/common/charts/BarChart';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useChartSelection } from '../hooks/useChartSelection';
import type { ReportFilters } from '../hooks/useReportFilters';
import type { ReportQuery } from '../reportFilters';
import { BarSection } from './BarSection';
import { ChartCard } from './ChartCard';
import { CurrencyChips, findCurrencyTotals } from './CurrencyChips';
import { EmptyReport } from './EmptyReport';
import { STUDENT_PAGE_SIZE, StudentSection } from './StudentSection';

type Aging = Schemas['CurrencyAging'];

function AgingChart({ aging }: { aging: Aging }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormatter();
  const { currency } = aging;
  const buckets = aging.buckets.map(({ minDays, maxDays, amount, studentCount }) => {
    const label = maxDays ? `${minDays}–${maxDays}` : `> ${minDays - 1}`;
    const caption = maxDays
      ? t('delinquency.dayRange', { from: minDays, to: maxDays })
      : t('delinquency.overDays', { days: minDays - 1 });
    const description = joinDetails(caption, formatMoney(amount, { currency }));
    return { label, values: [Number(amount)], description, caption, amount, studentCount };
  });
  const { selectedRow, selectionProps } = useChartSelection(buckets);
  const { amount, studentCount } = selectedRow ?? aging;
  const studentText = t('studentCount', { count: studentCount });
  return (
    <ChartCard
      caption={selectedRow?.caption ?? t('delinquency.total')}
      value={formatMoney(amount, { currency, isCompact: true })}
      details={[{ text: joinDetails(studentText, !selectedRow && t('delinquency.byAge')) }]}
    >
      <BarChart groups={buckets} seriesColors={['error']} {...selectionProps} />
    </ChartCard>
  );
}

function DebtsByStudent({ query }: { query: ReportQuery }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormatter();
  return (
    <StudentSection
      list={useApiList('/reports/delinquency', { query: { ...query, limit: STUDENT_PAGE_SIZE } })}
      unitId={query.unitId}
      describeRow={({ daysOverdue, overdueAmount, currency }) => ({
        detail: t('delinquency.daysOverdue', { count: daysOverdue }),
        valueText: formatMoney(overdueAmount, { currency }),
      })}
    />
  );
}

function DelinquencyContent({
  currencies,
  filters,
}: {
  currencies: Aging[];
  filters: ReportFilters;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormatter();
  const aging = findCurrencyTotals(currencies, filters.currency);
  if (!aging || aging.studentCount === 0) return <EmptyReport />;

  const unitItems = aging.units.map((unit) => ({
    key: unit.id,
    label: unit.name,
    detail: t('studentCount', { count: unit.studentCount }),
    value: Number(unit.amount),
    valueText: formatMoney(unit.amount, { currency: aging.currency }),
    onPress: () => filters.setUnit(unit),
  }));
  return (
    <>
      <CurrencyChips currencies={currencies} value={aging.currency} onChange={filters.setCurrency} />
      <AgingChart aging={aging} />
      {filters.isAllUnits ? (
        <BarSection title={t('groupedBy.unit')} items={unitItems} color="error" />
      ) : (
        <DebtsByStudent query={filters.query} />
      )}
    </>
  );
}

export function DelinquencyReport({ filters }: { filters: ReportFilters }): ReactElement {
  return (
    <QueryView
      query={useApiQuery('/reports/delinquency/aging', { query: filters.query })}
      skeleton={['chart', 4]}
    >
      {({ currencies }) => <DelinquencyContent currencies={currencies} filters={filters} />}
    </QueryView>
  );
}
