import type PizZip from 'pizzip';
import readExcelFile from 'read-excel-file/node';
import { InvalidFileError } from '../errors.js';
import { readZipArchive } from '../zipArchive.js';
import {
  createTableSizeError,
  MAX_CELL_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_NUMBER,
  MAX_TEXT_LENGTH,
} from './limits.js';
import { normalizeCellText, type Cell, type SheetRow } from './cells.js';

const EMPTY_CELL = /<(?:\w+:)?c [^<>]*(?:\/>|><\/(?:\w+:)?c>)/g;
const EMPTY_ROW = /<(?:\w+:)?row [^<>]*(?:\/>|>\s*<\/(?:\w+:)?row>)/g;
const ROW_OR_CELL_ADDRESS = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br=["']([A-Z]*)(\d+)/g;
const INTEGER_CELL = /<c (r="\w+" s="(\d+)")(?: t="n")?><v>(\d+)<\/v>/g;
const ZERO_PADDED_FORMAT = /^00(?:0|\\.|&quot;.&quot;|[-/ ])*$/;

export interface NamedSheet {
  name: string | null;
  rows: SheetRow[];
}

/** A sheet can be formatted down to its last row, and the parser allocates every row that it lists. */
function removeEmptyRows(xml: string): string {
  return xml.replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
}

/** The cells that the parser allocates: all of them up to the farthest row and column. */
function countAllocatedCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', rowNumber] of xml.matchAll(ROW_OR_CELL_ADDRESS)) {
    const columnNumber = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
    columnCount = Math.max(columnCount, columnNumber);
    rowCount = Math.max(rowCount, Number(rowNumber));
  }
  if (columnCount > MAX_COLUMN_COUNT || rowCount > MAX_ROW_NUMBER) throw createTableSizeError();
  return rowCount * columnCount;
}

function assertTextLength(sheets: { data: unknown[][] }[]): void {
  let textLength = 0;
  for (const values of sheets.flatMap(({ data }) => data)) {
    for (const value of values) textLength += typeof value === 'string' ? value.length : 0;
  }
  if (textLength > MAX_TEXT_LENGTH) throw createTableSizeError();
}

/** By style index: the digit count of a number format such as 00000000000, else 0. */
function readPaddedWidths(archive: PizZip): number[] {
  const xml = archive.file('xl/styles.xml')?.asText() ?? '';
  const widthByFormatId = new Map<string | undefined, number>();
  for (const [element] of xml.matchAll(/<numFmt [^<>]*>/g)) {
    const code = /formatCode="([^"]*)"/.exec(element)?.[1] ?? '';
    if (ZERO_PADDED_FORMAT.test(code))
      widthByFormatId.set(/numFmtId="(\d+)"/.exec(element)?.[1], code.split('0').length - 1);
  }
  const styles = xml.slice(xml.indexOf('<cellXfs'), xml.indexOf('</cellXfs>')).match(/<xf\b[^<>]*>/g) ?? [];
  return styles.map((element) => widthByFormatId.get(/numFmtId="(\d+)"/.exec(element)?.[1]) ?? 0);
}

/** The parser ignores number formats, so a document id shown as 00123456789 would lose its zeros. */
function restoreLeadingZeros(xml: string, paddedWidths: number[]): string {
  return xml.replace(INTEGER_CELL, (cell, attributes: string, styleIndex: string, digits: string) => {
    const width = paddedWidths[Number(styleIndex)];
    return width ? `<c ${attributes} t="str"><v>${digits.padStart(width, '0')}</v>` : cell;
  });
}

/** The parser reads a cell such as #REF! as empty, which would drop a balance unnoticed. */
function exposeFormulaErrors(xml: string): string {
  return xml.replace(/(<c [^<>]*)t="e"/g, '$1t="str"');
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date && !Number.isNaN(value.getTime())) return value.toISOString().slice(0, 10);
  return normalizeCellText(String(value ?? ''));
}

/** The workbook as an uncompressed archive that the parser reads correctly and within the limits. */
async function prepareWorkbook(content: Buffer): Promise<Buffer> {
  const archive = await readZipArchive(content);
  const parts = archive.file(/^xl\/worksheets\/[^/]+\.xml$/);
  if (parts.length === 0) throw new InvalidFileError('import_type_unsupported', 'file has no XLSX worksheet');
  const paddedWidths = readPaddedWidths(archive);
  let cellCount = 0;
  for (const part of parts) {
    const xml = removeEmptyRows(part.asNodeBuffer().toString());
    cellCount += countAllocatedCells(xml);
    if (cellCount > MAX_CELL_COUNT) throw createTableSizeError();
    archive.file(part.name, Buffer.from(restoreLeadingZeros(exposeFormulaErrors(xml), paddedWidths)));
  }
  return archive.generate({ type: 'nodebuffer' });
}

export async function readXlsxSheets(content: Buffer): Promise<NamedSheet[]> {
  const sheets = await readExcelFile(await prepareWorkbook(content)).catch(() => {
    throw new InvalidFileError('file_damaged', 'file is not a readable XLSX workbook');
  });
  assertTextLength(sheets);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((values, index) => ({ number: index + 1, cells: values.map(toCell) })),
  }));
}
