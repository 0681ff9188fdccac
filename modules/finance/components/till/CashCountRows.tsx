import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '../../invoiceLabels';

const outflowFields = ['cashRefunded', 'cashRemoved'] as const;
const colorByOutcome = { balanced: 'success', over: 'warning', short: 'error' } as const;

export function getCountOutcome({ difference }: Schemas['CashCount']): keyof typeof colorByOutcome {
  if (Number(difference) === 0) return 'balanced';
  return difference.startsWith('-') ? 'short' : 'over';
}

interface CashCountRowsProps {
  count: Schemas['CashCount'];
  /** False while no counted amount has been typed. */
  isCounted: boolean;
}

export function CashCountRows({ count, isCounted }: CashCountRowsProps): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { formatMoney } = useFormatter();
  const outcome = getCountOutcome(count);
  return (
    <Column gap="sm">
      <DetailRow label={t('till.openingFloat')} value={formatMoney(count.openingFloat)} />
      <DetailRow label={t('till.cashIn')} value={formatMoney(count.cashIn)} />
      {outflowFields
        .filter((field) => isPositiveAmount(count[field]))
        .map((field) => (
          <DetailRow key={field} label={t(`till.${field}`)} value={formatMoney(`-${count[field]}`)} />
        ))}
      <DetailRow label={t('till.expectedAmount')} value={formatMoney(count.expectedAmount)} isTotal />
      {isCounted && (
        <>
          <DetailRow label={t('till.countedAmount')} value={formatMoney(count.countedAmount)} />
          <DetailRow
            label={t(`till.${outcome}`)}
            value={formatMoney(count.difference)}
            valueColor={colorByOutcome[outcome]}
            isTotal
          />
        </>
      )}
    </Column>
  );
}
