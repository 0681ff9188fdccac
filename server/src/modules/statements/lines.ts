import type Big from 'big.js';
import { groupBy } from '../../values/groupBy.js';
import { sumAmounts } from '../../values/money.js';

/** A line of an issued statement or of a draft. Each kind of statement defines its own `type` values. */
export interface StatementLine {
  type: string;
  /** The record that the line is for, such as a lesson. */
  sourceId: string | null;
  /** The day that the line is for, or the first day of the month that it is for. */
  date: string;
  description: string | null;
  /** What `rate` applies to, such as minutes or revenue. */
  quantity: string | null;
  rate: string | null;
  amount: string;
}

/** Lines with the same key state the same fact. */
function getLineKey({ type, sourceId, date }: Pick<StatementLine, 'type' | 'sourceId' | 'date'>): string {
  return `${type} ${sourceId} ${date}`;
}

function sumField(lines: StatementLine[], field: 'quantity' | 'amount'): Big {
  return sumAmounts(lines.map((line) => line[field] ?? '0'));
}

/**
 * The lines of a draft: for each key, `currentLines` less `statedLines`, in both quantity and amount. A key whose
 * `comparedField` is unchanged gives no line. The other fields come from the key's current line, or its last stated one.
 */
export function subtractStatedLines<TLine extends StatementLine>(
  currentLines: TLine[],
  statedLines: TLine[],
  comparedField: 'quantity' | 'amount' = 'amount',
): TLine[] {
  const currentLinesByKey = groupBy(currentLines, getLineKey);
  const statedLinesByKey = groupBy(statedLines, getLineKey);
  const lineByKey = new Map([...statedLines, ...currentLines].map((line) => [getLineKey(line), line]));
  return [...lineByKey].flatMap(([key, line]) => {
    const getDifference = (field: 'quantity' | 'amount'): Big =>
      sumField(currentLinesByKey.get(key) ?? [], field).minus(
        sumField(statedLinesByKey.get(key) ?? [], field),
      );
    if (getDifference(comparedField).eq(0)) return [];
    const quantity = line.quantity === null ? null : getDifference('quantity').toFixed();
    return [{ ...line, quantity, amount: getDifference('amount').toFixed() }];
  });
}
