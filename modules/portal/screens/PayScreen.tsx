import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/common/api/ApiError';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { useApiQuery } from '@/common/api/useApiQuery';
import { Button } from '@/common/components/Button';
import { Notice } from '@/common/components/Notice';
import { ScrollScreen } from '@/common/components/Screen';
import { goBack } from '@/common/components/ScreenHeader';
import { SegmentedControl } from '@/common/components/SegmentedControl';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { QueryView } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { CheckoutSummary } from '../components/CheckoutSummary';
import { PaymentResult } from '../components/PaymentResult';
import { TransferDetails } from '../components/TransferDetails';
import { TransferNotice } from '../components/TransferNotice';
import { useOnlinePayment } from '../hooks/useOnlinePayment';

const methods = ['online', 'transfer'] as const;

function ReportPaymentButton({ installmentId }: { installmentId: string }): ReactElement {
  const { t } = useTranslation('portal');
  const reportPayment = useApiMutation('post', '/installments/{id}/payment-notices', {
    onSuccess: () => {
      showToast(t('transfer.reported'));
      goBack();
    },
    onError: showErrorToast,
  });
  return (
    <Button
      label={t('transfer.report')}
      needsConnection
      isLoading={reportPayment.isPending}
      onPress={() => reportPayment.mutate({ path: { id: installmentId } })}
    />
  );
}

export function PayScreen(): ReactElement {
  const { t } = useTranslation(['portal', 'common']);
  const { formatMoney } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [preferredMethod, setPreferredMethod] = useState<(typeof methods)[number]>('online');
  const payment = useOnlinePayment(id);
  const checkoutQuery = useApiQuery('/installments/{id}/checkout', { path: { id } });
  const checkout = checkoutQuery.data;
  const isOnlineMethod = checkout?.canPayOnline && preferredMethod === 'online';

  const settledState = hasErrorCode(checkoutQuery.error, 'installment_paid') ? 'alreadyPaid' : undefined;
  const resultState = payment.isConfirming ? 'confirming' : (payment.outcome ?? settledState);
  if (resultState) {
    return <PaymentResult state={resultState} payment={payment} studentName={checkout?.studentName ?? ''} />;
  }

  function renderFooter({ amountDue, unconfirmedAmount, noticeStatus }: Schemas['Checkout']): ReactElement {
    if (!isOnlineMethod) {
      if (noticeStatus === 'pending') return <Button label={t('common:done')} onPress={goBack} />;
      return <ReportPaymentButton installmentId={id} />;
    }
    return (
      <>
        {payment.refusal && <Notice tone="error" message={getErrorMessage(payment.refusal)} />}
        <Button
          label={
            unconfirmedAmount ? t('pay.checkAgain') : t('pay.submit', { amount: formatMoney(amountDue) })
          }
          icon="lock-closed-outline"
          needsConnection
          // A cached amount may differ from the one that the server would charge.
          disabled={checkoutQuery.isFetching}
          onPress={payment.pay}
        />
      </>
    );
  }

  return (
    <ScrollScreen
      title={t('pay.title')}
      isModal
      offlineMessage={t('common:offline.readOnly')}
      footer={checkout && renderFooter(checkout)}
    >
      <QueryView query={checkoutQuery} skeleton={['card', 1, 'card']}>
        {(details) => (
          <>
            <CheckoutSummary checkout={details} />
            <TransferNotice status={details.noticeStatus} />
            {details.unconfirmedAmount ? (
              <Notice
                tone="warning"
                message={t('pay.unconfirmed', { amount: formatMoney(details.unconfirmedAmount) })}
              />
            ) : null}
            {details.canPayOnline && (details.pixCode || details.transferInstructions) ? (
              <SegmentedControl
                options={methods.map((value) => ({ value, label: t(`pay.methods.${value}`) }))}
                value={preferredMethod}
                onChange={setPreferredMethod}
              />
            ) : null}
            {isOnlineMethod ? (
              <Notice icon="flash-outline" message={t('pay.onlineHint')} />
            ) : (
              <TransferDetails checkout={details} />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
