import { InvalidFileError } from '../errors.js';
import { getBinaryType } from '../fileTypes.js';
import { decodeText } from '../text.js';
import { createTableSizeError, MAX_ROW_COUNT } from './limits.js';
import type { SheetRow } from './cells.js';
import { readCsvRows } from './csvReader.js';
import { findHeaderRow, type HeaderCounter } from './headerRow.js';
import { readXlsxSheets, type NamedSheet } from './xlsxReader.js';

/** A table of an upload, without titles and empty rows. */
export interface Sheet extends NamedSheet {
  header: SheetRow;
}

interface TitledSheet extends Sheet {
  /** The text of each row above the header. */
  titles: string[];
}

async function readNamedSheets(content: Buffer, countKnownHeaders: HeaderCounter): Promise<NamedSheet[]> {
  const binaryType = getBinaryType(content);
  if (binaryType === 'zip') return readXlsxSheets(content);
  if (binaryType)
    throw new InvalidFileError('import_type_unsupported', `file is ${binaryType}, not CSV or XLSX`);
  return [{ name: null, rows: readCsvRows(decodeText(content), countKnownHeaders) }];
}

/** The tables that have rows, with the best header first. A CSV has one. */
export async function readSheets(
  content: Buffer,
  countKnownHeaders: HeaderCounter,
): Promise<[TitledSheet, ...TitledSheet[]]> {
  const tables = (await readNamedSheets(content, countKnownHeaders)).flatMap(({ name, rows }) => {
    const filledRows = rows.filter((row) => row.cells.some((cell) => cell !== ''));
    const { index, score } = findHeaderRow(filledRows, countKnownHeaders);
    const header = filledRows[index];
    // A paginated report repeats its header on every page.
    const headerText = header?.cells.join('');
    const dataRows = filledRows.slice(index + 1).filter((row) => row.cells.join('') !== headerText);
    if (dataRows.length > MAX_ROW_COUNT) throw createTableSizeError();
    const titles = filledRows.slice(0, index).map((row) => row.cells.join(' '));
    return header && dataRows.length > 0 ? { score, sheet: { name, titles, header, rows: dataRows } } : [];
  });
  const [bestSheet, ...otherSheets] = tables
    .sort((first, second) => second.score - first.score)
    .map(({ sheet }) => sheet);
  if (!bestSheet) throw new InvalidFileError('import_no_rows', 'file has no row below its header');
  return [bestSheet, ...otherSheets];
}
