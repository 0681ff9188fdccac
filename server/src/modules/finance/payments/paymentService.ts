import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../../errors/httpErrors.js';
import { toInstant } from '../../../values/dates.js';
import { formatAmount, parsePositiveAmount, sumAmounts } from '../../../values/money.js';
import { getUnitSettings, reserveNumbers } from '../../units/index.js';
import { invoiceReversedPayment } from '../invoices/invoiceService.js';
import { lockInstallmentInvoices, updateInvoiceStatuses } from '../invoices/invoiceWriteQueries.js';
import { recordInvoiceActivity } from '../notifications.js';
import { allocatePayment, type Allocation } from './paymentAllocation.js';
import { findDebts, findStudentDebts, insertPayments, type DebtRow } from './paymentQueries.js';
import { getPayment, isStaffActor, toPayment } from './paymentReadService.js';
import type { Payment, PaymentPreview, PreviewPaymentInput, RecordPaymentInput } from './paymentSchemas.js';

interface PaymentPlan {
  receivedOn: string;
  /** The selected installments, oldest first. */
  debts: DebtRow[];
  oldestDebt: DebtRow;
  amount: Big;
  amountDue: Big;
  allocations: Allocation<DebtRow>[];
  waivedLateFee: Big;
}

function assertPayable({ installmentId, invoiceId, cancelled, outstanding }: DebtRow): void {
  if (cancelled) throw new ConflictError('invoice_cancelled', `invoice ${invoiceId} is cancelled`);
  if (!outstanding) throw new ConflictError('installment_paid', `installment ${installmentId} is paid`);
}

async function planPayment(
  context: UnitContext,
  installmentId: string,
  input: PreviewPaymentInput,
): Promise<PaymentPlan> {
  const receivedOn = input.receivedOn ?? context.today;
  if (receivedOn > context.today) {
    throw new InvalidFieldError('receivedOn', 'future_date', `receivedOn ${receivedOn} is after today`);
  }
  const installmentIds = [...new Set([installmentId, ...(input.additionalInstallmentIds ?? [])])];
  const debts = await findDebts(context, installmentIds, receivedOn);
  const [oldestDebt] = debts;
  if (!oldestDebt || debts.length < installmentIds.length) {
    throw new NotFoundError('installment', installmentIds.join(' or '));
  }
  if (debts.some(({ studentId }) => studentId !== oldestDebt.studentId)) {
    const field = 'additionalInstallmentIds';
    throw new InvalidFieldError(field, 'invalid', `${field} must belong to the student of ${installmentId}`);
  }
  debts.forEach(assertPayable);

  const amountDue = sumAmounts(debts.flatMap(({ unpaidAmount, lateFee }) => [unpaidAmount, lateFee]));
  const amount = input.amount
    ? parsePositiveAmount(input.amount, context.unit.currency, 'amount')
    : amountDue;
  const allocations = allocatePayment(amount, debts);
  const waivedLateFee = sumAmounts(allocations.map((allocation) => allocation.waivedLateFee));
  return { receivedOn, debts, oldestDebt, amount, amountDue, allocations, waivedLateFee };
}

/** What the installments owe on `receivedOn`, and what paying `amount` would waive and leave. */
export async function previewPayment(
  context: UnitContext,
  installmentId: string,
  input: PreviewPaymentInput = {},
): Promise<PaymentPreview> {
  const { currency } = context.unit;
  const plan = await planPayment(context, installmentId, input);
  const { lateFeePct } = await getUnitSettings(context);
  const studentDebts = await findStudentDebts(context, plan.oldestDebt.studentId, plan.receivedOn);
  const lateFee = sumAmounts(plan.debts.map((debt) => debt.lateFee));
  const remainingAmount = plan.amountDue.minus(plan.amount).minus(plan.waivedLateFee);
  return {
    studentName: plan.oldestDebt.studentName,
    currency,
    today: context.today,
    lateFeePct: lateFeePct === null ? null : Number(lateFeePct),
    installments: studentDebts.map((debt) => ({
      ...debt,
      id: debt.installmentId,
      number: debt.installmentNumber,
      isSelected: plan.debts.some((selectedDebt) => selectedDebt.installmentId === debt.installmentId),
    })),
    unpaidAmount: formatAmount(plan.amountDue.minus(lateFee), currency),
    lateFee: formatAmount(lateFee, currency),
    amountDue: formatAmount(plan.amountDue, currency),
    waivedLateFee: formatAmount(plan.waivedLateFee, currency),
    remainingAmount: formatAmount(remainingAmount.gt(0) ? remainingAmount : '0', currency),
  };
}

