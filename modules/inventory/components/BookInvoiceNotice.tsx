import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';

/** States what issuing `books` will charge. It shows nothing while auto-collect is off. */
export function BookInvoiceNotice({
  books,
}: {
  books: Pick<Schemas['Material'], 'format' | 'price'>[];
}): ReactElement | null {
  const { t } = useTranslation('inventory');
  const { formatMoney } = useFormatter();
  const settings = useApiQuery('/settings', {}).data;
  const amounts = books
    .filter((book) => book.format === 'physical' && Number(book.price) > 0)
    .map((book) => formatMoney(book.price));
  if (!settings?.autoCollect || amounts.length === 0) return null;
  return (
    <Notice
      icon="receipt-outline"
      message={t('issue.invoiceNotice', { count: amounts.length, amounts: amounts.join(' + ') })}
    />
  );
}
