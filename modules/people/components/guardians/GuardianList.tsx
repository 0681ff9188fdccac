import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import type { Search } from '@/common/hooks/useSearch';
import { GuardianRow } from './GuardianRow';

export function GuardianList({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation('people');
  const guardians = useApiList(
    '/guardians',
    { query: { search: search.query } },
    { keepsPreviousData: true },
  );
  const emptyState = search.query ? (
    <NoMatchState onClear={() => search.setText('')} />
  ) : (
    <EmptyState
      icon="people"
      title={t('guardian.emptyTitle')}
      message={t('guardian.emptyMessage')}
      action={{ label: t('add.student'), onPress: () => router.push('/people/new') }}
    />
  );
  return (
    <PagedList
      list={guardians}
      getKey={(guardian) => guardian.id}
      renderRow={(guardian) => (
        <GuardianRow guardian={guardian} onPress={() => router.push(`/guardians/${guardian.id}`)} />
      )}
      empty={emptyState}
    />
  );
}
