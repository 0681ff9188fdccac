import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { countDaysBetween } from '@/common/format/calendar';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { TransferNotices } from '@/modules/checkout';
import { isPositiveAmount, PayButton } from '@/modules/finance';

interface BalanceRowProps {
  balance: Schemas['BalanceDue'] | null;
  hasSeveralStudents?: boolean;
}

function BalanceRow({ balance, hasSeveralStudents }: BalanceRowProps): ReactElement {
  const { t } = useTranslation(['portal', 'finance', 'checkout']);
  const { formatMoney, getToday } = useFormatter();

  function describeStudents({ studentNames }: Schemas['BalanceDue']): string | undefined {
    if (studentNames.length > 1) return t('home.childCount', { count: studentNames.length });
    return hasSeveralStudents ? studentNames.map(getFirstName).join() : undefined;
  }

  function describeDueDate(due: Schemas['BalanceDue']): string {
    const dueCount = 1 + due.additionalInstallmentIds.length;
    if (due.isOverdue && due.overdueAmount !== due.amount) {
      return t('home.partlyOverdue', { amount: formatMoney(due.overdueAmount) });
    }
    if (due.isOverdue && dueCount > 1) return t('home.overdueInstallments', { count: dueCount });
    const dayCount = countDaysBetween(getToday(), due.dueDate);
    const position =
      dueCount > 1
        ? t('checkout:lines.count', { count: dueCount })
        : due.installmentCount > 1 &&
          t('finance:installment.position', { number: due.installmentNumber, total: due.installmentCount });
    if (dayCount < 0) return joinDetails(t('finance:daysOverdue', { count: -dayCount }), position);
    return joinDetails(dayCount === 0 ? t('home.dueToday') : t('home.dueIn', { count: dayCount }), position);
  }

  return (
    <Row wraps>
      <Column gap="none" style={styles.balance}>
        <Text variant="secondary" color="secondaryText">
          {joinDetails(t('home.balanceDue'), balance && describeStudents(balance))}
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
  );
}

interface BalanceCardProps {
  balance: Schemas['PortalBalance'];
  hasSeveralStudents: boolean;
}

/** What the user can pay now across their students, with their reported transfers and credit. */
export function BalanceCard({
  balance: { balancesDue, notices, account },
  hasSeveralStudents,
}: BalanceCardProps): ReactElement {
  const { t } = useTranslation('portal');
  const { formatMoney } = useFormatter();
  const payableBalances = balancesDue.filter(({ noticeStatus }) => noticeStatus !== 'pending');
  return (
    <Card>
      {payableBalances.map((balance) => (
        <BalanceRow key={balance.payerId} balance={balance} hasSeveralStudents={hasSeveralStudents} />
      ))}
      {payableBalances.length === 0 && <BalanceRow balance={null} />}
      <TransferNotices notices={notices} isReported={payableBalances.length < balancesDue.length} />
      {account && isPositiveAmount(account.creditAmount) && (
        <Notice
          tone="success"
          icon="wallet-outline"
          message={t('home.credit', { amount: formatMoney(account.creditAmount) })}
          action={{ label: t('account.open'), onPress: () => router.push(`/payers/${account.id}`) }}
        />
      )}
    </Card>
  );
}

// The balance takes the row's free space, so the button grows only when it wraps to a row of its own.
const styles = StyleSheet.create({
  balance: { flexGrow: 100, maxWidth: '100%' },
  payButton: { flexGrow: 1, minWidth: 88 },
});
