import Big from 'big.js';
import { capAmount, sumAmounts } from '../../../values/money.js';

interface Debt {
  unpaidAmount: string;
  lateFee: string;
}

export interface Allocation<TDebt> {
  installment: TDebt;
  principal: Big;
  lateFee: Big;
  /** The part of the fee that is not received although the installment becomes paid. */
  waivedLateFee: Big;
}

/**
 * Spreads `amount` over installments in their order: each one's principal, then its late fee. An amount
 * that covers all the principal settles every installment, and only its excess goes to the fees.
 * An installment that the amount does not reach gets no allocation.
 */
export function allocatePayment<TDebt extends Debt>(amount: Big, installments: TDebt[]): Allocation<TDebt>[] {
  const totalPrincipal = sumAmounts(installments.map(({ unpaidAmount }) => unpaidAmount));
  const allocations: Allocation<TDebt>[] = [];
  let remainingAmount = amount;
  let remainingForFees = amount.gte(totalPrincipal) ? amount.minus(totalPrincipal) : amount;
  for (const installment of installments) {
    if (remainingAmount.eq(0)) break;
    const principal = capAmount(remainingAmount, installment.unpaidAmount);
    const availableForFee = capAmount(remainingAmount.minus(principal), remainingForFees);
    const lateFee = capAmount(availableForFee, installment.lateFee);
    const isSettled = principal.eq(installment.unpaidAmount);
    const waivedLateFee = isSettled ? new Big(installment.lateFee).minus(lateFee) : new Big(0);
    allocations.push({ installment, principal, lateFee, waivedLateFee });
    remainingAmount = remainingAmount.minus(principal).minus(lateFee);
    remainingForFees = remainingForFees.minus(lateFee);
  }
  return allocations;
}
