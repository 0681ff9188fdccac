import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Card } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { sizes, spacing } from '@/common/theme';
import { openStatement, StatementBadge } from '@/modules/royalties';
import { openRecords, useMetricText } from '@/modules/scorecard';
import { metricNamesByView, type NetworkUnit, type NetworkView } from '../networkViews';

interface UnitCardProps {
  unit: NetworkUnit;
  month: string;
  view: NetworkView;
}

function CardWarning({ message, onPress }: { message: string; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.control}>
      <Icon name="alert-circle-outline" size="sm" color="warning" />
      <Text variant="secondary" color="warning" shrinks>
        {message}
      </Text>
    </Touchable>
  );
}

/** The name opens the unit, the amount its statement, and each metric its records. */
export function UnitCard({ unit, month, view }: UnitCardProps): ReactElement {
  const { t } = useTranslation(['scorecard', 'royalties', 'units']);
  const { formatMoney } = useFormatter();
  const describeMetric = useMetricText();
  const { id, name, metrics, currency, creditBalance } = unit;
  const statement = view === 'royalties' ? unit.statement : undefined;
  const scope = { unitId: id, month };
  const total = statement && formatMoney(statement.total, { currency });

  return (
    <Card style={styles.card}>
      <Row justify="space-between" wraps style={styles.heading}>
        <Touchable onPress={() => router.push(`/units/${id}`)} style={[styles.control, styles.name]}>
          <Text variant="row" shrinks>
            {name}
          </Text>
          {statement ? (
            <StatementBadge statement={statement} />
          ) : (
            <Icon name="chevron-forward" size="sm" color="secondaryText" />
          )}
        </Touchable>
        {statement && (
          <Touchable
            aria-label={t('royalties:openStatement', { amount: total })}
            onPress={() => openStatement(statement)}
            style={styles.control}
          >
            <Text variant="row" isTabular>
              {total}
            </Text>
            <Icon name="chevron-forward" size="sm" color="secondaryText" />
          </Touchable>
        )}
      </Row>
      <Row gap="sm" align="flex-start" wraps>
        {metricNamesByView[view].map((metricName) => {
          const { label, valueText, missesTarget } = describeMetric(metrics, metricName);
          return (
            <Touchable
              key={metricName}
              aria-label={[label, valueText, ...(missesTarget ? [t('targets.missed')] : [])].join(', ')}
              onPress={() => openRecords(scope, metricName)}
              style={styles.metric}
            >
              <Text variant="secondary" color="secondaryText">
                {label}
              </Text>
              <Row gap="xs">
                <Text variant="row" color={missesTarget ? 'warning' : 'text'} isTabular>
                  {valueText}
                </Text>
                {missesTarget && <Icon name="flag" size="sm" color="warning" />}
              </Row>
            </Touchable>
          );
        })}
      </Row>
      {metrics.uninvoicedCount > 0 && (
        <CardWarning
          message={t('uninvoiced', { count: metrics.uninvoicedCount })}
          onPress={() => openRecords(scope, 'uninvoiced')}
        />
      )}
      {creditBalance.startsWith('-') && (
        <CardWarning
          message={`${t('units:credit')}: ${formatMoney(creditBalance, { currency })}`}
          onPress={() => router.push(`/units/${id}/credit`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: { gap: 0, columnGap: spacing.sm },
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  name: { flexGrow: 1, flexShrink: 1 },
  metric: { flexGrow: 1, minWidth: '30%', minHeight: sizes.touchTarget },
});
