import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldErrors } from '@/common/api/ApiError';
import type { ApiPreview } from '@/common/api/hooks/useApiPreview';
import type { ApiOutput } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { getErrorMessage, getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { useFormatter } from '@/common/format/useFormatter';

/** The invoice that the enrolment will issue, or the reason that it issues none. */
export function TuitionPreview({
  preview,
}: {
  preview: ApiPreview<ApiOutput<'post', '/enrolments/preview'>>;
}): ReactElement | null {
  const { t } = useTranslation('enrolments');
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

  const { outcome, plan } = data.tuition;
  if (outcome !== 'invoice') return <Notice message={t(`tuition.${outcome}`)} />;
  const firstInstallment = plan?.installments[0];
  const lastInstallment = plan?.installments.at(-1);
  if (!plan || !firstInstallment || !lastInstallment) return null;

  const count = plan.installments.length;
  const isEvenSplit = firstInstallment.amount === lastInstallment.amount;
  const installments = isEvenSplit
    ? `${count} × ${formatMoney(firstInstallment.amount)}`
    : `${count - 1} × ${formatMoney(firstInstallment.amount)} + ${formatMoney(lastInstallment.amount)}`;

  return (
    <Card>
      <Text variant="row" role="heading">
        {t('tuition.title')}
      </Text>
      <DetailRow label={t('tuition.price')} value={formatMoney(plan.subtotal)} />
      {plan.subtotal !== plan.total && (
        <DetailRow
          label={t('tuition.discount')}
          value={`− ${formatMoney(plan.discount)}`}
          valueColor="success"
        />
      )}
      <DetailRow label={t('tuition.installments')} value={installments} />
      <DetailRow label={t('tuition.firstDueDate')} value={formatDate(firstInstallment.dueDate)} />
      <DetailRow label={t('tuition.total')} value={formatMoney(plan.total)} isTotal />
    </Card>
  );
}
