import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { ListRow } from '@/common/components/lists/ListRow';
import { showErrorToast, showToast, showUndoToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { ReportedPaymentRow } from './ReportedPaymentRow';

type Request<TKind> = Extract<Schemas['PendingRequest'], { kind: TKind }>;

function OrderRow({ request }: { request: Request<'order'> }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatDate } = useFormatter();
  const openRecord = useOpenRecord();
  const isNetwork = useSession().audience === 'network';
  const isNarrow = useIsNarrowScreen();
  const statusText = t(
    request.isShortfallReported ? 'requests.shortfallReported' : `requests.orderStatus.${request.status}`,
    { date: formatDate(request.date) },
  );
  return (
    <ListRow
      title={t('requests.order', { number: request.number, count: request.bookCount })}
      subtitle={joinDetails(isNetwork && request.unitName, statusText)}
      leading={!isNarrow && <IconTile icon="cube-outline" tone="info" />}
      onPress={() => openRecord({ entity: 'order', entityId: request.id })}
    />
  );
}

function WithdrawalRow({ request }: { request: Request<'withdrawal'> }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { hasPermission } = usePermissions();
  const openRecord = useOpenRecord();
  const isNetwork = useSession().audience === 'network';
  const isNarrow = useIsNarrowScreen();
  const { formatMoney } = useFormatter();
  const { id, unitId, unitName, studentId, studentName, title, issueCharge, currency } = request;
  const undoWithdrawal = useApiMutation('post', '/material-transactions/{id}/undo');
  const withdrawal = useApiMutation('post', '/materials/{id}/transactions', {
    onSuccess({ id: transactionId, invoiceTotal }) {
      const values = { title, name: studentName };
      const message = invoiceTotal
        ? t('requests.handedOverWithInvoice', { ...values, amount: formatMoney(invoiceTotal) })
        : t('requests.handedOver', values);
      // Undoing would cancel the invoice.
      if (invoiceTotal && !hasPermission('debts.reduce')) return showToast(message);
      showUndoToast(message, () => undoWithdrawal.mutateAsync({ path: { id: transactionId } }));
    },
    onError: showErrorToast,
  });
  const details = joinDetails(isNetwork && unitName, t('requests.reserved', { title }));
  const invoiceNotice =
    issueCharge && t('requests.raisesInvoice', { amount: formatMoney(issueCharge, { currency }) });
  const handOverButton = (
    <Button
      label={t('requests.handOver')}
      variant="tonal"
      size="small"
      needsConnection
      ignoresDoubleTap
      isLoading={withdrawal.isPending}
      onPress={() =>
        withdrawal.mutate({
          path: { id },
          body: { type: 'withdraw', studentId, expectedAmount: issueCharge ?? '0' },
        })
      }
    />
  );
  return (
    <ListRow
      title={studentName}
      subtitle={details}
      footnote={invoiceNotice}
      lineCount={2}
      leading={!isNarrow && <IconTile icon="book-outline" tone="accent" />}
      action={isNetwork ? undefined : handOverButton}
      onPress={() => openRecord({ entity: 'material', entityId: id, unitId })}
    />
  );
}

export function PendingRequestRow({ request }: { request: Schemas['PendingRequest'] }): ReactElement {
  switch (request.kind) {
    case 'payment':
      return <ReportedPaymentRow request={request} />;
    case 'order':
      return <OrderRow request={request} />;
    case 'withdrawal':
      return <WithdrawalRow request={request} />;
  }
}
