import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Figure } from '@/common/components/content/Figure';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { BrandCard } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';

interface CreditBalanceCardProps {
  /** Undefined while it loads. */
  unit: Pick<Schemas['Unit'], 'creditBalance' | 'currency'> | undefined;
  onPress?(): void;
}

export function CreditBalanceCard({ unit, onPress }: CreditBalanceCardProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatter();
  const isNegative = unit?.creditBalance.startsWith('-');
  return (
    <BrandCard onPress={onPress}>
      <Row>
        <Column gap="xxs" grows>
          <Text variant="secondary" color="onBrandSecondary">
            {t('credit.balance')}
          </Text>
          <Figure
            value={unit ? formatMoney(unit.creditBalance, { currency: unit.currency }) : '–'}
            color="onBrand"
          />
          <Text variant="secondary" color="onBrandSecondary">
            {t(isNegative ? 'credit.negative' : 'credit.purpose')}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-forward" color="onBrand" />}
      </Row>
    </BrandCard>
  );
}
