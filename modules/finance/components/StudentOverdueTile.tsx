import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { StatTile } from '@/common/components/content/StatTile';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '../invoiceLabels';

export function StudentOverdueTile({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const balance = useApiQuery('/students/{id}/balance', { path: { id: student.id } }).data;
  const formatCompactMoney = (amount: string): string => formatMoney(amount, { isCompact: true });

  function getCaption({ overdueAmount, lateFee, unpaidAmount }: Schemas['StudentBalance']): string {
    if (isPositiveAmount(lateFee)) return t('plusFee', { amount: formatCompactMoney(lateFee) });
    if (!isPositiveAmount(overdueAmount)) return t('balance.upToDate');
    return t('balance.ofUnpaid', { amount: formatCompactMoney(unpaidAmount) });
  }

  return (
    <StatTile
      label={t('overdue')}
      value={balance && formatCompactMoney(balance.overdueAmount)}
      valueColor={balance && isPositiveAmount(balance.overdueAmount) ? 'error' : 'text'}
      caption={balance && getCaption(balance)}
      onPress={() => router.setParams({ tab: 'finance' })}
    />
  );
}
