import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Chip, ChipRow } from '@/common/components/controls/Chip';
import { Fab } from '@/common/components/controls/Fab';
import { IconButton } from '@/common/components/controls/IconButton';
import { SearchField } from '@/common/components/controls/SearchField';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSearch } from '@/common/hooks/useSearch';
import { PersonRow } from '../components/PersonRow';
import { personStatuses } from '../personStatuses';

type Filter = 'all' | Schemas['PersonStatus'] | 'archived';
const filters: Filter[] = ['all', ...personStatuses, 'archived'];

function toFilterQuery(filter: Filter): { status?: Schemas['PersonStatus']; archived?: 'true' } {
  if (filter === 'all') return {};
  return filter === 'archived' ? { archived: 'true' } : { status: filter };
}

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation('people');
  const { formatNumber } = useFormatter();
  const [kind, setKind] = useState<Schemas['PersonKind']>('student');
  const [filter, setFilter] = useState<Filter>('all');
  const search = useSearch();
  const filterSheet = useDisclosure();
  const counts = useApiQuery('/people/counts', {}).data;
  const people = useApiList(
    '/people',
    { query: { kind, search: search.query, ...toFilterQuery(filter) } },
    { keepsPreviousData: true },
  );

  const openForm = (): void => router.push({ pathname: '/people/new', params: { kind } });
  const openImport = (): void => router.push('/import');
  const kindOptions = (['student', 'teacher'] as const).map((value) => ({
    value,
    label: joinDetails(t(`tabs.${value}`), counts && formatNumber(counts[`${value}Count`])),
  }));

  function clearFilters(): void {
    search.setText('');
    setFilter('all');
  }

  const addAction = { label: t(`add.${kind}`), onPress: openForm };
  const emptyState =
    search.query || filter !== 'all' ? (
      <NoMatchState onClear={clearFilters} secondaryAction={addAction} />
    ) : (
      <EmptyState
        icon="people"
        title={t(`empty.${kind}.title`)}
        message={t(`empty.${kind}.message`)}
        action={addAction}
        secondaryAction={kind === 'student' ? { label: t('importStudents'), onPress: openImport } : undefined}
      />
    );

  return (
    <Screen
      title={t('title')}
      actions={
        <>
          <IconButton icon="cloud-upload-outline" label={t('importStudents')} onPress={openImport} />
          <IconButton icon="options-outline" label={t('filter')} onPress={filterSheet.open} />
        </>
      }
      toolbar={
        <>
          <SegmentedControl options={kindOptions} value={kind} onChange={setKind} />
          <SearchField value={search.text} onChange={search.setText} placeholder={t('searchPlaceholder')} />
          {filter !== 'all' && (
            <ChipRow>
              <Chip label={t(`status.${filter}`)} icon="close" isSelected onPress={() => setFilter('all')} />
            </ChipRow>
          )}
        </>
      }
    >
      <PagedList
        list={people}
        getKey={(person) => person.id}
        renderRow={(person) => (
          <PersonRow person={person} onPress={() => router.push(`/people/${person.id}`)} />
        )}
        empty={emptyState}
      />
      {people.items.length > 0 && (
        <Fab label={t(`kind.${kind}`)} accessibilityLabel={t(`add.${kind}`)} onPress={openForm} />
      )}
      {filterSheet.isOpen && (
        <OptionSheet
          title={t('filter')}
          options={filters.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={filter}
          onChange={setFilter}
          onClose={filterSheet.close}
        />
      )}
    </Screen>
  );
}
