import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { getInvoice } from '../invoices/invoiceReadService.js';
import { cancelInvoice, createInvoice } from '../invoices/invoiceService.js';
import { returnPaymentsToCredit } from '../payers/creditService.js';
import { isApplied } from '../payments/paymentDeduction.js';
import { findInvoicePayments } from '../payments/paymentQueries.js';
import {
  findChangeInvoice,
  findEnrolmentFeeInstallments,
  findTuitionInstallments,
  updateInvoiceChangeId,
} from './tuitionChangeQueries.js';
import { reduceTuition, type TuitionChange } from './tuitionChangeService.js';

/** Issues a tuition invoice of one installment, due on the unit's next due day. */
export async function raiseTuition(
  context: UnitContext,
  {
    enrolmentId,
    changeId,
    amount,
    studentId,
    description,
  }: TuitionChange & { studentId: string; description: string },
): Promise<void> {
  const items = [{ description, quantity: 1, unitPrice: amount.toFixed() }];
  const invoice = await createInvoice(context, { studentId, enrolmentId, kind: 'tuition', items });
  await updateInvoiceChangeId(context, invoice.id, changeId);
}

/** Cancels the invoices first, so that the money freed from one does not settle another. */
async function cancelAndCredit(context: UnitContext, invoiceIds: Set<string>): Promise<void> {
  for (const id of invoiceIds) await cancelInvoice(context, id);
  for (const id of invoiceIds) {
    await returnPaymentsToCredit(context, (await findInvoicePayments(context, id)).filter(isApplied));
  }
}

/** Takes back the invoice that `raiseTuition` issued for the change, if there is one. */
export async function undoTuitionRaise(
  context: UnitContext,
  change: Omit<TuitionChange, 'amount'>,
): Promise<void> {
  const row = await findChangeInvoice(context, change.changeId);
  if (!row) return;
  const { id, total, renegotiatedToInvoiceId } = await getInvoice(context, row.id);
  await updateInvoiceChangeId(context, id, null);
  if (renegotiatedToInvoiceId)
    await reduceTuition(context, { ...change, changeId: id, amount: new Big(total) });
  else await cancelAndCredit(context, new Set([id]));
}

/** Cancels the enrolment's tuition and fee. Everything that was paid of them becomes credit. */
export async function cancelEnrolmentInvoices(context: UnitContext, enrolmentId: string): Promise<void> {
  const installments = [
    ...(await findTuitionInstallments(context, enrolmentId)),
    ...(await findEnrolmentFeeInstallments(context, enrolmentId)),
  ];
  await cancelAndCredit(context, new Set(installments.map(({ invoiceId }) => invoiceId)));
}
