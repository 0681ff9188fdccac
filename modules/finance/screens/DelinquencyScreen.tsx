import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { StatTile } from '@/common/components/content/StatTile';
import { Row } from '@/common/components/layout/Layout';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import { openInUnit } from '@/common/hooks/useOpenRecord';
import { useSession } from '@/common/session/useSession';
import { SendReminderSheet } from '@/modules/reminders';
import { DelinquencyExportButton } from '../components/delinquency/DelinquencyExportButton';
import { DelinquentStudentMenu } from '../components/delinquency/DelinquentStudentMenu';
import { DelinquentStudentRow } from '../components/delinquency/DelinquentStudentRow';
import { PaymentSheet } from '../components/payments/PaymentSheet';
import { isPositiveAmount } from '../invoiceLabels';

function DelinquencyTotals({ totals }: Pick<Schemas['DelinquencyReport'], 'totals'>): ReactElement[] {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  return totals.map(({ currency, overdueAmount, lateFee, amountDue, studentCount }) => (
    <Row key={currency} gap="sm" align="stretch" wraps>
      <StatTile
        label={t('overdue')}
        value={formatMoney(overdueAmount, { currency })}
        valueColor="error"
        caption={t('delinquency.studentCount', { count: studentCount })}
      />
      {isPositiveAmount(lateFee) && (
        <StatTile
          label={t('delinquency.withFees')}
          value={formatMoney(amountDue, { currency })}
          caption={t('delinquency.feeTotal', { amount: formatMoney(lateFee, { currency }) })}
        />
      )}
    </Row>
  ));
}

export function DelinquencyScreen(): ReactElement {
  const { t } = useTranslation('finance');
  const students = useApiList('/reports/delinquency', {});
  const [payingStudent, setPayingStudent] = useState<Schemas['DelinquentStudent']>();
  const [menuStudent, setMenuStudent] = useState<Schemas['DelinquentStudent']>();
  const [studentToRemind, setStudentToRemind] = useState<Schemas['DelinquentStudent']>();
  const { audience } = useSession();

  /** Money is received in a unit, so the network view enters that unit at the payer's account. */
  function takePayment(student: Schemas['DelinquentStudent']): void {
    if (audience === 'network') void openInUnit(student.unitId, `/payers/${student.payerId}`);
    else setPayingStudent(student);
  }

  return (
    <Screen
      isReadOnlyOffline
      title={t('delinquency.title')}
      actions={students.items.length > 0 && <DelinquencyExportButton />}
    >
      <PagedList
        list={students}
        getKey={(student) => `${student.studentId}:${student.payerId}`}
        headerSkeleton={['twoTiles']}
        header={<DelinquencyTotals totals={students.firstPage?.totals ?? []} />}
        renderRow={(student) => (
          <DelinquentStudentRow
            student={student}
            onPress={() => takePayment(student)}
            onMenuPress={() => setMenuStudent(student)}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('delinquency.emptyTitle')}
            message={t('delinquency.emptyMessage')}
          />
        }
      />
      {menuStudent && (
        <DelinquentStudentMenu
          student={menuStudent}
          onRecordPayment={() => takePayment(menuStudent)}
          onSendReminder={() => setStudentToRemind(menuStudent)}
          onClose={() => setMenuStudent(undefined)}
        />
      )}
      {studentToRemind && (
        <SendReminderSheet {...studentToRemind} onClose={() => setStudentToRemind(undefined)} />
      )}
      {payingStudent && (
        <PaymentSheet
          payerId={payingStudent.payerId}
          installmentIds={payingStudent.installmentIds}
          onClose={() => setPayingStudent(undefined)}
        />
      )}
    </Screen>
  );
}
