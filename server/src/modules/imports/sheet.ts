import type { UploadedFile } from '../../http/defineRoute.js';
import { InvalidFileError } from '../files/errors.js';
import { getBinaryType } from '../files/fileTypes.js';
import { decodeText } from '../files/text.js';
import type { SheetRow } from './cells.js';
import { readCsvRows } from './csvReader.js';
import { findHeaderRow } from './headers.js';
import { createTableSizeError, MAX_ROW_COUNT } from './limits.js';
import { readXlsxSheets, type NamedSheet } from './xlsxReader.js';

/** The table of an upload, without titles and empty rows. */
export interface Sheet extends NamedSheet {
  header: SheetRow;
}

async function readSheets(content: Buffer): Promise<NamedSheet[]> {
  const binaryType = getBinaryType(content);
  if (binaryType === 'zip') return readXlsxSheets(content);
  if (binaryType)
    throw new InvalidFileError('import_type_unsupported', `file is ${binaryType}, not CSV or XLSX`);
  return [{ name: null, rows: readCsvRows(decodeText(content)) }];
}

/** Of a workbook's sheets, takes the one with the best header. */
export async function readSheet({ content }: UploadedFile): Promise<Sheet> {
  const tables = (await readSheets(content)).map(({ name, rows }) => {
    const filledRows = rows.filter((row) => row.cells.some((cell) => cell !== ''));
    const { index, score } = findHeaderRow(filledRows);
    return { name, score, header: filledRows[index], rows: filledRows.slice(index + 1) };
  });
  const [table] = tables
    .filter(({ rows }) => rows.length > 0)
    .sort((first, second) => second.score - first.score);
  if (!table?.header) throw new InvalidFileError('import_no_rows', 'file has no row below its header');

  const { name, header } = table;
  // A paginated report repeats its header on every page.
  const headerText = header.cells.join('');
  const rows = table.rows.filter((row) => row.cells.join('') !== headerText);
  if (rows.length > MAX_ROW_COUNT) throw createTableSizeError();
  return { name, header, rows };
}
