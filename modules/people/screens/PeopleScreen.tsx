import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Chip, ChipRow } from '@/common/components/controls/Chip';
import { IconButton } from '@/common/components/controls/IconButton';
import { SearchField } from '@/common/components/controls/SearchField';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Screen } from '@/common/components/layout/Screen';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSearch } from '@/common/hooks/useSearch';
import { useSelectedUnitName } from '@/common/session/useSelectedUnitName';
import { usePermissions } from '@/common/session/usePermissions';
import { GuardianList } from '../components/guardians/GuardianList';
import { PersonList } from '../components/PersonList';
import { personStatuses } from '../personStatuses';

type Filter = 'all' | Schemas['PersonStatus'] | 'archived';
const filters: Filter[] = ['all', ...personStatuses, 'archived'];
const tabs = ['student', 'teacher', 'guardian'] as const;

function toFilterQuery(filter: Filter): { status?: Schemas['PersonStatus']; archived?: 'true' } {
  if (filter === 'all') return {};
  return filter === 'archived' ? { archived: 'true' } : { status: filter };
}

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation('people');
  const { formatNumber } = useFormatter();
  const { hasPermission } = usePermissions();
  const selectedUnitName = useSelectedUnitName();
  const [tab, setTab] = useState<(typeof tabs)[number]>('student');
  const [selectedFilter, setFilter] = useState<Filter>();
  const search = useSearch();
  const filterSheet = useDisclosure();
  // The list opens on the people whom the dashboard counts, while a search also finds those who paused or left.
  const filter = selectedFilter ?? (search.query ? 'all' : 'active');
  const query = { search: search.query, ...toFilterQuery(filter) };
  const counts = useApiQuery('/people/counts', { query }, { keepsPreviousData: true }).data;
  const isPersonTab = tab !== 'guardian';
  const hasFilter = isPersonTab && filter !== 'all';
  const isListEmpty = isPersonTab && counts?.[`${tab}Count`] === 0;
  const unfilteredCounts = useApiQuery('/people/counts', {}, { enabled: isListEmpty }).data;

  const openImport = hasPermission('imports.manage') ? (): void => router.push('/import') : undefined;
  const tabOptions = tabs.map((value) => ({
    value,
    label: joinDetails(
      t(`tabs.${value}`),
      value !== 'guardian' && value === tab && counts && formatNumber(counts[`${value}Count`]),
    ),
  }));

  function clearFilters(): void {
    search.setText('');
    setFilter('all');
  }

  return (
    <Screen
      title={t('title')}
      subtitle={hasFilter && !selectedFilter ? joinDetails(selectedUnitName, t('activeOnly')) : undefined}
      actions={
        <>
          {openImport && (
            <IconButton icon="cloud-upload-outline" label={t('importStudents')} onPress={openImport} />
          )}
          {isPersonTab && (
            <IconButton icon="options-outline" label={t('filter')} onPress={filterSheet.open} />
          )}
        </>
      }
      toolbar={
        <>
          <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
          <SearchField value={search.text} onChange={search.setText} placeholder={t('searchPlaceholder')} />
          {hasFilter && selectedFilter && (
            <ChipRow>
              <Chip label={t(`status.${filter}`)} icon="close" isSelected onPress={() => setFilter('all')} />
            </ChipRow>
          )}
        </>
      }
    >
      {isPersonTab ? (
        <PersonList
          kind={tab}
          filter={query}
          isFiltered={Boolean(search.query || query.archived || unfilteredCounts?.[`${tab}Count`])}
          onClearFilter={clearFilters}
          onImport={openImport}
        />
      ) : (
        <GuardianList search={search} />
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
