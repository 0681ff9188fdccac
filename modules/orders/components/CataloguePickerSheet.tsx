import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { CheckRow } from '@/common/components/lists/CheckRow';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useSearch } from '@/common/hooks/useSearch';
import { useSession } from '@/common/session/useSession';
import { BookCover, type Book } from '@/modules/inventory';

export type CatalogueBook = Book & { catalogueItemId: string };

interface CataloguePickerSheetProps {
  title: string;
  selectedIds: string[];
  onToggle(book: CatalogueBook): void;
  footer: ReactNode;
  onClose(): void;
}

/** Selects among the titles that can be ordered. */
export function CataloguePickerSheet({
  selectedIds,
  onToggle,
  ...sheetProps
}: CataloguePickerSheetProps): ReactElement {
  const { t } = useTranslation(['orders', 'inventory']);
  const { formatMoney } = useFormatter();
  const { currency } = useSession().unit;
  const search = useSearch();
  const catalogue = useApiList(
    '/catalogue-items',
    { query: { active: 'true', search: search.query } },
    { keepsPreviousData: true },
  );

  function renderRow({ id, title, format, prices }: Schemas['CatalogueItem']): ReactElement {
    const unitPrice = prices.find((price) => price.currency === currency)?.unitPrice;
    return (
      <CheckRow
        title={title}
        subtitle={joinDetails(
          t(`inventory:format.${format}`),
          unitPrice && t('suggestedPrice', { amount: formatMoney(unitPrice) }),
        )}
        leading={<BookCover book={{ title, format }} />}
        isChecked={selectedIds.includes(id)}
        onToggle={() => onToggle({ catalogueItemId: id, title, format })}
      />
    );
  }

  return (
    <SearchSheet
      {...sheetProps}
      search={search}
      placeholder={t('inventory:searchPlaceholder')}
      list={catalogue}
      getKey={(item) => item.id}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="book"
          title={t('catalogue.emptyTitle')}
          message={t('catalogue.emptyMessageForUnit')}
        />
      }
    />
  );
}
