import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Card } from '@/common/components/layout/Card';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';

export function ImportTotals({ summary }: { summary: Schemas['ImportSummary'] }): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber, formatMoney } = useFormatter();
  const skippedCount = summary.errorCount + summary.undecidedCount;
  return (
    <Card>
      <DetailRow label={t('totals.students')} value={formatNumber(summary.newCount)} isTotal />
      {summary.enrolmentCount > 0 && (
        <DetailRow label={t('totals.enrolments')} value={formatNumber(summary.enrolmentCount)} />
      )}
      {summary.balanceCount > 0 && (
        <DetailRow
          label={t('totals.balances', { count: summary.balanceCount })}
          value={formatMoney(summary.balanceTotal)}
        />
      )}
      {summary.existingCount > 0 && (
        <DetailRow label={t('totals.existing')} value={formatNumber(summary.existingCount)} />
      )}
      {skippedCount > 0 && (
        <DetailRow label={t('totals.skipped')} value={formatNumber(skippedCount)} valueColor="error" />
      )}
    </Card>
  );
}
