import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Fab } from '@/common/components/controls/Fab';
import { SearchField } from '@/common/components/controls/SearchField';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useSearch } from '@/common/hooks/useSearch';
import { BookCover } from '@/modules/inventory';

function CatalogueRow({ item }: { item: Schemas['CatalogueItem'] }): ReactElement {
  const { t } = useTranslation(['orders', 'inventory']);
  const { formatMoney } = useFormatter();
  const unitPrices = item.prices.map(
    ({ unitPrice, currency }) => unitPrice && formatMoney(unitPrice, { currency }),
  );
  return (
    <ListRow
      title={item.title}
      subtitle={joinDetails(t(`inventory:format.${item.format}`), ...unitPrices)}
      leading={<BookCover book={item} />}
      trailing={item.active ? undefined : <Badge label={t('catalogue.inactive')} />}
      onPress={() => router.push(`/catalogue/${item.id}`)}
    />
  );
}

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation(['orders', 'inventory']);
  const search = useSearch();
  const catalogue = useApiList(
    '/catalogue-items',
    { query: { search: search.query } },
    { keepsPreviousData: true },
  );
  const createAction = {
    label: t('catalogue.add'),
    needsConnection: true,
    onPress: () => router.push('/catalogue/new'),
  };
  return (
    <Screen
      isReadOnlyOffline
      title={t('catalogue.title')}
      toolbar={
        <SearchField
          value={search.text}
          onChange={search.setText}
          placeholder={t('inventory:searchPlaceholder')}
        />
      }
    >
      <PagedList
        list={catalogue}
        getKey={(item) => item.id}
        renderRow={(item) => <CatalogueRow item={item} />}
        empty={
          search.query ? (
            <NoMatchState onClear={() => search.setText('')} />
          ) : (
            <EmptyState
              icon="book"
              title={t('catalogue.emptyTitle')}
              message={t('catalogue.emptyMessage')}
              action={createAction}
            />
          )
        }
      />
      {catalogue.items.length > 0 && <Fab {...createAction} />}
    </Screen>
  );
}
