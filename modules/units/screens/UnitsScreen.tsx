import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Fab } from '@/common/components/controls/Fab';
import { SearchField } from '@/common/components/controls/SearchField';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';
import { UnitRow } from '../components/UnitRow';

const openForm = (): void => router.push('/units/new');

export function UnitsScreen(): ReactElement {
  const { t } = useTranslation(['units', 'navigation']);
  const search = useSearch();
  const units = useApiList('/units', { query: { search: search.query } }, { keepsPreviousData: true });

  const emptyState = search.query ? (
    <NoMatchState onClear={() => search.setText('')} />
  ) : (
    <EmptyState
      icon="business"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('add'), onPress: openForm }}
    />
  );

  return (
    <Screen
      title={t('navigation:units')}
      toolbar={
        <SearchField value={search.text} onChange={search.setText} placeholder={t('searchPlaceholder')} />
      }
    >
      <PagedList
        list={units}
        getKey={(unit) => unit.id}
        renderRow={(unit) => <UnitRow unit={unit} onPress={() => router.push(`/units/${unit.id}`)} />}
        empty={emptyState}
      />
      {units.items.length > 0 && <Fab label={t('unit')} accessibilityLabel={t('add')} onPress={openForm} />}
    </Screen>
  );
}
