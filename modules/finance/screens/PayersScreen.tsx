import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { FilterChips } from '@/common/components/controls/Chip';
import { Fab } from '@/common/components/controls/Fab';
import { SearchField } from '@/common/components/controls/SearchField';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useSearch } from '@/common/hooks/useSearch';
import { CompanySheet } from '../components/payers/CompanySheet';
import { PayerAvatar } from '../components/payers/PayerAvatar';
import { RowAmount } from '../components/RowAmount';
import { isPositiveAmount } from '../invoiceLabels';
import { describePayer } from '../payerLabels';

const filters = ['all', 'company', 'guardian', 'student'] as const;

/** Shows what is overdue, else the credit, else what is still to pay. */
function PayerAmount({ payer }: { payer: Schemas['PayerSummary'] }): ReactElement | null {
  const { t } = useTranslation('finance');
  const { currency, overdueAmount, creditAmount, unpaidAmount } = payer;
  if (isPositiveAmount(overdueAmount)) {
    return <RowAmount amount={overdueAmount} currency={currency} color="error" caption={t('overdue')} />;
  }
  if (isPositiveAmount(creditAmount)) {
    return (
      <RowAmount amount={creditAmount} currency={currency} color="success" caption={t('payer.credit')} />
    );
  }
  if (!isPositiveAmount(unpaidAmount)) return null;
  return <RowAmount amount={unpaidAmount} currency={currency} caption={t('payer.toPay')} />;
}

export function PayersScreen(): ReactElement {
  const { t } = useTranslation('finance');
  const isNarrow = useIsNarrowScreen();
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
        renderRow={(payer) => (
          <ListRow
            title={payer.name}
            subtitle={describePayer(payer)}
            lineCount={2}
            leading={!isNarrow && <PayerAvatar kind={payer.kind} name={payer.name} />}
            trailing={<PayerAmount payer={payer} />}
            onPress={() => router.push(`/payers/${payer.id}`)}
          />
        )}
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
