import type { UnitContext } from '../../../context.js';
import { mapWithYields } from '../../../values/mapWithYields.js';
import { groupBy } from '../../../values/groupBy.js';
import { findOpenLines, updateSuggestions, type OpenLine } from '../lines/lineWriteQueries.js';
import { findExpenseCandidates, findSenders, findTargetRecords } from './matchQueries.js';
import { findSenderName, parseMemo } from './memo.js';
import { findFirstItems, preselectMatches, type IdentifiedCredit } from './preselectMatches.js';
import { SenderIndex, type PayerEvidence } from './SenderIndex.js';
import { TargetIndex, type Target } from './TargetIndex.js';

const MAX_CANDIDATE_COUNT = 4;
// A remembered text that is on more credits in one month is the bank's wording, and not a sender's name.
const MAX_MONTHLY_CREDITS_PER_SENDER = 3;

export type Candidate = Target & { payerId: string };

interface Suggestion {
  line: OpenLine;
  candidates: Candidate[];
  isPreselected: boolean;
}

async function identifyPayers(context: UnitContext, lines: OpenLine[]): Promise<IdentifiedCredit[]> {
  const senderIndex = new SenderIndex(await findSenders(context));
  const credits = await mapWithYields(lines, (line) => {
    const memo = parseMemo(line.memo);
    const senderName = findSenderName(memo);
    return { line, memo, senderName, senderMonth: `${senderName} ${line.date.slice(0, 7)}` };
  });
  const creditsBySenderMonth = groupBy(credits, ({ senderMonth }) => senderMonth);
  return mapWithYields(credits, ({ line, memo, senderName, senderMonth }) => {
    const creditCount = creditsBySenderMonth.get(senderMonth)?.length ?? 0;
    const payers = senderIndex.findPayers(memo, creditCount <= MAX_MONTHLY_CREDITS_PER_SENDER);
    return { line, senderName, payers };
  });
}

function toCandidate(
  payer: Omit<PayerEvidence, 'strength'>,
  target: Target = { reasons: ['other_amount'] },
): Candidate {
  return { ...target, payerId: payer.payerId, reasons: [...target.reasons, ...payer.reasons] };
}

/** The named payers whom the amount fits, else all named payers, else those from whom the amount is expected. */
function listCandidates({ line, payers }: IdentifiedCredit, targets: TargetIndex): Candidate[] {
  const possiblePayers: Omit<PayerEvidence, 'strength'>[] =
    payers.length > 0
      ? payers
      : targets.findPayerIdsByAmount(line, MAX_CANDIDATE_COUNT).map((payerId) => ({ payerId, reasons: [] }));
  const fittingPayers = findFirstItems(
    possiblePayers,
    MAX_CANDIDATE_COUNT,
    ({ payerId }) => targets.findTarget(payerId, line) !== undefined,
  );
  const listedPayers =
    fittingPayers.length > 0 ? fittingPayers : possiblePayers.slice(0, MAX_CANDIDATE_COUNT);
  return listedPayers.map((payer): Candidate => {
    const candidate = toCandidate(payer, targets.findTarget(payer.payerId, line));
    if (candidate.receiptIds || !targets.hasUnmatchedReceipt(payer.payerId, line)) return candidate;
    return { ...candidate, reasons: ['other_receipt', ...candidate.reasons] };
  });
}

/** Each payer whom a memo names, once for each date on which one does. */
function listPayerDates(credits: IdentifiedCredit[]): { payerId: string; date: string }[] {
  return [...groupBy(credits, ({ line }) => line.date)].flatMap(([date, dateCredits]) => {
    const payerIds = new Set<string>();
    for (const { payers } of dateCredits) {
      for (const { payerId } of payers) payerIds.add(payerId);
    }
    return Array.from(payerIds, (payerId) => ({ payerId, date }));
  });
}

/** `lines` are credits, oldest first. No two preselected matches pay the same thing. */
export async function matchCredits(context: UnitContext, lines: OpenLine[]): Promise<Suggestion[]> {
  if (!lines[0]) return [];
  const credits = await identifyPayers(context, lines);
  const targets = new TargetIndex(await findTargetRecords(context, listPayerDates(credits), lines[0].date));

  const eligibleCredits = credits.filter(({ line }) => !line.requiresReview && line.date <= context.today);
  const matchByLineId = await preselectMatches(eligibleCredits, targets);
  return mapWithYields(credits, (credit) => {
    const match = matchByLineId.get(credit.line.id);
    const candidates = match ? [toCandidate(match.payer, match.target)] : listCandidates(credit, targets);
    return { line: credit.line, candidates, isPreselected: match !== undefined };
  });
}

/** Matches the statements' open lines against the current records, and stores the result. */
export async function refreshSuggestions(context: UnitContext, statementIds: string[]): Promise<void> {
  const lines = await findOpenLines(context, statementIds);
  const debitIds = lines.filter(({ status }) => status === 'debit').map(({ id }) => id);
  const expensesByLine = groupBy(await findExpenseCandidates(context, debitIds), ({ lineId }) => lineId);
  const suggestions = await matchCredits(
    context,
    lines.filter(({ status }) => status !== 'debit'),
  );
  await updateSuggestions(context, [
    ...suggestions.map(({ line, ...suggestion }) => ({ id: line.id, ...suggestion })),
    ...debitIds.map((id) => ({
      id,
      candidates: (expensesByLine.get(id) ?? [])
        .slice(0, MAX_CANDIDATE_COUNT)
        .map(({ expenseId }) => ({ expenseId })),
      isPreselected: false,
    })),
  ]);
}
