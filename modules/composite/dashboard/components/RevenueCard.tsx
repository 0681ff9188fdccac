import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Sparkline } from '@/common/charts/Sparkline';
import { Figure } from '@/common/components/content/Figure';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { BrandCard } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { addCalendarMonths } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';

interface RevenueCardProps {
  metrics: Schemas['CurrencyFigures'];
  today: string;
  onPress(): void;
}

export function RevenueCard({ metrics, today, onPress }: RevenueCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatMoney, formatNumber, formatDate } = useFormatter();
  const { currency, revenue, revenueChangePct, revenueTrend } = metrics;

  function describeChange(changePct: number): string {
    const lastDay = addCalendarMonths(today, -1);
    const month = formatDate(lastDay, 'shortMonth');
    const values = { percent: formatNumber(Math.abs(changePct), 1), day: Number(lastDay.slice(8)), month };
    if (changePct === 0) return t('revenue.unchanged', values);
    return t(changePct > 0 ? 'revenue.above' : 'revenue.below', values);
  }

  return (
    <BrandCard onPress={onPress}>
      <Row justify="space-between">
        <Column gap="xxs" style={styles.metrics}>
          <Text variant="secondary" color="onBrandSecondary">
            {t('revenue.title')}
          </Text>
          <Figure value={formatMoney(revenue, { currency, isCompact: true })} color="onBrand" />
          <Row gap="xs">
            {revenueChangePct ? (
              <Icon
                name={revenueChangePct > 0 ? 'trending-up' : 'trending-down'}
                size="sm"
                color="onBrandSecondary"
              />
            ) : null}
            <Text variant="secondary" color="onBrandSecondary" shrinks>
              {revenueChangePct === null ? formatDate(today, 'month') : describeChange(revenueChangePct)}
            </Text>
          </Row>
        </Column>
        <Sparkline values={[0, ...revenueTrend.map(Number)]} />
      </Row>
    </BrandCard>
  );
}

const styles = StyleSheet.create({ metrics: { flexShrink: 1 } });
