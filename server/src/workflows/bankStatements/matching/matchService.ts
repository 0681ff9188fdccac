import type { UnitContext } from '../../../context.js';
import { mapWithYields } from '../../../values/mapWithYields.js';
import { groupBy } from '../../../values/groupBy.js';
import { findOpenLines, updateSuggestions, type OpenLine } from '../lines/lineWriteQueries.js';
import { findExpenseCandidates, findSenders, findTargetRecords } from './matchQueries.js';
import { findSenderName, parseMemo } from './memo.js';
import { evidenceStrengths, SenderIndex, type PayerEvidence } from './SenderIndex.js';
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

interface IdentifiedCredit {
  line: OpenLine;
  senderName: string | undefined;
  payers: PayerEvidence[];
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

/** Stops at `maxCount`, because a common first name can fit hundreds of payers. */
function findFirstItems<TItem>(
  items: TItem[],
  maxCount: number,
  predicate: (item: TItem) => boolean,
): TItem[] {
  const foundItems: TItem[] = [];
  for (const item of items) {
    if (foundItems.length === maxCount) break;
    if (predicate(item)) foundItems.push(item);
  }
  return foundItems;
}

/** The payer, when the credit's sender and amount fit exactly one. */
function findOnlyPayer({ line, payers }: IdentifiedCredit, targets: TargetIndex): PayerEvidence | undefined {
  const fittingPayers = findFirstItems(
    payers,
    2,
    ({ payerId, strength }) => strength > evidenceStrengths.weak && targets.hasTarget(payerId, line),
  );
  return fittingPayers.length === 1 ? fittingPayers[0] : undefined;
}

/** Reserves the target of each certain match, and returns the matches by line id. */
async function preselectMatches(
  credits: IdentifiedCredit[],
  targets: TargetIndex,
): Promise<Map<string, Candidate>> {
  const claims = await mapWithYields(credits, (credit) => {
    const payer = findOnlyPayer(credit, targets);
    const target = payer && targets.findTarget(payer.payerId, credit.line);
    if (target) targets.reserveTarget(target);
    return { line: credit.line, senderName: credit.senderName, payer, target };
  });
  const matchByLineId = new Map<string, Candidate>();
  for (const payerClaims of groupBy(claims, ({ payer }) => payer?.payerId).values()) {
    // When a payer's credits exceed what is due or have several senders, a shortened name can be a stranger's.
    const exceedsDebt =
      payerClaims.length > 1 && payerClaims.some(({ target }) => !target || target.isAdvance);
    const isContested = exceedsDebt || new Set(payerClaims.map(({ senderName }) => senderName)).size > 1;
    for (const { line, payer, target } of payerClaims) {
      if (!payer || !target) continue;
      const isShortened =
        payer.strength === evidenceStrengths.name && payer.reasons.includes('shortened_name');
      const canBeDuplicate = !target.receiptIds && targets.hasUnmatchedReceipt(payer.payerId, line);
      if ((isContested && isShortened) || canBeDuplicate || target.reasons.includes('other_date'))
        targets.releaseTarget(target);
      else matchByLineId.set(line.id, toCandidate(payer, target));
    }
  }
  return matchByLineId;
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

/** `lines` are credits, oldest first. No two preselected matches pay the same thing. */
export async function matchCredits(context: UnitContext, lines: OpenLine[]): Promise<Suggestion[]> {
  if (!lines[0]) return [];
  const credits = await identifyPayers(context, lines);
  const payerDates = credits.flatMap(({ line, payers }) =>
    payers.map(({ payerId }) => ({ payerId, date: line.date })),
  );
  const targets = new TargetIndex(await findTargetRecords(context, payerDates, lines[0].date));

  const eligibleCredits = credits.filter(({ line }) => !line.requiresReview && line.date <= context.today);
  const matchByLineId = await preselectMatches(eligibleCredits, targets);
  return mapWithYields(credits, (credit) => {
    const match = matchByLineId.get(credit.line.id);
    const candidates = match ? [match] : listCandidates(credit, targets);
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
