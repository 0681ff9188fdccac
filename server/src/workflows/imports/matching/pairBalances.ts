import Big from 'big.js';
import type { Balance } from '../parsing/rowParser.js';
import type { StoredBalance } from './matchQueries.js';
import type { RowMatch } from './matchRows.js';

type ListedBalance = Balance | 'zero';

/** A sheet that is kept up to date lists what is still owed. */
export function hasSameAmount(stored: StoredBalance, { amount }: Balance): boolean {
  return new Big(amount).eq(stored.amount) || new Big(amount).eq(stored.unpaidAmount);
}

export function hasSameDueDate(stored: StoredBalance, { dueDate }: Balance): boolean {
  return dueDate === stored.dueDate || dueDate === stored.currentDueDate;
}

/** Identifies one debt of a file: rows of one student with one due date repeat it. */
export function getBalanceKey(studentId: string, balance: ListedBalance): string {
  return `${studentId} ${balance === 'zero' ? balance : balance.dueDate}`;
}

// From the strongest evidence that a listed balance and an invoice are one debt.
const pairings = ['unchanged', 'sameDueDate', 'sameAmount', 'changed', 'cleared', 'cancelled'] as const;

function classifyPair(stored: StoredBalance, balance: ListedBalance): (typeof pairings)[number] | null {
  if (balance === 'zero') return new Big(stored.unpaidAmount).gt(0) ? 'cleared' : null;
  const [isSameAmount, isSameDueDate] = [hasSameAmount(stored, balance), hasSameDueDate(stored, balance)];
  if (stored.isCancelled) return (isSameAmount && isSameDueDate) || stored.hasPayments ? 'cancelled' : null;
  if (isSameDueDate) return isSameAmount ? 'unchanged' : 'sameDueDate';
  return isSameAmount ? 'sameAmount' : 'changed';
}

/** By `getBalanceKey`: the invoice that an earlier import issued for that debt. Each invoice pairs with one debt. */
export function pairBalances(
  storedBalances: StoredBalance[],
  matches: RowMatch[],
): Map<string, StoredBalance> {
  const unpairedByStudentId = new Map<string, StoredBalance[]>();
  for (const stored of storedBalances) {
    unpairedByStudentId.set(
      stored.studentId,
      (unpairedByStudentId.get(stored.studentId) ?? []).concat(stored),
    );
  }
  const storedByKey = new Map<string, StoredBalance>();
  for (const pairing of pairings) {
    for (const {
      person,
      row: { balance },
    } of matches) {
      if (!person || !balance) continue;
      const unpaired = unpairedByStudentId.get(person.id) ?? [];
      const stored = unpaired.find((candidate) => classifyPair(candidate, balance) === pairing);
      if (!stored || storedByKey.has(getBalanceKey(person.id, balance))) continue;
      storedByKey.set(getBalanceKey(person.id, balance), stored);
      unpaired.splice(unpaired.indexOf(stored), 1);
    }
  }
  return storedByKey;
}
