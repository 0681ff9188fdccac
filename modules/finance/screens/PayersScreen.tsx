import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { FilterChips } from '@/common/components/controls/Chip';
import { Fab } from '@/common/components/controls/Fab';
import { SearchField } from '@/common/components/controls/SearchField';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSearch } from '@/common/hooks/useSearch';
import { CompanySheet } from '../components/payers/CompanySheet';
import { PayerRow } from '../components/payers/PayerRow';

const filters = ['all', 'company', 'guardian', 'student'] as const;

export function PayersScreen(): ReactElement {
  const { t } = useTranslation('finance');
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const search = useSearch();
  const companySheet = useDisclosure();
  const query = { search: search.query, kind: filter === 'all' ? undefined : filter };
  const payers = useApiList('/payers', { query }, { keepsPreviousData: true });
  const createAction = { label: t('company.add'), needsConnection: true, onPress: companySheet.open };

  function clearFilters(): void {
    search.setText('');
    setFilter('all');
  }

  function renderEmptyState(): ReactElement {
    if (search.query || filter === 'guardian' || filter === 'student')
      return <NoMatchState onClear={clearFilters} />;
    const section = filter === 'company' ? 'company' : 'payer';
    return (
      <EmptyState
        icon="wallet"
        title={t(`${section}.emptyTitle`)}
        message={t(`${section}.emptyMessage`)}
        action={createAction}
      />
    );
  }

  return (
    <Screen
      title={t('payer.listTitle')}
      isReadOnlyOffline
      toolbar={
        <>
          <SearchField
            value={search.text}
            onChange={search.setText}
            placeholder={t('payer.searchPlaceholder')}
          />
          <FilterChips
            options={filters.map((value) => ({ value, label: t(`payerFilters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <PagedList
        list={payers}
        getKey={(payer) => payer.id}
        renderRow={(payer) => <PayerRow payer={payer} onPress={() => router.push(`/payers/${payer.id}`)} />}
        empty={renderEmptyState()}
      />
      {payers.items.length > 0 && (
        <Fab {...createAction} label={t('payerKind.company')} accessibilityLabel={createAction.label} />
      )}
      {companySheet.isOpen && (
        <CompanySheet
          onSaved={({ id }) => closeSheetThen(companySheet.close, () => router.push(`/payers/${id}`))}
          onClose={companySheet.close}
        />
      )}
    </Screen>
  );
}
