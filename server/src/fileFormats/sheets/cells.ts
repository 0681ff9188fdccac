/** A number comes from a numeric XLSX cell. An XLSX date arrives as YYYY-MM-DD. */
export type Cell = string | number;

export interface SheetRow {
  /** As the spreadsheet numbers it, from 1. */
  number: number;
  cells: Cell[];
}

type CellProblem =
  'invalid_date' | 'nonexistent_date' | 'ambiguous_number' | 'invalid_amount' | 'format_required';

/** A cell's value in the API's form, or why it has none. */
export type CellResult<TProblem = CellProblem, TValue = string> = { value: TValue } | { problem: TProblem };

// Longer than any field allows, so a truncated cell is still reported as too long.
const MAX_CELL_LENGTH = 2000;
const PLACEHOLDER = /^(?:[-–—]+|n\/[ad]|null|none|\\N)$/i;

/** Drops invisible characters, and the `="…"` or apostrophe that keeps a spreadsheet from reading a number. */
export function normalizeCellText(text: string): string {
  const cleanedText = text
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .normalize()
    .replace(/[\uFF01-\uFF5E]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF\p{Surrogate}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+])/, '');
  return PLACEHOLDER.test(cleanedText) ? '' : cleanedText;
}
