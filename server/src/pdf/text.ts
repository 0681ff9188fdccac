import type { Alignment } from './definition.js';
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

/** Options for a run that pdfkit's default, cached word-by-word shaping would get wrong. */
function getShapingOptions(run: TextRun): object {
  // Any feature list makes pdfkit shape the run whole, which keeps its words in right-to-left order.
  if (run.isRightToLeft) return { features: [] };
  // The ccmp feature splits letters such as "ị" into two glyphs, which then cannot be searched or copied.
  return /[\u01F9\u1E00-\u1EFF]/.test(run.text) ? { features: { ccmp: false } } : {};
}

function measureRun(document: PDFKit.PDFDocument, run: TextRun, style: TextStyle): number {
  return document.font(run.font, style.size).widthOfString(run.text, getShapingOptions(run));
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
    const runs = splitIntoRuns(line, style.weight).map((run) => ({
      run,
      width: measureRun(document, run, style),
    }));
    const freeWidth = runs.reduce((remainingWidth, { width }) => remainingWidth - width, box.width);
    let x = box.x + freeWidth * alignmentFactors[box.align ?? 'left'];
    for (const { run, width } of runs) {
      const options = { lineBreak: false, baseline: 'alphabetic' as const, ...getShapingOptions(run) };
      document.font(run.font, style.size).text(run.text, x, baseline, options);
      x += width;
    }
  }
}
