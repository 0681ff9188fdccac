import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { SearchField } from '@/common/components/controls/SearchField';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { useSearch } from '@/common/hooks/useSearch';
import { SearchResults } from '../components/SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const search = useSearch();
  const query = useApiQuery(
    '/search',
    { query: { search: search.query ?? '' } },
    { enabled: search.query !== undefined, keepsPreviousData: true },
  );
  return (
    <ScrollScreen
      title={t('common:search')}
      toolbar={
        <SearchField
          autoFocus
          value={search.text}
          onChange={search.setText}
          placeholder={t('search.placeholder')}
        />
      }
    >
      {search.query ? (
        <QueryView query={query} skeleton={[4]}>
          {(results) => <SearchResults results={results} onClear={() => search.setText('')} />}
        </QueryView>
      ) : (
        <EmptyState icon="search" title={t('search.promptTitle')} message={t('search.promptMessage')} />
      )}
    </ScrollScreen>
  );
}
