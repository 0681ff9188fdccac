import type Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import type { PaymentSource } from '../../../database/schema.generated.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import { capAmount, parsePositiveAmount, sumAmounts } from '../../../values/money.js';
import type { DebtRow } from '../payments/debtQueries.js';
import { allocatePayment, type Allocation } from '../payments/paymentAllocation.js';

interface ReceiptTerms {
  receivedOn: string;
  reportedOn?: string;
  /** Defaults to what `selectedDebts` owe. */
  amount?: string;
  selectedDebts: DebtRow[];
  /** The installments that take the excess, oldest first. */
  otherDebts: DebtRow[];
}

export interface ReceiptPlan {
  receivedOn: string;
  /** The date of the payment notice that the receipt confirms. */
  reportedOn?: string;
  selectedDebts: DebtRow[];
  amount: Big;
  allocations: (Allocation<DebtRow> & { source: PaymentSource })[];
  // The totals of the selected installments.
  lateFee: Big;
  amountDue: Big;
  remainingAmount: Big;
  waivedLateFee: Big;
  excessAmount: Big;
  creditAmount: Big;
}

export function resolveReceivedOn({ today }: UnitContext, receivedOn = today): string {
  if (receivedOn <= today) return receivedOn;
  throw new InvalidFieldError('receivedOn', 'future_date', `receivedOn ${receivedOn} is after today`);
}

export function sumAmountsDue(debts: DebtRow[]): Big {
  return sumAmounts(debts.flatMap(({ unpaidAmount, lateFee }) => [unpaidAmount, lateFee]));
}

function sumWaivedFees(allocations: Allocation<DebtRow>[]): Big {
  return sumAmounts(allocations.map(({ waivedLateFee }) => waivedLateFee));
}

/** Spreads the amount over the selected installments, then over the others. The rest is credit. */
export function buildReceiptPlan(terms: ReceiptTerms, currency: string): ReceiptPlan {
  const { receivedOn, reportedOn, selectedDebts, otherDebts } = terms;
  const amountDue = sumAmountsDue(selectedDebts);
  const amount = terms.amount ? parsePositiveAmount(terms.amount, currency, 'amount') : amountDue;
  const selectedAmount = capAmount(amount, amountDue);
  const excessAmount = capAmount(amount.minus(selectedAmount), sumAmountsDue(otherDebts));
  const selectedAllocations = allocatePayment(selectedAmount, selectedDebts);
  const excessAllocations = allocatePayment(excessAmount, otherDebts);
  return {
    receivedOn,
    reportedOn,
    selectedDebts,
    amount,
    allocations: [
      ...selectedAllocations.map((allocation) => ({ ...allocation, source: 'selected' as const })),
      ...excessAllocations.map((allocation) => ({ ...allocation, source: 'excess' as const })),
    ],
    lateFee: sumAmounts(selectedDebts.map(({ lateFee }) => lateFee)),
    amountDue,
    remainingAmount: amountDue.minus(selectedAmount).minus(sumWaivedFees(selectedAllocations)),
    waivedLateFee: sumWaivedFees([...selectedAllocations, ...excessAllocations]),
    excessAmount,
    creditAmount: amount.minus(selectedAmount).minus(excessAmount),
  };
}
