import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { Button } from '@/common/components/Button';
import { IconTile } from '@/common/components/IconTile';
import { ListRow } from '@/common/components/ListRow';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { openInUnit } from '@/modules/navigation/useOpenRecord';

type ReportedPayment = Extract<Schemas['PendingRequest'], { kind: 'payment' }>;

/** Opens the payment sheet as a transfer received on the day that the payer reported it. */
export function ReportedPaymentRow({ request }: { request: ReportedPayment }): ReactElement {
  const { t } = useTranslation(['dashboard', 'portal']);
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const isNetwork = useSession().audience === 'network';
  const declineNotice = useApiMutation('post', '/payment-notices/{id}/decline', { onError: showErrorToast });
  const { id, invoiceId, installmentId, date, unitId, unitName, studentName, currency } = request;
  const amount = formatMoney(request.amount, { currency });
  const href = `/invoices/${invoiceId}?installmentId=${installmentId}&method=transfer&receivedOn=${date}`;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('portal:decline.title'),
      message: t('portal:decline.message', { name: studentName, amount }),
      confirmLabel: t('portal:decline.action'),
      isDestructive: true,
    });
    if (isConfirmed) declineNotice.mutate({ path: { id } });
  }

  const declineButton = (
    <Button
      label={t('portal:decline.action')}
      variant="text"
      size="small"
      needsConnection
      isLoading={declineNotice.isPending}
      onPress={confirmDecline}
    />
  );
  return (
    <ListRow
      title={studentName}
      subtitle={joinDetails(isNetwork && unitName, t('requests.reported', { amount }))}
      lineCount={2}
      leading={<IconTile icon="cash-outline" tone="success" />}
      action={isNetwork ? undefined : declineButton}
      onPress={() => (isNetwork ? void openInUnit(unitId, href) : router.push(href))}
    />
  );
}
