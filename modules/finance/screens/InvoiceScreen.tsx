import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { InvoiceCard } from '../components/invoices/InvoiceCard';
import { InvoiceAdjustmentsSection, InvoicePaymentsSection } from '../components/invoices/InvoiceHistory';
import { InvoiceMenu } from '../components/invoices/InvoiceMenu';
import {
  InvoiceItemsSection,
  InvoiceParties,
  RenegotiationLinks,
} from '../components/invoices/InvoiceSections';
import { StaffInvoiceCard } from '../components/invoices/StaffInvoiceCard';
import { PendingPayments } from '../components/notices/PendingPayments';
import { AmountCard } from '../components/payments/AmountCard';
import { InstallmentPayButton } from '../components/payments/PayButton';
import { findNextInstallment, isPositiveAmount } from '../invoiceLabels';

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
  const { id } = useLocalSearchParams<{ id: string }>();
  const isStaff = usePermissions().hasPermission('invoices.manage');
  const { shareDownload, isSharing } = useShareDownload();
  const invoiceQuery = useApiQuery('/invoices/{id}', { path: { id } });
  const { data } = invoiceQuery;
  const title = data ? t('invoice.title', { number: data.number }) : t('invoice.label');

  return (
    <ScrollScreen
      isReadOnlyOffline
      title={title}
      actions={
        data && (
          <>
            <IconButton
              icon="share-outline"
              label={t('invoice.share')}
              disabled={isSharing}
              onPress={() => shareDownload('/invoices/{id}/pdf', { path: { id } }, `${title}.pdf`)}
            />
            {data.allowedActions.length > 0 && <InvoiceMenu invoice={data} />}
          </>
        )
      }
    >
      <QueryView query={invoiceQuery} skeleton={['card', 1, 4]}>
        {(invoice) => (
          <>
            <RenegotiationLinks invoice={invoice} />
            <AmountDueCard invoice={invoice} />
            <PendingPayments invoiceId={id} />
            <InvoiceParties invoice={invoice} />
            {isStaff ? (
              <StaffInvoiceCard invoice={invoice} />
            ) : (
              <InvoiceCard
                invoice={invoice}
                renderAction={(installment) => (
                  <InstallmentPayButton invoice={invoice} installment={installment} />
                )}
              />
            )}
            <InvoicePaymentsSection invoice={invoice} />
            <InvoiceAdjustmentsSection invoice={invoice} />
            <InvoiceItemsSection invoice={invoice} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
