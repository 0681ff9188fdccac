import type { UnitContext } from '../../../context.js';
import type { Format, Formats, ImportOptions, Question } from '../schemas.js';
import { getSeparatorEvidence, parseAmountCell } from './amountCells.js';
import type { Cell, SheetRow } from './cells.js';
import { getDayOrderEvidence, parseDateCell, type CellResult } from './dateCells.js';

// A due date can be some years ahead. A birth date cannot.
const DUE_DATE_HORIZON_YEARS = 20;

type FormatField = keyof Formats;

interface ColumnReader<TFormat extends Format> {
  field: FormatField;
  formats: TFormat[];
  answer: TFormat | undefined;
  getEvidence: (cell: Cell) => TFormat | 'either' | null;
  parse: (cell: Cell, format: TFormat | undefined) => CellResult;
}

export interface ColumnFormats {
  parsers: Record<FormatField, (cell: Cell) => CellResult>;
  questions: Question[];
}

/** The column's values decide its format when they agree on one. Otherwise an ambiguous value is a question. */
function resolveColumn<TFormat extends Format>(
  cells: Cell[],
  { field, formats, answer, getEvidence, parse }: ColumnReader<TFormat>,
): { parse: (cell: Cell) => CellResult; questions: Question[] } {
  const evidence = cells.map(getEvidence);
  const provenFormats = formats.filter((format) => evidence.includes(format));
  const example = cells[evidence.indexOf('either')];
  if (provenFormats.length === 1 || example === undefined) {
    return { parse: (cell) => parse(cell, provenFormats[0]), questions: [] };
  }
  const choices = formats.map((format) => {
    const result = parse(example, format);
    return { format, value: 'value' in result ? result.value : null };
  });
  return {
    parse: (cell) => parse(cell, answer),
    questions: [{ field, example: String(example), answer: answer ?? null, choices }],
  };
}

export function resolveColumnFormats(
  { unit, today }: UnitContext,
  rows: SheetRow[],
  options: ImportOptions,
): ColumnFormats {
  const getCells = (field: FormatField): Cell[] => {
    const columnIndex = options.fields.indexOf(field);
    return rows.map((row) => row.cells[columnIndex] ?? '');
  };
  const resolveDates = (
    field: 'birthDate' | 'dueDate',
    yearsAhead: number,
  ): ReturnType<typeof resolveColumn> =>
    resolveColumn(getCells(field), {
      field,
      formats: ['dayFirst', 'monthFirst'],
      answer: options.formats[field],
      getEvidence: getDayOrderEvidence,
      parse: (cell, dayOrder) => parseDateCell(cell, dayOrder, Number(today.slice(0, 4)) + yearsAhead),
    });

  const birthDate = resolveDates('birthDate', 0);
  const dueDate = resolveDates('dueDate', DUE_DATE_HORIZON_YEARS);
  const balance = resolveColumn(getCells('balance'), {
    field: 'balance',
    formats: ['comma', 'point'],
    answer: options.formats.balance,
    getEvidence: (cell) => getSeparatorEvidence(cell, unit.currency),
    parse: (cell, separator) => parseAmountCell(cell, separator, unit.currency),
  });
  return {
    parsers: { birthDate: birthDate.parse, dueDate: dueDate.parse, balance: balance.parse },
    questions: [...birthDate.questions, ...balance.questions, ...dueDate.questions],
  };
}
