import Big from 'big.js';
import { createUnitContext } from '../../access/unitContext.js';
import type { RequestContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { assertExpectedAmount } from '../../values/money.js';
import { recordActivities } from '../activity/index.js';
import { insertCreditTransactions, lockCreditAccounts } from '../orders/index.js';
import { issueUnitStatements } from '../statements/index.js';
import { findMonthTerms } from './draft.js';
import { calculateDrafts, getAccount, getNextMonth, type Draft } from './draftService.js';
import { findAccounts } from './queries.js';
import { getStatement, sumByCurrency } from './readService.js';
import type { IssueAllInput, IssueInput, RoyaltyStatement } from './schemas.js';

// Issuing locks the units' rows and not the units. A receipt that commits meanwhile goes on the next statement.

async function issueDrafts(context: RequestContext, drafts: Draft[]): Promise<void> {
  const statements = await issueUnitStatements(
    context,
    drafts.map(({ summary: { unitId, month, currency }, lines }) => ({
      kind: 'royalty',
      unitId,
      month,
      currency,
      lines,
    })),
  );
  await insertCreditTransactions(
    context,
    statements
      .filter(({ total }) => !new Big(total).eq(0))
      .map(({ id, unitId, total }) => ({
        unitId,
        kind: 'royalty',
        statementId: id,
        amount: total.startsWith('-') ? total.slice(1) : `-${total}`,
      })),
  );
  await recordActivities(
    context,
    drafts.map(({ account: { id, name, currency }, summary }) => ({
      type: 'royalty_statement_issued',
      parameters: { unit: name, amount: summary.total, currency },
      unitId: id,
      entity: 'unit',
      entityId: id,
    })),
  );
}

export async function issueRoyaltyStatement(
  context: RequestContext,
  { unitId, month, expectedAmount }: IssueInput,
): Promise<RoyaltyStatement> {
  await lockCreditAccounts(context, [unitId]);
  const account = await getAccount(context, unitId);
  const [draft] = await calculateDrafts(context, [account], month);
  if (!draft) {
    throw findMonthTerms(account.terms, month)
      ? new ConflictError('statement_exists', `month ${month} has a royalty statement`)
      : new ConflictError('royalty_terms_missing', `unit ${unitId} has no terms in month ${month}`);
  }
  const { refusal, total, currency } = draft.summary;
  if (refusal) {
    const nextMonth = getNextMonth(account);
    const message = `month must have ended and be nextMonth ${nextMonth}, received ${month}`;
    throw new ConflictError(refusal, message, { nextMonth });
  }
  assertExpectedAmount(total, expectedAmount, currency);
  await issueDrafts(context, [draft]);
  return getStatement(await createUnitContext(context, unitId), month);
}

function assertExpectedTotals(
  drafts: Draft[],
  expectedTotals: NonNullable<IssueAllInput['expectedTotals']>,
): void {
  const totals = sumByCurrency(drafts.map((draft) => draft.summary));
  for (const currency of new Set([...totals, ...expectedTotals].map((row) => row.currency))) {
    assertExpectedAmount(
      totals.find((row) => row.currency === currency)?.total ?? '0',
      expectedTotals.find((row) => row.currency === currency)?.amount ?? '0',
      currency,
    );
  }
}

/** Issues every draft of `month` that can be issued, all or none, in a fixed number of SQL statements. */
export async function issueAllStatements(
  context: RequestContext,
  { month, expectedTotals }: IssueAllInput,
): Promise<{ issuedCount: number }> {
  const unitIds = (await findAccounts(context)).map((account) => account.id);
  await lockCreditAccounts(context, unitIds);
  const lockedAccounts = (await findAccounts(context)).filter((account) => unitIds.includes(account.id));
  const drafts = await calculateDrafts(context, lockedAccounts, month);
  const issuableDrafts = drafts.filter((draft) => draft.summary.refusal === null);
  if (expectedTotals) assertExpectedTotals(issuableDrafts, expectedTotals);
  if (issuableDrafts.length > 0) await issueDrafts(context, issuableDrafts);
  return { issuedCount: issuableDrafts.length };
}
