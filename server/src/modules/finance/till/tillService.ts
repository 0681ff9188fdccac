import type { RequestContext } from '../../../context.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { formatAmount, sumAmounts } from '../../../values/money.js';
import { resolvePaymentPeriod } from '../payments/paymentPeriod.js';
import { paymentMethodSchema, type PaymentFilter, type PaymentQuery } from '../payments/paymentSchemas.js';
import { listClosings } from './closingService.js';
import { findTillEntries, sumTillEntries } from './tillQueries.js';
import type { PaymentTotals, TillEntry } from './tillSchemas.js';

type SubtotalRow = PaymentTotals['byMethod'][number];
type Subtotals = Pick<PaymentTotals, 'amount' | 'paymentCount' | 'byMethod'>;

function sumRows(rows: SubtotalRow[], currency: string): Omit<SubtotalRow, 'method'> {
  return {
    amount: formatAmount(sumAmounts(rows.map(({ amount }) => amount)), currency),
    paymentCount: rows.reduce((count, { paymentCount }) => count + paymentCount, 0),
  };
}

function calculateSubtotals(rows: SubtotalRow[], currency: string): Subtotals {
  const byMethod = paymentMethodSchema.options.flatMap((method) => {
    const methodRows = rows.filter((row) => row.method === method);
    return methodRows.length > 0 ? [{ method, ...sumRows(methodRows, currency) }] : [];
  });
  return { ...sumRows(rows, currency), byMethod };
}

/** A period's revenue by method and by staff member, in the tills that the actor may see. */
export async function getPaymentTotals(
  context: RequestContext,
  filter: PaymentFilter,
): Promise<PaymentTotals> {
  const { currency } = context.unit;
  const { from, to } = resolvePaymentPeriod(context, filter);
  const rows = await sumTillEntries(context, { from, to });
  const nameByUserId = new Map(rows.map(({ userId, name }) => [userId, name]));
  const byStaffMember = [...nameByUserId].map(([userId, name]) => {
    const userRows = rows.filter((row) => row.userId === userId);
    return { userId, name, ...calculateSubtotals(userRows, currency) };
  });
  return {
    date: to,
    today: context.today,
    currency,
    closings: from === to ? await listClosings(context, to) : [],
    ...calculateSubtotals(rows, currency),
    byStaffMember,
  };
}

/** A period's receipts and corrections, newest first. */
export async function listTillEntries(
  context: RequestContext,
  query: PaymentQuery,
): Promise<Page<TillEntry>> {
  const rows = await findTillEntries(context, resolvePaymentPeriod(context, query), query);
  const entries = rows.map((row) => ({ ...row, currency: context.unit.currency }));
  return toPage(entries, query.limit, (entry) => [entry.date, entry.sequence]);
}
