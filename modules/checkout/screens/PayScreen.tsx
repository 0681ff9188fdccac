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
import { QueryView } from '@/common/feedback/QueryView';
import { SubmitErrorNotice } from '@/common/feedback/SubmitErrorNotice';
import { getFirstName } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { AmountCard } from '@/modules/finance';
import { CheckoutLines } from '../components/CheckoutLines';
import { PaymentResult } from '../components/PaymentResult';
import { TransferDetails } from '../components/TransferDetails';
import { TransferNotices } from '../components/TransferNotices';
import { TransferReported } from '../components/TransferReported';
import { toClosedState, useOnlinePayment } from '../hooks/useOnlinePayment';
import { toInstallmentSelection, type InstallmentSelection } from '../installmentSelection';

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
  const reportPayment = useApiMutation('post', '/installments/{id}/payment-notices');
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

function CheckoutAmount({ checkout }: { checkout: Schemas['Checkout'] }): ReactElement {
  const { t } = useTranslation('checkout');
  const installments = checkout.installments.filter(({ isSelected }) => isSelected);
  const studentNames = [...new Set(installments.map(({ studentName }) => studentName))];
  return (
    <AmountCard
      label={studentNames.length > 1 ? studentNames.map(getFirstName).join(', ') : checkout.studentName}
      amount={checkout.amountDue}
      currency={checkout.currency}
      caption={t('lines.count', { count: installments.length })}
    />
  );
}

/** The route's `ids` are the comma-separated installments that are selected from the start. */
export function PayScreen(): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatter();
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const [installmentIds, setInstallmentIds] = useState(ids.split(','));
  const selection = toInstallmentSelection(installmentIds);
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
  if (checkout?.noticeStatus === 'pending' && !checkout.unconfirmedAmount) {
    return <TransferReported checkout={checkout} />;
  }

  function renderFooter({ amountDue, unconfirmedAmount }: Schemas['Checkout']): ReactElement {
    // A cached amount may differ from the one that the server would charge or report.
    const isAmountStale = checkoutQuery.isFetching;
    if (!isOnlineMethod) {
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
            <CheckoutAmount checkout={details} />
            <CheckoutLines checkout={details} requestedIds={installmentIds} onChange={setInstallmentIds} />
            <TransferNotices notices={details.notices} />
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
