import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { BarChart } from '@/common/charts/BarChart';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { useChartSelection } from '../hooks/useChartSelection';
import type { ReportFilters } from '../hooks/useReportFilters';
import { BarSection } from './BarSection';
import { ChartCard } from './ChartCard';
import { EmptyReport } from './EmptyReport';

function TeachingContent({
  report,
  filters,
}: {
  report: Schemas['TeachingReport'];
  filters: ReportFilters;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatNumber } = useFormatter();
  const openRecord = useOpenRecord();
  const { selectedRow, selectionProps } = useChartSelection(report.months);
  if (report.lessonCount === 0) return <EmptyReport />;

  const formatHours = (hours: number): string => t('teaching.hours', { hours: formatNumber(hours) });
  const { hours, lessonCount } = selectedRow ?? report;
  const groups = report.months.map((row) => ({
    label: formatDate(row.month, 'shortMonth'),
    values: [row.hours],
    description: joinDetails(formatDate(row.month, 'month'), formatHours(row.hours)),
  }));
  const items = report.groups.map((group) => ({
    key: group.id,
    label: group.name,
    detail: t('teaching.lessonCount', { count: group.lessonCount }),
    value: group.hours,
    valueText: formatHours(group.hours),
    onPress: () =>
      filters.isAllUnits
        ? filters.setUnit(group)
        : openRecord({ entity: 'person', entityId: group.id, unitId: filters.query.unitId }),
  }));

  return (
    <>
      <ChartCard
        caption={selectedRow ? formatDate(selectedRow.month, 'month') : t('teaching.total')}
        value={formatHours(hours)}
        details={[{ text: t('teaching.lessonCount', { count: lessonCount }) }]}
      >
        <BarChart groups={groups} {...selectionProps} />
      </ChartCard>
      <BarSection title={t(`groupedBy.${report.groupedBy}`)} items={items} />
    </>
  );
}

export function TeachingReport({ filters }: { filters: ReportFilters }): ReactElement {
  return (
    <QueryView query={useApiQuery('/reports/teaching', { query: filters.query })} skeleton={['chart', 4]}>
      {(report) => <TeachingContent report={report} filters={filters} />}
    </QueryView>
  );
}
