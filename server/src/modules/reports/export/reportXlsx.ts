import type { CellObject, FileContent, Sheet } from 'write-excel-file/node';
import { headerCellStyle, writeWorkbook } from '../../../fileFormats/workbook.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { Language } from '../../../values/language.js';
import { getCurrencyScale } from '../../../values/money.js';
import type { CellValue, ReportDocument, ReportTable, ValueType } from './reportTable.js';

const numberFormats = { serial: '0', count: '#,##0', decimal: '0.0', hours: '#,##0.00' };

function getMoneyFormat(currency = ''): string {
  const scale = currency ? getCurrencyScale(currency) : 0;
  return scale > 0 ? `#,##0.${'0'.repeat(scale)}` : '#,##0';
}

/** A string value is written as a shared string, never as a formula, so a name that starts with "=" stays text. */
function toCell(value: CellValue | undefined, type: ValueType, currency?: string): CellObject {
  if (value === null || value === undefined) return {};
  switch (type) {
    case 'text':
      return { value: String(value), format: '@' };
    case 'date':
      return { value: new Date(value), format: 'yyyy-mm-dd' };
    case 'month':
      return { value: new Date(value), format: 'mmm yyyy', align: 'left' };
    case 'percent':
      return { value: Number(`${value}e-2`), format: '0.0%' };
    case 'money':
      return { value: Number(value), format: getMoneyFormat(currency) };
    default:
      return { value: Number(value), format: numberFormats[type] };
  }
}

function createTableSheet(table: ReportTable, totalLabel: string): Sheet<FileContent> {
  const { title, columns, rows, totalRow, currency } = table;
  const toCells = (row: CellValue[], rowColumns = columns): CellObject[] =>
    rowColumns.map(({ type }, index) => toCell(row[index], type, currency));
  const data = [
    columns.map<CellObject>(({ header, type }) => ({
      ...toCell(type === 'money' ? `${header} (${currency})` : header, 'text'),
      ...headerCellStyle,
      align: type === 'text' || type === 'month' ? 'left' : 'right',
    })),
    ...rows.map((row) => toCells(row)),
  ];
  if (totalRow) {
    const cells = [toCell(totalLabel, 'text'), ...toCells(totalRow, columns.slice(1))];
    data.push(cells.map((cell) => ({ ...cell, fontWeight: 'bold' })));
  }
  const columnWidths = columns.map(({ type }) => ({ width: type === 'text' ? 28 : 17 }));
  return { sheet: title, data, columns: columnWidths, stickyRowsCount: 1, orientation: 'landscape' };
}

/** One sheet per table, each with a single header row so that it sorts and filters, then the filters. */
export function renderReportXlsx(
  { title, filters, tables }: ReportDocument,
  language: Language,
): Promise<Buffer> {
  const t = getTranslator(language, 'reports');
  const filterSheet: Sheet<FileContent> = {
    sheet: t('filters'),
    columns: [{ width: 24 }, { width: 48 }],
    data: [
      [{ ...toCell(title, 'text'), fontWeight: 'bold' }],
      ...filters.map(({ label, value }) => [toCell(label, 'text'), toCell(value, 'text')]),
    ],
  };
  return writeWorkbook([...tables.map((table) => createTableSheet(table, t('total'))), filterSheet]);
}
