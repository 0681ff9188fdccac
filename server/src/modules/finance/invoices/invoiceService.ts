import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { getTranslator } from '../../../i18n/translator.js';
import { assertExpectedAmount } from '../../../values/money.js';
import type { Activity } from '../../activity/index.js';
import { getPerson } from '../../people/index.js';
import { getUnitSettings } from '../../units/index.js';
import { recordInvoiceActivity } from '../notifications.js';
import { findDebts } from '../payments/paymentQueries.js';
import type { Payment } from '../payments/paymentSchemas.js';
import { buildInvoicePlan, getNextDueDate } from './invoicePlan.js';
import { getInvoice } from './invoiceReadService.js';
import type {
  CreateInvoiceInput,
  Invoice,
  InvoiceDetail,
  InvoiceItemInput,
  InvoicePlan,
  PreviewInvoiceInput,
  RenegotiateInvoiceInput,
  RenegotiationInput,
} from './invoiceSchemas.js';
import {
  findStudentEnrolment,
  insertInvoices,
  markInvoiceCancelled,
  updateDueDate,
} from './invoiceWriteQueries.js';

async function recordInvoiceChange(
  context: UnitContext,
  type: Activity['type'],
  { id: invoiceId, number: invoiceNumber, studentId, studentName, installments }: Invoice,
  parameters: Activity['parameters'],
): Promise<void> {
  await recordInvoiceActivity(
    context,
    type,
    { invoiceId, invoiceNumber, studentId, studentName },
    parameters,
    installments.map(({ id }) => ({ installmentId: id, invoiceId, studentId })),
  );
}

function assertNotCancelled({ id, status }: Invoice): void {
  if (status === 'cancelled') throw new ConflictError('invoice_cancelled', `invoice ${id} is cancelled`);
}

export async function previewInvoice(context: UnitContext, input: PreviewInvoiceInput): Promise<InvoicePlan> {
  const firstDueDate =
    input.firstDueDate ?? getNextDueDate(context.today, (await getUnitSettings(context)).defaultDueDay);
  return buildInvoicePlan({ ...input, firstDueDate }, context.unit.currency);
}

/** Refuses a zero price or total with a field error, so a caller skips free items first. */
export async function createInvoice(context: UnitContext, input: CreateInvoiceInput): Promise<InvoiceDetail> {
  await getPerson(context, input.studentId, 'student');
  if (input.enrolmentId && !(await findStudentEnrolment(context, input.studentId, input.enrolmentId))) {
    throw new NotFoundError('enrolment', input.enrolmentId);
  }
  const id = randomUUID();
  await insertInvoices(context, [{ ...input, ...(await previewInvoice(context, input)), id }]);
  const invoice = await getInvoice(context, id);
  await recordInvoiceChange(context, 'invoice_created', invoice, { amount: invoice.total });
  return invoice;
}

/** The invoice's payments stay revenue. Cancelling it again changes nothing. */
export async function cancelInvoice(context: UnitContext, id: string): Promise<InvoiceDetail> {
  const previous = await getInvoice(context, id);
  if (previous.status === 'cancelled') return previous;
  await markInvoiceCancelled(context, id);
  const invoice = await getInvoice(context, id);
  await recordInvoiceChange(context, 'invoice_cancelled', invoice, { amount: invoice.total });
  return invoice;
}

/** Like `cancelInvoice`, but refuses an invoice that has received any money. */
export async function cancelUnpaidInvoice(context: UnitContext, id: string): Promise<InvoiceDetail> {
  const { status } = await getInvoice(context, id);
  if (status === 'partial' || status === 'paid') {
    throw new ConflictError('invoice_has_payments', `invoice ${id} is ${status}`);
  }
  return cancelInvoice(context, id);
}

export async function changeDueDate(
  context: UnitContext,
  installmentId: string,
  dueDate: string,
): Promise<InvoiceDetail> {
  const [debt] = await findDebts(context, [installmentId], context.today);
  if (!debt) throw new NotFoundError('installment', installmentId);
  const invoice = await getInvoice(context, debt.invoiceId);
  assertNotCancelled(invoice);
  if (!invoice.installments.some(({ id, outstanding }) => id === installmentId && outstanding)) {
    throw new ConflictError('installment_paid', `installment ${installmentId} is paid`);
  }
  await updateDueDate(context, installmentId, dueDate);
  await recordInvoiceChange(context, 'due_date_changed', invoice, { date: dueDate });
  return getInvoice(context, invoice.id);
}

function createBalanceItem(
  context: UnitContext,
  invoice: Invoice,
  { waiveLateFees }: RenegotiationInput,
): InvoiceItemInput {
  assertNotCancelled(invoice);
  if (invoice.status === 'paid') throw new ConflictError('invoice_paid', `invoice ${invoice.id} is paid`);
  const balance = new Big(invoice.amountDue).minus(waiveLateFees ? invoice.lateFee : 0);
  const t = getTranslator(context.unit.language, 'finance');
  const description = t('invoiceItems.renegotiation', { invoiceNumber: invoice.number });
  return { description, quantity: 1, unitPrice: balance.toFixed() };
}

export async function previewRenegotiation(
  context: UnitContext,
  id: string,
  input: RenegotiationInput,
): Promise<InvoicePlan> {
  const item = createBalanceItem(context, await getInvoice(context, id), input);
  return previewInvoice(context, { ...input, items: [item] });
}

/** Cancels the invoice and returns a linked one for what is still owed. */
export async function renegotiateInvoice(
  context: UnitContext,
  id: string,
  { expectedAmount, ...input }: RenegotiateInvoiceInput,
): Promise<InvoiceDetail> {
  const invoice = await getInvoice(context, id);
  const { studentId, kind, enrolmentId } = invoice;
  const items = [createBalanceItem(context, invoice, input)];
  await markInvoiceCancelled(context, id);
  await recordInvoiceChange(context, 'invoice_renegotiated', invoice, { amount: invoice.amountDue });
  if (input.waiveLateFees && new Big(invoice.lateFee).gt(0)) {
    await recordInvoiceChange(context, 'late_fee_waived', invoice, { amount: invoice.lateFee });
  }
  const newInvoice = await createInvoice(context, {
    ...input,
    studentId,
    kind,
    enrolmentId,
    items,
    renegotiatedFromInvoiceId: id,
  });
  assertExpectedAmount(newInvoice.total, expectedAmount, newInvoice.currency);
  return newInvoice;
}

/**
 * A renegotiated invoice cannot reopen, and its replacement omits what had been paid, so a reversed payment
 * is owed on an invoice of its own. Does nothing when the payment's invoice was not renegotiated.
 */
export async function invoiceReversedPayment(context: UnitContext, payment: Payment): Promise<void> {
  const invoice = await getInvoice(context, payment.invoiceId);
  if (!invoice.renegotiatedToInvoiceId) return;
  const { studentId, kind, enrolmentId, number, installments } = invoice;
  const dueDate = installments.find(({ id }) => id === payment.installmentId)?.dueDate;
  const t = getTranslator(context.unit.language, 'finance');
  const description = t('invoiceItems.reversal', { invoiceNumber: number });
  await createInvoice(context, {
    studentId,
    kind,
    enrolmentId,
    items: [{ description, quantity: 1, unitPrice: payment.amount }],
    // A past due date would add a late fee that the replacement may already include.
    firstDueDate: dueDate && dueDate > context.today ? dueDate : context.today,
  });
}
