import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import { capAmount, parsePositiveAmount } from '../../../values/money.js';
import { deductAmount, isApplied, type Deduction } from '../payments/paymentDeduction.js';
import { findReceiptPayments, type PaymentRow } from '../payments/paymentQueries.js';
import { resolveOpenDate } from '../periodLock.js';
import type { ReceiptRow } from './receiptQueries.js';
import { findCorrectionRefusal, getReceiptRow } from './receiptReadService.js';
import type { CorrectionInput } from './receiptSchemas.js';

export interface CorrectionPlan {
  receipt: ReceiptRow;
  amount: Big;
  reopensDebt: boolean;
  effectiveOn: string;
  /** The part of `amount` that comes from the receipt's unspent credit. The deductions hold the rest. */
  creditAmount: Big;
  deductions: Deduction[];
}

function resolveAmount(receipt: ReceiptRow, { kind, amount }: CorrectionInput, currency: string): Big {
  const { remainingAmount } = receipt;
  if (kind !== 'refund' || amount === undefined) return new Big(remainingAmount);
  const refundAmount = parsePositiveAmount(amount, currency, 'amount');
  if (refundAmount.lte(remainingAmount)) return refundAmount;
  const message = `amount ${amount} exceeds remainingAmount ${remainingAmount}`;
  throw new ConflictError('refund_exceeds_receipt', message, { amount: remainingAmount, currency });
}

/** The last installment gives money back first. Money paid by mistake starts with what was applied as excess. */
function sortForDeduction(payments: PaymentRow[], reopensDebt: boolean): PaymentRow[] {
  const latestFirst = [...payments]
    .reverse()
    .sort((left, right) => right.dueDate.localeCompare(left.dueDate));
  if (!reopensDebt) return latestFirst;
  return [
    ...latestFirst.filter(({ source }) => source !== 'selected'),
    ...latestFirst.filter(({ source }) => source === 'selected'),
  ];
}

export async function planCorrection(
  context: UnitContext,
  receiptId: string,
  input: CorrectionInput,
): Promise<CorrectionPlan> {
  const receipt = await getReceiptRow(context, receiptId);
  const refusal = findCorrectionRefusal(context, receipt, input.kind);
  if (refusal) throw refusal;

  const amount = resolveAmount(receipt, input, context.unit.currency);
  const reopensDebt = input.kind !== 'refund' || input.reopensDebt === true;
  const creditAmount = capAmount(amount, receipt.creditAmount);
  const payments = (await findReceiptPayments(context, receiptId)).filter(isApplied);
  return {
    receipt,
    amount,
    reopensDebt,
    effectiveOn: await resolveOpenDate(context, input.kind === 'void' ? receipt.receivedOn : context.today),
    creditAmount,
    deductions: deductAmount(amount.minus(creditAmount), sortForDeduction(payments, reopensDebt)),
  };
}
