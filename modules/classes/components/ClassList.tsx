import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { FilterChips } from '@/common/components/controls/Chip';
import { Fab } from '@/common/components/controls/Fab';
import { SearchField } from '@/common/components/controls/SearchField';
import { Toolbar } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';
import { usePermissions } from '@/common/session/usePermissions';
import { ClassRow } from './ClassRow';

const staffFilters = ['open', 'upcoming', 'ended', 'closed'] as const;
const teacherFilters = ['open', 'closed'] as const;

export function ClassList(): ReactElement {
  const { t } = useTranslation('classes');
  const canManage = usePermissions().hasPermission('classes.manage');
  const filters = canManage ? staffFilters : teacherFilters;
  const [status, setStatus] = useState<(typeof staffFilters)[number]>('open');
  const search = useSearch();
  const classes = useApiList(
    '/classes',
    { query: { status, search: search.query } },
    { keepsPreviousData: true },
  );
  const openForm = (): void => router.push('/classes/new');

  function clearFilters(): void {
    search.setText('');
    setStatus('open');
  }

  const emptyState =
    search.query || status !== 'open' ? (
      <NoMatchState onClear={clearFilters} />
    ) : (
      <EmptyState
        icon="calendar"
        title={t('empty.title')}
        message={t(canManage ? 'empty.message' : 'empty.teacher')}
        action={canManage ? { label: t('create'), onPress: openForm } : undefined}
      />
    );

  return (
    <>
      <Toolbar>
        <SearchField value={search.text} onChange={search.setText} placeholder={t('searchPlaceholder')} />
        <FilterChips
          options={filters.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <PagedList
        list={classes}
        getKey={(schoolClass) => schoolClass.id}
        renderRow={(schoolClass) => (
          <ClassRow
            schoolClass={schoolClass}
            hidesTeacher={!canManage}
            onPress={() => router.push(`/classes/${schoolClass.id}`)}
          />
        )}
        empty={emptyState}
      />
      {canManage && classes.items.length > 0 && (
        <Fab label={t('singular')} accessibilityLabel={t('create')} onPress={openForm} />
      )}
    </>
  );
}
