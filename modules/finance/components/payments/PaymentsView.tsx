import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { addCalendarDays } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { DateButton } from '../DateButton';
import { FinanceFrame } from '../FinanceFrame';
import { PeriodStepper } from '../PeriodStepper';
import { PaymentDetailSheet } from './PaymentDetailSheet';
import { PaymentRow } from './PaymentRow';
import { TillSummary } from './TillSummary';

export function PaymentsView(): ReactElement {
  const { t } = useTranslation('finance');
  const today = useFormatter().getToday();
  // Undefined follows today, also when the app stays open past midnight.
  const [selectedDate, setSelectedDate] = useState<string>();
  const [selectedPayment, setSelectedPayment] = useState<Schemas['Payment']>();
  const date = selectedDate ?? today;
  const payments = useApiList('/payments', { query: { date } });
  const totalsQuery = useApiQuery('/payments/totals', { query: { date } });

  const selectDate = (newDate: string): void => setSelectedDate(newDate < today ? newDate : undefined);

  return (
    <FinanceFrame
      tab="payments"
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
        list={payments}
        getKey={(payment) => payment.id}
        getGroupTitle={() => t('tabs.payments')}
        headerSkeleton={['card', 'card']}
        header={
          payments.items.length > 0 && (
            <QueryView query={totalsQuery} skeleton={['card', 'card']}>
              {(totals) => <TillSummary totals={totals} />}
            </QueryView>
          )
        }
        renderRow={(payment) => (
          <PaymentRow
            payment={payment}
            title={payment.studentName}
            onPress={() => setSelectedPayment(payment)}
          />
        )}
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
      {selectedPayment && (
        <PaymentDetailSheet
          payment={selectedPayment}
          linksToInvoice
          onClose={() => setSelectedPayment(undefined)}
        />
      )}
    </FinanceFrame>
  );
}
