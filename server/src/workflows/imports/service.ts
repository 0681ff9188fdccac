import { z } from 'zod';
import type { RequestContext } from '../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { isLargeFile } from '../../fileFormats/fileSize.js';
import type { Sheet } from '../../fileFormats/sheets/readSheets.js';
import type { UploadedFile } from '../../http/defineRoute.js';
import { decodeCursor, toPage, type Page } from '../../http/pagination.js';
import { runTask } from '../../subprocess/runTask.js';
import { writePlannedRecords } from './commitService.js';
import { createDefaultOptions } from './parsing/defaultOptions.js';
import { getSheet, planImport, type PendingImport } from './previewService.js';
import { findImport, insertImport, lockUnitImports, updateImportRow } from './queries.js';
import type { ImportRow, ImportRowQuery } from './rowSchemas.js';
import {
  importOptionsSchema,
  importSummarySchema,
  type ImportPreview,
  type ImportSummary,
  type UpdateImportInput,
} from './schemas.js';
import { readSheetsTask } from './subprocessTasks.js';

type StoredImport = NonNullable<Awaited<ReturnType<typeof findImport>>>;

async function getStoredImport(context: RequestContext, id: string): Promise<StoredImport> {
  const storedImport = await findImport(context, id);
  if (!storedImport) throw new NotFoundError('import', id);
  return storedImport;
}

function toPendingImport({ id, fileName, sheet, options }: StoredImport): PendingImport {
  if (sheet === null) throw new ConflictError('import_committed', `import ${id} is already committed`);
  return {
    id,
    fileName,
    sheets: JSON.parse(sheet) as Sheet[],
    options: importOptionsSchema.parse(JSON.parse(options)),
  };
}

async function getPendingImport(context: RequestContext, id: string): Promise<PendingImport> {
  return toPendingImport(await getStoredImport(context, id));
}

export async function createImport(context: RequestContext, upload: UploadedFile): Promise<ImportPreview> {
  const sheets = await runTask(context, readSheetsTask, [upload], {
    isLarge: await isLargeFile(upload.content),
  });
  const fileName = upload.name;
  const options = createDefaultOptions(getSheet(sheets, 0), 0, fileName);
  const { id } = await insertImport(context, {
    fileName,
    sheet: JSON.stringify(sheets),
    options: JSON.stringify(options),
  });
  return (await planImport(context, { id, fileName, sheets, options })).preview;
}

export async function getImportPreview(context: RequestContext, id: string): Promise<ImportPreview> {
  return (await planImport(context, await getPendingImport(context, id))).preview;
}

export async function listImportRows(
  context: RequestContext,
  id: string,
  { status, hasChanges, cursor, limit }: ImportRowQuery,
): Promise<Page<ImportRow>> {
  const [lastRowNumber] = cursor ? decodeCursor(cursor, z.tuple([z.number()])) : [0];
  const { rows } = await planImport(context, await getPendingImport(context, id));
  const matchingRows = rows.filter(
    (row) =>
      row.rowNumber > lastRowNumber &&
      (!status || row.status === status) &&
      (hasChanges === undefined || hasChanges === row.changes.length > 0),
  );
  return toPage(matchingRows, limit, (row) => [row.rowNumber]);
}

export async function updateImport(
  context: RequestContext,
  id: string,
  input: UpdateImportInput,
): Promise<ImportPreview> {
  await lockUnitImports(context);
  const pendingImport = await getPendingImport(context, id);
  const { sheets, fileName, options: storedOptions } = pendingImport;
  const { sheetIndex = storedOptions.sheetIndex } = input;
  const baseOptions =
    sheetIndex === storedOptions.sheetIndex
      ? storedOptions
      : createDefaultOptions(getSheet(sheets, sheetIndex), sheetIndex, fileName);
  const { fields, formats, decisions } = baseOptions;
  // Staff accepted the values that they saw, so reading the cells another way asks again.
  const { changeDecisions, acceptChanges } =
    input.fields || input.formats ? { changeDecisions: {}, acceptChanges: false } : baseOptions;
  if (input.fields && input.fields.length !== fields.length) {
    throw new InvalidFieldError(
      'fields',
      'invalid',
      `fields must have ${fields.length} items, one per column`,
    );
  }
  const options = {
    ...baseOptions,
    acceptChanges,
    ...input,
    formats: { ...formats, ...input.formats },
    decisions: { ...decisions, ...input.decisions },
    changeDecisions: {
      ...Object.fromEntries(
        Object.entries(changeDecisions).filter(([rowNumber]) => !input.decisions?.[rowNumber]),
      ),
      ...input.changeDecisions,
    },
  };
  await updateImportRow(context, id, { options: JSON.stringify(options) });
  return (await planImport(context, { ...pendingImport, options })).preview;
}

/** Writes what the preview shows. A repeated commit returns the first one's result. */
export async function commitImport(context: RequestContext, id: string): Promise<ImportSummary> {
  await lockUnitImports(context);
  const storedImport = await getStoredImport(context, id);
  if (storedImport.result) return importSummarySchema.parse(storedImport.result);

  const { records, preview } = await planImport(context, toPendingImport(storedImport));
  const openFields = preview.questions.filter(({ answer }) => answer === null).map(({ field }) => field);
  if (!preview.hasNameColumn)
    throw new ConflictError('import_incomplete', 'no column is fullName or firstName');
  if (openFields.length > 0) {
    throw new ConflictError('import_incomplete', `formats has no answer for ${openFields.join(', ')}`);
  }

  await writePlannedRecords(context, records, preview.summary);
  await updateImportRow(context, id, { sheet: null, result: JSON.stringify(preview.summary) });
  return preview.summary;
}
