import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import { confirmNotice } from '../../../modules/checkout/index.js';
import {
  getReceipt,
  previewReceipt,
  recordReceipts,
  resolveOpenDate,
  type BatchReceiptInput,
} from '../../../modules/finance/index.js';
import { formatAmount, parsePositiveAmount, sumAmounts } from '../../../values/money.js';
import { findTargetRecords } from '../matching/matchQueries.js';
import type { Candidate } from '../matching/matchService.js';
import { findSenderName, parseMemo } from '../matching/memo.js';
import { TargetIndex } from '../matching/TargetIndex.js';
import type { Line, MatchPart, MatchPreview } from './lineSchemas.js';
import { getOpenLine, storeLinks } from './lineService.js';
import { insertPayerNames, type Link } from './lineWriteQueries.js';

type PlannedPart = Omit<Candidate, 'reasons'> & { amount: string };

interface LinePart {
  line: Pick<Line, 'id' | 'date' | 'memo'>;
  part: PlannedPart;
}

/** Links each part's receipts, or records one on the bank's date. */
export async function recordParts(context: UnitContext, lineParts: LinePart[]): Promise<Link[]> {
  const links: Link[] = [];
  const receiptInputs: (BatchReceiptInput & { lineId: string })[] = [];
  for (const { line, part } of lineParts) {
    const { id: lineId, date, memo } = line;
    const { payerId, amount, receiptIds, noticeId, installmentIds } = part;
    const method = /\bpix\b/i.test(memo) ? 'pix' : 'transfer';
    const details = { amount, method, receivedOn: date, deferIfLocked: true } as const;
    if (receiptIds) {
      links.push(...receiptIds.map((receiptId) => ({ lineId, receiptId, isCreated: false })));
    } else if (noticeId) {
      const receipt = await confirmNotice(context, noticeId, details);
      links.push({ lineId, receiptId: receipt.id, isCreated: true });
    } else {
      receiptInputs.push({ ...details, lineId, payerId, installmentIds });
    }
  }
  for (const { input, receiptId } of await recordReceipts(context, receiptInputs))
    links.push({ lineId: input.lineId, receiptId, isCreated: true });
  return links;
}

function resolveAmounts(
  parts: MatchPart[],
  { openAmount }: Line,
  currency: string,
): (MatchPart & { amount: string })[] {
  const givenAmounts = parts.map(({ amount }) =>
    amount ? parsePositiveAmount(amount, currency, 'parts') : undefined,
  );
  const remainder = new Big(openAmount).minus(sumAmounts(givenAmounts.map((amount) => amount ?? '0')));
  const amounts = givenAmounts.map((amount) => amount ?? remainder);
  if (amounts.some((amount) => amount.lte(0)) || !sumAmounts(amounts).eq(openAmount)) {
    const message = `parts must be positive and add up to openAmount ${openAmount}, received ${amounts.join(', ')}`;
    throw new ConflictError('split_total_mismatch', message, { amount: openAmount, currency });
  }
  return parts.map((part) => ({ ...part, amount: formatAmount(part.amount ?? remainder, currency) }));
}

async function planParts(context: UnitContext, line: Line, parts: MatchPart[]): Promise<PlannedPart[]> {
  const { date } = line;
  if (new Set(parts.map(({ payerId }) => payerId)).size < parts.length) {
    throw new ConflictError('split_payer_repeated', 'parts must not repeat a payerId');
  }
  const payerDates = parts.map(({ payerId }) => ({ payerId, date }));
  const targets = new TargetIndex(await findTargetRecords(context, payerDates, date));
  return resolveAmounts(parts, line, context.unit.currency).map(({ payerId, amount, isNewPayment }) => {
    const target = isNewPayment ? undefined : targets.findTarget(payerId, { date, amount });
    return { ...target, payerId, amount };
  });
}

async function previewPart(
  context: UnitContext,
  receivedOn: string,
  { payerId, amount, receiptIds, installmentIds }: PlannedPart,
): Promise<MatchPreview['parts'][number]> {
  if (receiptIds) {
    const receipts = [];
    for (const receiptId of receiptIds) receipts.push(await getReceipt(context, receiptId));
    const zero = formatAmount('0', context.unit.currency);
    return {
      payerId,
      amount,
      receipts: receipts.map(({ number, receivedOn: date }) => ({ number, date })),
      installments: [],
      waivedLateFee: zero,
      creditAmount: zero,
    };
  }
  const preview = await previewReceipt(context, { payerId, amount, receivedOn, installmentIds });
  const installments = preview.installments.filter(({ appliedAmount }) => new Big(appliedAmount).gt(0));
  return { ...preview, payerId, receipts: [], installments };
}

/** What `matchLine` would do. */
export async function previewMatch(
  context: UnitContext,
  id: string,
  parts: MatchPart[],
): Promise<MatchPreview> {
  const line = await getOpenLine(context, id, 'credit');
  const previews: MatchPreview['parts'] = [];
  for (const part of await planParts(context, line, parts))
    previews.push(await previewPart(context, line.date, part));
  return { receivedOn: await resolveOpenDate(context, line.date), parts: previews };
}

/** Gives a credit to the payers that staff chose, and remembers its sender's name for them. */
export async function matchLine(context: UnitContext, id: string, parts: MatchPart[]): Promise<Line> {
  const line = await getOpenLine(context, id, 'credit');
  const plannedParts = await planParts(context, line, parts);
  const links = await recordParts(
    context,
    plannedParts.map((part) => ({ line, part })),
  );
  const senderName = findSenderName(parseMemo(line.memo));
  const payerIds = parts.map(({ payerId }) => payerId);
  if (senderName) await insertPayerNames(context, id, senderName, payerIds);
  return storeLinks(context, line, links);
}
