import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Figure } from '@/common/components/content/Figure';
import { ProgressBar } from '@/common/components/content/ProgressBar';
import { Text } from '@/common/components/content/Text';
import { FilterChips } from '@/common/components/controls/Chip';
import { Fab } from '@/common/components/controls/Fab';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { addCalendarMonths, getMonthStart } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FinanceFrame } from '../FinanceFrame';
import { PeriodStepper } from '../PeriodStepper';
import { RowAmount } from '../RowAmount';

function ExpenseSummary({
  totals,
  category,
}: {
  totals: Schemas['ExpenseTotals'];
  category?: string;
}): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const rows = totals.byCategory.filter((row) => category === undefined || row.category === category);
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="secondary" color="secondaryText">
          {t('expenses.monthTotal')}
        </Text>
        <Figure value={formatMoney(totals.amount)} />
      </Column>
      {rows.map((row) => (
        <Column key={row.category} gap="xs">
          <DetailRow label={row.category} value={formatMoney(row.amount)} />
          <ProgressBar fraction={Number(row.amount) / Number(totals.amount)} />
        </Column>
      ))}
    </Card>
  );
}

export function ExpensesView(): ReactElement {
  const { t } = useTranslation(['finance', 'common']);
  const { formatDate, getToday } = useFormatter();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(getToday()));
  const [selectedCategory, setSelectedCategory] = useState<string>();
  const month = monthStart.slice(0, 7);
  const totals = useApiQuery('/expenses/totals', { query: { month } }).data;
  const categories = totals?.byCategory.map((row) => row.category) ?? [];
  // A category that this month does not have filters nothing.
  const category = categories.find((name) => name === selectedCategory);
  const expenses = useApiList('/expenses', { query: { month, category } });
  const hasExpenses = expenses.items.length > 0;

  const openForm = (): void => router.push('/expenses/new');
  const categoryOptions = [undefined, ...categories].map((value) => ({
    value,
    label: value ?? t('common:all'),
  }));

  return (
    <FinanceFrame
      tab="expenses"
      toolbar={
        <>
          <PeriodStepper
            previousLabel={t('expenses.previousMonth')}
            nextLabel={t('expenses.nextMonth')}
            onStep={(monthCount) => setMonthStart(addCalendarMonths(monthStart, monthCount))}
          >
            <Text variant="row">{formatDate(monthStart, 'month')}</Text>
          </PeriodStepper>
          {categories.length > 1 && (
            <FilterChips options={categoryOptions} value={category} onChange={setSelectedCategory} />
          )}
        </>
      }
    >
      <PagedList
        list={expenses}
        getKey={(expense) => expense.id}
        headerSkeleton={['chart']}
        header={hasExpenses && totals && <ExpenseSummary totals={totals} category={category} />}
        renderRow={(expense) => (
          <ListRow
            title={expense.note ?? expense.category}
            subtitle={joinDetails(formatDate(expense.date), expense.note !== null && expense.category)}
            lineCount={2}
            trailing={
              <RowAmount
                amount={expense.amount}
                currency={expense.currency}
                caption={expense.repeatsOn ? t('expense.monthly') : undefined}
              />
            }
            onPress={() => router.push(`/expenses/${expense.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon="wallet"
            title={t('expenses.emptyTitle')}
            message={t('expenses.emptyMessage')}
            action={{ label: t('expense.add'), needsConnection: true, onPress: openForm }}
          />
        }
      />
      {hasExpenses && (
        <Fab
          label={t('expense.label')}
          accessibilityLabel={t('expense.add')}
          needsConnection
          onPress={openForm}
        />
      )}
    </FinanceFrame>
  );
}
