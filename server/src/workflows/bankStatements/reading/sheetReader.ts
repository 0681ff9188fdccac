import Big from 'big.js';
import type { ActiveUnit } from '../../../database/activeUnit.js';
import type { Cell, SheetRow } from '../../../fileFormats/sheets/cells.js';
import type { DecimalSeparator } from '../../../fileFormats/sheets/columnFormat.js';
import {
  createAmountReader,
  createDateReader,
  type ColumnReader,
} from '../../../fileFormats/sheets/columnReaders.js';
import type { Sheet } from '../../../fileFormats/sheets/readSheets.js';
import { formatAmount, getCurrencyScale } from '../../../values/money.js';
import type { SheetOptions, StatementField } from '../schemas.js';
import { isBalanceLabel, isTotalLabel } from './balanceRows.js';
import {
  createDirectionError,
  createRowError,
  getCellValue,
  joinMemo,
  type ParsedLine,
  type ParsedStatement,
} from './parsedStatement.js';
import {
  assertCellCurrency,
  findDirection,
  getCountryDayOrder,
  isNegativeCell,
  normalizeSign,
  STATEMENT_YEARS,
} from './sheetCells.js';
import { amountFields, isDateCell } from './sheetColumns.js';

const UNBOOKED_STATUS =
  /^(?:pending|pendi?ente|scheduled|failed|declined|rejected|cancell?ed|(?:agend|program|cancel|recus|rejeit|rechaz)ad[oa])$/i;

type Fields = SheetOptions['fields'];

function getCells({ cells }: SheetRow, fields: Fields, selectedFields: StatementField[]): Cell[] {
  return cells.filter(
    (cell, index) => cell !== '' && selectedFields.some((field) => field === fields[index]),
  );
}

function getMemo(row: SheetRow, fields: Fields): string {
  return joinMemo(getCells(row, fields, ['description']).map(String));
}

/** False for a balance, a total, a footnote and a transaction that the bank has not booked. */
function isTransactionRow(row: SheetRow, fields: Fields): boolean {
  const texts = row.cells.map(String);
  const memo = getMemo(row, fields);
  const isBalance = memo ? isBalanceLabel(memo) : texts.some(isBalanceLabel);
  if (isBalance || texts.some((text) => UNBOOKED_STATUS.test(text))) return false;
  if (getCells(row, fields, ['date']).some(isDateCell)) return texts.filter(Boolean).length > 1;
  const isSummary = texts.some((text) => isBalanceLabel(text) || isTotalLabel(text));
  return !isSummary && getCells(row, fields, amountFields).length > 0;
}

/** "1.500" defaults to 1500, unless the currency has three decimals. */
function createStatementAmountReader(
  cells: Cell[],
  currency: string,
  answer?: DecimalSeparator,
): ColumnReader {
  const reader = createAmountReader(cells, currency, answer);
  if (answer || !reader.question) return reader;
  const isPointDecimal = reader.question.example.includes('.') === (getCurrencyScale(currency) === 3);
  return createAmountReader(cells, currency, isPointDecimal ? 'point' : 'comma');
}

/** Where no amount has a sign, the direction column decides, and the predicate throws for a row that it leaves open. */
function createDebitPredicate(rows: SheetRow[], fields: Fields): (row: SheetRow) => boolean {
  const marks = rows.flatMap((row) => getCells(row, fields, ['direction']));
  const hasSignedAmounts = rows.some((row) => getCells(row, fields, ['amount']).some(isNegativeCell));
  const hasCreditMarks = marks.some((mark) => findDirection(mark) === 'credit');
  const hasPlusMarks = marks.includes('+');
  return (row) => {
    const [mark = ''] = getCells(row, fields, ['direction']);
    const direction = findDirection(mark);
    if (direction || hasSignedAmounts) return direction === 'debit';
    // normalizeCellText empties a cell that holds only "-".
    if (mark === '' && hasPlusMarks) return true;
    if (mark === '' && !hasCreditMarks) return false;
    throw createDirectionError(row.number);
  };
}

function readAmount(
  row: SheetRow,
  fields: Fields,
  reader: ColumnReader,
  isDebit: (row: SheetRow) => boolean,
): Big {
  const [amount, credit, debit] = amountFields.map((field) => {
    const [cell] = getCells(row, fields, [field]);
    if (cell === undefined) return undefined;
    return new Big(getCellValue(reader.parseCell(normalizeSign(cell)), row.number, cell));
  });
  if (credit || debit) return new Big(credit ?? 0).minus(debit?.abs() ?? 0);
  if (!amount) throw createRowError(row.number, row.cells.join(' '));
  return isDebit(row) ? amount.abs().neg() : amount;
}

/** Gives no lines until `options` maps a date and an amount. Throws for a row that it cannot read. */
export function readStatementSheet(sheet: Sheet, options: SheetOptions, unit: ActiveUnit): ParsedStatement {
  const { fields, hasHeader, dayOrder = getCountryDayOrder(unit.countryCode) } = options;
  const allRows = hasHeader ? sheet.rows : [sheet.header, ...sheet.rows];
  const isComplete = fields.includes('date') && amountFields.some((field) => fields.includes(field));
  const rows = isComplete ? allRows.filter((row) => isTransactionRow(row, fields)) : [];
  assertCellCurrency(
    [sheet.header, ...rows].flatMap((row) => getCells(row, fields, [...amountFields, 'currency'])),
    unit,
  );
  const dateCells = rows.flatMap((row) => getCells(row, fields, ['date']));
  const amountCells = rows.flatMap((row) => getCells(row, fields, amountFields)).map(normalizeSign);
  const dateReader = createDateReader(dateCells, STATEMENT_YEARS, dayOrder);
  const amountReader = createStatementAmountReader(amountCells, unit.currency, options.decimalSeparator);
  const isDebit = createDebitPredicate(rows, fields);

  function readLine(row: SheetRow): ParsedLine {
    const [dateCell] = getCells(row, fields, ['date']);
    // An unquoted separator inside a value moves the later cells to the wrong columns.
    const isShifted = row.cells.slice(fields.length).some((cell) => cell !== '');
    if (dateCell === undefined || isShifted) throw createRowError(row.number, row.cells.join(' '));
    return {
      date: getCellValue(dateReader.parseCell(dateCell), row.number, dateCell),
      amount: formatAmount(readAmount(row, fields, amountReader, isDebit), unit.currency),
      memo: getMemo(row, fields),
      account: null,
      reference: null,
    };
  }

  const columns = fields.map((field, index) => ({
    field,
    header: hasHeader ? String(sheet.header.cells[index] ?? '') : '',
    example: String(allRows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
  }));
  return {
    lines: rows.map(readLine),
    sheet,
    layout: {
      options,
      columns,
      isComplete,
      dateQuestion: dateReader.question,
      amountQuestion: amountReader.question,
    },
  };
}
