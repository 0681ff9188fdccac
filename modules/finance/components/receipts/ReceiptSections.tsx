import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { getInstallmentLabel, isPositiveAmount } from '../../invoiceLabels';
import { EntryRow } from '../EntryRow';
import { AmountCard } from '../payments/AmountCard';
import { RowAmount } from '../RowAmount';

interface ReceiptSectionProps {
  receipt: Schemas['Receipt'];
}

export function ReceiptSummary({ receipt }: ReceiptSectionProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate, formatMoney } = useFormatter();
  const { status, recordedByName } = receipt;
  return (
    <>
      <AmountCard
        label={t('payment.amount')}
        amount={receipt.amount}
        currency={receipt.currency}
        caption={joinDetails(
          formatDate(receipt.receivedOn),
          receipt.paidOn && t('receipt.paidOn', { date: formatDate(receipt.paidOn) }),
          t(`method.${receipt.method}`),
          recordedByName && t('receipt.takenBy', { name: recordedByName }),
        )}
      />
      {status !== 'valid' && (
        <Notice
          tone="warning"
          message={t(`receiptStatus.${status}`, { amount: formatMoney(receipt.remainingAmount) })}
        />
      )}
      <RowGroup>
        <ListRow
          title={receipt.payerName}
          subtitle={t('payer.accountLink')}
          lineCount={2}
          leading={<Avatar name={receipt.payerName} />}
          onPress={() => router.navigate(`/payers/${receipt.payerId}`)}
        />
      </RowGroup>
    </>
  );
}

export function ReceiptCorrectionsSection({ receipt }: ReceiptSectionProps): ReactElement | null {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  if (receipt.corrections.length === 0) return null;
  return (
    <Section title={t('receipt.corrections')}>
      <RowGroup>
        {receipt.corrections.map(({ id, kind, amount, recordedOn, reason, recordedByName }) => (
          <EntryRow
            key={id}
            kind={kind}
            title={t(`entryKind.${kind}`)}
            subtitle={joinDetails(formatDate(recordedOn, 'short'), reason, recordedByName)}
            amount={`-${amount}`}
            currency={receipt.currency}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Where the receipt's money is now: in each installment, and in credit. */
export function ReceiptPaymentsSection({ receipt }: ReceiptSectionProps): ReactElement | null {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const { payments, currency, creditAmount } = receipt;
  if (payments.length === 0 && !isPositiveAmount(creditAmount)) return null;

  function getCaption({ amount, remainingAmount, lateFeeAmount }: Schemas['Payment']): string | undefined {
    if (Number(remainingAmount) < Number(amount))
      return t('receipt.originalAmount', { amount: formatMoney(amount) });
    if (isPositiveAmount(lateFeeAmount))
      return t('payment.includesFee', { amount: formatMoney(lateFeeAmount) });
    return undefined;
  }

  return (
    <Section title={t('receipt.payments')}>
      <RowGroup>
        {payments.map((payment) => (
          <ListRow
            key={payment.id}
            title={payment.studentName}
            subtitle={joinDetails(
              getInstallmentLabel({ ...payment, number: payment.installmentNumber }),
              payment.source !== 'selected' && t(`paymentSource.${payment.source}`),
            )}
            lineCount={2}
            trailing={
              <RowAmount
                amount={payment.remainingAmount}
                currency={currency}
                color={payment.isReversed ? 'secondaryText' : 'text'}
                caption={getCaption(payment)}
              />
            }
            onPress={() => router.push(`/invoices/${payment.invoiceId}`)}
          />
        ))}
        {isPositiveAmount(creditAmount) && (
          <ListRow
            title={t('payer.credit')}
            subtitle={t('payer.creditHint')}
            lineCount={2}
            trailing={<RowAmount amount={creditAmount} currency={currency} color="success" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
