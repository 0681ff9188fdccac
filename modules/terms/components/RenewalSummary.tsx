import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';
import { classFormSchema, type ClassFormControl } from '@/modules/classes';

/** What renewing creates and invoices. The fields that decide it are further down, under the students. */
export function RenewalSummary({ control }: { control: ClassFormControl }): ReactElement {
  const { t } = useTranslation('terms');
  const { formatDateRange, formatMoney } = useFormatter();
  const billing = useApiQuery('/enrolments/billing', {}).data;
  const nextClass = classFormSchema.safeParse(useWatch({ control })).data;
  if (!nextClass) return <Notice icon="repeat-outline" message={t('renewal.incomplete')} />;

  const { name, startDate, endDate, tuitionAmount } = nextClass;
  const sentences = [
    t('renewal.summary', { name, period: formatDateRange(startDate, endDate) }),
    billing?.autoCollect &&
      tuitionAmount &&
      t('renewal.invoiceNotice', { amount: formatMoney(tuitionAmount) }),
  ];
  return <Notice icon="repeat-outline" message={sentences.filter(Boolean).join(' ')} />;
}
