import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { IconButton } from '@/common/components/controls/IconButton';
import { Row } from '@/common/components/layout/Layout';
import { ListRow } from '@/common/components/lists/ListRow';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useOpenUnitScreen } from '@/common/hooks/useOpenRecord';
import { useSession } from '@/common/session/useSession';

type ReportedPayment = Extract<Schemas['PendingRequest'], { kind: 'payment' }>;

/** Opens the payment sheet as a transfer received on the day that the payer reported it. */
export function ReportedPaymentRow({ request }: { request: ReportedPayment }): ReactElement {
  const { t } = useTranslation(['dashboard', 'checkout']);
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const openUnitScreen = useOpenUnitScreen();
  const isNetwork = useSession().audience === 'network';
  const isNarrow = useIsNarrowScreen();
  const declineNotice = useApiMutation('post', '/payment-notices/{id}/decline', { onError: showErrorToast });
  const { id, invoiceId, date, unitId, unitName, studentName, currency } = request;
  const amount = formatMoney(request.amount, { currency });
  const installmentIds = [request.installmentId, ...request.additionalInstallmentIds].join(',');
  const href = `/invoices/${invoiceId}?installmentIds=${installmentIds}&method=transfer&receivedOn=${date}`;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('checkout:decline.title'),
      message: t('checkout:decline.message', { name: studentName, amount }),
      confirmLabel: t('checkout:decline.action'),
      isDestructive: true,
    });
    if (isConfirmed) declineNotice.mutate({ path: { id } });
  }

  const openPayment = (): void => openUnitScreen(unitId, href);
  const decisionButtons = (
    <Row gap="xxs">
      <IconButton
        icon="close-circle-outline"
        label={t('checkout:decline.action')}
        color="secondaryText"
        disabled={!isOnline || declineNotice.isPending}
        onPress={confirmDecline}
      />
      <IconButton
        icon="checkmark-circle"
        label={t('requests.confirmPayment')}
        color="success"
        disabled={!isOnline}
        onPress={openPayment}
      />
    </Row>
  );
  return (
    <ListRow
      title={studentName}
      subtitle={joinDetails(isNetwork && unitName, t('requests.reported', { amount }))}
      lineCount={2}
      leading={!isNarrow && <IconTile icon="cash-outline" tone="success" />}
      action={isNetwork ? undefined : decisionButtons}
      onPress={openPayment}
    />
  );
}
