import { hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { formatAmount, sumAmounts } from '../../../values/money.js';
import {
  findInvoicePayments,
  findPayment,
  findPaymentsByDate,
  sumPaymentsByDate,
  type PaymentRow,
} from './paymentQueries.js';
import {
  paymentMethodSchema,
  type Payment,
  type PaymentQuery,
  type PaymentTotals,
} from './paymentSchemas.js';

type SubtotalRow = PaymentTotals['byMethod'][number];
type Subtotals = Pick<PaymentTotals, 'amount' | 'paymentCount' | 'byMethod'>;

export function isStaffActor({ actor }: UnitContext): boolean {
  return hasPermission(actor, 'payments.take');
}

export function toPayment(context: UnitContext, row: PaymentRow): Payment {
  const { currency } = context.unit;
  const payment = { ...row, currency, lateFeeAmount: formatAmount(row.lateFeeAmount, currency) };
  if (isStaffActor(context)) return payment;
  return { ...payment, externalRef: null, recordedByName: null, reversalReason: null };
}

export async function getPayment(context: UnitContext, id: string): Promise<Payment> {
  const row = await findPayment(context, id);
  if (!row) throw new NotFoundError('payment', id);
  return toPayment(context, row);
}

export async function listInvoicePayments(context: UnitContext, invoiceId: string): Promise<Payment[]> {
  return (await findInvoicePayments(context, invoiceId)).map((row) => toPayment(context, row));
}

export async function listPayments(context: UnitContext, query: PaymentQuery): Promise<Page<Payment>> {
  const rows = await findPaymentsByDate(context, query.date ?? context.today, query);
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.sequence]);
  return { items: items.map((row) => toPayment(context, row)), nextCursor };
}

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

/** A day's payments by method and by staff member, for closing the till. */
export async function getPaymentTotals(context: UnitContext, date = context.today): Promise<PaymentTotals> {
  const { currency } = context.unit;
  const rows = await sumPaymentsByDate(context, date);
  const nameByUserId = new Map(rows.map(({ userId, name }) => [userId, name]));
  const byStaffMember = [...nameByUserId].map(([userId, name]) => {
    const userRows = rows.filter((row) => row.userId === userId);
    return { userId, name, ...calculateSubtotals(userRows, currency) };
  });
  return { date, today: context.today, currency, ...calculateSubtotals(rows, currency), byStaffMember };
}
