import type { RequestContext } from '../../context.js';
import { InvalidFieldError } from '../../errors/httpErrors.js';
import type { SheetRow } from '../../fileFormats/sheets/cells.js';
import type { Sheet } from '../../fileFormats/sheets/readSheets.js';
import { importFieldSchema, repeatableFields } from './fields.js';
import { mapWithYields } from '../../values/mapWithYields.js';
import { matchRows } from './matching/matchRows.js';
import { findStoredRecords } from './matching/storedRecords.js';
import { createColumnReaders, listQuestions } from './parsing/columnFormats.js';
import { parseRow } from './parsing/rowParser.js';
import { ImportPlan, type PlannedRecords } from './planning/ImportPlan.js';
import { summarizePlan } from './planning/summary.js';
import type { ImportRow } from './rowSchemas.js';
import type { ImportOptions, ImportPreview } from './schemas.js';

const MAX_EXAMPLE_LENGTH = 60;

export interface PendingImport {
  id: string;
  fileName: string;
  sheets: Sheet[];
  options: ImportOptions;
}

export function getSheet(sheets: Sheet[], sheetIndex: number): Sheet {
  const sheet = sheets[sheetIndex];
  if (!sheet)
    throw new InvalidFieldError('sheetIndex', 'invalid', `sheetIndex must be below ${sheets.length}`);
  return sheet;
}

function describeColumns(
  sheet: Sheet,
  rows: SheetRow[],
  { fields, hasHeader }: ImportOptions,
): ImportPreview['columns'] {
  return fields.map((field, index) => {
    const example = rows.find((row) => (row.cells[index] ?? '') !== '')?.cells[index] ?? '';
    const header = hasHeader ? (sheet.header.cells[index] ?? '') : '';
    return {
      field,
      header: String(header).slice(0, MAX_EXAMPLE_LENGTH),
      example: String(example).slice(0, MAX_EXAMPLE_LENGTH),
    };
  });
}

/** Compares the sheet with the unit's current records. It writes nothing. */
export async function planImport(
  context: RequestContext,
  { id, fileName, sheets, options }: PendingImport,
): Promise<{ records: PlannedRecords; rows: ImportRow[]; preview: ImportPreview }> {
  const { sheetIndex, fields, hasHeader, defaultKind, acceptChanges } = options;
  const sheet = getSheet(sheets, sheetIndex);
  const sheetRows = hasHeader ? sheet.rows : [sheet.header, ...sheet.rows];
  const readers = createColumnReaders(context, sheetRows, options);
  const parsedRows = await mapWithYields(sheetRows, (row) => parseRow(context, row, options, readers));
  const storedRecords = await findStoredRecords(context, fields);
  const matches = await matchRows(parsedRows, storedRecords.people, options);
  const plan = new ImportPlan(storedRecords, matches, options);
  const rows = await mapWithYields(matches, (match) => plan.planRow(match));
  // Returning the lists alone frees the plan's indexes before the commit's writes.
  const records = plan.getRecords();
  const preview = {
    id,
    fileName,
    sheetNames: sheets.flatMap(({ name }) => name ?? []),
    sheetIndex,
    hasHeader,
    defaultKind,
    acceptChanges,
    hasNameColumn: fields.includes('fullName') || fields.includes('firstName'),
    columns: describeColumns(sheet, sheetRows, options),
    availableFields: importFieldSchema.options,
    repeatableFields,
    questions: listQuestions(readers),
    summary: summarizePlan(rows, matches, records, context.unit.currency),
  };
  return { records, rows, preview };
}
