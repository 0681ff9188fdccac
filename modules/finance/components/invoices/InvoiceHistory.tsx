import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { useShareReceipt } from '../../hooks/useShareReceipt';
import { isPositiveAmount } from '../../invoiceLabels';
import { EntryRow } from '../EntryRow';
import { AdjustmentRow } from './AdjustmentRow';

function PaymentRow({ payment, onPress }: { payment: Schemas['Payment']; onPress?(): void }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate, formatMoney } = useFormatter();
  const { amount, currency, method, source, receiptNumber, lateFeeAmount } = payment;
  const date = formatDate(payment.receivedOn, 'short');
  const rowProps = { amount, currency, onPress };

  if (receiptNumber === null) {
    const kind = payment.correctionKind ?? 'credit';
    return (
      <EntryRow
        {...rowProps}
        kind={kind}
        title={t(`entryKind.${kind}`)}
        subtitle={joinDetails(date, payment.reversalReason)}
      />
    );
  }
  return (
    <EntryRow
      {...rowProps}
      kind="receipt"
      method={method}
      title={t('receipt.numbered', { number: receiptNumber })}
      subtitle={joinDetails(
        date,
        t(`method.${method}`),
        source !== 'selected' && t(`paymentSource.${source}`),
      )}
      caption={
        isPositiveAmount(lateFeeAmount)
          ? t('payment.includesFee', { amount: formatMoney(lateFeeAmount) })
          : undefined
      }
    />
  );
}

/** Staff open a payment's receipt. Others get its PDF, which the server limits to what they may see. */
export function InvoicePaymentsSection({
  invoice,
}: {
  invoice: Schemas['InvoiceDetail'];
}): ReactElement | null {
  const { t } = useTranslation('finance');
  const { hasPermission } = usePermissions();
  const { shareReceipt } = useShareReceipt();
  if (invoice.payments.length === 0) return null;

  function getPressHandler({ id, receiptId, receiptNumber }: Schemas['Payment']): (() => void) | undefined {
    if (hasPermission('payments.take')) return () => router.push(`/receipts/${receiptId}`);
    return receiptNumber === null ? undefined : () => shareReceipt(id, invoice.studentName);
  }

  return (
    <Section title={t('tabs.payments')}>
      <RowGroup>
        {invoice.payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} onPress={getPressHandler(payment)} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function InvoiceAdjustmentsSection({
  invoice,
}: {
  invoice: Schemas['InvoiceDetail'];
}): ReactElement | null {
  const { t } = useTranslation('finance');
  if (invoice.adjustments.length === 0) return null;
  return (
    <Section title={t('adjustment.listTitle')}>
      <RowGroup>
        {invoice.adjustments.map((adjustment) => (
          <AdjustmentRow key={adjustment.id} adjustment={adjustment} currency={invoice.currency} />
        ))}
      </RowGroup>
    </Section>
  );
}
