import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { getFormatter, useFormatter } from '@/common/format/useFormatter';

interface AgreedPlanCardProps {
  /** Of a course. Monthly tuition has its own. */
  title: string;
  plan: Schemas['InvoicePlan'];
  terms: Schemas['EnrolmentPreview']['terms'];
}

/** "2 × R$333.33 + R$333.34" */
export function describeInstallments({ installments }: Schemas['InvoicePlan']): string {
  const { formatMoney } = getFormatter();
  const amounts = installments.map(({ amount }) => amount);
  return [...new Set(amounts)]
    .map((amount) => {
      const count = amounts.filter((other) => other === amount).length;
      return count === 1 && amounts.length > 1 ? formatMoney(amount) : `${count} × ${formatMoney(amount)}`;
    })
    .join(' + ');
}

export function AgreedPlanCard({ title, plan, terms }: AgreedPlanCardProps): ReactElement {
  const { t } = useTranslation(['enrolments', 'billing']);
  const { formatMoney, formatDate } = useFormatter();
  const isMonthly = terms.billingMode === 'monthly';
  const [firstInstallment] = plan.installments;
  return (
    <Card>
      <Text variant="row" role="heading">
        {isMonthly ? t('billing:terms.monthly') : title}
      </Text>
      <DetailRow label={t('tuition.price')} value={formatMoney(plan.subtotal)} />
      {plan.subtotal !== plan.total && (
        <DetailRow
          label={terms.discountName ?? t('tuition.discount')}
          value={`− ${formatMoney(plan.discount)}`}
          valueColor="success"
        />
      )}
      <DetailRow
        label={t(isMonthly ? 'billing:terms.months' : 'tuition.installments')}
        value={describeInstallments(plan)}
      />
      {firstInstallment && (
        <DetailRow label={t('tuition.firstDueDate')} value={formatDate(firstInstallment.dueDate)} />
      )}
      <DetailRow label={t('tuition.total')} value={formatMoney(plan.total)} isTotal />
    </Card>
  );
}
