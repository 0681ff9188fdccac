import type { RequestContext } from '../../../context.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { formatAmount, sumAmounts } from '../../../values/money.js';
import { recordActivity } from '../../activity/index.js';
import { paymentMethodSchema, type PaymentQuery } from '../payments/paymentSchemas.js';
import { findTillClosings, findTillEntries, insertTillClosing, sumTillEntries } from './tillQueries.js';
import type { PaymentTotals, TillClosing, TillEntry } from './tillSchemas.js';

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

/** A day's revenue by method and by staff member, in the tills that the actor may see. */
export async function getPaymentTotals(
  context: RequestContext,
  date = context.today,
): Promise<PaymentTotals> {
  const { currency } = context.unit;
  const [rows, closings] = await Promise.all([
    sumTillEntries(context, date),
    findTillClosings(context, date),
  ]);
  const getClosedAt = (userId: string | null): Date | null =>
    closings.find((closing) => closing.userId === userId)?.closedAt ?? null;
  const nameByUserId = new Map(rows.map(({ userId, name }) => [userId, name]));
  const byStaffMember = [...nameByUserId].map(([userId, name]) => {
    const userRows = rows.filter((row) => row.userId === userId);
    return { userId, name, closedAt: getClosedAt(userId), ...calculateSubtotals(userRows, currency) };
  });
  return {
    date,
    today: context.today,
    currency,
    closedAt: getClosedAt(context.actor.userId),
    ...calculateSubtotals(rows, currency),
    byStaffMember,
  };
}

/** A day's receipts and corrections, newest first. */
export async function listTillEntries(
  context: RequestContext,
  query: PaymentQuery,
): Promise<Page<TillEntry>> {
  const rows = await findTillEntries(context, query.date ?? context.today, query);
  const entries = rows.map((row) => ({ ...row, currency: context.unit.currency }));
  return toPage(entries, query.limit, (entry) => [entry.sequence]);
}

/** Closes the actor's own till of one day. Closing it again changes nothing. */
export async function closeTill(context: RequestContext, date = context.today): Promise<TillClosing> {
  if (date > context.today) throw new InvalidFieldError('date', 'future_date', `date ${date} is after today`);
  const { userId, displayName } = context.actor;
  const existingClosing = (await findTillClosings(context, date)).find((row) => row.userId === userId);
  if (existingClosing) return existingClosing;
  const parameters = { name: displayName, date };
  await recordActivity(context, { type: 'till_closed', parameters, entity: 'user', entityId: userId });
  return insertTillClosing(context, date);
}
