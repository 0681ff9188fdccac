import Big from 'big.js';
import { groupBy } from '../../values/groupBy.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import type { PayLineRow } from './lineQueries.js';
import type { PayGroup } from './schemas.js';

const MINUTES_PER_HOUR = 60;
const groupOrder: PayGroup['type'][] = [
  'class',
  'private',
  'missed',
  'substitution',
  'correction',
  'extra',
  'carry',
];

function getGroupType({ type, quantity, date }: PayLineRow, month: string): PayGroup['type'] {
  return quantity !== null && !date.startsWith(month) ? 'correction' : type;
}

/** Lessons share a group by type and rate, and a class has its own. Any other line is a group by itself. */
function getGroupKey(line: PayLineRow, month: string): string {
  const type = getGroupType(line, month);
  const name = type === 'class' || type === 'extra' ? line.description : '';
  return `${groupOrder.indexOf(type)} ${name} ${line.rate ?? `${line.date} ${line.sourceId}`}`;
}

function groupLines(lines: PayLineRow[], month: string): PayLineRow[][] {
  return [...groupBy(lines, (line) => getGroupKey(line, month))]
    .toSorted(([firstKey], [secondKey]) => firstKey.localeCompare(secondKey))
    .map(([, groupedLines]) => groupedLines);
}

/**
 * Sets each lesson's amount so that a rate's lines add up to its minutes times the rate, rounded once. A line takes
 * the growth of that rounded sum, so neither a line nor a group is more than one minor unit from its exact value.
 */
export function priceLessonLines(lines: PayLineRow[], month: string, currency: string): PayLineRow[] {
  const minutesByRate = new Map<string, number>();
  return groupLines(lines, month)
    .flat()
    .map((line) => {
      const rate = line.rate ?? '0';
      const priceMinutes = (minutes: number): string =>
        formatAmount(new Big(rate).times(minutes).div(MINUTES_PER_HOUR), currency);
      const earlierMinutes = minutesByRate.get(rate) ?? 0;
      const runningMinutes = earlierMinutes + Number(line.quantity);
      minutesByRate.set(rate, runningMinutes);
      const amount = new Big(priceMinutes(runningMinutes)).minus(priceMinutes(earlierMinutes));
      return { ...line, amount: amount.toFixed() };
    });
}

/** Raises a negative total to 0 with a `carry` line, which the next draft takes back. */
export function carryNegativeTotal(lines: PayLineRow[], teacherId: string, month: string): PayLineRow[] {
  const total = sumAmounts(lines.map((line) => line.amount));
  if (total.gte(0)) return lines;
  const emptyFields = { sourceId: null, description: null, quantity: null, rate: null, level: null };
  return [
    ...lines,
    { ...emptyFields, type: 'carry', teacherId, date: `${month}-01`, amount: total.neg().toFixed() },
  ];
}

export function sumMinutes(lines: PayLineRow[]): number {
  return lines.reduce((minutes, line) => minutes + Number(line.quantity), 0);
}

/** `deletableIds` are the extras that the reader can delete. */
export function toPayGroups(
  lines: PayLineRow[],
  { month, currency, deletableIds }: { month: string; currency: string; deletableIds: Set<string | null> },
): PayGroup[] {
  return groupLines(lines, month).flatMap((groupedLines) => {
    const [first] = groupedLines;
    if (!first) return [];
    const type = getGroupType(first, month);
    return {
      type,
      description: type === 'class' || type === 'extra' ? first.description : null,
      level: type === 'class' ? first.level : null,
      minutes: first.quantity === null ? null : sumMinutes(groupedLines),
      hourlyRate: first.rate,
      amount: formatAmount(sumAmounts(groupedLines.map((line) => line.amount)), currency),
      lines: groupedLines.map((line) => ({
        ...line,
        minutes: line.quantity === null ? null : Number(line.quantity),
        hourlyRate: line.rate,
        amount: formatAmount(line.amount, currency),
      })),
      allowedActions: deletableIds.has(first.sourceId) ? ['delete'] : [],
    };
  });
}
