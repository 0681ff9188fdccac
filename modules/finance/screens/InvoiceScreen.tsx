import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { RowGroup } from '@/common/components/layout/Card';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import { InvoiceCard } from '../components/invoices/InvoiceCard';
import { InvoiceMenu } from '../components/invoices/InvoiceMenu';
import {
  InvoiceItemsSection,
  InvoicePaymentsSection,
  RenegotiationLinks,
} from '../components/invoices/InvoiceSections';
import { StaffInvoiceCard } from '../components/invoices/StaffInvoiceCard';
import { AmountCard } from '../components/payments/AmountCard';
import { InstallmentPayButton } from '../components/payments/PayButton';
import type { PaymentTarget } from '../hooks/usePaymentForm';
import { findNextInstallment, isPositiveAmount } from '../invoiceLabels';
import { deskPaymentMethods } from '../validation/paymentForm';

/** The route's comma-separated `installmentIds`, with an optional `method` and `receivedOn`, opens the payment sheet. */
function useRequestedPayment(): PaymentTarget | undefined {
  const { installmentIds, method, receivedOn } = useLocalSearchParams<{
    installmentIds?: string;
    method?: string;
    receivedOn?: string;
  }>();
  if (!installmentIds) return undefined;
  return {
    installmentIds: installmentIds.split(','),
    receivedOn,
    method: deskPaymentMethods.find((value) => value === method),
  };
}

function AmountDueCard({ invoice }: { invoice: Schemas['Invoice'] }): ReactElement | null {
  const { t } = useTranslation('finance');
  const { formatMoney, formatDate } = useFormatter();
  const { overdueAmount, lateFee } = invoice;
  const nextInstallment = findNextInstallment(invoice);
  if (!nextInstallment) return null;
  const caption = isPositiveAmount(overdueAmount)
    ? joinDetails(
        t('invoice.overdueAmount', { amount: formatMoney(overdueAmount) }),
        isPositiveAmount(lateFee) && t('invoice.lateFeeAmount', { amount: formatMoney(lateFee) }),
      )
    : t('invoice.nextDue', { date: formatDate(nextInstallment.dueDate) });
  return (
    <AmountCard
      label={t('invoice.amountDue')}
      amount={invoice.amountDue}
      currency={invoice.currency}
      caption={caption}
    />
  );
}

export function InvoiceScreen(): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const requestedPayment = useRequestedPayment();
  const isStaff = useSession().audience === 'staff';
  const invoiceQuery = useApiQuery('/invoices/{id}', { path: { id } });
  const { data } = invoiceQuery;

  return (
    <ScrollScreen
      isReadOnlyOffline
      title={data ? t('invoice.title', { number: data.number }) : t('invoice.label')}
      actions={isStaff && data && data.status !== 'cancelled' && <InvoiceMenu invoice={data} />}
    >
      <QueryView query={invoiceQuery} skeleton={['card', 1, 4]}>
        {(invoice) => (
          <>
            <RenegotiationLinks invoice={invoice} />
            <AmountDueCard invoice={invoice} />
            <RowGroup>
              <ListRow
                title={invoice.studentName}
                subtitle={t('invoice.issuedOn', { date: formatDate(invoice.issuedOn, 'short') })}
                leading={<Avatar name={invoice.studentName} />}
                onPress={isStaff ? () => router.push(`/people/${invoice.studentId}?tab=finance`) : undefined}
              />
            </RowGroup>
            {isStaff ? (
              <StaffInvoiceCard invoice={invoice} initialPaymentTarget={requestedPayment} />
            ) : (
              <InvoiceCard
                invoice={invoice}
                renderAction={(installment) => (
                  <InstallmentPayButton invoice={invoice} installment={installment} />
                )}
              />
            )}
            <InvoicePaymentsSection invoice={invoice} />
            <InvoiceItemsSection invoice={invoice} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
