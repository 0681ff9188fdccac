import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/common/format/useFormatter';
import { AmountCard } from '@/modules/finance';

interface RoyaltyTotalCardProps {
  /** One statement, or with `unitCount` the sum of several. */
  totals: { currency: string; total: string; baseAmount: string; unitCount?: number };
}

export function RoyaltyTotalCard({ totals }: RoyaltyTotalCardProps): ReactElement {
  const { t } = useTranslation('royalties');
  const { formatMoney } = useFormatter();
  const { currency, total, baseAmount, unitCount } = totals;
  const amount = formatMoney(baseAmount, { currency });
  const caption =
    unitCount === undefined ? t('onBase', { amount }) : t('onNetworkBase', { amount, count: unitCount });
  return <AmountCard label={t('totalLabel')} amount={total} currency={currency} caption={caption} />;
}
