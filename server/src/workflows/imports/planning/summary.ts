import { formatAmount, sumAmounts } from '../../../values/money.js';
import type { RowMatch } from '../matching/matchRows.js';
import type { ImportRow } from '../rowSchemas.js';
import type { ImportSummary } from '../schemas.js';
import type { PlannedRecords } from './ImportPlan.js';
import { hasOpenGuardianMatch } from './RowChanges.js';

export function summarizePlan(
  rows: ImportRow[],
  matches: RowMatch[],
  records: PlannedRecords,
  currency: string,
): ImportSummary {
  const countByStatus = (status: ImportRow['status']): number =>
    rows.filter((row) => row.status === status).length;
  const countByDecision = (decision: boolean | null): number =>
    rows.filter(
      (row) =>
        row.status !== 'error' &&
        !hasOpenGuardianMatch(row) &&
        row.changes.some(({ isAccepted }) => isAccepted === decision),
    ).length;
  const sumBalances = (balances: { amount: string }[]): string =>
    formatAmount(sumAmounts(balances.map(({ amount }) => amount)), currency);
  const openMatches = matches.filter(({ person, problems }) => !person && !problems);
  const openGuardianCount = rows.filter(hasOpenGuardianMatch).length;
  return {
    newCount: countByStatus('new'),
    newTeacherCount: records.newPeople.filter(({ kind }) => kind === 'teacher').length,
    existingCount: countByStatus('existing'),
    undecidedCount: countByStatus('undecided'),
    errorCount: countByStatus('error'),
    skippedCount: countByStatus('error') + openMatches.length + openGuardianCount,
    openMatchCount: openMatches.length,
    openGuardianCount,
    nameMatchCount: openMatches.filter(({ isNameMatch }) => isNameMatch).length,
    changedCount: rows.filter(({ changes }) => changes.length > 0).length,
    openChangeCount: countByDecision(null),
    updatedCount: countByDecision(true),
    departureCount: records.departedPeople.length,
    enrolmentCount: records.enrolments.length,
    balanceCount: records.newBalances.length,
    balanceTotal: sumBalances(records.newBalances),
    cancelledBalanceCount: records.cancelledBalances.length,
    cancelledBalanceTotal: sumBalances(records.cancelledBalances),
    currency,
  };
}
