import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useSession } from '@/common/session/useSession';
import { InstallmentPayButton, InvoiceCard, isInvoiceOutstanding } from '@/modules/finance';
import { AccountSummary } from '../components/AccountSummary';
import { getShortName } from '../getShortName';

type Invoice = Schemas['Invoice'];

/** Invoices still to pay come first. A guardian's are also grouped by child. */
function groupInvoices(invoices: Invoice[], getTitle: (invoice: Invoice) => string): [string, Invoice[]][] {
  const invoicesByTitle = new Map<string, Invoice[]>();
  const settledInvoices = invoices.filter((invoice) => !isInvoiceOutstanding(invoice));
  for (const invoice of [...invoices.filter(isInvoiceOutstanding), ...settledInvoices]) {
    const title = getTitle(invoice);
    invoicesByTitle.set(title, [...(invoicesByTitle.get(title) ?? []), invoice]);
  }
  return [...invoicesByTitle];
}

export function PortalInvoicesScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const { personId } = useSession().user;
  const invoices = useApiList('/invoices', { query: { limit: 100 } });
  const studentNames = invoices.items.map(({ studentName }) => studentName);
  const groups = groupInvoices(invoices.items, (invoice) =>
    joinDetails(
      invoice.studentId !== personId && getShortName(invoice.studentName, studentNames),
      t(isInvoiceOutstanding(invoice) ? 'invoices.toPay' : 'invoices.settled'),
    ),
  );

  const renderGroup = ([title, groupedInvoices]: [string, Invoice[]]): ReactElement => (
    <Section key={title} title={title}>
      {groupedInvoices.map((invoice) => (
        <InvoiceCard
          key={invoice.id}
          invoice={invoice}
          onPress={() => router.push(`/invoices/${invoice.id}`)}
          renderAction={(installment) => <InstallmentPayButton invoice={invoice} installment={installment} />}
        />
      ))}
    </Section>
  );

  return (
    <ScrollScreen isReadOnlyOffline title={t('invoices.title')}>
      <AccountSummary />
      <QueryView query={invoices.query} skeleton={[5, 1]}>
        {() =>
          groups.length > 0 ? (
            groups.map(renderGroup)
          ) : (
            <EmptyState
              icon="receipt"
              title={t('invoices.emptyTitle')}
              message={t('invoices.emptyMessage')}
            />
          )
        }
      </QueryView>
      <LoadMoreButton list={invoices} />
    </ScrollScreen>
  );
}
