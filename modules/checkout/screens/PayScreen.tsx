import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { QueryView } from '@/common/feedback/QueryView';
import { SubmitErrorNotice } from '@/common/feedback/SubmitErrorNotice';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import {
  AmountCard,
  getSelectionLabel,
  PaymentBreakdown,
  useInstallmentSelection,
  type InstallmentSelection,
} from '@/modules/finance';
import { PaymentResult } from '../components/PaymentResult';
import { TransferDetails } from '../components/TransferDetails';
import { TransferNotice } from '../components/TransferNotice';
import { toClosedState, useOnlinePayment } from '../hooks/useOnlinePayment';

const methods = ['online', 'transfer'] as const;

function ReportPaymentButton({
  selection: { path, additionalInstallmentIds },
  expectedAmount,
  disabled,
}: {
  selection: InstallmentSelection;
  expectedAmount: string;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation('checkout');
  const reportPayment = useApiMutation('post', '/installments/{id}/payment-notices', {
    onSuccess: () => {
      showToast(t('transfer.reported'));
      goBack();
    },
  });
  return (
    <>
      <SubmitErrorNotice error={reportPayment.error} />
      <Button
        label={t('transfer.report')}
        needsConnection
        disabled={disabled}
        isLoading={reportPayment.isPending}
        onPress={() => reportPayment.mutate({ path, body: { additionalInstallmentIds, expectedAmount } })}
      />
    </>
  );
}

/** The route's `ids` are the comma-separated installments that are selected from the start. */
export function PayScreen(): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatMoney } = useFormatter();
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const selection = useInstallmentSelection(ids.split(','));
  const { path, additionalInstallmentIds } = selection;
  const [preferredMethod, setPreferredMethod] = useState<(typeof methods)[number]>('online');
  const payment = useOnlinePayment(selection);
  const checkoutQuery = useApiQuery(
    '/installments/{id}/checkout',
    { path, query: { additionalInstallmentIds } },
    { keepsPreviousData: true },
  );
  const checkout = checkoutQuery.data;
  const isOnlineMethod = checkout?.canPayOnline && preferredMethod === 'online';

  const resultState = payment.isConfirming
    ? 'confirming'
    : (payment.outcome ?? toClosedState(checkoutQuery.error));
  if (resultState) {
    return <PaymentResult state={resultState} payment={payment} studentName={checkout?.studentName ?? ''} />;
  }

  function renderFooter({ amountDue, unconfirmedAmount, noticeStatus }: Schemas['Checkout']): ReactElement {
    // A cached amount may differ from the one that the server would charge or report.
    const isAmountStale = checkoutQuery.isFetching;
    if (!isOnlineMethod) {
      if (noticeStatus === 'pending') return <Button label={t('common:done')} onPress={goBack} />;
      return (
        <ReportPaymentButton selection={selection} expectedAmount={amountDue} disabled={isAmountStale} />
      );
    }
    return (
      <>
        <SubmitErrorNotice error={payment.refusal} />
        <Button
          label={
            unconfirmedAmount ? t('pay.checkAgain') : t('pay.submit', { amount: formatMoney(amountDue) })
          }
          icon="lock-closed-outline"
          needsConnection
          disabled={isAmountStale}
          onPress={() => payment.pay(unconfirmedAmount ?? amountDue)}
        />
      </>
    );
  }

  return (
    <ScrollScreen
      title={t('pay.title')}
      isModal
      isReadOnlyOffline
      footer={checkout && renderFooter(checkout)}
    >
      <QueryView query={checkoutQuery} skeleton={['card', 'card']}>
        {(details) => (
          <>
            <AmountCard
              label={details.studentName}
              amount={details.amountDue}
              currency={details.currency}
              caption={getSelectionLabel(details)}
            />
            <PaymentBreakdown debt={details} selection={selection} isCard />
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
