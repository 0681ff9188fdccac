import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';

export function EnrolmentWarnings({ offer }: { offer: Schemas['EnrolmentPreview'] }): ReactElement {
  const { t } = useTranslation('billing');
  const { formatDate, formatMoney } = useFormatter();
  return (
    <>
      {offer.clashes.map(({ classId, className, firstDate }) => (
        <Notice
          key={classId}
          tone="warning"
          message={t('terms.clash', { className, date: formatDate(firstDate) })}
        />
      ))}
      {offer.openInvoices.map(({ id, number, unpaidAmount }) => (
        <Notice
          key={id}
          tone="warning"
          message={t('terms.openInvoice', { number, amount: formatMoney(unpaidAmount) })}
        />
      ))}
    </>
  );
}
