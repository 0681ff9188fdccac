import {
  createRowBand,
  createSpacerBand,
  createTextBands,
  type Band,
  type Cell,
  type Layout,
} from './bands.js';
import { createBarChartBand } from './barChart.js';
import { hasFrame, type PdfBlock, type PdfDefinition, type PdfTable } from './definition.js';
import { createQrCodeBand } from './qrCode.js';
import { drawLines, wrapText } from './text.js';
import { colors, pageMargin, textStyles, type TextStyle } from './theme.js';

const blockGap = 10;

function* createTableBands(layout: Layout, { columns, rows, totalRow }: PdfTable): Generator<Band> {
  const totalWeight = columns.reduce((sum, { weight = 1 }) => sum + weight, 0);
  const toCells = (texts: string[], style: TextStyle): Cell[] =>
    columns.map(({ weight = 1, align }, index) => ({
      text: texts[index] ?? '',
      width: (layout.contentWidth * weight) / totalWeight,
      style,
      align,
    }));
  const headerTexts = columns.map((column) => column.header);
  const pageHeader = createRowBand(layout, toCells(headerTexts, textStyles.strongCell), { isTinted: true });

  yield { ...pageHeader, keepWithNext: true };
  for (const row of rows) yield { ...createRowBand(layout, toCells(row, textStyles.cell)), pageHeader };
  if (totalRow) yield { ...createRowBand(layout, toCells(totalRow, textStyles.strongCell)), pageHeader };
}

function createFieldBand(layout: Layout, label: string, value: string): Band {
  const labelWidth = 150;
  const cells = [
    { text: label, width: labelWidth, style: textStyles.label },
    { text: value, width: layout.contentWidth - labelWidth, style: textStyles.body },
  ];
  return createRowBand(layout, cells, { paddingX: 0 });
}

function createSignaturesBand({ document, contentWidth }: Layout, labels: string[]): Band {
  const signingHeight = 44;
  const columnWidth = contentWidth / labels.length;
  const width = Math.min(220, columnWidth - 24);
  const labelLines = labels.map((label) => wrapText(document, label, textStyles.label, width));
  const labelHeight = Math.max(...labelLines.map((lines) => lines.length)) * textStyles.label.lineHeight;

  function drawAt(y: number): void {
    for (const [index, lines] of labelLines.entries()) {
      const x = pageMargin + index * columnWidth + (columnWidth - width) / 2;
      document.rect(x, y + signingHeight - 4, width, 0.5).fill(colors.secondaryText);
      drawLines(document, lines, textStyles.label, { x, y: y + signingHeight, width, align: 'center' });
    }
  }
  return { height: signingHeight + labelHeight, drawAt };
}

function createBlockBands(layout: Layout, block: PdfBlock): Iterable<Band> {
  switch (block.type) {
    case 'heading': {
      const lines = createTextBands(layout, block.text, textStyles.heading);
      const bands = [createSpacerBand(8), ...lines];
      return bands.map((band) => ({ ...band, keepWithNext: true }));
    }
    case 'paragraph':
      return createTextBands(layout, block.text, textStyles[block.style ?? 'body'], block.align);
    case 'fields':
      return block.fields.map(({ label, value }) => createFieldBand(layout, label, value));
    case 'table':
      return createTableBands(layout, block);
    case 'barChart':
      return [createBarChartBand(layout, block)];
    case 'signatures':
      return [createSignaturesBand(layout, block.labels)];
    case 'qrCode':
      return [createQrCodeBand(layout, block.text, block.size)];
    case 'spacer':
      return [createSpacerBand(block.height)];
  }
}

/** The title and every block, in reading order. */
export function* createBodyBands(layout: Layout, definition: PdfDefinition): Generator<Band> {
  const { title, subtitle, blocks } = definition;
  const isFramed = hasFrame(definition);
  const titleAlign = isFramed ? 'center' : 'left';
  if (isFramed) yield createSpacerBand(36);
  yield* createTextBands(layout, title, isFramed ? textStyles.framedTitle : textStyles.title, titleAlign);
  if (subtitle) yield* createTextBands(layout, subtitle, textStyles.label, titleAlign);
  for (const block of blocks) {
    yield createSpacerBand(blockGap, true);
    yield* createBlockBands(layout, block);
  }
}
