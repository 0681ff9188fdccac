import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { BarChart } from '@/common/charts/BarChart';
import type { BarListItem } from '@/common/charts/BarList';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing } from '@/common/theme';
import { useChartSelection } from '../hooks/useChartSelection';
import type { ReportFilters } from '../hooks/useReportFilters';
import { BarSection } from './BarSection';
import { ChartCard } from './ChartCard';
import { CurrencyChips, findCurrencyTotals } from './CurrencyChips';
import { EmptyReport } from './EmptyReport';

type Finances = Schemas['CurrencyFinances'];

/** "Revenue 2,319.00" and "Expenses 1,595.00". The figure beside them names the currency. */
function useCashFlowTexts(
  currency: string,
): (row: Pick<Finances, 'revenue' | 'expenses'>) => [string, string] {
  const { t } = useTranslation('reports');
  const { formatMoney, getCurrencySymbol } = useFormatter();
  const formatAmount = (amount: string): string =>
    formatMoney(amount, { currency }).replace(getCurrencySymbol(currency), '').trim();
  return ({ revenue, expenses }) => [
    t('finance.revenue', { amount: formatAmount(revenue) }),
    t('finance.expenses', { amount: formatAmount(expenses) }),
  ];
}

function CashFlowChart({ finances }: { finances: Finances }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatMoney } = useFormatter();
  const { currency, months } = finances;
  const getCashFlowTexts = useCashFlowTexts(currency);
  const { selectedRow, selectionProps } = useChartSelection(months);
  const shownRow = selectedRow ?? finances;
  const [revenueText, expensesText] = getCashFlowTexts(shownRow);
  const groups = months.map((row) => ({
    label: formatDate(row.month, 'shortMonth'),
    values: [Number(row.revenue), Number(row.expenses)],
    description: joinDetails(formatDate(row.month, 'month'), ...getCashFlowTexts(row)),
  }));
  return (
    <ChartCard
      caption={
        selectedRow
          ? t('finance.monthNet', { month: formatDate(selectedRow.month, 'month') })
          : t('finance.net')
      }
      value={formatMoney(shownRow.net, { currency, isCompact: true })}
      valueColor={Number(shownRow.net) < 0 ? 'error' : undefined}
      details={[
        { text: revenueText, color: 'primary' },
        { text: expensesText, color: 'outline' },
      ]}
    >
      <BarChart groups={groups} seriesColors={['primary', 'outline']} {...selectionProps} />
    </ChartCard>
  );
}

/** The months with revenue or expenses, latest first. */
function MonthSection({ finances: { currency, months } }: { finances: Finances }): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatDate, formatMoney } = useFormatter();
  const getCashFlowTexts = useCashFlowTexts(currency);
  const activeMonths = months.filter(
    ({ revenue, expenses }) => Number(revenue) !== 0 || Number(expenses) !== 0,
  );
  if (activeMonths.length === 0) return null;
  return (
    <Section title={t('finance.netByMonth')}>
      <RowGroup>
        {activeMonths.reverse().map((row) => (
          <Column key={row.month} gap="xxs" style={styles.month}>
            <DetailRow
              label={formatDate(row.month, 'month')}
              value={formatMoney(row.net, { currency })}
              valueColor={Number(row.net) < 0 ? 'error' : undefined}
              isTotal
            />
            <Row gap="xxs" wraps>
              {getCashFlowTexts(row).map((text) => (
                <Text key={text} style={styles.cashFlow} variant="secondary" color="secondaryText">
                  {text}
                </Text>
              ))}
            </Row>
          </Column>
        ))}
      </RowGroup>
    </Section>
  );
}

function FinanceContent({
  currencies,
  filters,
}: {
  currencies: Finances[];
  filters: ReportFilters;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatMoney } = useFormatter();
  const finances = findCurrencyTotals(currencies, filters.currency);
  if (!finances || (finances.units.length === 0 && finances.expectedMonths.length === 0)) {
    return <EmptyReport />;
  }

  const toItem = (key: string, label: string, amount: string): BarListItem => ({
    key,
    label,
    value: Number(amount),
    valueText: formatMoney(amount, { currency: finances.currency }),
  });
  const unitItems = finances.units.map((unit) => ({
    ...toItem(unit.id, unit.name, unit.revenue),
    onPress: () => filters.setUnit(unit),
  }));
  const categoryItems = finances.expenseCategories.map((row) =>
    toItem(row.category, row.category, row.amount),
  );
  const expectedItems = finances.expectedMonths.map((row) => ({
    ...toItem(row.month, formatDate(row.month, 'month'), row.amount),
    detail: t('finance.installmentCount', { count: row.installmentCount }),
  }));

  return (
    <>
      <CurrencyChips currencies={currencies} value={finances.currency} onChange={filters.setCurrency} />
      <CashFlowChart finances={finances} />
      {filters.isAllUnits && <BarSection title={t('finance.revenueByUnit')} items={unitItems} />}
      <MonthSection finances={finances} />
      <BarSection title={t('finance.expensesByCategory')} items={categoryItems} color="outline" />
      <BarSection title={t('finance.expected')} items={expectedItems} color="success" />
    </>
  );
}

export function FinanceReport({ filters }: { filters: ReportFilters }): ReactElement {
  return (
    <QueryView query={useApiQuery('/reports/finance', { query: filters.query })} skeleton={['chart', 4]}>
      {({ currencies }) => <FinanceContent currencies={currencies} filters={filters} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  cashFlow: { marginRight: spacing.md },
  month: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
