import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { addCalendarDays } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { DateButton } from '../DateButton';
import { EntryRow } from '../EntryRow';
import { FinanceFrame } from '../FinanceFrame';
import { PeriodStepper } from '../PeriodStepper';
import { TillSummary } from './TillSummary';

function TillEntryRow({ entry }: { entry: Schemas['TillEntry'] }): ReactElement {
  const { t } = useTranslation('finance');
  const { kind, method } = entry;
  return (
    <EntryRow
      kind={kind}
      method={method}
      title={entry.payerName}
      subtitle={joinDetails(t(`method.${method}`), t('receipt.numbered', { number: entry.receiptNumber }))}
      amount={entry.amount}
      currency={entry.currency}
      caption={kind === 'receipt' ? undefined : t(`entryKind.${kind}`)}
      onPress={() => router.push(`/receipts/${entry.receiptId}`)}
    />
  );
}

/** A day's receipts and corrections, in the tills that the user may see. */
export function PaymentsView(): ReactElement {
  const { t } = useTranslation('finance');
  const { hasPermission } = usePermissions();
  const today = useFormatter().getToday();
  // Undefined follows today, also when the app stays open past midnight.
  const [selectedDate, setSelectedDate] = useState<string>();
  const date = selectedDate ?? today;
  const entries = useApiList('/till-entries', { query: { date } });
  const totalsQuery = useApiQuery('/till-entries/totals', { query: { date } });

  const selectDate = (newDate: string): void => setSelectedDate(newDate < today ? newDate : undefined);

  return (
    <FinanceFrame
      tab="payments"
      actions={
        hasPermission('bankStatements.manage') && (
          <IconButton
            icon="swap-horizontal"
            label={t('list.title', { ns: 'bankStatements' })}
            onPress={() => router.push('/bank-statements')}
          />
        )
      }
      toolbar={
        <PeriodStepper
          previousLabel={t('till.previousDay')}
          nextLabel={t('till.nextDay')}
          isLast={date === today}
          onStep={(dayCount) => selectDate(addCalendarDays(date, dayCount))}
        >
          <DateButton label={t('date')} date={date} onChange={selectDate} />
        </PeriodStepper>
      }
    >
      <PagedList
        list={entries}
        getKey={(entry) => entry.id}
        getGroupTitle={() => t('till.entries')}
        headerSkeleton={['card', 'card']}
        header={
          entries.items.length > 0 && (
            <QueryView query={totalsQuery} skeleton={['card', 'card']}>
              {(totals) => <TillSummary totals={totals} />}
            </QueryView>
          )
        }
        renderRow={(entry) => <TillEntryRow entry={entry} />}
        empty={
          <EmptyState
            icon="cash"
            title={t('till.emptyTitle')}
            message={t('till.emptyMessage')}
            action={{
              label: t('till.findInvoice'),
              icon: 'search',
              onPress: () => router.setParams({ tab: 'invoices' }),
            }}
          />
        }
      />
    </FinanceFrame>
  );
}
