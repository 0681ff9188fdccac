import type { UnitContext } from '../../../context.js';
import type { Cell, SheetRow } from '../../../fileFormats/sheets/cells.js';
import {
  createAmountReader,
  createDateReader,
  type ColumnReader,
} from '../../../fileFormats/sheets/columnReaders.js';
import type { FormatField, ImportOptions, Question } from '../schemas.js';

const MAX_LIKELY_AGE_YEARS = 80;
const DUE_DATE_RANGE_YEARS = 20;
const formatFields = ['birthDate', 'balance', 'dueDate'] as const;

export type ColumnReaders = Record<FormatField, ColumnReader>;

export function createColumnReaders(
  { unit, today }: UnitContext,
  rows: SheetRow[],
  { fields, formats }: ImportOptions,
): ColumnReaders {
  const getCells = (field: FormatField): Cell[] => {
    const columnIndex = fields.indexOf(field);
    return rows.map((row) => row.cells[columnIndex] ?? '');
  };
  const year = Number(today.slice(0, 4));
  const birthYears = { earliestYear: year - MAX_LIKELY_AGE_YEARS, latestYear: year };
  const dueYears = { earliestYear: year - DUE_DATE_RANGE_YEARS, latestYear: year + DUE_DATE_RANGE_YEARS };
  return {
    birthDate: createDateReader(getCells('birthDate'), birthYears, formats.birthDate),
    balance: createAmountReader(getCells('balance'), unit.currency, formats.balance),
    dueDate: createDateReader(getCells('dueDate'), dueYears, formats.dueDate),
  };
}

export function listQuestions(readers: ColumnReaders): Question[] {
  return formatFields.flatMap((field) => {
    const { question } = readers[field];
    return question ? { field, ...question } : [];
  });
}
