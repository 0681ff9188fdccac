import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { ConflictError, HttpError, InvalidFieldError } from '../../errors/httpErrors.js';
import { isLargeFile } from '../../fileFormats/fileSize.js';
import { MAX_ROW_COUNT } from '../../fileFormats/sheets/limits.js';
import type { Sheet } from '../../fileFormats/sheets/readSheets.js';
import type { UploadedFile } from '../../http/defineRoute.js';
import { runTask } from '../../subprocess/runTask.js';
import { calculateDigest, pairLines } from './pairLines.js';
import {
  deleteStatementLines,
  findLinesOnDates,
  findSheet,
  findStatementRow,
  insertStatement,
  insertStatementLines,
  updateStatementRow,
} from './queries.js';
import type { ParsedStatement } from './reading/parsedStatement.js';
import { sheetLayoutSchema, type SheetOptions, type Statement } from './schemas.js';
import { getStatementRow, rematchStatement } from './service.js';
import { readStatementSheetTask, readStatementTask } from './subprocessTasks.js';

async function storeLines(context: UnitContext, id: string, statement: ParsedStatement): Promise<Statement> {
  const { sheet, layout, periodDates = [] } = statement;
  const lines = statement.lines.filter(({ amount }) => !new Big(amount).eq(0));
  const dates = [...new Set([...lines.map(({ date }) => date), ...periodDates])].sort();
  const { newLines, repeatedIds } = pairLines(lines, await findLinesOnDates(context, dates));
  await insertStatementLines(context, id, newLines, repeatedIds);
  await updateStatementRow(context, id, {
    startDate: dates[0] ?? null,
    endDate: dates.at(-1) ?? null,
    repeatedLineCount: repeatedIds.length,
    sheet: JSON.stringify(sheet),
    layout: JSON.stringify(layout),
  });
  return rematchStatement(context, id);
}

export async function parseUpload(context: UnitContext, upload: UploadedFile): Promise<ParsedStatement> {
  const isLarge = await isLargeFile(upload.content);
  const statement = await runTask(context, readStatementTask, [upload, context.unit], { isLarge });
  if (statement.lines.length <= MAX_ROW_COUNT) return statement;
  const message = `statement has ${statement.lines.length} lines, the limit is ${MAX_ROW_COUNT}`;
  throw new HttpError(413, 'import_too_many_rows', message);
}

/** A file that was uploaded before gives its stored statement, matched again. */
export async function createStatement(
  context: UnitContext,
  upload: UploadedFile,
  statement: ParsedStatement,
): Promise<Statement> {
  const fileDigest = calculateDigest(upload.content);
  const storedStatement = await findStatementRow(context, 'fileDigest', fileDigest);
  if (storedStatement) return rematchStatement(context, storedStatement.id);
  const { id } = await insertStatement(context, upload.name, fileDigest);
  return storeLines(context, id, statement);
}

function createLayoutFixedError(id: string): ConflictError {
  return new ConflictError(
    'statement_layout_fixed',
    `bankStatement ${id} is not a sheet, or has a recorded line`,
  );
}

export async function parseStoredSheet(
  context: UnitContext,
  id: string,
  changes: Partial<SheetOptions>,
): Promise<ParsedStatement> {
  const { layout } = await getStatementRow(context, id);
  const sheetJson = (await findSheet(context, id))?.sheet;
  if (!sheetJson) throw createLayoutFixedError(id);
  const { options } = sheetLayoutSchema.parse(layout);
  if (changes.fields && changes.fields.length !== options.fields.length) {
    throw new InvalidFieldError(
      'fields',
      'invalid',
      `fields must have ${options.fields.length} items, one per column`,
    );
  }
  const sheet = JSON.parse(sheetJson) as Sheet;
  return runTask(context, readStatementSheetTask, [sheet, { ...options, ...changes }, context.unit]);
}

export async function replaceLines(
  context: UnitContext,
  id: string,
  statement: ParsedStatement,
): Promise<Statement> {
  const { layout } = await getStatementRow(context, id);
  if (!layout) throw createLayoutFixedError(id);
  await deleteStatementLines(context, id);
  return storeLines(context, id, statement);
}
