import type { Alignment } from './definition.js';
import { getFontBytes, type FontName } from './fonts.js';
import { splitIntoRuns, type TextRun } from './textRuns.js';
import type { TextStyle } from './theme.js';

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: Alignment;
}

const alignmentFactors: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };
const graphemeSegmenter = new Intl.Segmenter();

function applyFont(document: PDFKit.PDFDocument, fontName: FontName, size: number): void {
  document.registerFont(fontName, getFontBytes(fontName)).font(fontName, size);
}

/** Options for a run that pdfkit's default, cached word-by-word shaping would get wrong. */
function getShapingOptions(run: TextRun): object {
  // Any feature list makes pdfkit shape the run whole, which keeps its words in right-to-left order.
  if (run.isRightToLeft) return { features: [] };
  // The ccmp feature splits letters such as "ị" into two glyphs, which then cannot be searched or copied.
  return /[\u01F9\u1E00-\u1EFF]/.test(run.text) ? { features: { ccmp: false } } : {};
}

function measureRun(document: PDFKit.PDFDocument, run: TextRun, style: TextStyle): number {
  applyFont(document, run.fontName, style.size);
  return document.widthOfString(run.text, getShapingOptions(run));
}

export function measureText(document: PDFKit.PDFDocument, line: string, style: TextStyle): number {
  return splitIntoRuns(line, style.weight).reduce((sum, run) => sum + measureRun(document, run, style), 0);
}

function wrapLine(line: string, fitsWidth: (text: string) => boolean): string[] {
  if (fitsWidth(line)) return [line];
  const lines: string[] = [];
  let currentLine = '';
  for (const word of line.split(/(?<= )/)) {
    // A word wider than the line, such as a Chinese sentence, breaks between characters.
    const parts = fitsWidth(word.trimEnd())
      ? [word]
      : Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment);
    for (const part of parts) {
      if (currentLine && !fitsWidth((currentLine + part).trimEnd())) {
        lines.push(currentLine.trimEnd());
        currentLine = '';
      }
      currentLine += part;
    }
  }
  return [...lines, currentLine];
}

/** Breaks `text` into lines of at most `width`. */
export function wrapText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  width: number,
): string[] {
  return text
    .normalize()
    .split(/\r?\n/)
    .map((line) => line.replace(/\p{Control}/gu, ' '))
    .flatMap((line) => wrapLine(line, (candidate) => measureText(document, candidate, style) <= width));
}

export function drawLines(
  document: PDFKit.PDFDocument,
  lines: string[],
  style: TextStyle,
  box: TextBox,
): void {
  document.fillColor(style.color);
  for (const [index, line] of lines.entries()) {
    // The fonts differ in ascent, so runs are placed by their shared baseline.
    const baseline = box.y + (index + 0.5) * style.lineHeight + style.size * 0.36;
    const freeWidth = box.width - measureText(document, line, style);
    let x = box.x + freeWidth * alignmentFactors[box.align ?? 'left'];
    for (const run of splitIntoRuns(line, style.weight)) {
      applyFont(document, run.fontName, style.size);
      document.text(run.text, x, baseline, {
        ...getShapingOptions(run),
        lineBreak: false,
        baseline: 'alphabetic',
      });
      x += measureRun(document, run, style);
    }
  }
}
