import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Card } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { getSourceLabel } from '@/modules/leads';
import { BarSection } from './BarSection';

export function TrialSections({ report }: { report: Schemas['LeadReport'] }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatNumber, formatPercent } = useFormatter();
  const items = report.sources
    .filter((row) => row.trialAttendedCount > 0)
    .map((row) => ({
      key: row.source,
      label: getSourceLabel(row.source),
      detail: t('leads.trials.wonOfAttended', { won: row.trialWonCount, total: row.trialAttendedCount }),
      value: row.trialConversionPct ?? 0,
      valueText: formatPercent(row.trialConversionPct),
    }));

  return (
    <>
      <Section title={t('leads.trials.title')}>
        <Card>
          <DetailRow label={t('leads.trials.booked')} value={formatNumber(report.trialBookedCount)} />
          <DetailRow label={t('leads.trials.attended')} value={formatNumber(report.trialAttendedCount)} />
          <DetailRow label={t('leads.trials.missed')} value={formatNumber(report.trialMissedCount)} />
          <DetailRow label={t('leads.trials.conversion')} value={formatPercent(report.trialConversionPct)} />
        </Card>
      </Section>

      <BarSection title={t('leads.trials.bySource')} items={items} maximum={100} color="success" />
    </>
  );
}
