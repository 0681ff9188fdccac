import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { FilterChips } from '@/common/components/controls/Chip';
import { Fab } from '@/common/components/controls/Fab';
import { SearchField } from '@/common/components/controls/SearchField';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';
import { usePermissions } from '@/common/session/usePermissions';
import { CourseRow } from '@/modules/classes';

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation('courses');
  const canManage = usePermissions().hasPermission('courses.manage');
  const [isArchived, setIsArchived] = useState(false);
  const search = useSearch();
  const courses = useApiList(
    '/courses',
    { query: { archived: isArchived ? 'true' : undefined, search: search.query } },
    { keepsPreviousData: true },
  );
  const openForm = (): void => router.push('/courses/new');

  function renderEmptyState(): ReactElement {
    if (search.query) return <NoMatchState onClear={() => search.setText('')} />;
    if (isArchived) {
      return (
        <EmptyState icon="archive" title={t('emptyArchive.title')} message={t('emptyArchive.message')} />
      );
    }
    return (
      <EmptyState
        icon="school"
        title={t('empty.title')}
        message={t('empty.message')}
        action={canManage ? { label: t('create'), onPress: openForm } : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      toolbar={
        <>
          <SearchField value={search.text} onChange={search.setText} placeholder={t('searchPlaceholder')} />
          <FilterChips
            options={[
              { value: false, label: t('filters.offered') },
              { value: true, label: t('filters.archived') },
            ]}
            value={isArchived}
            onChange={setIsArchived}
          />
        </>
      }
    >
      <PagedList
        list={courses}
        getKey={(course) => course.id}
        renderRow={(course) => (
          <CourseRow course={course} onPress={() => router.push(`/courses/${course.id}`)} />
        )}
        empty={renderEmptyState()}
      />
      {canManage && courses.items.length > 0 && (
        <Fab label={t('singular')} accessibilityLabel={t('create')} onPress={openForm} />
      )}
    </Screen>
  );
}
