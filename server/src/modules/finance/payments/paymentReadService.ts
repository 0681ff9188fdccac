import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { formatAmount } from '../../../values/money.js';
import { isStaffActor } from '../financeAccess.js';
import { resolvePaymentPeriod } from './paymentPeriod.js';
import { findInvoicePayments, findPayment, findPeriodPayments } from './paymentQueries.js';
import type { Payment, PaymentQuery } from './paymentSchemas.js';

export function toPayment(context: UnitContext, row: Omit<Payment, 'currency' | 'isReversed'>): Payment {
  const { currency } = context.unit;
  const payment = {
    ...row,
    currency,
    lateFeeAmount: formatAmount(row.lateFeeAmount, currency),
    isReversed: new Big(row.remainingAmount).eq(0),
  };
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
  const rows = await findPeriodPayments(context, resolvePaymentPeriod(context, query), query);
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.sequence]);
  return { items: items.map((row) => toPayment(context, row)), nextCursor };
}
