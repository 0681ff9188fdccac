import { getSeparatorEvidence, parseAmountCell } from './amountCells.js';
import type { Cell, CellResult } from './cells.js';
import type { ColumnFormat, DayOrder, DecimalSeparator, FormatQuestion } from './columnFormat.js';
import { getDayOrderEvidence, isCertainSerialDate, parseDateCell, type YearRange } from './dateCells.js';

export interface ColumnReader {
  parseCell: (cell: Cell) => CellResult;
  /** Null when the column's values decide its format. */
  question: FormatQuestion | null;
}

interface FormatRules<TFormat extends ColumnFormat> {
  formats: TFormat[];
  answer: TFormat | undefined;
  getEvidence: (cell: Cell) => TFormat | 'either' | null;
  parseCell: (cell: Cell, format: TFormat | undefined) => CellResult;
}

/** The column's values decide its format when they agree on one. Otherwise an ambiguous value is a question. */
function createColumnReader<TFormat extends ColumnFormat>(
  cells: Cell[],
  { formats, answer, getEvidence, parseCell }: FormatRules<TFormat>,
): ColumnReader {
  const evidence = cells.map(getEvidence);
  const provenFormats = formats.filter((format) => evidence.includes(format));
  const example = cells[evidence.indexOf('either')];
  if (provenFormats.length === 1 || example === undefined) {
    return { parseCell: (cell) => parseCell(cell, provenFormats[0]), question: null };
  }
  const choices = formats.map((format) => {
    const result = parseCell(example, format);
    return { format, value: 'value' in result ? result.value : null };
  });
  return {
    parseCell: (cell) => parseCell(cell, answer),
    question: { example: String(example), answer: answer ?? null, choices },
  };
}

export function createDateReader(
  cells: Cell[],
  range: YearRange,
  answer: DayOrder | undefined,
): ColumnReader {
  const hasSerialDates = cells.some((cell) => isCertainSerialDate(cell, range));
  return createColumnReader(cells, {
    formats: ['dayFirst', 'monthFirst'],
    answer,
    getEvidence: getDayOrderEvidence,
    parseCell: (cell, dayOrder) => parseDateCell(cell, { ...range, dayOrder, hasSerialDates }),
  });
}

export function createAmountReader(
  cells: Cell[],
  currency: string,
  answer: DecimalSeparator | undefined,
): ColumnReader {
  return createColumnReader(cells, {
    formats: ['comma', 'point'],
    answer,
    getEvidence: (cell) => getSeparatorEvidence(cell, currency),
    parseCell: (cell, separator) => parseAmountCell(cell, separator, currency),
  });
}
