import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { ReportedTransferSheet } from './ReportedTransferSheet';

interface PendingPaymentsProps {
  payerId?: string;
  invoiceId?: string;
}

/** The reported transfers and unconfirmed charges of a payer or an invoice. Staff answer a transfer from here. */
export function PendingPayments({ payerId, invoiceId }: PendingPaymentsProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatMoney, formatDate } = useFormatter();
  const canAnswer = usePermissions().hasPermission('payments.take');
  const [openNoticeId, setOpenNoticeId] = useState<string>();
  const query = useApiQuery('/pending-payments', { query: { payerId, invoiceId } });

  return (
    <>
      {query.isError && !query.data && (
        <Notice
          tone="warning"
          message={t('pending.loadFailed')}
          action={{ label: t('common:retry'), onPress: () => query.refetch() }}
        />
      )}
      {query.data?.notices.map(({ id, amount, reportedOn }) => (
        <Notice
          key={id}
          icon="time-outline"
          message={t(canAnswer ? 'pending.transfer' : 'transfer.open', {
            amount: formatMoney(amount),
            date: formatDate(reportedOn, 'short'),
          })}
          action={canAnswer ? { label: t('pending.review'), onPress: () => setOpenNoticeId(id) } : undefined}
        />
      ))}
      {query.data?.unconfirmedCharges.map(({ id, amount, startedOn }) => (
        <Notice
          key={id}
          tone="warning"
          message={t(canAnswer ? 'pending.charge' : 'pay.unconfirmed', {
            amount: formatMoney(amount),
            date: formatDate(startedOn, 'short'),
          })}
        />
      ))}
      {openNoticeId ? (
        <ReportedTransferSheet noticeId={openNoticeId} onClose={() => setOpenNoticeId(undefined)} />
      ) : null}
    </>
  );
}
