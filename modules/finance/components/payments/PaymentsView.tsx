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
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { addCalendarDays } from '@/common/format/calendar';
import { usePermissions } from '@/common/session/usePermissions';
import type { Period } from '../../period';
import { DateButton } from '../DateButton';
import { EntryRow } from '../EntryRow';
import { FinanceFrame } from '../FinanceFrame';
import { PeriodPicker } from '../PeriodPicker';
import { PeriodStepper } from '../PeriodStepper';
import { TillClosings } from '../till/TillClosings';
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

function DayPicker({ date, onChange }: { date: string; onChange(date: string): void }): ReactElement {
  const { t } = useTranslation(['monthEnd', 'finance']);
  const today = useFormatter().getToday();
  return (
    <PeriodStepper
      previousLabel={t('period.previousDay')}
      nextLabel={t('period.nextDay')}
      isLast={date >= today}
      onStep={(dayCount) => onChange(addCalendarDays(date, dayCount))}
    >
      <DateButton label={t('finance:date')} date={date} onChange={onChange} />
    </PeriodStepper>
  );
}

/** The receipts and corrections in the tills that the user may see. Several days need `revenue.read`. */
export function PaymentsView(): ReactElement {
  const { t } = useTranslation('finance');
  const { formatRelativeDate, getToday } = useFormatter();
  const { hasPermission } = usePermissions();
  const today = getToday();
  // Undefined follows today, also when the app stays open past midnight.
  const [selectedPeriod, setSelectedPeriod] = useState<Period>();
  const period = selectedPeriod ?? { from: today, to: today };
  const isOneDay = period.from === period.to;
  const entries = useApiList('/till-entries', { query: period });
  const totalsQuery = useApiQuery('/till-entries/totals', { query: period });
  const closings = isOneDay && period.to <= today && totalsQuery.data && (
    <TillClosings totals={totalsQuery.data} />
  );

  function selectPeriod({ from, to }: Period): void {
    setSelectedPeriod(from === today && to === today ? undefined : { from, to });
  }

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
        hasPermission('revenue.read') ? (
          <PeriodPicker period={period} onChange={selectPeriod} />
        ) : (
          <DayPicker date={period.to} onChange={(date) => selectPeriod({ from: date, to: date })} />
        )
      }
    >
      <PagedList
        list={entries}
        getKey={(entry) => entry.id}
        getGroupTitle={({ date }) => (isOneDay ? t('till.entries') : formatRelativeDate(date))}
        headerSkeleton={['card', 'card']}
        header={
          entries.items.length === 0 ? (
            closings
          ) : (
            <QueryView query={totalsQuery} skeleton={['card', 'card']}>
              {(totals) => <TillSummary totals={totals}>{closings}</TillSummary>}
            </QueryView>
          )
        }
        renderRow={(entry) => <TillEntryRow entry={entry} />}
        empty={
          <EmptyState
            icon="cash"
            title={t(isOneDay ? 'till.emptyTitle' : 'till.emptyPeriodTitle')}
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
