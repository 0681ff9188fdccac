import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { capAmount, formatAmount, sumAmounts } from '../../../values/money.js';
import { publishInstallmentEvents } from '../notifications.js';
import { findAllPayerDebts, type DebtRow } from '../payments/debtQueries.js';
import { deductAmount, toNegativePayment } from '../payments/paymentDeduction.js';
import type { PaymentRow } from '../payments/paymentQueries.js';
import { insertPayments, updateInstallments } from '../payments/paymentWriteQueries.js';
import { findCreditReceipts, type CreditReceiptRow } from './balanceQueries.js';

interface CreditAllocation {
  receipt: CreditReceiptRow;
  debt: DebtRow;
  amount: Big;
}

/** Spends each payer's oldest credit on their oldest debt. */
function allocateCredit(receipts: CreditReceiptRow[], debts: DebtRow[]): CreditAllocation[] {
  const allocations: CreditAllocation[] = [];
  const balances = debts.map((debt) => ({ debt, unpaidAmount: new Big(debt.unpaidAmount) }));
  for (const receipt of receipts) {
    let creditAmount = new Big(receipt.creditAmount);
    for (const balance of balances.filter(({ debt }) => debt.payerId === receipt.payerId)) {
      const amount = capAmount(creditAmount, balance.unpaidAmount);
      if (amount.gt(0)) allocations.push({ receipt, debt: balance.debt, amount });
      balance.unpaidAmount = balance.unpaidAmount.minus(amount);
      creditAmount = creditAmount.minus(amount);
    }
  }
  return allocations;
}

/**
 * Settles the payers' unpaid installments from their credit, so that no payer has both. Call it after any
 * change that adds a debt or frees money. Credit pays no late fee, because the unit already held the money.
 */
export async function applyCredit(context: UnitContext, payerIds: string[]): Promise<void> {
  const receipts = await findCreditReceipts(context, payerIds);
  if (receipts.length === 0) return;
  const creditorIds = [...new Set(receipts.map(({ payerId }) => payerId))];
  const allocations = allocateCredit(receipts, await findAllPayerDebts(context, creditorIds, context.today));
  const { currency } = context.unit;
  await insertPayments(
    context,
    allocations.map(({ receipt, debt, amount }) => ({
      receiptId: receipt.id,
      installmentId: debt.installmentId,
      source: 'credit',
      amount: formatAmount(amount, currency),
      receivedOn: receipt.receivedOn,
    })),
  );
  await updateInstallments(
    context,
    allocations.map(({ receipt, debt, amount }) => ({
      installmentId: debt.installmentId,
      paidAmountChange: formatAmount(amount, currency),
      paidAt: context.now,
      method: receipt.method,
    })),
  );
  await publishInstallmentEvents(
    context,
    allocations.map(({ debt }) => debt),
  );
}

/** Takes what the payments still hold off their installments, and applies it again as credit. */
export async function returnPaymentsToCredit(context: UnitContext, payments: PaymentRow[]): Promise<void> {
  const { currency } = context.unit;
  const deductions = deductAmount(sumAmounts(payments.map((payment) => payment.remainingAmount)), payments);
  await insertPayments(
    context,
    deductions.map((deduction) => toNegativePayment(deduction, currency)),
  );
  await updateInstallments(
    context,
    deductions.map(({ payment, principal }) => ({
      installmentId: payment.installmentId,
      paidAmountChange: formatAmount(principal.neg(), currency),
    })),
  );
  await applyCredit(
    context,
    payments.map((payment) => payment.receiptPayerId),
  );
}
