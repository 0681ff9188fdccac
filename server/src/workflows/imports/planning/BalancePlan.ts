import Big from 'big.js';
import type { OpeningBalance } from '../../../modules/finance/index.js';
import type { StoredBalance } from '../matching/matchQueries.js';
import { getBalanceKey, hasSameAmount, hasSameDueDate } from '../matching/pairBalances.js';
import type { Balance, ParsedRow } from '../parsing/rowParser.js';
import type { Problem, ProblemCode } from '../rowSchemas.js';
import type { RowChanges } from './RowChanges.js';

/** What one row does to its student's opening balances. A correction both cancels and invoices. */
interface BalanceOutcome {
  invoiced?: Balance;
  cancelled?: StoredBalance;
  problem?: Problem;
}

function rejectBalance(code: ProblemCode, { amount }: Balance): BalanceOutcome {
  return { problem: { code, field: 'balance', value: amount } };
}

export class BalancePlan {
  readonly invoiced: OpeningBalance[] = [];
  readonly cancelled: StoredBalance[] = [];
  /** The debts that earlier rows listed, by `getBalanceKey`. */
  private readonly listedByKey = new Map<string, Balance | 'zero'>();

  constructor(private readonly storedByKey: Map<string, StoredBalance>) {}

  /** It changes nothing: `applyOutcome` does, once the whole row is known to have no problem. */
  checkRow({ balance }: ParsedRow, studentId: string, changes: RowChanges): BalanceOutcome {
    if (!balance) return {};
    const key = getBalanceKey(studentId, balance);
    const [listed, stored] = [this.listedByKey.get(key), this.storedByKey.get(key)];
    if (balance === 'zero') {
      return stored && !listed
        ? this.checkCorrection(stored, { amount: '0', dueDate: stored.dueDate }, changes)
        : {};
    }
    if (listed)
      return listed !== 'zero' && listed.amount !== balance.amount
        ? rejectBalance('balance_conflict', balance)
        : {};
    if (!stored) return { invoiced: balance };
    if (!stored.isCancelled) return this.checkCorrection(stored, balance, changes);
    // Staff cancelled this debt, so an outdated sheet must not bill it again unasked.
    const change = {
      kind: 'restore',
      field: 'balance',
      currentValue: null,
      newValue: balance.amount,
    } as const;
    return changes.proposeChange(change) ? { invoiced: balance } : {};
  }

  applyOutcome({ balance }: ParsedRow, studentId: string, { invoiced, cancelled }: BalanceOutcome): void {
    if (balance) this.listedByKey.set(getBalanceKey(studentId, balance), balance);
    if (invoiced) this.invoiced.push({ ...invoiced, studentId, payerId: cancelled?.payerId });
    if (cancelled) this.cancelled.push(cancelled);
  }

  private checkCorrection(stored: StoredBalance, balance: Balance, changes: RowChanges): BalanceOutcome {
    const [isSameAmount, isSameDueDate] = [hasSameAmount(stored, balance), hasSameDueDate(stored, balance)];
    if (isSameAmount && isSameDueDate) return {};
    // A replacement would bill again what was paid, adjusted or renegotiated.
    if (!new Big(stored.unpaidAmount).eq(stored.amount)) return rejectBalance('balance_locked', balance);

    const takesAmount = !isSameAmount && changes.proposeUpdate('balance', stored.amount, balance.amount);
    const takesDueDate =
      !isSameDueDate && changes.proposeUpdate('dueDate', stored.currentDueDate, balance.dueDate);
    if (!takesAmount && !takesDueDate) return {};
    const amount = takesAmount ? balance.amount : stored.amount;
    const dueDate = takesDueDate ? balance.dueDate : stored.currentDueDate;
    return { cancelled: stored, invoiced: new Big(amount).gt(0) ? { amount, dueDate } : undefined };
  }
}
