import type { RequestContext } from '../../../context.js';
import { runInSnapshot } from '../../../database/snapshot.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import type { Period } from '../../../values/dates.js';
import { getFinancePeriod } from '../finance/financeService.js';
import {
  findAdjustments,
  findInvoiceBalances,
  findIssuedInvoices,
  findPeriodExpenses,
  findRevenueEntries,
} from './ledgerQueries.js';

export interface Ledger {
  receipts: Awaited<ReturnType<typeof findRevenueEntries>>;
  corrections: Awaited<ReturnType<typeof findRevenueEntries>>;
  invoices: Awaited<ReturnType<typeof findIssuedInvoices>>;
  adjustments: Awaited<ReturnType<typeof findAdjustments>>;
  expenses: Awaited<ReturnType<typeof findPeriodExpenses>>;
  balances: Awaited<ReturnType<typeof findInvoiceBalances>>;
}

/** One unit's records of a period, which defaults to the finance report's. */
export function getLedger(context: RequestContext, requestedPeriod: Period): Promise<Ledger> {
  const period = getFinancePeriod(context, requestedPeriod);
  if (period.to < period.from) {
    throw new InvalidFieldError('to', 'before_start', `to ${period.to} is before from ${period.from}`);
  }
  return runInSnapshot(context, async (snapshot) => {
    const entries = await findRevenueEntries(snapshot, period);
    return {
      receipts: entries.filter(({ kind }) => kind === 'receipt'),
      corrections: entries.filter(({ kind }) => kind !== 'receipt'),
      invoices: await findIssuedInvoices(snapshot, period),
      adjustments: await findAdjustments(snapshot, period),
      expenses: await findPeriodExpenses(snapshot, period),
      balances: await findInvoiceBalances(snapshot, period.to),
    };
  });
}
