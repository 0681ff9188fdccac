import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { addCalendarDays, addCalendarMonths } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { AmountCard, PeriodStepper } from '@/modules/finance';
import { PayrollRow } from '../components/PayrollRow';
import { usePayLabels } from '../hooks/usePayLabels';

// Until this day of a month, the screen opens on the previous one, which is then being paid.
const LAST_DAY_OF_PREVIOUS_PAYROLL = 20;

interface ApproveReadyButtonProps {
  month: string;
  ready: Schemas['Payroll']['ready'];
}

function ApproveReadyButton({ month, ready }: ApproveReadyButtonProps): ReactElement {
  const { t } = useTranslation('teacherPay');
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const { approvals, total, unmarkedCount } = ready;
  const values = { count: approvals.length, amount: formatMoney(total) };
  const approvePayroll = useApiMutation('post', '/teacher-pay/approvals', {
    onSuccess: (_response, { body }) =>
      showToast(t('payroll.approvedToast', { count: body.approvals.length })),
    onError: (error) => showErrorToast(error),
  });

  async function confirmApproval(): Promise<void> {
    const warnings = unmarkedCount > 0 ? [t('month.unmarked', { count: unmarkedCount })] : [];
    const isConfirmed = await confirm({
      title: t('payroll.approveQuestion', values),
      message: [t('payroll.approveEffect', values), ...warnings].join(' '),
      confirmLabel: t('payroll.confirm'),
    });
    if (isConfirmed) approvePayroll.mutate({ body: { month, approvals } });
  }

  return (
    <Button
      label={t('payroll.approve', values)}
      needsConnection
      isLoading={approvePayroll.isPending}
      onPress={confirmApproval}
    />
  );
}

export function PayrollScreen(): ReactElement {
  const { t } = useTranslation(['teacherPay', 'finance']);
  const { getToday } = useFormatter();
  const { formatMonth } = usePayLabels();
  const { unit } = useSession();
  const [month, setMonth] = useState(() =>
    addCalendarDays(getToday(), -LAST_DAY_OF_PREVIOUS_PAYROLL).slice(0, 7),
  );
  const payrollList = useApiList('/teacher-pay', { query: { month } });
  const payroll = payrollList.firstPage;

  return (
    <Screen
      title={t('payroll.title')}
      isReadOnlyOffline
      toolbar={
        <PeriodStepper
          previousLabel={t('finance:expenses.previousMonth')}
          nextLabel={t('finance:expenses.nextMonth')}
          isLast={month >= getToday().slice(0, 7)}
          onStep={(monthCount) => setMonth(addCalendarMonths(`${month}-01`, monthCount).slice(0, 7))}
        >
          <Text variant="row">{formatMonth(month)}</Text>
        </PeriodStepper>
      }
      footer={
        payroll &&
        payroll.ready.approvals.length > 0 && <ApproveReadyButton month={month} ready={payroll.ready} />
      }
    >
      <PagedList
        list={payrollList}
        getKey={(item) => item.teacherId}
        renderRow={(item) => <PayrollRow item={item} />}
        headerSkeleton={['card']}
        header={
          payroll &&
          payroll.teacherCount > 0 && (
            <AmountCard
              label={t('payroll.total')}
              amount={payroll.total}
              currency={unit.currency}
              caption={t('payroll.progress', {
                approvedCount: payroll.approvedCount,
                teacherCount: payroll.teacherCount,
              })}
            />
          )
        }
        empty={
          <EmptyState
            icon="cash"
            title={t('payroll.emptyTitle')}
            message={t('payroll.emptyMessage')}
            action={{
              label: t('payroll.addTeacher'),
              onPress: () => router.push('/people/new?kind=teacher'),
            }}
          />
        }
      />
    </Screen>
  );
}
