import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { IconButton } from '@/common/components/IconButton';
import { IconTile } from '@/common/components/IconTile';
import { Row } from '@/common/components/Layout';
import { ListRow } from '@/common/components/ListRow';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useSession } from '@/common/session/useSession';
import { useOpenUnitScreen } from '@/modules/navigation/useOpenRecord';

type ReportedPayment = Extract<Schemas['PendingRequest'], { kind: 'payment' }>;

/** Opens the payment sheet as a transfer received on the day that the payer reported it. */
export function ReportedPaymentRow({ request }: { request: ReportedPayment }): ReactElement {
  const { t } = useTranslation(['dashboard', 'portal']);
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
      title: t('portal:decline.title'),
      message: t('portal:decline.message', { name: studentName, amount }),
      confirmLabel: t('portal:decline.action'),
      isDestructive: true,
    });
    if (isConfirmed) declineNotice.mutate({ path: { id } });
  }

  const openPayment = (): void => openUnitScreen(unitId, href);
  const answerButtons = (
    <Row gap="xxs">
      <IconButton
        icon="close-circle-outline"
        label={t('portal:decline.action')}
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
      action={isNetwork ? undefined : answerButtons}
      onPress={openPayment}
    />
  );
}
