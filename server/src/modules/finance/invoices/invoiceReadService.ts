import Big from 'big.js';
import { createUnitDateExpression } from '../../../access/unitContext.js';
import type { RequestContext, UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { getUnitDate } from '../../../values/dates.js';
import { formatAmount, sumAmounts } from '../../../values/money.js';
import { findInvoiceAdjustments } from '../adjustments/adjustmentQueries.js';
import type { Adjustment } from '../adjustments/adjustmentSchemas.js';
import type { AsOfDate } from '../amountDueQueries.js';
import { isStaffActor } from '../financeAccess.js';
import { listInvoicePayments } from '../payments/paymentReadService.js';
import { listAdjustmentActions, listInstallmentActions, listInvoiceActions } from './invoiceActions.js';
import {
  countInvoices,
  findInstallments,
  findInvoice,
  findInvoiceItems,
  findInvoices,
  sumInvoices,
  type InstallmentRow,
  type InvoiceRow,
} from './invoiceQueries.js';
import type {
  Installment,
  Invoice,
  InvoiceDetail,
  InvoiceFilter,
  InvoiceQuery,
  InvoiceTotals,
} from './invoiceSchemas.js';

function getInstallmentStatus(row: InstallmentRow): Installment['status'] {
  if (new Big(row.paidAmount).gte(row.amount)) return 'paid';
  return row.daysOverdue > 0 ? 'overdue' : 'pending';
}

function toInstallment(context: UnitContext, row: InstallmentRow, invoice: InvoiceRow): Installment {
  const { currency, timeZone } = invoice;
  // Spreading the row and adding fields is seven times slower on Node.js 20, and a page has hundreds of rows.
  return {
    id: row.id,
    invoiceId: row.invoiceId,
    number: row.number,
    dueDate: row.dueDate,
    amount: row.amount,
    outstanding: row.outstanding,
    daysOverdue: row.daysOverdue,
    paidAt: row.paidAt,
    method: row.method,
    lastPaymentId: row.lastPaymentId,
    status: getInstallmentStatus(row),
    allowedActions: listInstallmentActions(context, row, invoice),
    paidAmount: formatAmount(row.paidAmount, currency),
    lateFee: formatAmount(row.lateFee, currency),
    amountDue: formatAmount(sumAmounts([row.unpaidAmount, row.lateFee]), currency),
    paidOn: row.paidAt && getUnitDate(row.paidAt, timeZone),
  };
}

/** Adds items, installments and totals to invoice rows, in two statements. */
async function loadInvoices(context: UnitContext, rows: InvoiceRow[], today: AsOfDate): Promise<Invoice[]> {
  const invoiceIds = rows.map((row) => row.id);
  const itemRows = await findInvoiceItems(context, invoiceIds);
  const installmentRows = await findInstallments(context, invoiceIds, today);
  return rows.map((row) => {
    const formatSum = (amounts: string[]): string => formatAmount(sumAmounts(amounts), row.currency);
    const installments = installmentRows.filter(({ invoiceId }) => invoiceId === row.id);
    const overdueInstallments = installments.filter(({ daysOverdue }) => daysOverdue > 0);
    const items = itemRows
      .filter(({ invoiceId }) => invoiceId === row.id)
      .map((item) => ({
        ...item,
        unitPrice: formatAmount(item.unitPrice, row.currency),
        amount: formatAmount(new Big(item.unitPrice).times(item.quantity), row.currency),
      }));
    const issuedTotal = sumAmounts(items.map(({ amount }) => amount)).minus(row.discount);
    return {
      ...row,
      items,
      adjustedAmount: formatAmount(issuedTotal.minus(row.total), row.currency),
      issuedOn: getUnitDate(row.createdAt, row.timeZone),
      discount: formatAmount(row.discount, row.currency),
      paidAmount: formatSum(installments.map(({ paidAmount }) => paidAmount)),
      overdueAmount: formatSum(overdueInstallments.map(({ unpaidAmount }) => unpaidAmount)),
      lateFee: formatSum(installments.map(({ lateFee }) => lateFee)),
      amountDue: formatSum(installments.flatMap(({ unpaidAmount, lateFee }) => [unpaidAmount, lateFee])),
      installments: installments.map((installment) => toInstallment(context, installment, row)),
      allowedActions: listInvoiceActions(context, row),
    };
  });
}

async function listInvoiceAdjustments(context: UnitContext, invoice: Invoice): Promise<Adjustment[]> {
  const adjustments = (await findInvoiceAdjustments(context, invoice.id)).map((adjustment) => ({
    ...adjustment,
    allowedActions: listAdjustmentActions(context, adjustment, invoice),
  }));
  if (isStaffActor(context)) return adjustments;
  return adjustments.map((adjustment) => ({ ...adjustment, reason: null, recordedByName: null }));
}

/** Throws 404 when the invoice is outside the actor's scope. */
export async function getInvoice(context: UnitContext, id: string): Promise<InvoiceDetail> {
  const row = await findInvoice(context, id);
  const [invoice] = row ? await loadInvoices(context, [row], context.today) : [];
  if (!invoice) throw new NotFoundError('invoice', id);
  return {
    ...invoice,
    payments: await listInvoicePayments(context, id),
    adjustments: await listInvoiceAdjustments(context, invoice),
  };
}

export async function listInvoices(context: RequestContext, query: InvoiceQuery): Promise<Page<Invoice>> {
  const today = await createUnitDateExpression(context, 'installments.unitId');
  const rows = await findInvoices(context, query, today);
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.createdAt, row.number, row.id]);
  return { items: await loadInvoices(context, items, today), nextCursor };
}

export async function getInvoiceTotals(
  context: RequestContext,
  filter: InvoiceFilter,
): Promise<InvoiceTotals> {
  const today = await createUnitDateExpression(context, 'installments.unitId');
  const [counts, totals] = await Promise.all([
    countInvoices(
      context,
      { ...filter, status: undefined, overdue: undefined, renegotiated: undefined },
      today,
    ),
    sumInvoices(context, filter, today),
  ]);
  return {
    counts,
    totals: totals.map(({ currency, paidAmount, unpaidAmount, overdueAmount }) => ({
      currency,
      paidAmount: formatAmount(paidAmount, currency),
      unpaidAmount: formatAmount(unpaidAmount, currency),
      overdueAmount: formatAmount(overdueAmount, currency),
    })),
  };
}
