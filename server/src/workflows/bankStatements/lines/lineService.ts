import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { getTranslator } from '../../../i18n/translator.js';
import { reopenReceiptNotice } from '../../../modules/checkout/index.js';
import {
  correctReceipt,
  createExpense,
  deleteExpense,
  resolveOpenDate,
} from '../../../modules/finance/index.js';
import { findExpenseCandidates } from '../matching/matchQueries.js';
import { refreshSuggestions } from '../matching/matchService.js';
import { clearSheets } from '../queries.js';
import { findLine, type LineRow } from './lineQueries.js';
import type { Line } from './lineSchemas.js';
import { deleteLinksAndNames, insertLinks, updateLines, type Link } from './lineWriteQueries.js';

async function getLine(context: UnitContext, id: string): Promise<LineRow> {
  const line = await findLine(context, id);
  if (!line) throw new NotFoundError('bankLine', id);
  return line;
}

/** Throws 409 `bank_line_changed` when the line is recorded, ignored, or not of `direction`. */
export async function getOpenLine(
  context: UnitContext,
  id: string,
  direction?: 'credit' | 'debit',
): Promise<LineRow> {
  const line = await getLine(context, id);
  const isOpen = line.status !== 'recorded' && line.status !== 'ignored';
  if (isOpen && (!direction || (direction === 'debit') === (line.status === 'debit'))) return line;
  throw new ConflictError('bank_line_changed', `bankLine ${id} has status ${line.status}`);
}

/** A decision on one line frees or takes what the others can match. */
async function refreshLine(context: UnitContext, { id, statementIds }: LineRow): Promise<Line> {
  await refreshSuggestions(context, statementIds);
  return getLine(context, id);
}

export async function storeLinks(context: UnitContext, line: LineRow, links: Link[]): Promise<Line> {
  await insertLinks(context, links);
  await clearSheets(context, line.statementIds);
  return refreshLine(context, line);
}

export async function ignoreLine(context: UnitContext, id: string): Promise<Line> {
  const line = await getOpenLine(context, id);
  await updateLines(context, [id], { isIgnored: true });
  return refreshLine(context, line);
}

export async function createLineExpense(context: UnitContext, id: string, category: string): Promise<Line> {
  const line = await getOpenLine(context, id, 'debit');
  const date = await resolveOpenDate(context, line.date);
  const expense = await createExpense(context, {
    category,
    date,
    amount: line.openAmount,
    note: line.memo || null,
  });
  return storeLinks(context, line, [{ lineId: id, expenseId: expense.id, isCreated: true }]);
}

export async function linkLineExpense(context: UnitContext, id: string, expenseId: string): Promise<Line> {
  const line = await getOpenLine(context, id, 'debit');
  const candidates = await findExpenseCandidates(context, [id]);
  if (!candidates.some((candidate) => candidate.expenseId === expenseId)) {
    throw new NotFoundError('matching expense', expenseId);
  }
  return storeLinks(context, line, [{ lineId: id, expenseId, isCreated: false }]);
}

async function undoMatch(context: UnitContext, { id, receipts, expense }: LineRow): Promise<void> {
  const reason = getTranslator(context.unit.language, 'finance')('bankMatchUndone');
  for (const receipt of receipts.filter(({ isCreated }) => isCreated)) {
    await correctReceipt(context, receipt.id, { kind: 'void', reason });
    await reopenReceiptNotice(context, receipt.id);
  }
  if (expense?.isCreated) await deleteExpense(context, expense.id);
  await deleteLinksAndNames(context, id);
  await updateLines(context, [id], { requiresReview: true });
}

/** Opens an ignored or recorded line again, and takes back whatever its match created. */
export async function undoLine(context: UnitContext, id: string): Promise<Line> {
  const line = await getLine(context, id);
  if (line.status === 'ignored') await updateLines(context, [id], { isIgnored: false });
  else if (line.expense || line.receipts.length > 0) await undoMatch(context, line);
  return refreshLine(context, line);
}
