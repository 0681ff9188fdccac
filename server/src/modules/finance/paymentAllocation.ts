import Big from 'big.js';
import { sumAmounts } from '../../values/money.js';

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

/** The part of `amount` that reaches `limits[index]` when the limits are filled in order. */
function getShare(amount: Big, limits: string[], index: number): Big {
  const available = amount.minus(sumAmounts(limits.slice(0, index)));
  const limit = new Big(limits[index] ?? 0);
  if (available.lte(0)) return new Big(0);
  return available.lt(limit) ? available : limit;
}

/**
 * Spreads `amount` over installments in their order: first all the principal, then the late fees.
 * An installment that the amount does not reach gets no allocation.
 */
export function allocatePayment<TDebt extends Debt>(amount: Big, installments: TDebt[]): Allocation<TDebt>[] {
  const unpaidAmounts = installments.map(({ unpaidAmount }) => unpaidAmount);
  const lateFees = installments.map(({ lateFee }) => lateFee);
  const amountForFees = amount.minus(sumAmounts(unpaidAmounts));
  return installments
    .map((installment, index) => {
      const principal = getShare(amount, unpaidAmounts, index);
      const lateFee = getShare(amountForFees, lateFees, index);
      const isSettled = principal.eq(installment.unpaidAmount);
      const waivedLateFee = isSettled ? new Big(installment.lateFee).minus(lateFee) : new Big(0);
      return { installment, principal, lateFee, waivedLateFee };
    })
    .filter(({ principal }) => principal.gt(0));
}
