import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';
import { GuardianRow } from './GuardianRow';

interface GuardianPickerSheetProps {
  title: string;
  onSelect(guardian: Schemas['Guardian']): void;
  onClose(): void;
}

export function GuardianPickerSheet({ title, onSelect, onClose }: GuardianPickerSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const search = useSearch();
  const guardians = useApiList(
    '/guardians',
    { query: { search: search.query } },
    { keepsPreviousData: true },
  );
  return (
    <SearchSheet
      title={title}
      onClose={onClose}
      search={search}
      placeholder={t('searchPlaceholder')}
      list={guardians}
      getKey={(guardian) => guardian.id}
      renderRow={(guardian) => <GuardianRow guardian={guardian} onPress={() => onSelect(guardian)} />}
      empty={
        <EmptyState icon="people" title={t('guardian.emptyTitle')} message={t('guardian.emptyMessage')} />
      }
    />
  );
}
