import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { FunnelChart } from '@/common/charts/FunnelChart';
import { QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { colorByStage, getSourceLabel, leadStages, type LeadStage } from '@/modules/leads';
import type { ReportFilters } from '../hooks/useReportFilters';
import { BarSection } from './BarSection';
import { ChartCard } from './ChartCard';
import { EmptyReport } from './EmptyReport';
import { TrialSections } from './TrialSections';

type Report = Schemas['LeadReport'];

/** Selecting a stage limits the figure and the sources to the leads in it. */
function LeadContent({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['reports', 'leads']);
  const { formatNumber, formatPercent } = useFormatter();
  const [stage, setStage] = useState<LeadStage | null>(null);
  if (report.leadCount === 0) return <EmptyReport />;

  const countLeads = (row: Pick<Report, 'stageCounts' | 'leadCount'>): number =>
    stage ? row.stageCounts[stage] : row.leadCount;
  const describeConversion = ({ conversionPct }: Pick<Report, 'conversionPct'>): string =>
    t('leads.conversion', { percent: formatPercent(conversionPct) });
  const shareText = t('leads.share', {
    percent: formatPercent((100 * countLeads(report)) / report.leadCount),
  });
  const steps = leadStages.map((key) => ({
    key,
    label: t(`leads:stages.${key}`),
    count: report.stageCounts[key],
    color: colorByStage[key],
  }));
  const items = report.sources.map((row) => ({
    key: row.source,
    label: getSourceLabel(row.source),
    detail: stage ? undefined : describeConversion(row),
    value: countLeads(row),
    valueText: formatNumber(countLeads(row)),
  }));
  const lostItems = report.lostReasons.map(({ reason, leadCount }) => ({
    key: reason ?? 'none',
    label: t(`leads:lostReasons.${reason ?? 'none'}`),
    value: leadCount,
    valueText: formatNumber(leadCount),
  }));
  const showsLostReasons = (!stage || stage === 'lost') && report.lostReasons.some(({ reason }) => reason);

  return (
    <>
      <ChartCard
        caption={stage ? t(`leads:stages.${stage}`) : t('leads.total')}
        value={t('leads.leadCount', { count: countLeads(report) })}
        details={[{ text: stage ? shareText : describeConversion(report) }]}
      >
        <FunnelChart steps={steps} selectedKey={stage} onSelect={setStage} />
      </ChartCard>
      <BarSection
        title={t('groupedBy.source')}
        items={items.filter((item) => item.value > 0)}
        color={stage ? colorByStage[stage] : 'primary'}
      />
      {!stage && report.trialBookedCount > 0 && <TrialSections report={report} />}
      {showsLostReasons && (
        <BarSection title={t('leads.lostReasons')} items={lostItems} color={colorByStage.lost} />
      )}
    </>
  );
}

export function LeadReport({ filters }: { filters: ReportFilters }): ReactElement {
  return (
    <QueryView query={useApiQuery('/reports/leads', { query: filters.query })} skeleton={['chart', 4]}>
      {(report) => <LeadContent report={report} />}
    </QueryView>
  );
}
