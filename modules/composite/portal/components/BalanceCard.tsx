import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { countDaysBetween } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { TransferNotice } from '@/modules/checkout';
import { PayButton } from '@/modules/finance';

export function BalanceCard({ balance }: { balance: Schemas['BalanceDue'] | null }): ReactElement {
  const { t } = useTranslation(['portal', 'finance']);
  const { formatMoney, getToday } = useFormatter();

  function describeDueDate({
    additionalInstallmentIds,
    isOverdue,
    dueDate,
    installmentNumber,
    installmentCount,
  }: Schemas['BalanceDue']): string {
    const dueCount = 1 + additionalInstallmentIds.length;
    if (isOverdue && dueCount > 1) return t('home.overdueInstallments', { count: dueCount });
    const dayCount = countDaysBetween(getToday(), dueDate);
    const position =
      dueCount > 1
        ? t('finance:installment.count', { count: dueCount })
        : installmentCount > 1 &&
          t('finance:installment.position', {
            number: installmentNumber,
            total: installmentCount,
          });
    if (dayCount < 0) return joinDetails(t('finance:daysOverdue', { count: -dayCount }), position);
    return joinDetails(dayCount === 0 ? t('home.dueToday') : t('home.dueIn', { count: dayCount }), position);
  }

  return (
    <Card>
      <Row wraps>
        <Column gap="none" style={styles.balance}>
          <Text variant="secondary" color="secondaryText">
            {t('home.balanceDue')}
          </Text>
          <Text variant="headline">{balance ? formatMoney(balance.amount) : t('home.nothingDue')}</Text>
          {balance && (
            <Text variant="secondary" color={balance.isOverdue ? 'error' : 'secondaryText'}>
              {describeDueDate(balance)}
            </Text>
          )}
        </Column>
        {balance ? (
          <PayButton
            installmentIds={[balance.installmentId, ...balance.additionalInstallmentIds]}
            style={styles.payButton}
          />
        ) : (
          <IconTile icon="checkmark" tone="success" />
        )}
      </Row>
      <TransferNotice status={balance?.noticeStatus ?? null} />
    </Card>
  );
}

// The balance takes the row's free space, so the button grows only when it wraps to a row of its own.
const styles = StyleSheet.create({
  balance: { flexGrow: 100, maxWidth: '100%' },
  payButton: { flexGrow: 1, minWidth: 88 },
});
