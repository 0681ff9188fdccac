import type { ActiveUnit } from '../../../database/activeUnit.js';
import { InvalidFileError } from '../../../fileFormats/errors.js';
import { getBinaryType } from '../../../fileFormats/fileTypes.js';
import { readSheets } from '../../../fileFormats/sheets/readSheets.js';
import type { UploadedFile } from '../../../http/defineRoute.js';
import { readCamtStatement } from './camtReader.js';
import { readOfxStatement } from './ofxReader.js';
import type { ParsedStatement } from './parsedStatement.js';
import { assertTitleCurrency } from './sheetCells.js';
import { countKnownHeaders, findDefaultOptions } from './sheetColumns.js';
import { readStatementSheet } from './sheetReader.js';

const PROLOG_BYTES = 4096;

/** An XML declaration names its encoding. An OFX 1 header names UTF-8, or ASCII with a code page. */
function getDeclaredCharset(prolog: string): string {
  const xmlEncoding = /<\?xml[^>]*encoding=["']([\w-]+)/.exec(prolog)?.[1];
  if (xmlEncoding) return xmlEncoding;
  if (!/ENCODING: *(?:US-?ASCII|ISO)/.test(prolog)) return 'utf-8';
  return `windows-${/CHARSET: *(125\d)/.exec(prolog)?.[1] ?? '1252'}`;
}

function decodeMarkup(content: Buffer, prolog: string): string {
  const charset = getDeclaredCharset(prolog);
  try {
    return new TextDecoder(charset, { fatal: true }).decode(content);
  } catch {
    const message = `file is not text in its declared charset ${charset}`;
    throw new InvalidFileError('statement_charset_mismatch', message, { charset });
  }
}

function createUnsupportedError(reason: string): InvalidFileError {
  const message = `file is not an OFX, CAMT.053, CSV or XLSX statement: ${reason}`;
  return new InvalidFileError('statement_type_unsupported', message);
}

async function readSpreadsheet(content: Buffer, unit: ActiveUnit): Promise<ParsedStatement> {
  const sheets = await readSheets(content, countKnownHeaders);
  const [{ name, titles, header }] = sheets;
  assertTitleCurrency(titles, unit);
  // A workbook can continue its table on further sheets.
  const rows = sheets.flatMap((sheet) =>
    sheet.header.cells.join() === header.cells.join() ? sheet.rows : [],
  );
  const sheet = { name, header, rows };
  const options = findDefaultOptions(sheet, unit.currency);
  if (!options) throw createUnsupportedError('it has no column of dates, or none of amounts');
  return readStatementSheet(sheet, options, unit);
}

/** The content decides the format, because banks name these files freely. */
export async function readStatement({ content }: UploadedFile, unit: ActiveUnit): Promise<ParsedStatement> {
  const binaryType = getBinaryType(content);
  if (binaryType && binaryType !== 'zip') throw createUnsupportedError(`its type is ${binaryType}`);
  const prolog = binaryType ? '' : content.toString('latin1', 0, PROLOG_BYTES);
  if (/OFXHEADER|<OFX>/.test(prolog)) return readOfxStatement(decodeMarkup(content, prolog), unit.currency);
  if (/xsd:camt\.053|BkToCstmrStmt/.test(prolog)) {
    return readCamtStatement(decodeMarkup(content, prolog), unit.currency);
  }
  if (/^\s*</.test(prolog)) throw createUnsupportedError('it is another kind of markup');
  return readSpreadsheet(content, unit);
}
