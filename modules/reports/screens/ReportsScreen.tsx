import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import { Notice } from '@/common/components/content/Notice';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { TabStrip } from '@/common/components/controls/TabStrip';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { HeaderButton } from '@/common/components/layout/ScreenHeader';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { AttendanceReport } from '../components/AttendanceReport';
import { DelinquencyReport } from '../components/DelinquencyReport';
import { FilterBar } from '../components/FilterBar';
import { FinanceReport } from '../components/FinanceReport';
import { GradeReport } from '../components/GradeReport';
import { LeadReport } from '../components/LeadReport';
import { TeachingReport } from '../components/TeachingReport';
import { useReportFilters, type ReportFilters } from '../hooks/useReportFilters';
import type { ReportName } from '../reportFilters';

const componentByReport: Record<ReportName, ComponentType<{ filters: ReportFilters }>> = {
  finance: FinanceReport,
  delinquency: DelinquencyReport,
  attendance: AttendanceReport,
  grades: GradeReport,
  leads: LeadReport,
  teaching: TeachingReport,
};

const exportFormats = [
  { format: 'pdf', icon: 'document-text-outline' },
  { format: 'xlsx', icon: 'grid-outline' },
] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { getToday } = useFormatter();
  const filters = useReportFilters();
  const exportSheet = useDisclosure();
  const { shareDownload, isSharing } = useShareDownload();
  const { availableReports, report, query } = filters;
  const Report = componentByReport[report];
  const ReportTabs = availableReports.length > 4 ? TabStrip : SegmentedControl;
  const reportOptions = availableReports.map((value) => ({ value, label: t(`${value}.tab`) }));
  const contentKey = JSON.stringify([report, query]);

  const exportActions = exportFormats.map(({ format, icon }) => ({
    label: t(`export.${format}.title`),
    description: t(`export.${format}.hint`),
    icon,
    needsConnection: true,
    onPress: () =>
      shareDownload(
        `/reports/${report}/${format}`,
        { query },
        `${t(`${report}.title`)} ${getToday()}.${format}`,
      ),
  }));

  return (
    <ScrollScreen
      title={t('title')}
      contentKey={contentKey}
      actions={
        filters.canExport && (
          <HeaderButton
            label={t('export.action')}
            icon="share-outline"
            isLoading={isSharing}
            onPress={exportSheet.open}
          />
        )
      }
      toolbar={
        <>
          <ReportTabs options={reportOptions} value={report} onChange={filters.setReport} />
          <FilterBar filters={filters} />
          {isSharing && <Notice icon="hourglass-outline" message={t('export.progress')} />}
        </>
      }
    >
      <Report filters={filters} />
      {exportSheet.isOpen && (
        <ActionSheet
          title={t('export.action')}
          subtitle={t(`${report}.title`)}
          actions={exportActions}
          onClose={exportSheet.close}
        />
      )}
    </ScrollScreen>
  );
}