async function recordPaymentActivity(context: UnitContext, plan: PaymentPlan, method: string): Promise<void> {
  const { currency } = context.unit;
  const amount = formatAmount(plan.amount, currency);
  if (plan.waivedLateFee.gt(0)) {
    const parameters = { amount: formatAmount(plan.waivedLateFee, currency) };
    await recordInvoiceActivity(context, 'late_fee_waived', plan.oldestDebt, parameters);
  }
  const installments = plan.allocations.map(({ installment }) => installment);
  await recordInvoiceActivity(context, 'payment_recorded', plan.oldestDebt, { amount, method }, installments);
}

/**
 * Records one payment per installment that `amount` reaches, under one receipt number, and returns the
 * oldest installment's. It must run in a transaction. The actor may be staff, a portal user or null.
 */
export async function recordPayment(
  context: UnitContext,
  installmentId: string,
  input: RecordPaymentInput,
): Promise<Payment> {
  const { currency, timeZone } = context.unit;
  const installmentIds = [installmentId, ...(input.additionalInstallmentIds ?? [])];
  // The amounts due are read after the lock, so a concurrent payment is either seen or waits.
  const invoiceIds = (await lockInstallmentInvoices(context, installmentIds)).map(({ id }) => id);
  const plan = await planPayment(context, installmentId, input);
  if (plan.amount.gt(plan.amountDue)) {
    const amountDue = formatAmount(plan.amountDue, currency);
    const message = `amount ${input.amount} exceeds amountDue ${amountDue}`;
    throw new ConflictError('payment_exceeds_amount_due', message, { amountDue, currency });
  }

  const { receivedOn, oldestDebt } = plan;
  const staffMember = isStaffActor(context) ? context.actor : null;
  await recordPaymentActivity(context, plan, input.method);
  // The unit's counter stays locked until the commit, so it is taken as late as possible.
  const receiptNumber = await reserveNumbers(context, 'receipt');
  const payments = await insertPayments(
    context,
    plan.allocations.map(({ installment, principal, lateFee }) => ({
      installmentId: installment.installmentId,
      amount: formatAmount(principal.plus(lateFee), currency),
      lateFeeAmount: formatAmount(lateFee, currency),
      method: input.method,
      externalRef: input.externalRef,
      recordedByUserId: staffMember?.userId,
      receivedOn,
      receiptNumber,
    })),
    receivedOn === context.today ? context.now : toInstant(receivedOn, '12:00', timeZone),
  );
  await updateInvoiceStatuses(context, invoiceIds);

  const payment = payments.find((row) => row.installmentId === oldestDebt.installmentId);
  if (!payment) throw new Error(`no payment was allocated to installment ${oldestDebt.installmentId}`);
  const recordedByName = staffMember?.displayName ?? null;
  return toPayment(context, { ...oldestDebt, ...payment, recordedByName, isReversed: false });
}

/** Records the payment's negative, dated today, and returns it. */
export async function reversePayment(context: UnitContext, id: string, reason: string): Promise<Payment> {
  const { currency } = context.unit;
  const payment = await getPayment(context, id);
  if (payment.isReversed || payment.reversesPaymentId) {
    throw new ConflictError('payment_not_reversible', `payment ${id} is reversed or is a reversal`);
  }
  const reversal = {
    id: randomUUID(),
    installmentId: payment.installmentId,
    amount: formatAmount(new Big(payment.amount).neg(), currency),
    lateFeeAmount: formatAmount(new Big(payment.lateFeeAmount).neg(), currency),
    method: payment.method,
    receivedOn: context.today,
    recordedByUserId: context.actor.userId,
    reversesPaymentId: id,
    reversalReason: reason,
  };
  await insertPayments(context, [reversal], null);
  await updateInvoiceStatuses(context, [payment.invoiceId]);
  await recordInvoiceActivity(context, 'payment_reversed', payment, { amount: payment.amount }, [payment]);
  await invoiceReversedPayment(context, payment);
  return getPayment(context, reversal.id);
}
