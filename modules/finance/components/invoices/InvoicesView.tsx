import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { StatTile } from '@/common/components/content/StatTile';
import { FilterChips } from '@/common/components/controls/Chip';
import { Fab } from '@/common/components/controls/Fab';
import { IconButton } from '@/common/components/controls/IconButton';
import { SearchField } from '@/common/components/controls/SearchField';
import { Row } from '@/common/components/layout/Layout';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { hasContent } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useSearch } from '@/common/hooks/useSearch';
import { usePermissions } from '@/common/session/usePermissions';
import { isPositiveAmount } from '../../invoiceLabels';
import { useBillingNotices } from '../billing/useBillingNotices';
import { FinanceFrame } from '../FinanceFrame';
import { InvoiceRow } from './InvoiceRow';

const filters = ['all', 'overdue', 'open', 'partial', 'paid', 'renegotiated', 'cancelled'] as const;
type Filter = (typeof filters)[number];

const queryByFilter = {
  all: {},
  overdue: { overdue: 'true' },
  open: { status: 'open' },
  partial: { status: 'partial' },
  paid: { status: 'paid' },
  renegotiated: { renegotiated: 'true' },
  cancelled: { status: 'cancelled', renegotiated: 'false' },
} as const;

function getFilterCount(filter: Filter, { counts }: Schemas['InvoiceTotals']): number | undefined {
  if (filter === 'all') return undefined;
  return filter === 'cancelled' ? counts.cancelled - counts.renegotiated : counts[filter];
}

function InvoiceTotalTiles({
  totals,
}: {
  totals?: Schemas['InvoiceTotals']['totals'][number];
}): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  return (
    <Row gap="sm" align="stretch" wraps>
      <StatTile
        label={t('invoices.unpaid')}
        value={totals && formatMoney(totals.unpaidAmount)}
        caption={totals && t('installment.partlyPaid', { amount: formatMoney(totals.paidAmount) })}
      />
      <StatTile
        label={t('overdue')}
        value={totals && formatMoney(totals.overdueAmount)}
        valueColor={totals && isPositiveAmount(totals.overdueAmount) ? 'error' : 'text'}
        caption={t('invoices.seeDebtors')}
        onPress={() => router.push('/delinquency')}
      />
    </Row>
  );
}

export function InvoicesView(): ReactElement {
  const { t } = useTranslation(['finance', 'common']);
  const { formatNumber } = useFormatter();
  const [filter, setFilter] = useState<Filter>('all');
  const search = useSearch();
  const searchField = useDisclosure();
  const input = { query: { search: search.query, ...queryByFilter[filter] } };
  const invoices = useApiList('/invoices', input, { keepsPreviousData: true });
  const showsTotals = usePermissions().hasPermission('revenue.read');
  const totalsQuery = useApiQuery('/invoices/totals', input, {
    enabled: showsTotals,
    keepsPreviousData: true,
  });
  const summary = hasContent(totalsQuery) ? totalsQuery.data : undefined;
  const hasInvoices = invoices.items.length > 0;
  const showsTiles = showsTotals && hasInvoices;
  const notices = useBillingNotices();

  const openForm = (): void => router.push('/invoices/new');
  const filterOptions = filters.map((value) => {
    const count = summary && getFilterCount(value, summary);
    const label = t(`invoices.filters.${value}`);
    return { value, label: count ? `${label} ${formatNumber(count)}` : label };
  });

  function closeSearch(): void {
    search.setText('');
    searchField.close();
  }

  function clearFilters(): void {
    closeSearch();
    setFilter('all');
  }

  const emptyState =
    search.query || filter !== 'all' ? (
      <NoMatchState onClear={clearFilters} />
    ) : (
      <EmptyState
        icon="receipt"
        title={t('invoices.emptyTitle')}
        message={t('invoices.emptyMessage')}
        action={{ label: t('invoice.create'), needsConnection: true, onPress: openForm }}
      />
    );

  return (
    <FinanceFrame
      tab="invoices"
      actions={
        searchField.isOpen ? (
          <IconButton icon="close" label={t('invoices.closeSearch')} onPress={closeSearch} />
        ) : (
          <IconButton icon="search-outline" label={t('common:search')} onPress={searchField.open} />
        )
      }
      toolbar={
        <>
          {searchField.isOpen && (
            <SearchField
              value={search.text}
              onChange={search.setText}
              placeholder={t('invoices.searchPlaceholder')}
              autoFocus
            />
          )}
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
        </>
      }
    >
      <PagedList
        list={invoices}
        getKey={(invoice) => invoice.id}
        headerSkeleton={showsTotals ? ['twoTiles'] : []}
        header={
          (showsTiles || notices.length > 0) && (
            <>
              {notices.map((notice) => (
                <Notice key={notice.message} {...notice} />
              ))}
              {showsTiles && <InvoiceTotalTiles totals={summary?.totals[0]} />}
            </>
          )
        }
        renderRow={(invoice) => (
          <InvoiceRow invoice={invoice} onPress={() => router.push(`/invoices/${invoice.id}`)} />
        )}
        empty={emptyState}
      />
      {hasInvoices && (
        <Fab
          label={t('invoice.label')}
          accessibilityLabel={t('invoice.create')}
          needsConnection
          onPress={openForm}
        />
      )}
    </FinanceFrame>
  );
}
