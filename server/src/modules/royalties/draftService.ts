import type { Context } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { getNextMonthStart, getUnitDate } from '../../values/dates.js';
import { groupBy } from '../../values/groupBy.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import type { StatementLine } from '../statements/index.js';
import { calculateDraftLines, findMonthTerms, sumLines } from './draft.js';
import {
  findAccounts,
  findMonthlyRevenues,
  findStatedLines,
  type Account,
  type DraftRange,
} from './queries.js';
import type { StatementSummary } from './schemas.js';

export interface Draft {
  account: Account;
  summary: StatementSummary;
  lines: StatementLine[];
}

export async function getAccount(context: Context, unitId: string): Promise<Account> {
  const [account] = await findAccounts(context, unitId);
  if (!account) throw new NotFoundError('unit', unitId);
  return account;
}

export function isMonthIssued({ lastIssuedMonth }: Account, month: string): boolean {
  return lastIssuedMonth !== null && month <= lastIssuedMonth;
}

/** The first month without a statement. Undefined without terms. */
export function getNextMonth({ lastIssuedMonth, terms }: Account): string | undefined {
  return lastIssuedMonth ? getNextMonthStart(`${lastIssuedMonth}-01`).slice(0, 7) : terms.at(-1)?.startMonth;
}

function findRefusal({ now }: Context, account: Account, month: string): StatementSummary['refusal'] {
  if (month >= getUnitDate(now, account.timeZone).slice(0, 7)) return 'month_not_ended';
  return month === getNextMonth(account) ? null : 'statement_out_of_order';
}

/** Corrections of earlier months belong to the next statement, so a later draft covers only its own month. */
function getDraftRange(account: Account, month: string): DraftRange {
  const firstTerms = account.terms.at(-1);
  const startMonth = firstTerms && month === getNextMonth(account) ? firstTerms.startMonth : month;
  return { unitId: account.id, startDate: `${startMonth}-01`, endDate: getNextMonthStart(`${month}-01`) };
}

/** The drafts of those `accounts` that have terms and no statement in `month`, in two SQL statements. */
export async function calculateDrafts(
  context: Context,
  accounts: Account[],
  month: string,
): Promise<Draft[]> {
  const openAccounts = accounts.filter(
    (account) => findMonthTerms(account.terms, month) && !isMonthIssued(account, month),
  );
  if (openAccounts.length === 0) return [];
  const ranges = openAccounts.map((account) => getDraftRange(account, month));
  const revenuesByUnitId = groupBy(await findMonthlyRevenues(context, ranges), (row) => row.unitId);
  const statedLinesByUnitId = groupBy(await findStatedLines(context, ranges), (row) => row.unitId);

  return openAccounts.map((account) => {
    const { id: unitId, currency, terms } = account;
    const revenues = revenuesByUnitId.get(unitId) ?? [];
    const statedLines = statedLinesByUnitId.get(unitId) ?? [];
    const lines = calculateDraftLines({ month, currency, terms, revenues, statedLines });
    const summary = {
      id: null,
      unitId,
      month,
      currency,
      baseAmount: formatAmount(sumLines(lines, 'royalty', 'quantity'), currency),
      total: formatAmount(sumAmounts(lines.map((line) => line.amount)), currency),
      issuedAt: null,
      refusal: findRefusal(context, account, month),
    };
    return { account, summary, lines };
  });
}
