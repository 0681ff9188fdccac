import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { formatAmount } from '../../values/money.js';
import { findLines } from './lines/lineQueries.js';
import type { Line, LineQuery } from './lines/lineSchemas.js';
import { refreshSuggestions } from './matching/matchService.js';
import {
  countMissingTransfers,
  deleteStatementLines,
  deleteStatementRow,
  findMissingTransfers,
  findStatement,
  findStatementRow,
  findStatements,
  type StatementRow,
} from './queries.js';
import { sheetLayoutSchema, type MissingTransfer, type Statement, type StatementSummary } from './schemas.js';

export async function getStatementRow(context: UnitContext, id: string): Promise<StatementRow> {
  const row = await findStatementRow(context, 'id', id);
  if (!row) throw new NotFoundError('bankStatement', id);
  return row;
}

export async function getStatement(context: UnitContext, id: string): Promise<Statement> {
  const row = await findStatement(context, id);
  if (!row) throw new NotFoundError('bankStatement', id);
  const { currency } = context.unit;
  return {
    ...row,
    layout: sheetLayoutSchema.nullable().parse(row.layout),
    missingTransferCount: await countMissingTransfers(context, row),
    commitEffect: {
      ...row.commitEffect,
      createdAmount: formatAmount(row.commitEffect.createdAmount, currency),
      waivedLateFee: formatAmount(row.commitEffect.waivedLateFee, currency),
    },
  };
}

export async function listStatements(
  context: UnitContext,
  query: PageQuery,
): Promise<Page<StatementSummary>> {
  return toPage(await findStatements(context, query), query.limit, ({ sequence }) => [sequence]);
}

export async function listLines(context: UnitContext, id: string, query: LineQuery): Promise<Page<Line>> {
  await getStatementRow(context, id);
  return toPage(await findLines(context, id, query), query.limit, ({ date, sequence }) => [date, sequence]);
}

export async function listMissingTransfers(
  context: UnitContext,
  id: string,
  query: PageQuery,
): Promise<Page<MissingTransfer>> {
  const rows = await findMissingTransfers(context, await getStatementRow(context, id), query);
  return toPage(rows, query.limit, ({ sequence }) => [sequence]);
}

export async function rematchStatement(context: UnitContext, id: string): Promise<Statement> {
  await refreshSuggestions(context, [id]);
  return getStatement(context, id);
}

/** Receipts and expenses stay. */
export async function deleteStatement(context: UnitContext, id: string): Promise<void> {
  await getStatementRow(context, id);
  await deleteStatementLines(context, id);
  await deleteStatementRow(context, id);
}
