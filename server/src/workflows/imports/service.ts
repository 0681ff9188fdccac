import { z } from 'zod';
import type { UnitContext } from '../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { isLargeFile } from '../../fileFormats/fileSize.js';
import type { UploadedFile } from '../../http/defineRoute.js';
import { decodeCursor, toPage, type Page } from '../../http/pagination.js';
import { recordActivity } from '../../modules/activity/index.js';
import { createEnrolmentsInBulk } from '../../modules/enrolments/index.js';
import { createOpeningBalanceInvoices } from '../../modules/finance/index.js';
import { createStudentsInBulk } from '../../modules/people/index.js';
import { runTask } from '../../subprocess/runTask.js';
import { matchHeaders } from './parsing/headers.js';
import type { Sheet } from './parsing/sheet.js';
import { getSheet, planImport, type PendingImport } from './previewService.js';
import { findImport, insertImport, lockUnitImports, updateImportRow } from './queries.js';
import {
  importOptionsSchema,
  importSummarySchema,
  type ImportOptions,
  type ImportPreview,
  type ImportRow,
  type ImportRowQuery,
  type ImportSummary,
  type UpdateImportInput,
} from './schemas.js';
import { readSheetsTask } from './subprocessTasks.js';

type StoredImport = NonNullable<Awaited<ReturnType<typeof findImport>>>;

async function getStoredImport(context: UnitContext, id: string): Promise<StoredImport> {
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

async function getPendingImport(context: UnitContext, id: string): Promise<PendingImport> {
  return toPendingImport(await getStoredImport(context, id));
}

function createDefaultOptions(sheets: Sheet[], sheetIndex: number): ImportOptions {
  const fields = matchHeaders(getSheet(sheets, sheetIndex).header.cells);
  return { sheetIndex, fields, hasHeader: true, formats: {}, decisions: {}, acceptNameMatches: false };
}

export async function createImport(context: UnitContext, upload: UploadedFile): Promise<ImportPreview> {
  const sheets = await runTask(context, readSheetsTask, [upload], {
    isLarge: await isLargeFile(upload.content),
  });
  const options = createDefaultOptions(sheets, 0);
  const fileName = upload.name;
  const { id } = await insertImport(context, {
    fileName,
    sheet: JSON.stringify(sheets),
    options: JSON.stringify(options),
  });
  return (await planImport(context, { id, fileName, sheets, options })).preview;
}

export async function getImportPreview(context: UnitContext, id: string): Promise<ImportPreview> {
  return (await planImport(context, await getPendingImport(context, id))).preview;
}

export async function listImportRows(
  context: UnitContext,
  id: string,
  { status, cursor, limit }: ImportRowQuery,
): Promise<Page<ImportRow>> {
  const [lastRowNumber] = cursor ? decodeCursor(cursor, z.tuple([z.number()])) : [0];
  const { rows } = await planImport(context, await getPendingImport(context, id));
  const matchingRows = rows.filter(
    (row) => row.rowNumber > lastRowNumber && (!status || row.status === status),
  );
  return toPage(matchingRows, limit, (row) => [row.rowNumber]);
}

export async function updateImport(
  context: UnitContext,
  id: string,
  input: UpdateImportInput,
): Promise<ImportPreview> {
  await lockUnitImports(context);
  const pendingImport = await getPendingImport(context, id);
  const { sheets, options: storedOptions } = pendingImport;
  const { sheetIndex = storedOptions.sheetIndex } = input;
  const baseOptions =
    sheetIndex === storedOptions.sheetIndex ? storedOptions : createDefaultOptions(sheets, sheetIndex);
  const { fields, formats, decisions } = baseOptions;
  if (input.fields && input.fields.length !== fields.length) {
    throw new InvalidFieldError(
      'fields',
      'invalid',
      `fields must have ${fields.length} items, one per column`,
    );
  }
  const options = {
    ...baseOptions,
    ...input,
    formats: { ...formats, ...input.formats },
    decisions: { ...decisions, ...input.decisions },
  };
  await updateImportRow(context, id, { options: JSON.stringify(options) });
  return (await planImport(context, { ...pendingImport, options })).preview;
}

/** Writes the new and existing rows, and skips the others. A repeated commit returns the first one's result. */
export async function commitImport(context: UnitContext, id: string): Promise<ImportSummary> {
  await lockUnitImports(context);
  const storedImport = await getStoredImport(context, id);
  if (storedImport.result) return importSummarySchema.parse(storedImport.result);

  const { plan, preview } = await planImport(context, toPendingImport(storedImport));
  const openFields = preview.questions.filter(({ answer }) => answer === null).map(({ field }) => field);
  if (!preview.hasNameColumn)
    throw new ConflictError('import_incomplete', 'no column is fullName or firstName');
  if (openFields.length > 0) {
    throw new ConflictError('import_incomplete', `formats has no answer for ${openFields.join(', ')}`);
  }

  await createStudentsInBulk(context, plan.students, plan.guardians);
  if (plan.enrolments.length > 0) await createEnrolmentsInBulk(context, plan.enrolments);
  await createOpeningBalanceInvoices(context, plan.balances);
  await updateImportRow(context, id, { sheet: null, result: JSON.stringify(preview.summary) });
  await recordActivity(context, {
    type: 'students_imported',
    parameters: { count: plan.students.length },
    entity: 'unit',
    entityId: context.unit.id,
  });
  return preview.summary;
}
