import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';
import { getInstallmentLabel, isPositiveAmount } from '../../invoiceLabels';

/** What a receipt does besides paying the amount due: the fee it lowers, and what it leaves unpaid or pays ahead. */
export function PaymentEffect({ effect }: { effect: Schemas['ReceiptPreview'] }): ReactElement | null {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const { waivedLateFee, remainingAmount, excessAmount, creditAmount } = effect;
  if (effect.requiresAdmin) {
    const message = isPositiveAmount(waivedLateFee)
      ? t('payment.waiverNeedsAdmin', { amount: formatMoney(waivedLateFee) })
      : t('payment.dateNeedsAdmin');
    return <Notice tone="warning" message={message} />;
  }

  const excessInstallments = effect.installments.filter(
    ({ isSelected, appliedAmount }) => !isSelected && isPositiveAmount(appliedAmount),
  );
  const [firstInstallment] = excessInstallments;
  const sentences = [
    isPositiveAmount(waivedLateFee) && t('payment.feeWaived', { amount: formatMoney(waivedLateFee) }),
    isPositiveAmount(remainingAmount) && t('payment.remaining', { amount: formatMoney(remainingAmount) }),
    firstInstallment &&
      t('payment.excess', {
        count: excessInstallments.length,
        amount: formatMoney(excessAmount),
        installment: getInstallmentLabel(firstInstallment),
        name: firstInstallment.studentName,
      }),
    isPositiveAmount(creditAmount) && t('payment.credit', { amount: formatMoney(creditAmount) }),
  ];
  const message = sentences.filter(Boolean).join(' ');
  return message ? (
    <Notice tone={isPositiveAmount(waivedLateFee) ? 'warning' : 'info'} message={message} />
  ) : null;
}
