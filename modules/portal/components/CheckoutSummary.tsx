import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Card } from '@/common/components/Card';
import { DetailRow } from '@/common/components/DetailRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { AmountCard } from '@/modules/finance/components/AmountCard';
import { isPositiveAmount } from '@/modules/finance/invoiceLabels';

export function CheckoutSummary({ checkout }: { checkout: Schemas['Checkout'] }): ReactElement {
  const { t } = useTranslation(['portal', 'finance']);
  const { formatMoney, formatDate } = useFormatter();
  const position = t('finance:installment.position', {
    number: checkout.number,
    total: checkout.installmentCount,
  });
  return (
    <>
      <AmountCard
        label={checkout.studentName}
        amount={checkout.amountDue}
        currency={checkout.currency}
        caption={joinDetails(checkout.description, checkout.installmentCount > 1 && position)}
      />
      <Card>
        <DetailRow
          label={t('pay.installmentDue', { date: formatDate(checkout.dueDate, 'short') })}
          value={formatMoney(checkout.unpaidAmount)}
        />
        {isPositiveAmount(checkout.lateFee) && (
          <DetailRow label={t('pay.lateFee')} value={formatMoney(checkout.lateFee)} />
        )}
      </Card>
    </>
  );
}
