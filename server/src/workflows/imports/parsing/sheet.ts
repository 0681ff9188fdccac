import { InvalidFileError } from '../../../fileFormats/errors.js';
import { getBinaryType } from '../../../fileFormats/fileTypes.js';
import { decodeText } from '../../../fileFormats/text.js';
import type { UploadedFile } from '../../../http/defineRoute.js';
import { createTableSizeError, MAX_ROW_COUNT } from '../limits.js';
import type { SheetRow } from './cells.js';
import { readCsvRows } from './csvReader.js';
import { findHeaderRow } from './headers.js';
import { readXlsxSheets, type NamedSheet } from './xlsxReader.js';

/** A table of an upload, without titles and empty rows. */
export interface Sheet extends NamedSheet {
  header: SheetRow;
}

async function readNamedSheets(content: Buffer): Promise<NamedSheet[]> {
  const binaryType = getBinaryType(content);
  if (binaryType === 'zip') return readXlsxSheets(content);
  if (binaryType)
    throw new InvalidFileError('import_type_unsupported', `file is ${binaryType}, not CSV or XLSX`);
  return [{ name: null, rows: readCsvRows(decodeText(content)) }];
}

/** The tables that have rows, with the best header first. A CSV has one. */
export async function readSheets({ content }: UploadedFile): Promise<[Sheet, ...Sheet[]]> {
  const tables = (await readNamedSheets(content)).flatMap(({ name, rows }) => {
    const filledRows = rows.filter((row) => row.cells.some((cell) => cell !== ''));
    const { index, score } = findHeaderRow(filledRows);
    const header = filledRows[index];
    // A paginated report repeats its header on every page.
    const headerText = header?.cells.join('');
    const dataRows = filledRows.slice(index + 1).filter((row) => row.cells.join('') !== headerText);
    if (dataRows.length > MAX_ROW_COUNT) throw createTableSizeError();
    return header && dataRows.length > 0 ? { score, sheet: { name, header, rows: dataRows } } : [];
  });
  const [bestSheet, ...otherSheets] = tables
    .sort((first, second) => second.score - first.score)
    .map(({ sheet }) => sheet);
  if (!bestSheet) throw new InvalidFileError('import_no_rows', 'file has no row below its header');
  return [bestSheet, ...otherSheets];
}
