import type { Language } from '../values/language.js';
import type { Alignment } from './definition.js';
import { drawLines, wrapText } from './text.js';
import { colors, pageMargin, type TextStyle } from './theme.js';

/** A full-width strip of content that a page break never divides. */
export interface Band {
  height: number;
  drawAt: (y: number) => void;
  /** Moves to the next page together with the band after it. */
  keepWithNext?: boolean;
  /** Drawn first when this band starts a page: a table's header row. */
  pageHeader?: Band;
}

export interface Layout {
  document: PDFKit.PDFDocument;
  language: Language;
  contentWidth: number;
}

export interface Cell {
  text: string;
  width: number;
  style: TextStyle;
  align?: Alignment;
}

const rowPaddingY = 4;
// Bounds a row's height, so that it always fits on one page.
const maxCellLineCount = 20;

export function createSpacerBand(height: number, keepWithNext = false): Band {
  return { height, keepWithNext, drawAt: () => undefined };
}

/** One band per line, so that a long paragraph continues on the next page. */
export function createTextBands(layout: Layout, text: string, style: TextStyle, align?: Alignment): Band[] {
  const { document, contentWidth } = layout;
  return wrapText(document, text, style, contentWidth).map((line) => ({
    height: style.lineHeight,
    drawAt: (y) => drawLines(document, [line], style, { x: pageMargin, y, width: contentWidth, align }),
  }));
}

export function drawRule(layout: Layout, y: number, color = colors.divider, thickness = 0.5): void {
  layout.document.rect(pageMargin, y - thickness, layout.contentWidth, thickness).fill(color);
}

function wrapCell({ document }: Layout, cell: Cell, width: number): string[] {
  const lines = wrapText(document, cell.text, cell.style, width);
  return lines.length > maxCellLineCount ? [...lines.slice(0, maxCellLineCount - 1), '…'] : lines;
}

/** Cells side by side, over a divider or on a tinted background. */
export function createRowBand(layout: Layout, cells: Cell[], { paddingX = 6, isTinted = false } = {}): Band {
  const wrappedCells = cells.map((cell) => ({
    cell,
    lines: wrapCell(layout, cell, cell.width - 2 * paddingX),
  }));
  const textHeight = Math.max(...wrappedCells.map(({ cell, lines }) => lines.length * cell.style.lineHeight));
  const height = textHeight + 2 * rowPaddingY;

  function drawAt(y: number): void {
    if (isTinted) layout.document.rect(pageMargin, y, layout.contentWidth, height).fill(colors.tintedSurface);
    else drawRule(layout, y + height);
    let x = pageMargin;
    for (const { cell, lines } of wrappedCells) {
      const { style, width, align } = cell;
      const box = { x: x + paddingX, y: y + rowPaddingY, width: width - 2 * paddingX, align };
      drawLines(layout.document, lines, style, box);
      x += width;
    }
  }
  return { height, drawAt };
}

/** Groups bands into pages of at most `pageHeight`. Lazy, so that the caller can yield between pages. */
export function* paginateBands(bands: Iterable<Band>, pageHeight: number): Generator<Band[]> {
  let page: Band[] = [];
  for (const band of bands) {
    const usedHeight = page.reduce((sum, { height }) => sum + height, 0);
    if (usedHeight + band.height > pageHeight) {
      const breakIndex = page.findLastIndex(({ keepWithNext }) => !keepWithNext) + 1;
      const carriedBands = breakIndex > 0 ? page.splice(breakIndex) : [];
      yield page;
      const { pageHeader } = carriedBands[0] ?? band;
      page = pageHeader ? [pageHeader, ...carriedBands] : carriedBands;
    }
    page.push(band);
  }
  yield page;
}
