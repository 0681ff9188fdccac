import Big from 'big.js';
import { capAmount, formatAmount } from '../../../values/money.js';
import type { PaymentRow } from './paymentQueries.js';
import type { NewPayment } from './paymentWriteQueries.js';

/** The part of a payment that a negative payment takes back. */
export interface Deduction {
  payment: PaymentRow;
  principal: Big;
  lateFee: Big;
}

/** False for a negative payment, and for one that its negatives have cancelled out. */
export function isApplied(payment: PaymentRow): boolean {
  return new Big(payment.remainingAmount).gt(0);
}

/** Takes `amount` from the payments in their order. Money settles principal first, so a fee is taken first. */
export function deductAmount(amount: Big, payments: PaymentRow[]): Deduction[] {
  const deductions: Deduction[] = [];
  let remainingAmount = amount;
  for (const payment of payments) {
    if (remainingAmount.eq(0)) break;
    const deductedAmount = capAmount(remainingAmount, payment.remainingAmount);
    const lateFee = capAmount(deductedAmount, payment.remainingLateFee);
    deductions.push({ payment, principal: deductedAmount.minus(lateFee), lateFee });
    remainingAmount = remainingAmount.minus(deductedAmount);
  }
  return deductions;
}

/** Takes `amount` of principal from the payments in their order. A fee goes with the last of its principal. */
export function deductPrincipal(amount: Big, payments: PaymentRow[]): Deduction[] {
  const deductions: Deduction[] = [];
  let remainingAmount = amount;
  for (const payment of payments) {
    if (remainingAmount.eq(0)) break;
    const paidPrincipal = new Big(payment.remainingAmount).minus(payment.remainingLateFee);
    const principal = capAmount(remainingAmount, paidPrincipal);
    const lateFee = new Big(principal.eq(paidPrincipal) ? payment.remainingLateFee : 0);
    deductions.push({ payment, principal, lateFee });
    remainingAmount = remainingAmount.minus(principal);
  }
  return deductions;
}

export function toNegativePayment({ payment, principal, lateFee }: Deduction, currency: string): NewPayment {
  return {
    receiptId: payment.receiptId,
    installmentId: payment.installmentId,
    reversesPaymentId: payment.id,
    source: payment.source,
    receivedOn: payment.receivedOn,
    amount: formatAmount(principal.plus(lateFee).neg(), currency),
    lateFeeAmount: formatAmount(lateFee.neg(), currency),
  };
}
