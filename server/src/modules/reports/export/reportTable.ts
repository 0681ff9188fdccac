import { ConflictError } from '../../../errors/httpErrors.js';
import type { Page, PageQuery } from '../../../http/pagination.js';

/** A file is built in memory, so this bounds what one export can hold. */
export const MAX_EXPORT_ROW_COUNT = 10_000;

/** The limit of a workbook of records, over all its sheets. */
export const MAX_WORKBOOK_ROW_COUNT = 50_000;
export const WORKBOOK_QUERY_LIMIT = MAX_WORKBOOK_ROW_COUNT + 1;

export type ValueType =
  'text' | 'serial' | 'count' | 'decimal' | 'hours' | 'percent' | 'money' | 'date' | 'month';

/** As in the API: amounts are decimal strings, and dates are YYYY-MM-DD. */
export type CellValue = string | number | null;

export interface ReportColumn {
  header: string;
  type: ValueType;
}

/** A section of a PDF and a sheet of a workbook. */
export interface ReportTable {
  title: string;
  /** The currency of every money column. */
  currency?: string;
  columns: ReportColumn[];
  rows: CellValue[][];
  /** The values after the first column, which holds the word "Total". */
  totalRow?: CellValue[];
  /** Draws these columns as bars, labelled by the first column. */
  chartColumnIndexes?: number[];
}

export interface ReportDocument {
  title: string;
  filters: { label: string; value: string }[];
  tables: ReportTable[];
}

/** Every row of a paged list, in one statement. */
export async function listExportRows<TRow>(
  listPage: (page: PageQuery) => Promise<Page<TRow>>,
): Promise<TRow[]> {
  const { items, nextCursor } = await listPage({ limit: MAX_EXPORT_ROW_COUNT });
  if (nextCursor) {
    const details = { maxRowCount: MAX_EXPORT_ROW_COUNT };
    throw new ConflictError('export_too_large', `the report has over ${MAX_EXPORT_ROW_COUNT} rows`, details);
  }
  return items;
}
