import type { UnitContext } from '../../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../../errors/httpErrors.js';
import { formatAmount } from '../../../values/money.js';
import { getUnitSettings } from '../../units/index.js';
import { lockInstallmentPayer } from '../payers/payerQueries.js';
import { correctReceipt } from '../receipts/correctionService.js';
import { buildReceiptPlan, resolveReceivedOn, type ReceiptPlan } from '../receipts/receiptPlan.js';
import { writeReceipt } from '../receipts/receiptWriteService.js';
import { findDebts, findStudentDebts, type DebtRow } from './debtQueries.js';
import { findLatestNegative } from './paymentQueries.js';
import { getPayment, toPayment } from './paymentReadService.js';
import type { Payment, PaymentPreview, PreviewPaymentInput, RecordPaymentInput } from './paymentSchemas.js';

export function assertPayable({ installmentId, invoiceId, cancelled, outstanding }: DebtRow): void {
  if (cancelled) throw new ConflictError('invoice_cancelled', `invoice ${invoiceId} is cancelled`);
  if (!outstanding) throw new ConflictError('installment_paid', `installment ${installmentId} is paid`);
}

async function planPayment(
  context: UnitContext,
  installmentId: string,
  input: PreviewPaymentInput,
): Promise<{ oldestDebt: DebtRow; plan: ReceiptPlan }> {
  const receivedOn = resolveReceivedOn(context, input.receivedOn);
  const installmentIds = [...new Set([installmentId, ...(input.additionalInstallmentIds ?? [])])];
  const debts = await findDebts(context, installmentIds, receivedOn);
  const [oldestDebt] = debts;
  if (!oldestDebt || debts.length < installmentIds.length) {
    throw new NotFoundError('installment', installmentIds.join(' or '));
  }
  if (debts.some((debt) => debt.studentId !== oldestDebt.studentId || debt.payerId !== oldestDebt.payerId)) {
    const field = 'additionalInstallmentIds';
    throw new InvalidFieldError(
      field,
      'invalid',
      `${field} must have the student and payer of ${installmentId}`,
    );
  }
  debts.forEach(assertPayable);
  const terms = { receivedOn, amount: input.amount, selectedDebts: debts, otherDebts: [] };
  return { oldestDebt, plan: buildReceiptPlan(terms, context.unit.currency) };
}

/** What the installments owe on `receivedOn`, and what paying `amount` would waive and leave. */
export async function previewPayment(
  context: UnitContext,
  installmentId: string,
  input: PreviewPaymentInput = {},
): Promise<PaymentPreview> {
  const { currency } = context.unit;
  const { oldestDebt, plan } = await planPayment(context, installmentId, input);
  const { lateFeePct } = await getUnitSettings(context);
  const studentDebts = await findStudentDebts(context, oldestDebt.studentId, plan.receivedOn);
  return {
    studentName: oldestDebt.studentName,
    currency,
    today: context.today,
    lateFeePct: lateFeePct === null ? null : Number(lateFeePct),
    installments: studentDebts
      .filter(({ payerId }) => payerId === oldestDebt.payerId)
      .map((debt) => ({
        ...debt,
        id: debt.installmentId,
        number: debt.installmentNumber,
        isSelected: plan.selectedDebts.some((selected) => selected.installmentId === debt.installmentId),
      })),
    unpaidAmount: formatAmount(plan.amountDue.minus(plan.lateFee), currency),
    lateFee: formatAmount(plan.lateFee, currency),
    amountDue: formatAmount(plan.amountDue, currency),
    waivedLateFee: formatAmount(plan.waivedLateFee, currency),
    remainingAmount: formatAmount(plan.remainingAmount, currency),
  };
}

/**
 * Records a receipt from the installments' payer that allows no excess, and returns the oldest installment's
 * payment. It must run in a transaction.
 */
export async function recordPayment(
  context: UnitContext,
  installmentId: string,
  input: RecordPaymentInput,
): Promise<Payment> {
  // The amounts due are read after the lock, so a concurrent receipt is either seen or waits.
  const payer = await lockInstallmentPayer(context, installmentId);
  if (!payer) throw new NotFoundError('installment', installmentId);
  const { plan } = await planPayment(context, installmentId, input);
  if (plan.amount.gt(plan.amountDue)) {
    const { currency } = context.unit;
    const amountDue = formatAmount(plan.amountDue, currency);
    const message = `amount ${input.amount} exceeds amountDue ${amountDue}`;
    throw new ConflictError('payment_exceeds_amount_due', message, { amountDue, currency });
  }
  const [payment] = (await writeReceipt(context, { payer, plan, details: input })).payments;
  if (!payment) throw new Error(`no payment was allocated to installment ${installmentId}`);
  return payment;
}

/** Reverses the whole receipt of the payment, and returns this payment's negative. */
export async function reversePayment(context: UnitContext, id: string, reason: string): Promise<Payment> {
  const payment = await getPayment(context, id);
  if (payment.isReversed || payment.reversesPaymentId) {
    throw new ConflictError('payment_not_reversible', `payment ${id} is reversed or is a reversal`);
  }
  await correctReceipt(context, payment.receiptId, { kind: 'reversal', reason });
  return toPayment(context, await findLatestNegative(context, id));
}
