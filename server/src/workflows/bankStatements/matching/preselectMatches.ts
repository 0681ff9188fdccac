import { groupBy } from '../../../values/groupBy.js';
import { mapWithYields } from '../../../values/mapWithYields.js';
import type { OpenLine } from '../lines/lineWriteQueries.js';
import { evidenceStrengths, type PayerEvidence } from './SenderIndex.js';
import type { Target, TargetIndex } from './TargetIndex.js';

// A credit that fits this many payers is left for staff, which bounds the work for a common first name.
const MAX_FITTING_PAYER_COUNT = 5;

export interface IdentifiedCredit {
  line: OpenLine;
  senderName: string | undefined;
  payers: PayerEvidence[];
}

interface Match {
  payer: PayerEvidence;
  target: Target;
}

/** `payer` is set once only one can have sent the credit, and `target` if nothing else pays it. */
interface Claim extends Partial<Match> {
  credit: IdentifiedCredit;
  /** The payers whom both the sender and the amount fit. */
  fittingPayers: PayerEvidence[];
}

/** Stops at `maxCount`, because a common first name can fit hundreds of payers. */
export function findFirstItems<TItem>(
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

function createClaim(credit: IdentifiedCredit, targets: TargetIndex): Claim {
  const fittingPayers = findFirstItems(
    credit.payers,
    MAX_FITTING_PAYER_COUNT,
    ({ payerId, strength }) => strength > evidenceStrengths.weak && targets.hasTarget(payerId, credit.line),
  );
  return { credit, fittingPayers };
}

/** The only fitting payer, or the only one of several who still owes the amount after the reserved credits. */
function findOnlyPayer({ credit, fittingPayers }: Claim, targets: TargetIndex): PayerEvidence | undefined {
  if (fittingPayers.length === 1) return fittingPayers[0];
  if (fittingPayers.length === MAX_FITTING_PAYER_COUNT) return undefined;
  const owingPayers = findFirstItems(fittingPayers, 2, ({ payerId }) => {
    const target = targets.findTarget(payerId, credit.line);
    return target !== undefined && !target.isAdvance;
  });
  return owingPayers.length === 1 ? owingPayers[0] : undefined;
}

/** Repeats while it makes progress, because each reserved target can rule its payer out for other credits. */
async function resolveClaims(claims: Claim[], targets: TargetIndex): Promise<void> {
  const payers = await mapWithYields(claims, (claim) => findOnlyPayer(claim, targets));
  await mapWithYields([...claims.entries()], ([index, claim]) => {
    claim.payer = payers[index];
    claim.target = claim.payer && targets.findTarget(claim.payer.payerId, claim.credit.line);
    if (claim.target) targets.reserveTarget(claim.target);
  });
  const openClaims = claims.filter(({ payer }) => !payer);
  if (openClaims.length < claims.length) await resolveClaims(openClaims, targets);
}

/** False when a tax id or a whole name fits one payer alone. */
function isContestable({ fittingPayers }: Claim): boolean {
  return (
    fittingPayers.length > 1 ||
    fittingPayers.some(
      ({ strength, reasons }) => strength === evidenceStrengths.name && reasons.includes('shortened_name'),
    )
  );
}

function hasSeveralSenders(claims: Claim[]): boolean {
  return new Set(claims.map(({ credit }) => credit.senderName)).size > 1;
}

/** Whether a payer has more credits in one month than are due, so that any without a tax id can be a namesake's. */
function hasSurplusCredit(monthClaims: Claim[]): boolean {
  if (monthClaims.length === 1) return false;
  if (monthClaims.every(({ payer }) => payer?.strength === evidenceStrengths.taxId)) return false;
  // A repeat of one sender's amount is a double payment, whose first credit stays certain.
  const isRepeat =
    !hasSeveralSenders(monthClaims) &&
    new Set(monthClaims.map(({ credit }) => credit.line.amount)).size === 1;
  return monthClaims.some(({ target }) => (target ? target.paysLaterMonth : !isRepeat));
}

/** Whether one payer's credits differ from what is due, or have several senders. */
function hasConflict(payerClaims: Claim[], targets: TargetIndex): boolean {
  const differsFromDebt = payerClaims.some(
    ({ payer, target }) => !payer || !target || target.isAdvance || targets.isPartial(payer.payerId, target),
  );
  return differsFromDebt || hasSeveralSenders(payerClaims);
}

/** The claims whose payer can instead have sent a credit that stays open, so that theirs can be a stranger's. */
function findContestedClaims(claims: Claim[], targets: TargetIndex): Set<Claim> {
  const claimsByPayer = groupBy(claims, ({ payer }) => payer?.payerId);
  const conflictingClaims = [...claimsByPayer.values()]
    .filter((payerClaims) => hasConflict(payerClaims, targets))
    .flat();
  const claimsByPayerMonth = groupBy(
    claims,
    ({ payer, credit }) => payer && `${payer.payerId} ${credit.line.date.slice(0, 7)}`,
  );
  // A claim that was resolved by elimination depends on the claims of each payer whom it fits.
  const claimsByFittingPayer = groupBy(
    claims.flatMap((claim) => claim.fittingPayers.map(({ payerId }) => ({ payerId, claim }))),
    ({ payerId }) => payerId,
  );
  const contestedClaims = new Set([
    ...[...claimsByPayerMonth.values()].filter(hasSurplusCredit).flat(),
    ...claims.filter(({ payer }) => !payer),
    ...conflictingClaims.filter(isContestable),
  ]);
  // Iterating a Set also visits the claims that the loop adds.
  for (const { credit, fittingPayers } of contestedClaims) {
    const isComplete = fittingPayers.length > 0 && fittingPayers.length < MAX_FITTING_PAYER_COUNT;
    for (const { payerId } of isComplete ? fittingPayers : credit.payers) {
      for (const { claim } of claimsByFittingPayer.get(payerId) ?? []) {
        if (isContestable(claim)) contestedClaims.add(claim);
      }
      claimsByFittingPayer.delete(payerId);
    }
  }
  return contestedClaims;
}

/** Reserves the target of each certain match, and returns the matches by line id. */
export async function preselectMatches(
  credits: IdentifiedCredit[],
  targets: TargetIndex,
): Promise<Map<string, Match>> {
  const claims = await mapWithYields(credits, (credit) => createClaim(credit, targets));
  await resolveClaims(claims, targets);
  const contestedClaims = findContestedClaims(claims, targets);
  const matchByLineId = new Map<string, Match>();
  for (const claim of claims) {
    const { credit, payer, target } = claim;
    if (!payer || !target) continue;
    const canBeDuplicate = !target.receiptIds && targets.hasUnmatchedReceipt(payer.payerId, credit.line);
    const isUncertain = contestedClaims.has(claim) || canBeDuplicate || target.reasons.includes('other_date');
    if (isUncertain) targets.releaseTarget(target);
    else matchByLineId.set(credit.line.id, { payer, target });
  }
  return matchByLineId;
}
