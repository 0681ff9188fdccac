import type { TFunction } from 'i18next';
import type { RequestContext } from '../../../context.js';
import type { PdfBlock, PdfColumn, PdfDefinition } from '../../../pdf/definition.js';
import { getPdfSchool } from '../../../pdf/renderUnitPdf.js';
import { getLocale, type Language } from '../../../values/language.js';
import { formatCurrency } from '../../../values/money.js';
import type { CellValue, ReportColumn, ReportDocument, ReportTable, ValueType } from './reportTable.js';

const MAX_CHART_GROUP_COUNT = 12;

const columnWeights: Record<ValueType, number> = {
  text: 2,
  month: 2,
  money: 1.5,
  date: 1.2,
  percent: 1.1,
  serial: 1,
  count: 1.1,
  decimal: 1.1,
  hours: 1.1,
};

type CellFormatter = (value: CellValue | undefined, type: ValueType) => string;

function createCellFormatter(language: Language, currency: string): CellFormatter {
  const locale = getLocale(language);
  const numberFormat = new Intl.NumberFormat(locale);
  const decimalFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 1 });
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'short', timeZone: 'UTC' });
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'short', year: 'numeric', timeZone: 'UTC' });
  const formatters: Record<ValueType, (value: string | number) => string> = {
    text: String,
    serial: String,
    count: (value) => numberFormat.format(Number(value)),
    hours: (value) => decimalFormat.format(Number(value)),
    decimal: (value) => decimalFormat.format(Number(value)),
    percent: (value) => `${decimalFormat.format(Number(value))}%`,
    money: (value) => formatCurrency(String(value), currency, language),
    date: (value) => dateFormat.format(new Date(value)),
    month: (value) => monthFormat.format(new Date(value)),
  };
  return (value, type) => (value === null || value === undefined ? '–' : formatters[type](value));
}

function toPdfColumn({ header, type }: ReportColumn): PdfColumn {
  return {
    header,
    weight: columnWeights[type],
    align: type === 'text' || type === 'month' ? 'left' : 'right',
  };
}

function createChartBlocks(table: ReportTable, textRows: string[][]): PdfBlock[] {
  const columnIndexes = table.chartColumnIndexes;
  if (!columnIndexes) return [];
  const series = table.columns.filter((_, index) => columnIndexes.includes(index));
  const groups = table.rows.map((row, rowIndex) => ({
    label: textRows[rowIndex]?.[0] ?? '',
    values: columnIndexes.map((index) => Number(row[index])),
  }));
  return [
    {
      type: 'barChart',
      seriesNames: series.map((column) => column.header),
      groups: groups.slice(-MAX_CHART_GROUP_COUNT),
      tickSuffix: series[0]?.type === 'percent' ? '%' : '',
    },
  ];
}

function createTableBlocks(
  { actor, unit }: RequestContext,
  table: ReportTable,
  t: TFunction<'reports'>,
): PdfBlock[] {
  const formatCell = createCellFormatter(actor.language, table.currency ?? unit.currency);
  const formatRow = (row: CellValue[], columns = table.columns): string[] =>
    columns.map(({ type }, index) => formatCell(row[index], type));
  const rows = table.rows.map((row) => formatRow(row));
  const totalRow = table.totalRow && [t('total'), ...formatRow(table.totalRow, table.columns.slice(1))];
  return [
    { type: 'heading', text: table.title },
    ...createChartBlocks(table, rows),
    { type: 'table', columns: table.columns.map(toPdfColumn), rows, totalRow },
  ];
}

export async function createReportPdfDefinition(
  context: RequestContext,
  { title, filters, tables }: ReportDocument,
  t: TFunction<'reports'>,
): Promise<PdfDefinition> {
  const blocks: PdfBlock[] = [
    { type: 'fields', fields: filters },
    ...tables.flatMap((table) => createTableBlocks(context, table, t)),
  ];
  if (tables.length === 0) blocks.push({ type: 'paragraph', text: t('noRows') });
  return { title, language: context.actor.language, school: await getPdfSchool(context), blocks };
}
