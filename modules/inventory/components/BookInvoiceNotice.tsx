import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';

type PricedBook = Pick<Schemas['Material'], 'title' | 'format' | 'price' | 'issueCharge'>;

/** Names the books that show a price and raise no invoice, with the reason. */
export function NoInvoiceNotice({ books }: { books: PricedBook[] }): ReactElement | null {
  const { t } = useTranslation('inventory');
  const unbilledBooks = books.filter(({ issueCharge, price }) => issueCharge === null && Number(price) > 0);
  if (unbilledBooks.length === 0) return null;
  const reason = unbilledBooks.every(({ format }) => format === 'digital') ? 'digital' : 'autoCollectOff';
  const titles = unbilledBooks.map(({ title }) => title).join(', ');
  return (
    <Notice icon="receipt-outline" tone="neutral" message={t(`issue.noInvoice.${reason}`, { titles })} />
  );
}

/** States what issuing `books` will charge, and what it will not. */
export function BookInvoiceNotice({ books }: { books: PricedBook[] }): ReactElement {
  const { t } = useTranslation('inventory');
  const { formatMoney } = useFormatter();
  const amounts = books.flatMap(({ issueCharge }) => (issueCharge === null ? [] : formatMoney(issueCharge)));
  return (
    <>
      {amounts.length > 0 && (
        <Notice
          icon="receipt-outline"
          message={t('issue.invoiceNotice', { count: amounts.length, amounts: amounts.join(' + ') })}
        />
      )}
      <NoInvoiceNotice books={books} />
    </>
  );
}
