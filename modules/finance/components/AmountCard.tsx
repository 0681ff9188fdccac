import type { ReactElement } from 'react';
import { BrandCard } from '@/common/components/Card';
import { Text } from '@/common/components/Text';
import { useFormatter } from '@/common/format/useFormatter';

interface AmountCardProps {
  label: string;
  amount: string;
  currency: string;
  caption?: string;
}

/** The main figure of a finance screen. */
export function AmountCard({ label, amount, currency, caption }: AmountCardProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <BrandCard>
      <Text variant="secondary" color="onBrandSecondary">
        {label}
      </Text>
      <Text variant="figure" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(amount, { currency })}
      </Text>
      {caption ? (
        <Text variant="secondary" color="onBrandSecondary">
          {caption}
        </Text>
      ) : null}
    </BrandCard>
  );
}
