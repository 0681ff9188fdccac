import type Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { capAmount, formatAmount, sumAmounts } from '../../../values/money.js';
import { applyCredit } from '../payers/creditService.js';
import type { DebtRow } from '../payments/debtQueries.js';
import { deductPrincipal, isApplied, toNegativePayment } from '../payments/paymentDeduction.js';
import { findInstallmentPayments } from '../payments/paymentQueries.js';
import { insertPayments, updateInstallments } from '../payments/paymentWriteQueries.js';
import { insertAdjustments, type AdjustmentRow, type NewAdjustment } from './adjustmentQueries.js';

export interface Reduction {
  debt: Pick<DebtRow, 'installmentId' | 'invoiceId' | 'studentId' | 'unpaidAmount'>;
  amount: Big;
}

/** Lowers the installments. Returns what had been paid above their new amounts, which has become credit. */
export async function reduceInstallments(
  context: UnitContext,
  reductions: Reduction[],
  origin: Pick<NewAdjustment, 'kind' | 'reason' | 'changeId'>,
): Promise<Big> {
  const { currency } = context.unit;
  const installmentIds = reductions.map(({ debt }) => debt.installmentId);
  const appliedPayments = (await findInstallmentPayments(context, installmentIds)).filter(isApplied);
  const changes = reductions.map(({ debt: { installmentId, unpaidAmount }, amount }) => {
    const overpaidAmount = amount.minus(capAmount(amount, unpaidAmount));
    const latestPayments = appliedPayments.filter((payment) => payment.installmentId === installmentId);
    return {
      installmentId,
      reduction: formatAmount(amount, currency),
      paidAmountChange: formatAmount(overpaidAmount.neg(), currency),
      paidAt: context.now,
      method: latestPayments[0]?.method,
      deductions: deductPrincipal(overpaidAmount, latestPayments),
    };
  });
  const deductions = changes.flatMap((change) => change.deductions);

  await insertAdjustments(
    context,
    changes.map(({ installmentId, reduction }) => ({ ...origin, installmentId, amount: reduction })),
  );
  await insertPayments(
    context,
    deductions.map((deduction) => toNegativePayment(deduction, currency)),
  );
  await updateInstallments(context, changes);
  await applyCredit(
    context,
    deductions.map(({ payment }) => payment.receiptPayerId),
  );
  return sumAmounts(deductions.flatMap(({ principal, lateFee }) => [principal, lateFee]));
}

export function toUndoAdjustment({ id, installmentId, amount, changeId }: AdjustmentRow): NewAdjustment {
  return { kind: 'undo', reversesAdjustmentId: id, installmentId, changeId, amount: `-${amount}` };
}

/** Adds each adjustment's amount back to its installment, which is one of `debts`, and settles it from credit. */
export async function restoreInstallments(
  context: UnitContext,
  adjustments: AdjustmentRow[],
  debts: DebtRow[],
): Promise<void> {
  await updateInstallments(
    context,
    adjustments.map(({ installmentId, amount }) => ({
      installmentId,
      reduction: `-${amount}`,
      paidAmountChange: '0',
    })),
  );
  await applyCredit(
    context,
    debts.map(({ payerId }) => payerId),
  );
}
