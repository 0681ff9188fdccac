import Big from 'big.js';
import type { RequestContext } from '../../../context.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import { addCalendarMonths, getMonthStart, type Period } from '../../../values/dates.js';
import { formatAmount } from '../../../values/money.js';
import { sortCurrencies } from '../currencies.js';
import type { CashFlow, CurrencyFinances, FinanceReport } from '../schemas.js';
import { findCashFlows, findExpectedMonths, findExpenseCategories } from './financeQueries.js';

const DEFAULT_MONTH_COUNT = 12;
const MAX_MONTH_COUNT = 120;

type CashFlowRow = Awaited<ReturnType<typeof findCashFlows>>[number];

function listMonths(from: string, to: string): string[] {
  const months: string[] = [];
  for (let month = getMonthStart(from); month <= to; month = addCalendarMonths(month, 1)) months.push(month);
  if (months.length > MAX_MONTH_COUNT) {
    const message = `from and to must span at most ${MAX_MONTH_COUNT} months, received ${months.length}`;
    throw new InvalidFieldError('from', 'too_small', message);
  }
  return months;
}

function toCashFlow(row: CashFlowRow | undefined, currency: string): CashFlow {
  const { revenue = '0', expenses = '0' } = row ?? {};
  return {
    revenue: formatAmount(revenue, currency),
    expenses: formatAmount(expenses, currency),
    net: formatAmount(new Big(revenue).minus(expenses), currency),
  };
}

function selectCurrencyRows<TRow extends { currency: string; amount: string }>(
  rows: TRow[],
  currency: string,
): TRow[] {
  return rows
    .filter((row) => row.currency === currency)
    .map((row) => ({ ...row, amount: formatAmount(row.amount, currency) }));
}

/** The period defaults to the twelve months that end today. */
export function getFinancePeriod({ today }: RequestContext, period: Period): Required<Period> {
  const to = period.to ?? (period.from && period.from > today ? period.from : today);
  return { from: period.from ?? addCalendarMonths(getMonthStart(to), 1 - DEFAULT_MONTH_COUNT), to };
}

export async function getFinanceReport(context: RequestContext, period: Period): Promise<FinanceReport> {
  const { from, to } = getFinancePeriod(context, period);
  const months = listMonths(from, to);
  const [cashFlows, categories, expectedMonths] = await Promise.all([
    findCashFlows(context, { from, to }),
    findExpenseCategories(context, { from, to }),
    findExpectedMonths(context),
  ]);

  function getCurrencyFinances(currency: string): CurrencyFinances {
    const rows = cashFlows.filter((row) => row.currency === currency);
    const findRow = (month: string | null): CashFlowRow | undefined =>
      rows.find((row) => row.month === month && !row.unitId);
    return {
      currency,
      ...toCashFlow(findRow(null), currency),
      months: months.map((month) => ({ month, ...toCashFlow(findRow(month), currency) })),
      units: rows.flatMap((row) =>
        row.unitId && row.unitName
          ? { id: row.unitId, name: row.unitName, ...toCashFlow(row, currency) }
          : [],
      ),
      expenseCategories: selectCurrencyRows(categories, currency),
      expectedMonths: selectCurrencyRows(expectedMonths, currency),
    };
  }

  const currencies = [...cashFlows, ...expectedMonths].map((row) => row.currency);
  return { from, to, currencies: sortCurrencies(context, currencies).map(getCurrencyFinances) };
}
