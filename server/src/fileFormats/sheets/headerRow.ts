import type { Cell, SheetRow } from './cells.js';

const HEADER_SEARCH_ROW_COUNT = 30;
// Above the column limit, so that one known header outweighs any number of filled cells.
const KNOWN_HEADER_SCORE = 1000;

/** Counts the cells that name a column which the calling feature reads. */
export type HeaderCounter = (cells: Cell[]) => number;

/** The index and score of the row that looks most like a header. Rows above it are titles. */
export function findHeaderRow(
  rows: SheetRow[],
  countKnownHeaders: HeaderCounter,
): { index: number; score: number } {
  const scores = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(
      ({ cells }) =>
        countKnownHeaders(cells) * KNOWN_HEADER_SCORE + cells.filter((cell) => cell !== '').length,
    );
  const score = Math.max(0, ...scores);
  if (score >= KNOWN_HEADER_SCORE) return { index: scores.indexOf(score), score };
  // Without a known header, a data row can be fuller than the header, so the first row of a table wins.
  return { index: scores.findIndex((rowScore) => rowScore >= Math.min(2, score)), score };
}
