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
import { EmptyReport } from './EmptyReport';
import { STUDENT_PAGE_SIZE, StudentSection } from './StudentSection';

type Report = Schemas['AttendanceReport'];

function AttendanceChart({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatNumber, formatPercent } = useFormatter();
  const { selectedRow, selectionProps } = useChartSelection(report.months);
  const { attendancePct, attendedCount, heldCount } = selectedRow ?? report;
  const groups = report.months.map((row) => ({
    label: formatDate(row.month, 'shortMonth'),
    values: [row.attendancePct ?? 0],
    description: joinDetails(formatDate(row.month, 'month'), formatPercent(row.attendancePct)),
  }));
  const counts = { attended: formatNumber(attendedCount), held: formatNumber(heldCount) };
  return (
    <ChartCard
      caption={selectedRow ? formatDate(selectedRow.month, 'month') : t('attendance.average')}
      value={formatPercent(attendancePct)}
      details={[{ text: t('attendance.marks', counts) }]}
    >
      <BarChart isPercent groups={groups} {...selectionProps} />
    </ChartCard>
  );
}

function AttendanceByStudent({ query }: { query: ReportQuery }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatPercent } = useFormatter();
  return (
    <StudentSection
      list={useApiList('/reports/attendance/students', { query: { ...query, limit: STUDENT_PAGE_SIZE } })}
      unitId={query.unitId}
      describeRow={(row) => ({
        detail: joinDetails(
          t('attendance.lessons', { attended: row.attendedCount, held: row.heldCount }),
          row.className,
        ),
        valueText: formatPercent(row.attendancePct),
      })}
    />
  );
}

export function AttendanceReport({ filters }: { filters: ReportFilters }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatPercent } = useFormatter();
  const { query, isAllUnits } = filters;

  function renderReport(report: Report): ReactElement {
    if (report.heldCount === 0) return <EmptyReport />;
    const items = report.groups.map((group) => ({
      key: group.id,
      label: group.name,
      value: group.attendancePct ?? 0,
      valueText: formatPercent(group.attendancePct),
      onPress: () => (isAllUnits ? filters.setUnit(group) : filters.setClass(group)),
    }));
    return (
      <>
        <AttendanceChart report={report} />
        {!query.classId && (
          <BarSection title={t(`groupedBy.${report.groupedBy}`)} items={items} maximum={100} />
        )}
        {!isAllUnits && <AttendanceByStudent query={query} />}
      </>
    );
  }

  return (
    <QueryView query={useApiQuery('/reports/attendance', { query })} skeleton={['chart', 4]}>
      {renderReport}
    </QueryView>
  );
}
