import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { Fab } from '@/common/components/controls/Fab';
import { SearchField } from '@/common/components/controls/SearchField';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useSearch } from '@/common/hooks/useSearch';
import { BookCover } from '../components/BookCover';
import { StatusFilter, type MaterialStatusFilter } from '../components/StatusFilter';
import { materialFormats } from '../materialAppearance';

function TitleRow({
  book,
  status,
}: {
  book: Schemas['MaterialTitle'];
  status: MaterialStatusFilter;
}): ReactElement {
  const { t } = useTranslation('inventory');
  const isNarrow = useIsNarrowScreen();
  const { availableCount, reservedCount, withdrawnCount, writtenOffCount } = book;
  const counts = joinDetails(
    reservedCount > 0 && t('counts.reserved', { count: reservedCount }),
    withdrawnCount > 0 && t('counts.withdrawn', { count: withdrawnCount }),
    status === 'written_off' && t('counts.writtenOff', { count: writtenOffCount }),
  );
  return (
    <ListRow
      title={book.title}
      subtitle={counts || t(`format.${book.format}`)}
      lineCount={2}
      leading={!isNarrow && <BookCover book={book} />}
      trailing={
        availableCount > 0 ? (
          <Badge label={t('counts.available', { count: availableCount })} tone="success" />
        ) : (
          <Badge label={t('counts.outOfStock')} tone="warning" />
        )
      }
      onPress={() => router.push({ pathname: `/inventory/${book.id}`, params: status && { status } })}
    />
  );
}

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const params = useLocalSearchParams<{ status?: Schemas['MaterialStatus'] }>();
  const [status, setStatus] = useState<MaterialStatusFilter>(params.status);
  const [format, setFormat] = useState<Schemas['MaterialFormat']>();
  const search = useSearch();
  const titles = useApiList(
    '/material-titles',
    { query: { format, status, search: search.query } },
    { keepsPreviousData: true },
  );
  const receiveAction = {
    label: t('receive.title'),
    needsConnection: true,
    onPress: () => router.push('/inventory/receive'),
  };
  const formatOptions = [
    { value: undefined, label: t('format.all') },
    ...materialFormats.map((value) => ({ value, label: t(`format.${value}`) })),
  ];

  function clearFilters(): void {
    search.setText('');
    setFormat(undefined);
    setStatus(undefined);
  }

  return (
    <Screen
      isReadOnlyOffline
      title={t('title')}
      toolbar={
        <>
          <SegmentedControl options={formatOptions} value={format} onChange={setFormat} />
          <SearchField value={search.text} onChange={search.setText} placeholder={t('searchPlaceholder')} />
          <StatusFilter value={status} onChange={setStatus} />
        </>
      }
    >
      <PagedList
        list={titles}
        getKey={(book) => book.id}
        renderRow={(book) => <TitleRow book={book} status={status} />}
        empty={
          search.query || format || status ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="library"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={receiveAction}
            />
          )
        }
      />
      {titles.items.length > 0 && <Fab {...receiveAction} label={t('receive.action')} />}
    </Screen>
  );
}
