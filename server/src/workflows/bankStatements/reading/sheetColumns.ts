import { parseAmountCell } from '../../../fileFormats/sheets/amountCells.js';
import type { Cell } from '../../../fileFormats/sheets/cells.js';
import { parseDateCell } from '../../../fileFormats/sheets/dateCells.js';
import type { Sheet } from '../../../fileFormats/sheets/readSheets.js';
import { toWords } from '../../../values/words.js';
import type { SheetOptions, StatementField } from '../schemas.js';
import { findDirection, isNegativeCell, normalizeSign, STATEMENT_YEARS } from './sheetCells.js';

const SAMPLE_CELL_COUNT = 200;

export const amountFields: StatementField[] = ['amount', 'credit', 'debit'];

/** The first pattern that a header matches decides. `null` marks a column that is never read. */
const headerPatterns: [StatementField | null, RegExp][] = [
  ['date', /\b(?:date|data|fecha|dt|datum|day|dia|f valor)\b/],
  [null, /\b(?:balance|saldo|id|identificador|number|numero|doc|docto|documento|status)\b/],
  [
    'credit',
    /\b(?:credits?|creditos?|deposits?|depositos?|entradas?|abonos?|ingresos?|haber|(?:money|paid) in)\b/,
  ],
  [
    'debit',
    /\b(?:debits?|debitos?|withdrawals?|saidas?|cargos?|retiros?|egresos?|debe|(?:money|paid) out)\b/,
  ],
  ['amount', /\b(?:amount|value|valor|importe|monto|montante|quantia)\b/],
  ['currency', /\b(?:currency|moeda|moneda|divisa)\b/],
  [
    'description',
    /\b(?:descri\w+|memo|details?|detalhes?|detalles?|narrative|historico|lancamentos?|concepto)\b/,
  ],
  ['description', /\b(?:name|nome|nombre|payee|payer|counterparty|razao social|cpf|cnpj)\b/],
];

function matchHeader(cell: Cell): StatementField | null | undefined {
  const text = toWords(String(cell).replace(/(?<=\p{Ll})\p{Lu}/gu, ' $&')).join(' ');
  const fields = headerPatterns.filter(([, pattern]) => pattern.test(text)).map(([field]) => field);
  return fields[0] === 'credit' && fields[1] === 'debit' ? 'amount' : fields[0];
}

export function isDateCell(cell: Cell): boolean {
  return 'value' in parseDateCell(cell, { ...STATEMENT_YEARS, dayOrder: 'dayFirst', hasSerialDates: false });
}

/** A transaction's memo can hold a header's word, so a row with a date counts as no header. */
export function countKnownHeaders(cells: Cell[]): number {
  return cells.some(isDateCell) ? 0 : cells.filter((cell) => matchHeader(cell) !== undefined).length;
}

function getSampleCells({ rows }: Sheet, columnIndex: number): Cell[] {
  return rows
    .map((row) => row.cells[columnIndex] ?? '')
    .filter((cell) => cell !== '')
    .slice(0, SAMPLE_CELL_COUNT);
}

/** What most of a column's filled cells look like. */
function inferField(cells: Cell[], currency: string): StatementField | null {
  if (cells.length === 0) return null;
  const isMajority = (predicate: (cell: Cell) => unknown): boolean =>
    cells.filter(predicate).length >= cells.length / 2;
  if (cells.every(findDirection)) return 'direction';
  if (isMajority(isDateCell)) return 'date';
  const isAmount = isMajority((cell) => 'value' in parseAmountCell(normalizeSign(cell), 'point', currency));
  return isAmount ? 'amount' : 'description';
}

/** The column of only directions, else a second text column that marks debits among other types. -1 for none. */
function findDirectionIndex(samples: Cell[][], inferredFields: (StatementField | null)[]): number {
  if (inferredFields.includes('direction')) return inferredFields.indexOf('direction');
  const amountCells = samples.filter((_, index) => inferredFields[index] === 'amount').flat();
  const textColumnCount = inferredFields.filter((field) => field === 'description').length;
  if (textColumnCount < 2 || amountCells.some(isNegativeCell)) return -1;
  return samples.findIndex((cells) => cells.some((cell) => findDirection(cell) === 'debit'));
}

/** Maps columns by their headers, then by their values. Returns null for a sheet that cannot be a statement. */
export function findDefaultOptions(sheet: Sheet, currency: string): SheetOptions | null {
  const hasHeader = !sheet.header.cells.some(isDateCell);
  const samples = sheet.header.cells.map((_, index) => getSampleCells(sheet, index));
  const inferredFields = samples.map((cells) => inferField(cells, currency));
  const headerFields = sheet.header.cells.map((cell) => (hasHeader ? matchHeader(cell) : undefined));
  const directionIndex = headerFields.includes('debit') ? -1 : findDirectionIndex(samples, inferredFields);
  const namedFields = headerFields.map((field, index) => (index === directionIndex ? 'direction' : field));
  const allFields = [...namedFields, ...inferredFields];
  if (!allFields.includes('date') || !amountFields.some((field) => allFields.includes(field))) return null;

  const unnamedFields = inferredFields.filter((_, index) => namedFields[index] === undefined);
  // Of several unnamed numeric columns, any could be the balance, so the user chooses.
  const infersAmount =
    !amountFields.some((field) => namedFields.includes(field)) &&
    unnamedFields.filter((field) => field === 'amount').length === 1;
  const fields = inferredFields.map((inferredField, index) => {
    const namedField = namedFields[index];
    if (namedField !== undefined) return namedField;
    if (inferredField === 'amount') return infersAmount ? inferredField : null;
    return namedFields.includes(inferredField) ? null : inferredField;
  });
  return {
    hasHeader,
    fields: fields.map((field, index) =>
      field === 'description' || fields.indexOf(field) === index ? field : null,
    ),
  };
}
