import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';

/** States what issuing `books` will charge, if anything. */
export function BookInvoiceNotice({
  books,
}: {
  books: Pick<Schemas['Material'], 'issueCharge'>[];
}): ReactElement | null {
  const { t } = useTranslation('inventory');
  const { formatMoney } = useFormatter();
  const amounts = books.flatMap(({ issueCharge }) => (issueCharge === null ? [] : formatMoney(issueCharge)));
  if (amounts.length === 0) return null;
  return (
    <Notice
      icon="receipt-outline"
      message={t('issue.invoiceNotice', { count: amounts.length, amounts: amounts.join(' + ') })}
    />
  );
}
