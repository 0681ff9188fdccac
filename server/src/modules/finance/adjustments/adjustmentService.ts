import Big from 'big.js';
import { runInTransaction, type UnitContext } from '../../../context.js';
import { runAndRollBack } from '../../../database/runAndRollBack.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { formatAmount, parsePositiveAmount } from '../../../values/money.js';
import { listAdjustmentActions } from '../invoices/invoiceActions.js';
import { getInvoice } from '../invoices/invoiceReadService.js';
import type { InvoiceDetail } from '../invoices/invoiceSchemas.js';
import { recordInvoiceActivity } from '../notifications.js';
import { getPayerSummary } from '../payers/payerService.js';
import { findDebts, type DebtRow } from '../payments/debtQueries.js';
import { findAdjustment, insertAdjustments } from './adjustmentQueries.js';
import type { AdjustmentInput, AdjustmentPreview, CreateAdjustmentInput } from './adjustmentSchemas.js';
import { reduceInstallments, restoreInstallments, toUndoAdjustment } from './reductionService.js';

async function getDebt(context: UnitContext, installmentId: string): Promise<DebtRow> {
  const [debt] = await findDebts(context, [installmentId], context.today);
  if (!debt) throw new NotFoundError('installment', installmentId);
  return debt;
}

function parseReduction(debt: DebtRow, amount: string, currency: string): Big {
  if (debt.cancelled) throw new ConflictError('invoice_cancelled', `invoice ${debt.invoiceId} is cancelled`);
  const reduction = parsePositiveAmount(amount, currency, 'amount');
  if (reduction.lte(debt.installmentAmount)) return reduction;
  const message = `amount ${amount} exceeds the installment's amount ${debt.installmentAmount}`;
  throw new ConflictError('adjustment_exceeds_installment', message, {
    amount: debt.installmentAmount,
    currency,
  });
}

/** Returns what had been paid above the new amount, which has become credit. */
async function applyAdjustment(context: UnitContext, debt: DebtRow, input: AdjustmentInput): Promise<Big> {
  const { currency } = context.unit;
  const { kind = 'discount', reason } = input;
  const amount = parseReduction(debt, input.amount, currency);
  const creditAmount = await reduceInstallments(context, [{ debt, amount }], { kind, reason });
  const activityType = kind === 'discount' ? 'installment_discounted' : 'installment_written_off';
  await recordInvoiceActivity(context, activityType, debt, { amount: formatAmount(amount, currency) }, [
    debt,
  ]);
  return creditAmount;
}

/** Puts a discount or a write-off back on its installment. */
export async function undoAdjustment(context: UnitContext, id: string): Promise<InvoiceDetail> {
  const adjustment = await findAdjustment(context, id);
  if (!adjustment) throw new NotFoundError('adjustment', id);
  const debt = await getDebt(context, adjustment.installmentId);
  const invoice = await getInvoice(context, debt.invoiceId);
  if (!listAdjustmentActions(context, adjustment, invoice).includes('undo')) {
    const message = `adjustment ${id} has kind ${adjustment.kind} and isUndone ${adjustment.isUndone}, on an invoice with status ${invoice.status}`;
    throw new ConflictError('adjustment_not_undoable', message);
  }
  await insertAdjustments(context, [toUndoAdjustment(adjustment)]);
  await restoreInstallments(context, [adjustment], [debt]);
  await recordInvoiceActivity(context, 'adjustment_undone', debt, { amount: adjustment.amount }, [debt]);
  return getInvoice(context, debt.invoiceId);
}

/** Lowers one installment and its invoice's total. The caller decides whether the actor may lower a debt. */
export async function adjustInstallment(
  context: UnitContext,
  installmentId: string,
  input: CreateAdjustmentInput,
): Promise<InvoiceDetail> {
  const debt = await getDebt(context, installmentId);
  await applyAdjustment(context, debt, input);
  return getInvoice(context, debt.invoiceId);
}

async function measureAdjustment(
  context: UnitContext,
  installmentId: string,
  input: AdjustmentInput,
): Promise<AdjustmentPreview> {
  const { currency } = context.unit;
  const creditAmount = await applyAdjustment(context, await getDebt(context, installmentId), input);
  const debt = await getDebt(context, installmentId);
  const invoice = await getInvoice(context, debt.invoiceId);
  return {
    currency,
    installmentAmount: debt.installmentAmount,
    installmentAmountDue: formatAmount(new Big(debt.unpaidAmount).plus(debt.lateFee), currency),
    invoiceTotal: invoice.total,
    invoiceAmountDue: invoice.amountDue,
    creditAmount: formatAmount(creditAmount, currency),
    balance: await getPayerSummary(context, debt.payerId),
  };
}

/** Makes the adjustment and rolls it back, so the preview includes what the freed credit would settle. */
export function previewAdjustment(
  context: UnitContext,
  installmentId: string,
  input: AdjustmentInput,
): Promise<AdjustmentPreview> {
  return runInTransaction(context, (transaction) =>
    runAndRollBack(transaction.database, () => measureAdjustment(transaction, installmentId, input)),
  );
}
