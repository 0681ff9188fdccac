import type PizZip from 'pizzip';
import readExcelFile from 'read-excel-file/node';
import { InvalidFileError } from '../files/errors.js';
import { readZipArchive } from '../files/zipArchive.js';
import { cleanText, type Cell, type SheetRow } from './cells.js';
import { createTableSizeError, MAX_COLUMN_COUNT, MAX_ROW_NUMBER } from './limits.js';

const CELL_WITH_CONTENT = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
const INTEGER_CELL = /<c (r="\w+" s="(\d+)")(?: t="n")?><v>(\d+)<\/v>/g;
const ZERO_PADDED_FORMAT = /^00(?:0|\\.|&quot;.&quot;|[-/ ])*$/;

export interface NamedSheet {
  name: string | null;
  rows: SheetRow[];
}

/** Runs before parsing, because the parser allocates every cell up to the farthest one. */
function assertSheetSize(xml: string): void {
  for (const [, letters = '', rowNumber] of xml.matchAll(CELL_WITH_CONTENT)) {
    const columnNumber = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
    if (columnNumber > MAX_COLUMN_COUNT || Number(rowNumber) > MAX_ROW_NUMBER) throw createTableSizeError();
  }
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
  return cleanText(String(value ?? ''));
}

export async function readXlsxSheets(content: Buffer): Promise<NamedSheet[]> {
  const archive = await readZipArchive(content);
  const parts = archive.file(/^xl\/worksheets\/[^/]+\.xml$/);
  if (parts.length === 0) throw new InvalidFileError('import_type_unsupported', 'file has no XLSX worksheet');
  const paddedWidths = readPaddedWidths(archive);
  for (const part of parts) {
    const xml = part.asNodeBuffer().toString();
    assertSheetSize(xml);
    archive.file(part.name, Buffer.from(restoreLeadingZeros(exposeFormulaErrors(xml), paddedWidths)));
  }
  const sheets = await readExcelFile(archive.generate({ type: 'nodebuffer' })).catch(() => {
    throw new InvalidFileError('file_damaged', 'file is not a readable XLSX workbook');
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((values, index) => ({ number: index + 1, cells: values.map(toCell) })),
  }));
}
