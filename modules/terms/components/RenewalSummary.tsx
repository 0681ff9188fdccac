import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';
import type { ClassInput } from '@/modules/classes';

interface RenewalSummaryProps {
  /** Undefined while the form is incomplete. */
  nextClass: ClassInput | undefined;
  effect: Schemas['RenewalPreview'] | undefined;
  isOffer: boolean;
}

/** What renewing creates and invoices. The fields that decide it are further down, under the students. */
export function RenewalSummary({ nextClass, effect, isOffer }: RenewalSummaryProps): ReactElement {
  const { t } = useTranslation('terms');
  const { formatDateRange, formatMoney } = useFormatter();
  if (!nextClass) return <Notice icon="repeat-outline" message={t('renewal.incomplete')} />;

  const { name, startDate, endDate } = nextClass;
  const sentences = [
    t('renewal.summary', { name, period: formatDateRange(startDate, endDate) }),
    isOffer && t('renewal.offerEffect'),
    !isOffer &&
      effect &&
      t(`renewal.effect.${effect.outcome}`, {
        count: effect.invoiceCount,
        amount: formatMoney(effect.total),
      }),
  ];
  return <Notice icon="repeat-outline" message={sentences.filter(Boolean).join(' ')} />;
}
