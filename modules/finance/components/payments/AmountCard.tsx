import type { ReactElement } from 'react';
import { Figure } from '@/common/components/content/Figure';
import { Text } from '@/common/components/content/Text';
import { BrandCard } from '@/common/components/layout/Card';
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
      <Figure value={formatMoney(amount, { currency })} color="onBrand" />
      {caption ? (
        <Text variant="secondary" color="onBrandSecondary">
          {caption}
        </Text>
      ) : null}
    </BrandCard>
  );
}
