import { CsvError, parse } from 'csv-parse/sync';
import { InvalidFileError } from '../errors.js';
import { createTableSizeError, MAX_CELL_COUNT, MAX_COLUMN_COUNT, MAX_ROW_NUMBER } from './limits.js';
import { normalizeCellText, type SheetRow } from './cells.js';
import { findHeaderRow, type HeaderCounter } from './headerRow.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const OVERSIZED_LINE = /^.{100000}/m;

function parseRecords(text: string, delimiter: string, isSample: boolean): string[][] {
  let cellCount = 0;
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    skip_records_with_error: isSample,
    on_record(cells: string[], { records: recordCount }) {
      cellCount += cells.length;
      const isTooLarge =
        cells.length > MAX_COLUMN_COUNT || recordCount > MAX_ROW_NUMBER || cellCount > MAX_CELL_COUNT;
      // A sample may be split by the wrong delimiter.
      if (isTooLarge && !isSample) throw createTableSizeError();
      return cells;
    },
  });
}

function toRows(records: string[][]): SheetRow[] {
  return records.map((cells, index) => ({ number: index + 1, cells: cells.map(normalizeCellText) }));
}

/** The delimiter that splits the start of the file into the best header. */
function chooseDelimiter(text: string, countKnownHeaders: HeaderCounter): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(
    (delimiter) => findHeaderRow(toRows(parseRecords(sample, delimiter, true)), countKnownHeaders).score,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** A spreadsheet can save up to a million formatted but empty rows after the data. */
function trimEmptyRows(text: string): string {
  let length = text.length;
  while (length > 0 && ',;\t\r\n '.includes(text.charAt(length - 1))) length--;
  return text.slice(0, length);
}

export function readCsvRows(text: string, countKnownHeaders: HeaderCounter): SheetRow[] {
  if (OVERSIZED_LINE.test(text)) throw createTableSizeError();
  try {
    return toRows(parseRecords(trimEmptyRows(text), chooseDelimiter(text, countKnownHeaders), false));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + 1;
    throw new InvalidFileError('import_quote_unclosed', `row ${rowNumber} has an unbalanced quote`, {
      rowNumber,
    });
  }
}
