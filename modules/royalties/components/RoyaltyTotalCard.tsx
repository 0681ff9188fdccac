import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/common/components/content/Figure';
import { Text } from '@/common/components/content/Text';
import { BrandCard } from '@/common/components/layout/Card';
import { useFormatter } from '@/common/format/useFormatter';

interface RoyaltyTotalCardProps {
  /** One statement, or with `unitCount` the sum of several. */
  totals: { currency: string; total: string; baseAmount: string; unitCount?: number };
}

export function RoyaltyTotalCard({ totals }: RoyaltyTotalCardProps): ReactElement {
  const { t } = useTranslation('royalties');
  const { formatMoney } = useFormatter();
  const { currency, total, baseAmount, unitCount } = totals;
  const amount = formatMoney(baseAmount, { currency });
  return (
    <BrandCard>
      <Text variant="secondary" color="onBrandSecondary">
        {t('totalLabel')}
      </Text>
      <Figure value={formatMoney(total, { currency })} color="onBrand" />
      <Text variant="secondary" color="onBrandSecondary">
        {unitCount === undefined ? t('onBase', { amount }) : t('onNetworkBase', { amount, count: unitCount })}
      </Text>
    </BrandCard>
  );
}
