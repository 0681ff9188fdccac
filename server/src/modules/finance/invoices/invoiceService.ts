import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { getNextDueDate } from '../../../values/dates.js';
import type { Activity } from '../../activity/index.js';
import { priceUnpricedEnrolments } from '../../enrolments/index.js';
import { getPerson } from '../../people/index.js';
import { getUnitSettings } from '../../units/index.js';
import { assertCanLowerDebt } from '../financeAccess.js';
import { recordInvoiceActivity } from '../notifications.js';
import { applyCredit, returnPaymentsToCredit } from '../payers/creditService.js';
import { getEligiblePayer } from '../payers/payerService.js';
import { findDebts } from '../payments/debtQueries.js';
import { isApplied } from '../payments/paymentDeduction.js';
import { findInvoicePayments, type PaymentRow } from '../payments/paymentQueries.js';
import { buildInvoicePlan } from './invoicePlan.js';
import { getInvoice } from './invoiceReadService.js';
import type {
  CreateInvoiceInput,
  Invoice,
  InvoiceDetail,
  InvoicePlan,
  PreviewInvoiceInput,
} from './invoiceSchemas.js';
import {
  findStudentEnrolment,
  insertInvoices,
  markInvoiceCancelled,
  updateDueDate,
  type NewInvoice,
} from './invoiceWriteQueries.js';

export async function recordInvoiceChange(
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

export function assertNotCancelled({ id, status }: Invoice): void {
  if (status === 'cancelled') throw new ConflictError('invoice_cancelled', `invoice ${id} is cancelled`);
}

export async function previewInvoice(context: UnitContext, input: PreviewInvoiceInput): Promise<InvoicePlan> {
  const firstDueDate =
    input.firstDueDate ?? getNextDueDate(context.today, (await getUnitSettings(context)).defaultDueDay);
  return buildInvoicePlan({ ...input, firstDueDate }, context.unit.currency);
}

/** Inserts the invoices and settles them from their payers' credit. It records no activity. */
export async function issueInvoices(context: UnitContext, invoices: NewInvoice[]): Promise<void> {
  await applyCredit(context, await insertInvoices(context, invoices));
}

/** Issues one planned invoice, with its activity. */
export async function issueInvoice(
  context: UnitContext,
  input: Omit<NewInvoice, 'id'>,
): Promise<InvoiceDetail> {
  const id = randomUUID();
  await issueInvoices(context, [{ ...input, id }]);
  const invoice = await getInvoice(context, id);
  await recordInvoiceChange(context, 'invoice_created', invoice, { amount: invoice.total });
  return invoice;
}

/** The first tuition invoice of an enrolment that has no price becomes its agreed terms. */
function adoptInvoiceTerms(
  context: UnitContext,
  id: string,
  plan: InvoicePlan,
  discountPct?: number,
): Promise<void> {
  return priceUnpricedEnrolments(context, [
    {
      id,
      billingMode: 'course',
      price: plan.subtotal,
      discountPct: discountPct ?? null,
      discountAmount: plan.discount,
      installmentCount: plan.installments.length,
      firstDueDate: plan.installments[0]?.dueDate ?? context.today,
      nextBillingMonth: null,
    },
  ]);
}

/** Refuses a zero price or total with a field error, so a caller skips free items first. */
export async function createInvoice(context: UnitContext, input: CreateInvoiceInput): Promise<InvoiceDetail> {
  await getPerson(context, input.studentId, 'student');
  if (input.enrolmentId && !(await findStudentEnrolment(context, input.studentId, input.enrolmentId))) {
    throw new NotFoundError('enrolment', input.enrolmentId);
  }
  if (input.payerId) await getEligiblePayer(context, input.studentId, input.payerId);
  const plan = await previewInvoice(context, input);
  if (input.kind === 'tuition' && input.enrolmentId) {
    await adoptInvoiceTerms(context, input.enrolmentId, plan, input.discountPct);
  }
  return issueInvoice(context, { ...input, ...plan });
}

/**
 * The payments that a cancellation returns to credit, because the payer never chose to make them: all of them
 * when only credit paid the invoice, else the credit and excess on installments that are not past due.
 */
function filterReturnablePayments({ today }: UnitContext, payments: PaymentRow[]): PaymentRow[] {
  if (payments.every(({ source }) => source === 'credit')) return payments;
  return payments.filter(({ source, dueDate }) => source !== 'selected' && dueDate >= today);
}

/** Cancelling an invoice again changes nothing. */
export async function cancelInvoice(context: UnitContext, id: string): Promise<InvoiceDetail> {
  const previous = await getInvoice(context, id);
  if (previous.status === 'cancelled') return previous;
  await markInvoiceCancelled(context, id);
  const payments = (await findInvoicePayments(context, id)).filter(isApplied);
  await returnPaymentsToCredit(context, filterReturnablePayments(context, payments));
  const invoice = await getInvoice(context, id);
  await recordInvoiceChange(context, 'invoice_cancelled', invoice, { amount: invoice.total });
  return invoice;
}

/** Like `cancelInvoice`, but throws, and so rolls the transaction back, when the invoice would keep any money. */
export async function cancelUnpaidInvoice(context: UnitContext, id: string): Promise<void> {
  if ((await getInvoice(context, id)).status === 'cancelled') return;
  const { paidAmount } = await cancelInvoice(context, id);
  if (new Big(paidAmount).gt(0)) {
    throw new ConflictError('invoice_has_payments', `invoice ${id} has a paidAmount of ${paidAmount}`);
  }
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
  if (!debt.outstanding) throw new ConflictError('installment_paid', `installment ${installmentId} is paid`);
  if (dueDate > debt.dueDate && new Big(debt.lateFee).gt(0)) {
    assertCanLowerDebt(context, 'postponing an installment that has a late fee');
  }
  await updateDueDate(context, installmentId, dueDate);
  await recordInvoiceChange(context, 'due_date_changed', invoice, { date: dueDate });
  return getInvoice(context, invoice.id);
}
