import type { Context, UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { groupBy } from '../../values/groupBy.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import { findStatementLines, type StatementLine } from '../statements/index.js';
import { sumLines } from './draft.js';
import { calculateDrafts, getAccount, getNextMonth, type Draft } from './draftService.js';
import { findAccounts, findIssuedSummaries } from './queries.js';
import type { NetworkRoyalties, RoyaltyStatement, StatementSummary, UnitRoyalties } from './schemas.js';

async function listIssuedSummaries(
  context: Context,
  filter: { unitId?: string; month?: string },
): Promise<StatementSummary[]> {
  const rows = await findIssuedSummaries(context, filter);
  return rows.map((row) => ({
    ...row,
    baseAmount: formatAmount(row.baseAmount, row.currency),
    refusal: null,
  }));
}

function toResponseLines(line: StatementLine, currency: string): RoyaltyStatement['lines'] {
  const { type, date, quantity, rate, amount } = line;
  if (type !== 'royalty' && type !== 'marketing' && type !== 'minimum') return [];
  return [
    {
      type,
      month: date.slice(0, 7),
      baseAmount: formatAmount(quantity ?? '0', currency),
      pct: rate === null ? null : Number(rate),
      amount: formatAmount(amount, currency),
    },
  ];
}

function toStatement({ account, summary, lines }: Draft): RoyaltyStatement {
  const { currency, month } = summary;
  const carriedAmount = sumLines(lines, 'carried', 'quantity');
  return {
    ...summary,
    unitName: account.name,
    nextMonth: getNextMonth(account) ?? month,
    revenues: lines
      .filter(({ type }) => type === 'royalty' || type === 'carried')
      .map(({ date, quantity }) => ({
        month: date.slice(0, 7),
        amount: formatAmount(quantity ?? '0', currency),
      })),
    carriedAmount: carriedAmount.eq(0) ? null : formatAmount(carriedAmount, currency),
    lines: lines.flatMap((line) => toResponseLines(line, currency)),
  };
}

/** The unit's issued statement of `month`, or its draft. Throws 404 for a month without terms. */
export async function getStatement(context: UnitContext, month: string): Promise<RoyaltyStatement> {
  const account = await getAccount(context, context.unit.id);
  const [draft] = await calculateDrafts(context, [account], month);
  if (draft) return toStatement(draft);
  const [summary] = await listIssuedSummaries(context, { unitId: account.id, month });
  if (!summary) throw new NotFoundError('royaltyStatement of month', month);
  const lines = await findStatementLines(context, { kind: 'royalty', month });
  return toStatement({ account, summary, lines });
}

export async function getUnitRoyalties(context: UnitContext): Promise<UnitRoyalties> {
  const account = await getAccount(context, context.unit.id);
  const nextMonth = getNextMonth(account);
  const hasDraft = nextMonth !== undefined && nextMonth <= context.today.slice(0, 7);
  const drafts = hasDraft ? await calculateDrafts(context, [account], nextMonth) : [];
  const issuedSummaries = await listIssuedSummaries(context, { unitId: account.id });
  return {
    ...account,
    unitName: account.name,
    statements: [...drafts.map((draft) => draft.summary), ...issuedSummaries],
  };
}

/** The currency of the most units is first. */
export function sumByCurrency(statements: StatementSummary[]): NetworkRoyalties['currencies'] {
  const totals = [...groupBy(statements, (statement) => statement.currency)].map(([currency, summaries]) => {
    const issuableSummaries = summaries.filter(({ id, refusal }) => id === null && refusal === null);
    const sumField = (rows: StatementSummary[], field: 'baseAmount' | 'total'): string =>
      formatAmount(sumAmounts(rows.map((row) => row[field])), currency);
    return {
      currency,
      unitCount: summaries.length,
      baseAmount: sumField(summaries, 'baseAmount'),
      total: sumField(summaries, 'total'),
      issuableCount: issuableSummaries.length,
      issuableTotal: sumField(issuableSummaries, 'total'),
    };
  });
  return totals.sort(
    (first, second) => second.unitCount - first.unitCount || first.currency.localeCompare(second.currency),
  );
}

/** Every unit's statement or draft of `month`. The caller checks that the actor may read the network. */
export async function getNetworkRoyalties(context: Context, month: string): Promise<NetworkRoyalties> {
  const drafts = await calculateDrafts(context, await findAccounts(context), month);
  const issuedSummaries = await listIssuedSummaries(context, { month });
  // A statement that was issued between the two reads replaces its draft.
  const summaries = [...drafts.map((draft) => draft.summary), ...issuedSummaries];
  const statements = [...new Map(summaries.map((summary) => [summary.unitId, summary])).values()];
  return { month, statements, currencies: sumByCurrency(statements) };
}
