import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldErrors } from '@/common/api/ApiError';
import type { ApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { getErrorMessage, getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { getFormatter, useFormatter } from '@/common/format/useFormatter';

/** "2 × R$333.33 + R$333.34" */
function describeInstallments({ installments }: Schemas['InvoicePlan']): string {
  const { formatMoney } = getFormatter();
  const amounts = installments.map(({ amount }) => amount);
  return [...new Set(amounts)]
    .map((amount) => {
      const count = amounts.filter((other) => other === amount).length;
      return count === 1 && amounts.length > 1 ? formatMoney(amount) : `${count} × ${formatMoney(amount)}`;
    })
    .join(' + ');
}

/** The terms that the enrolment will store, and what it invoices now. */
export function TuitionPreview({
  preview,
}: {
  preview: ApiPreview<Schemas['EnrolmentPreview']>;
}): ReactElement | null {
  const { t } = useTranslation(['enrolments', 'billing']);
  const { formatMoney, formatDate } = useFormatter();
  const { data, error } = preview.query;
  if (error) {
    const [fieldError] = getFieldErrors(error);
    return (
      <Notice
        tone="warning"
        message={fieldError ? getFieldErrorMessage(fieldError.reason) : getErrorMessage(error)}
      />
    );
  }
  if (!data) return null;

  const { agreedPlan: plan, terms } = data;
  const { outcome } = data.tuition;
  const isMonthly = terms.billingMode === 'monthly';
  const firstInstallment = plan?.installments[0];
  const courseTitle = outcome === 'invoice' ? t('tuition.title') : t('billing:terms.title');

  function describeOutcome(): string | false {
    if (outcome === 'invoice') return isMonthly && t('billing:terms.monthlyIssued');
    return isMonthly && outcome === 'auto_collect_off'
      ? t('billing:terms.monthlyConfirmed')
      : t(`tuition.${outcome}`);
  }

  const notes = [
    describeOutcome(),
    terms.enrolmentFee && t('billing:terms.feeNote', { amount: formatMoney(terms.enrolmentFee) }),
  ].filter(Boolean);

  return (
    <>
      {plan && firstInstallment && (
        <Card>
          <Text variant="row" role="heading">
            {isMonthly ? t('billing:terms.monthly') : courseTitle}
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
          <DetailRow label={t('tuition.firstDueDate')} value={formatDate(firstInstallment.dueDate)} />
          <DetailRow label={t('tuition.total')} value={formatMoney(plan.total)} isTotal />
        </Card>
      )}
      {notes.length > 0 && <Notice message={notes.join(' ')} />}
    </>
  );
}
