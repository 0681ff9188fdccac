import Big from 'big.js';
import { calculatePercentage, sumAmounts } from '../../values/money.js';
import { subtractStatedLines, type StatementLine } from '../statements/index.js';
import type { Terms } from './schemas.js';

// A line's `date` is the first day of the month that it is for. By type, its `quantity` is:
// - royalty, marketing: the revenue that `rate` applies to;
// - minimum: the minimum, to which `amount` raises the royalty;
// - carried: revenue that this statement leaves to the next one. Its `amount` is 0.

export interface MonthlyRevenue {
  month: string;
  amount: string;
}

interface DraftInput {
  month: string;
  currency: string;
  /** Newest first. */
  terms: Terms[];
  /** The current revenue of each month that the draft covers. */
  revenues: MonthlyRevenue[];
  /** The royalty and marketing lines that earlier statements have for those months. */
  statedLines: StatementLine[];
}

export function findMonthTerms(terms: Terms[], month: string): Terms | undefined {
  return terms.find(({ startMonth }) => startMonth <= month);
}

function createLine(
  type: string,
  month: string,
  values: Pick<StatementLine, 'quantity' | 'rate' | 'amount'>,
): StatementLine {
  return { type, sourceId: null, date: `${month}-01`, description: null, ...values };
}

function createRevenueLines(revenue: MonthlyRevenue, { terms, currency }: DraftInput): StatementLine[] {
  const monthTerms = findMonthTerms(terms, revenue.month);
  if (!monthTerms) return [];
  const createChargeLine = (type: string, pct: number): StatementLine =>
    createLine(type, revenue.month, {
      quantity: revenue.amount,
      rate: String(pct),
      amount: calculatePercentage(revenue.amount, pct, currency).toFixed(),
    });
  // The royalty line states the base, so it exists even at a rate of 0.
  const royaltyLine = createChargeLine('royalty', monthTerms.royaltyPct);
  if (monthTerms.marketingPct === 0) return [royaltyLine];
  return [royaltyLine, createChargeLine('marketing', monthTerms.marketingPct)];
}

export function sumLines(lines: StatementLine[], type: string, field: 'quantity' | 'amount'): Big {
  return sumAmounts(lines.filter((line) => line.type === type).map((line) => line[field] ?? '0'));
}

/** No royalty line states carried revenue, so the next draft finds it again, at its own month's rates. */
function carryNegativeBase(lines: StatementLine[]): StatementLine[] {
  if (sumLines(lines, 'royalty', 'quantity').gte(0)) return lines;
  return lines
    .filter((line) => line.type === 'royalty')
    .map((line) => ({ ...line, type: 'carried', rate: null, amount: '0' }));
}

function createMinimumLines(lines: StatementLine[], { terms, month }: DraftInput): StatementLine[] {
  const minimum = new Big(findMonthTerms(terms, month)?.minimumAmount ?? 0);
  const shortfall = minimum.minus(sumLines(lines, 'royalty', 'amount'));
  if (minimum.eq(0) || shortfall.lte(0)) return [];
  return [
    createLine('minimum', month, { quantity: minimum.toFixed(), rate: null, amount: shortfall.toFixed() }),
  ];
}

/** What is due on each month's current revenue, less what earlier statements stated. The newest month is first. */
export function calculateDraftLines(input: DraftInput): StatementLine[] {
  const currentLines = input.revenues.flatMap((revenue) => createRevenueLines(revenue, input));
  const differences = subtractStatedLines(currentLines, input.statedLines, 'quantity');
  const lines = carryNegativeBase(
    differences.toSorted(
      (first, second) => second.date.localeCompare(first.date) || second.type.localeCompare(first.type),
    ),
  );
  return [...lines, ...createMinimumLines(lines, input)];
}
