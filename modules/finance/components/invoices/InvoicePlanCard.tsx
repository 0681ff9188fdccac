import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '../../invoiceLabels';

/** The server's preview of an invoice's total, amounts and due dates. */
export function InvoicePlanCard({ plan }: { plan: Schemas['InvoicePlan'] }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney, formatDate } = useFormatter();
  const { currency, installments, settledAmount = '0' } = plan;
  return (
    <Card>
      <Text variant="section" role="heading">
        {t('plan.title')}
      </Text>
      <Column gap="sm">
        {installments.map(({ number, dueDate, amount }) => (
          <DetailRow
            key={number}
            label={joinDetails(
              t('installment.position', { number, total: installments.length }),
              formatDate(dueDate),
            )}
            value={formatMoney(amount, { currency })}
          />
        ))}
      </Column>
      <Column gap="xxs">
        <DetailRow label={t('total')} value={formatMoney(plan.total, { currency })} isTotal />
        {isPositiveAmount(plan.discount) && (
          <Text variant="secondary" color="secondaryText">
            {t('plan.discounted', {
              subtotal: formatMoney(plan.subtotal, { currency }),
              discount: formatMoney(plan.discount, { currency }),
            })}
          </Text>
        )}
        {isPositiveAmount(settledAmount) && (
          <Text variant="secondary" color="secondaryText">
            {t('plan.settled', { amount: formatMoney(settledAmount, { currency }) })}
          </Text>
        )}
      </Column>
    </Card>
  );
}
