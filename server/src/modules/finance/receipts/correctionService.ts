import Big from 'big.js';
import { runInTransaction, type UnitContext } from '../../../context.js';
import { runAndRollBack } from '../../../database/runAndRollBack.js';
import { getTranslator } from '../../../i18n/translator.js';
import { formatAmount, formatCurrency, sumAmounts } from '../../../values/money.js';
import { recordActivity } from '../../activity/index.js';
import { withdrawNotifications } from '../../notifications/index.js';
import { raiseTasks } from '../../tasks/index.js';
import { insertAdjustments } from '../adjustments/adjustmentQueries.js';
import { canCorrectAnyReceipt, getStaffUser } from '../financeAccess.js';
import { invoiceRenegotiatedDeductions } from '../invoices/renegotiationService.js';
import { getReceiptEventKey, publishInstallmentEvents } from '../notifications.js';
import { applyCredit } from '../payers/creditService.js';
import { getPayerSummary } from '../payers/payerService.js';
import { toNegativePayment } from '../payments/paymentDeduction.js';
import { insertPayments, updateInstallments } from '../payments/paymentWriteQueries.js';
import { findAdmins } from '../till/tillQueries.js';
import { planCorrection, type CorrectionPlan } from './correctionPlan.js';
import { insertCorrection, type ReceiptRow } from './receiptQueries.js';
import { getReceipt } from './receiptReadService.js';
import type { CorrectionInput, CorrectionPreview, Receipt } from './receiptSchemas.js';

const activityTypeByKind = {
  void: 'receipt_voided',
  refund: 'receipt_refunded',
  reversal: 'receipt_reversed',
} as const;

/** Returns the principal that is owed again. An invoice that was cancelled outright owes nothing. */
async function reopenDebts(context: UnitContext, { deductions }: CorrectionPlan): Promise<Big> {
  await updateInstallments(
    context,
    deductions.map(({ payment, principal }) => ({
      installmentId: payment.installmentId,
      paidAmountChange: formatAmount(principal.neg(), context.unit.currency),
    })),
  );
  const invoicedAmount = await invoiceRenegotiatedDeductions(context, deductions);
  await applyCredit(
    context,
    deductions.map(({ payment }) => payment.invoicePayerId),
  );
  const reopenedDeductions = deductions.filter(({ payment }) => !payment.cancelled);
  return sumAmounts([invoicedAmount, ...reopenedDeductions.map(({ principal }) => principal)]);
}

/** Lowers each installment's amount and paidAmount together, and returns the principal that is forgiven. */
async function forgiveCharges(
  context: UnitContext,
  plan: CorrectionPlan,
  correctionId: string,
): Promise<Big> {
  const reductions = plan.deductions
    .filter(({ principal }) => principal.gt(0))
    .map(({ payment, principal }) => ({
      installmentId: payment.installmentId,
      amount: formatAmount(principal, context.unit.currency),
    }));
  await insertAdjustments(
    context,
    reductions.map((reduction) => ({ ...reduction, kind: 'refund', correctionId })),
  );
  await updateInstallments(
    context,
    reductions.map(({ installmentId, amount }) => ({
      installmentId,
      paidAmountChange: `-${amount}`,
      reduction: amount,
    })),
  );
  return sumAmounts(reductions.map(({ amount }) => amount));
}

async function notifyAdminsOfVoid(context: UnitContext, receipt: ReceiptRow, reason?: string): Promise<void> {
  const { currency, language } = context.unit;
  const title = getTranslator(language, 'finance')('voidTask', {
    staffName: receipt.recordedByName,
    number: receipt.number,
    amount: formatCurrency(receipt.amount, currency, language),
  });
  const admins = await findAdmins(context);
  await raiseTasks(
    context,
    admins.map(({ id }) => ({ title, note: reason, assigneeId: id })),
  );
}

async function applyCorrection(
  context: UnitContext,
  receiptId: string,
  input: CorrectionInput,
): Promise<CorrectionPreview> {
  const { currency } = context.unit;
  const plan = await planCorrection(context, receiptId, input);
  const { receipt, deductions, reopensDebt, effectiveOn } = plan;
  const amount = formatAmount(plan.amount, currency);
  const { id: correctionId } = await insertCorrection(context, {
    receiptId,
    kind: input.kind,
    reopensDebt,
    amount,
    method: input.method ?? receipt.method,
    reason: input.reason,
    effectiveOn,
    recordedByUserId: getStaffUser(context)?.userId,
  });
  await insertPayments(
    context,
    deductions.map((deduction) => ({
      ...toNegativePayment(deduction, currency),
      correctionId,
      receivedOn: effectiveOn,
    })),
  );
  const reopenedAmount = reopensDebt ? await reopenDebts(context, plan) : new Big(0);
  const forgivenAmount = reopensDebt ? new Big(0) : await forgiveCharges(context, plan, correctionId);

  await recordActivity(context, {
    type: activityTypeByKind[input.kind],
    parameters: { number: receipt.number, amount, currency },
    entity: 'receipt',
    entityId: receiptId,
  });
  await publishInstallmentEvents(
    context,
    deductions.map(({ payment }) => payment),
  );
  if (!canCorrectAnyReceipt(context)) await notifyAdminsOfVoid(context, receipt, input.reason);
  return {
    currency,
    amount,
    effectiveOn,
    reopensDebt,
    creditAmount: formatAmount(plan.creditAmount, currency),
    payments: deductions.map(({ payment, principal, lateFee }) => ({
      ...payment,
      amount: formatAmount(principal.plus(lateFee), currency),
    })),
    reopenedAmount: formatAmount(reopenedAmount, currency),
    forgivenAmount: formatAmount(forgivenAmount, currency),
    balance: await getPayerSummary(context, receipt.payerId),
  };
}

/** Makes the correction and rolls it back, so the preview includes what other credit would then settle. */
export function previewCorrection(
  context: UnitContext,
  receiptId: string,
  input: CorrectionInput,
): Promise<CorrectionPreview> {
  return runInTransaction(context, (transaction) =>
    runAndRollBack(transaction.database, () => applyCorrection(transaction, receiptId, input)),
  );
}

/** Voids, refunds or reverses a receipt. It must run in a transaction that holds the unit's exclusive lock. */
export async function correctReceipt(
  context: UnitContext,
  receiptId: string,
  input: CorrectionInput & { reason: string },
): Promise<Receipt> {
  await applyCorrection(context, receiptId, input);
  if (input.kind === 'void') await withdrawNotifications(context, [getReceiptEventKey(receiptId)]);
  return getReceipt(context, receiptId);
}
