import type Big from 'big.js';
import { sumAmounts } from '../../../values/money.js';
import { groupBy } from '../../../values/groupBy.js';

export interface Debt {
  id: string;
  payerId: string;
  dueDate: string;
  unpaidAmount: string;
}

/** What a payer plausibly pays at once: the oldest installments, those of one due date, or any one. */
function* listSelections(debts: Debt[], amount: Big): Generator<Debt[]> {
  let principal = sumAmounts([]);
  for (const [index, debt] of debts.entries()) {
    principal = principal.plus(debt.unpaidAmount);
    if (principal.gt(amount)) break;
    yield debts.slice(0, index + 1);
  }
  const dueDateGroups = [...groupBy(debts, ({ dueDate }) => dueDate).values()];
  yield* dueDateGroups.filter(({ length }) => length > 1);
  yield* debts.map((debt) => [debt]);
}

/** The installments that `amount` settles exactly, with or without their late fees. `debts` are oldest first. */
export function findDebtFit(
  debts: Debt[],
  amount: Big,
  getLateFee: (debt: Debt) => string,
): { debts: Debt[]; waivedLateFee: Big } | undefined {
  for (const selection of listSelections(debts, amount)) {
    const principal = sumAmounts(selection.map(({ unpaidAmount }) => unpaidAmount));
    const amountDue = principal.plus(sumAmounts(selection.map(getLateFee)));
    if (amountDue.eq(amount) || principal.eq(amount)) {
      return { debts: selection, waivedLateFee: amountDue.minus(amount) };
    }
  }
  return undefined;
}
