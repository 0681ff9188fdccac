import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import { getTranslator } from '../../../i18n/translator.js';
import { addCalendarDays, getNextDueDate } from '../../../values/dates.js';
import { assertExpectedAmount, sumAmounts } from '../../../values/money.js';
import { getUnitSettings } from '../../units/index.js';
import { assertCanLowerDebt } from '../financeAccess.js';
import type { Deduction } from '../payments/paymentDeduction.js';
import { buildInvoicePlan } from './invoicePlan.js';
import { getInvoice } from './invoiceReadService.js';
import type {
  Invoice,
  InvoiceDetail,
  InvoiceItemInput,
  InvoicePlan,
  RenegotiateInvoiceInput,
  RenegotiationInput,
} from './invoiceSchemas.js';
import { assertNotCancelled, issueInvoice, recordInvoiceChange } from './invoiceService.js';
import { markInvoiceCancelled } from './invoiceWriteQueries.js';

/** The first unpaid due date when it is after today, else the unit's first default due day after today. */
async function getDefaultFirstDueDate(context: UnitContext, { installments }: Invoice): Promise<string> {
  const [earliestDueDate] = installments
    .filter(({ outstanding }) => outstanding)
    .map(({ dueDate }) => dueDate)
    .sort();
  if (earliestDueDate && earliestDueDate > context.today) return earliestDueDate;
  return getNextDueDate(addCalendarDays(context.today, 1), (await getUnitSettings(context)).defaultDueDay);
}

async function planRenegotiation(
  context: UnitContext,
  invoice: Invoice,
  input: RenegotiationInput,
): Promise<InvoicePlan & { items: InvoiceItemInput[] }> {
  assertNotCancelled(invoice);
  if (invoice.status === 'paid') throw new ConflictError('invoice_paid', `invoice ${invoice.id} is paid`);
  const balance = new Big(invoice.amountDue).minus(input.waiveLateFees ? invoice.lateFee : 0);
  const t = getTranslator(context.unit.language, 'finance');
  const description = t('invoiceItems.renegotiation', { invoiceNumber: invoice.number });
  const items = [{ description, quantity: 1, unitPrice: balance.toFixed() }];
  const firstDueDate = input.firstDueDate ?? (await getDefaultFirstDueDate(context, invoice));
  const plan = buildInvoicePlan({ ...input, items, firstDueDate }, context.unit.currency);
  if (new Big(plan.total).lt(invoice.amountDue)) {
    assertCanLowerDebt(context, `renegotiating ${invoice.amountDue} to ${plan.total}`);
  }
  return { ...plan, items };
}

export async function previewRenegotiation(
  context: UnitContext,
  id: string,
  input: RenegotiationInput,
): Promise<InvoicePlan> {
  return planRenegotiation(context, await getInvoice(context, id), input);
}

/** Cancels the invoice and returns a linked one for what is still owed. */
export async function renegotiateInvoice(
  context: UnitContext,
  id: string,
  input: RenegotiateInvoiceInput,
): Promise<InvoiceDetail> {
  const invoice = await getInvoice(context, id);
  const { studentId, payerId, kind, enrolmentId, billedMonth } = invoice;
  const plan = await planRenegotiation(context, invoice, input);
  assertExpectedAmount(plan.total, input.expectedAmount, plan.currency);
  await markInvoiceCancelled(context, id);
  await recordInvoiceChange(context, 'invoice_renegotiated', invoice, { amount: invoice.amountDue });
  if (input.waiveLateFees && new Big(invoice.lateFee).gt(0)) {
    await recordInvoiceChange(context, 'late_fee_waived', invoice, { amount: invoice.lateFee });
  }
  return issueInvoice(context, {
    ...plan,
    studentId,
    payerId,
    kind,
    enrolmentId,
    billedMonth,
    renegotiatedFromInvoiceId: id,
  });
}

async function invoiceDeductions(
  context: UnitContext,
  invoice: Invoice,
  deductions: Deduction[],
): Promise<Big> {
  const { studentId, payerId, kind, enrolmentId } = invoice;
  const amount = sumAmounts(deductions.flatMap(({ principal, lateFee }) => [principal, lateFee]));
  const t = getTranslator(context.unit.language, 'finance');
  const description = t('invoiceItems.reversal', { invoiceNumber: invoice.number });
  const items = [{ description, quantity: 1, unitPrice: amount.toFixed() }];
  const [dueDate] = deductions.map(({ payment }) => payment.dueDate).sort();
  // A past due date would add a late fee that the replacement may already include.
  const firstDueDate = dueDate && dueDate > context.today ? dueDate : context.today;
  const plan = buildInvoicePlan({ items, firstDueDate }, context.unit.currency);
  await issueInvoice(context, { ...plan, items, studentId, payerId, kind, enrolmentId });
  return amount;
}

/**
 * A renegotiated invoice cannot reopen, and its replacement omits what had been paid, so money that is taken
 * back from it is owed on a new invoice. Ignores the deductions of other invoices. Returns the amount invoiced.
 */
export async function invoiceRenegotiatedDeductions(
  context: UnitContext,
  deductions: Deduction[],
): Promise<Big> {
  const cancelledDeductions = deductions.filter(({ payment }) => payment.cancelled);
  const amounts: Big[] = [];
  for (const invoiceId of new Set(cancelledDeductions.map(({ payment }) => payment.invoiceId))) {
    const invoice = await getInvoice(context, invoiceId);
    const ownDeductions = cancelledDeductions.filter(({ payment }) => payment.invoiceId === invoiceId);
    if (invoice.renegotiatedToInvoiceId)
      amounts.push(await invoiceDeductions(context, invoice, ownDeductions));
  }
  return sumAmounts(amounts);
}
