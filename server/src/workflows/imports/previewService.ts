import { setImmediate } from 'node:timers/promises';
import type { UnitContext } from '../../context.js';
import { InvalidFieldError } from '../../errors/httpErrors.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import { ImportPlan } from './matching/ImportPlan.js';
import { findCandidateRecords } from './matching/matchQueries.js';
import type { SheetRow } from './parsing/cells.js';
import { resolveColumnFormats } from './parsing/columnFormats.js';
import { parseRow, type ParsedRow } from './parsing/rowParser.js';
import type { Sheet } from './parsing/sheet.js';
import {
  importFieldSchema,
  type ImportOptions,
  type ImportPreview,
  type ImportRow,
  type ImportSummary,
} from './schemas.js';

const ROWS_PER_YIELD = 500;
const MAX_EXAMPLE_LENGTH = 60;

type PlannedRecords = Pick<ImportPlan, 'students' | 'guardians' | 'enrolments' | 'balances'>;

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

function summarizePlan({ rows, enrolments, balances }: ImportPlan, currency: string): ImportSummary {
  const countRows = (status: ImportRow['status']): number =>
    rows.filter((row) => row.status === status).length;
  return {
    newCount: countRows('new'),
    existingCount: countRows('existing'),
    undecidedCount: countRows('undecided'),
    errorCount: countRows('error'),
    enrolmentCount: enrolments.length,
    balanceCount: balances.length,
    balanceTotal: formatAmount(sumAmounts(balances.map((balance) => balance.amount)), currency),
    currency,
  };
}

/** Compares the sheet with the unit's current records. It writes nothing. */
export async function planImport(
  context: UnitContext,
  { id, fileName, sheets, options }: PendingImport,
): Promise<{ plan: PlannedRecords; rows: ImportRow[]; preview: ImportPreview }> {
  const { sheetIndex, fields, hasHeader } = options;
  const sheet = getSheet(sheets, sheetIndex);
  const rows = hasHeader ? sheet.rows : [sheet.header, ...sheet.rows];
  const { parsers, questions } = resolveColumnFormats(context, rows, options);
  const parsedRows: ParsedRow[] = [];
  for (const row of rows) {
    parsedRows.push(parseRow(context, row, { fields, parsers }));
    // Parsing is synchronous; yielding lets other requests run during a large import.
    if (parsedRows.length % ROWS_PER_YIELD === 0) await setImmediate();
  }
  const plan = new ImportPlan(await findCandidateRecords(context, parsedRows), parsedRows, options);
  const preview = {
    id,
    fileName,
    sheetNames: sheets.flatMap(({ name }) => name ?? []),
    sheetIndex,
    hasHeader,
    hasNameColumn: fields.includes('fullName') || fields.includes('firstName'),
    columns: describeColumns(sheet, rows, options),
    availableFields: importFieldSchema.options,
    questions,
    summary: summarizePlan(plan, context.unit.currency),
  };
  // Returning the lists alone frees the plan's indexes before the commit's writes.
  const { students, guardians, enrolments, balances } = plan;
  return { plan: { students, guardians, enrolments, balances }, rows: plan.rows, preview };
}
