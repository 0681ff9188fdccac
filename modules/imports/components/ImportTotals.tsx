import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Card } from '@/common/components/layout/Card';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import type { ColorRole } from '@/common/theme';

export function ImportTotals({ summary }: { summary: Schemas['ImportSummary'] }): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber, formatMoney } = useFormatter();
  const { newTeacherCount, balanceCount, cancelledBalanceCount } = summary;
  const renderCount = (label: string, count: number, valueColor?: ColorRole): ReactElement | false =>
    count > 0 && <DetailRow label={label} value={formatNumber(count)} valueColor={valueColor} />;
  const newStudentCount = summary.newCount - newTeacherCount;
  return (
    <Card>
      {(newStudentCount > 0 || newTeacherCount === 0) && (
        <DetailRow label={t('totals.students')} value={formatNumber(newStudentCount)} isTotal />
      )}
      {newTeacherCount > 0 && (
        <DetailRow label={t('totals.teachers')} value={formatNumber(newTeacherCount)} isTotal />
      )}
      {renderCount(t('totals.enrolments'), summary.enrolmentCount)}
      {balanceCount > 0 && (
        <DetailRow
          label={t('totals.balances', { count: balanceCount })}
          value={formatMoney(summary.balanceTotal)}
        />
      )}
      {cancelledBalanceCount > 0 && (
        <DetailRow
          label={t('totals.cancelledBalances', { count: cancelledBalanceCount })}
          value={formatMoney(summary.cancelledBalanceTotal)}
        />
      )}
      {renderCount(t('totals.existing'), summary.existingCount)}
      {renderCount(t('totals.updated'), summary.updatedCount)}
      {renderCount(t('totals.openChanges'), summary.openChangeCount, 'warning')}
      {renderCount(t('totals.skipped'), summary.skippedCount, 'error')}
    </Card>
  );
}
