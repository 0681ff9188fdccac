import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '../../invoiceLabels';
import { PaymentDetailSheet } from '../payments/PaymentDetailSheet';
import { PaymentRow } from '../payments/PaymentRow';

interface InvoiceSectionProps {
  invoice: Schemas['InvoiceDetail'];
}

export function RenegotiationLinks({ invoice }: InvoiceSectionProps): ReactElement {
  const { t } = useTranslation('finance');
  const renderLink = (invoiceId: string | null, message: string): ReactElement | null =>
    invoiceId === null ? null : (
      <Notice
        icon="git-branch-outline"
        message={message}
        action={{ label: t('invoice.open'), onPress: () => router.push(`/invoices/${invoiceId}`) }}
      />
    );
  return (
    <>
      {renderLink(invoice.renegotiatedToInvoiceId, t('renegotiation.replaced'))}
      {renderLink(invoice.renegotiatedFromInvoiceId, t('renegotiation.replaces'))}
    </>
  );
}

export function InvoiceItemsSection({ invoice }: InvoiceSectionProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  return (
    <Section title={t('items.title')}>
      <Card>
        {invoice.items.map(({ description, quantity, unitPrice, amount }, index) => (
          <DetailRow
            key={index}
            label={
              quantity > 1 ? `${description}, ${quantity}\u00a0×\u00a0${formatMoney(unitPrice)}` : description
            }
            value={formatMoney(amount)}
          />
        ))}
        {isPositiveAmount(invoice.discount) && (
          <DetailRow
            label={t('terms.discount')}
            value={formatMoney(`-${invoice.discount}`)}
            valueColor="success"
          />
        )}
        <DetailRow label={t('total')} value={formatMoney(invoice.total)} isTotal />
      </Card>
    </Section>
  );
}

export function InvoicePaymentsSection({ invoice }: InvoiceSectionProps): ReactElement | null {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  const [selectedPayment, setSelectedPayment] = useState<Schemas['Payment']>();
  if (invoice.payments.length === 0) return null;
  return (
    <Section title={t('tabs.payments')}>
      <RowGroup>
        {invoice.payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            title={formatDate(payment.receivedOn)}
            onPress={() => setSelectedPayment(payment)}
          />
        ))}
      </RowGroup>
      {selectedPayment && (
        <PaymentDetailSheet payment={selectedPayment} onClose={() => setSelectedPayment(undefined)} />
      )}
    </Section>
  );
}
