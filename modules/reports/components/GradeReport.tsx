import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { BarChart } from '@/common/charts/BarChart';
import type { BarListItem } from '@/common/charts/BarList';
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

const MAX_GRADE = 10;

type Report = Schemas['GradeReport'];

function GradeChart({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatPercent, formatScore } = useFormatter();
  const bins = report.distribution.map((count, index) => {
    const highestGrade = index + 1 === MAX_GRADE ? MAX_GRADE : index + 0.9;
    const rangeText = t('grades.range', { from: formatScore(index), to: formatScore(highestGrade) });
    const countText = t('grades.gradeCount', { count });
    const description = joinDetails(rangeText, countText);
    return { label: String(index), values: [count], description, rangeText, countText, count };
  });
  const { selectedRow, selectionProps } = useChartSelection(bins);
  const detail = selectedRow
    ? t('grades.share', { percent: formatPercent((100 * selectedRow.count) / report.gradeCount) })
    : joinDetails(t('grades.gradeCount', { count: report.gradeCount }), t('grades.byGrade'));
  return (
    <ChartCard
      caption={selectedRow?.rangeText ?? t('grades.average')}
      value={selectedRow?.countText ?? formatScore(report.averageGrade)}
      details={[{ text: detail }]}
    >
      <BarChart groups={bins} {...selectionProps} />
    </ChartCard>
  );
}

function GradesByStudent({ query }: { query: ReportQuery }): ReactElement {
  const { formatScore } = useFormatter();
  return (
    <StudentSection
      list={useApiList('/reports/grades/students', { query: { ...query, limit: STUDENT_PAGE_SIZE } })}
      unitId={query.unitId}
      describeRow={(row) => ({ detail: row.className, valueText: formatScore(row.finalGrade) })}
    />
  );
}

export function GradeReport({ filters }: { filters: ReportFilters }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatScore } = useFormatter();
  const { query, isAllUnits } = filters;

  function toItem(key: string, label: string, row: Pick<Report, 'gradeCount' | 'averageGrade'>): BarListItem {
    const detail = t('grades.gradeCount', { count: row.gradeCount });
    return { key, label, detail, value: row.averageGrade ?? 0, valueText: formatScore(row.averageGrade) };
  }

  function renderReport(report: Report): ReactElement {
    if (report.gradeCount === 0) return <EmptyReport />;
    const levelItems = report.levels.map((row) => toItem(row.level, row.level, row));
    const groupItems = report.groups.map((group) => ({
      ...toItem(group.id, group.name, group),
      onPress: () => (isAllUnits ? filters.setUnit(group) : filters.setClass(group)),
    }));
    return (
      <>
        <GradeChart report={report} />
        {!query.classId && (
          <>
            <BarSection title={t(`groupedBy.${report.groupedBy}`)} items={groupItems} maximum={MAX_GRADE} />
            <BarSection title={t('groupedBy.level')} items={levelItems} maximum={MAX_GRADE} color="accent" />
          </>
        )}
        {!isAllUnits && <GradesByStudent query={query} />}
      </>
    );
  }

  return (
    <QueryView query={useApiQuery('/reports/grades', { query })} skeleton={['chart', 4]}>
      {renderReport}
    </QueryView>
  );
}
