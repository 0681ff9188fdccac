import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldErrors } from '@/common/api/ApiError';
import type { ApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { getErrorMessage, getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { useFormatter } from '@/common/format/useFormatter';
import { AgreedPlanCard } from './AgreedPlanCard';

/** The terms that the enrolment will store, and what it invoices now. */
export function TuitionPreview({
  preview,
}: {
  preview: ApiPreview<Schemas['EnrolmentPreview']>;
}): ReactElement | null {
  const { t } = useTranslation(['enrolments', 'billing']);
  const { formatMoney } = useFormatter();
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
      {plan && <AgreedPlanCard title={courseTitle} plan={plan} terms={terms} />}
      {notes.length > 0 && <Notice message={notes.join(' ')} />}
    </>
  );
}
