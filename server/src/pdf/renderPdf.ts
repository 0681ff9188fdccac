import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { getTranslator } from '../i18n/translator.js';
import {
  createSpacerBand,
  createTextBands,
  drawRule,
  paginateBands,
  type Band,
  type Layout,
} from './bands.js';
import { createBodyBands } from './blocks.js';
import { hasFrame, type PdfDefinition } from './definition.js';
import { createQrCodeBand } from './qrCode.js';
import { drawLines, wrapText } from './text.js';
import { colors, pageMargin, textStyles } from './theme.js';

const footerHeight = 16;
const footerQrCodeSize = 68;
const logoSize = { width: 140, height: 36 };
const frameLines = [
  { inset: 22, lineWidth: 4 },
  { inset: 29, lineWidth: 0.75 },
];

function createLogoBand({ document, contentWidth }: Layout, logo: Buffer, isCentred = false): Band {
  const { width, height } = logoSize;
  const x = pageMargin + (isCentred ? (contentWidth - width) / 2 : 0);
  // PDFKit embeds a string source once, and a Buffer again on every page.
  const source = `data:image;base64,${logo.toString('base64')}`;
  return {
    height: height + 8,
    drawAt: (y) =>
      document.image(source, x, y, { fit: [width, height], align: isCentred ? 'center' : undefined }),
  };
}

function createSchoolBands(layout: Layout, definition: PdfDefinition): Band[] {
  const { school } = definition;
  const isFramed = hasFrame(definition);
  const details = [school.legalName, school.taxId, school.address, school.phone].filter(Boolean).join(' · ');
  const align = isFramed ? 'center' : 'left';
  const rule: Band = { height: 16, drawAt: (y) => drawRule(layout, y, colors.primary, 1) };
  return [
    createSpacerBand(isFramed ? 20 : 0),
    ...(school.logo ? [createLogoBand(layout, school.logo, isFramed)] : []),
    ...createTextBands(layout, school.name, textStyles.schoolName, align),
    ...(details ? createTextBands(layout, details.replace(/\s+/g, ' '), textStyles.note, align) : []),
    ...(isFramed ? [] : [createSpacerBand(8), rule]),
  ];
}

function drawFrame({ document }: Layout): void {
  const { width, height } = document.page;
  for (const { inset, lineWidth } of frameLines) {
    document
      .rect(inset, inset, width - 2 * inset, height - 2 * inset)
      .lineWidth(lineWidth)
      .stroke(colors.primary);
  }
}

function drawFooter({ document, contentWidth }: Layout, title: string, pageLabel: string): void {
  const box = { x: pageMargin, y: document.page.height - pageMargin, width: contentWidth };
  const titleLines = wrapText(document, title, textStyles.note, contentWidth * 0.75).slice(0, 1);
  drawLines(document, titleLines, textStyles.note, box);
  drawLines(document, [pageLabel], textStyles.note, { ...box, align: 'right' });
}

function drawFooterQrCode(layout: Layout, text: string, caption: string): void {
  const { document, contentWidth } = layout;
  const y = document.page.height - pageMargin - textStyles.note.lineHeight;
  createQrCodeBand(layout, text, footerQrCodeSize).drawAt(y - footerQrCodeSize - 6);
  drawLines(document, [caption], textStyles.note, { x: pageMargin, y, width: contentWidth, align: 'center' });
}

/** Renders an A4 document with the school's header, and a numbered footer or a frame, on every page. */
export async function renderPdf(definition: PdfDefinition): Promise<Buffer> {
  const { title, school, language, isCertificate, footerQrCode } = definition;
  const document = new PDFDocument({
    size: 'A4',
    layout: isCertificate ? 'landscape' : 'portrait',
    margin: 0,
    lang: language,
    info: { Title: title, Author: school.name, Creator: 'Cognate' },
  });
  const output = buffer(document);
  const layout = { document, language, contentWidth: document.page.width - 2 * pageMargin };
  const schoolBands = createSchoolBands(layout, definition);
  const headerHeight = schoolBands.reduce((sum, band) => sum + band.height, 0);
  const bodyHeight = document.page.height - 2 * pageMargin - headerHeight - footerHeight;

  const pages = [...paginateBands(createBodyBands(layout, definition), bodyHeight)];
  for (const [pageIndex, bodyBands] of pages.entries()) {
    if (pageIndex > 0) document.addPage();
    let y = pageMargin;
    for (const band of [...schoolBands, ...bodyBands]) {
      band.drawAt(y);
      y += band.height;
    }
    if (hasFrame(definition)) drawFrame(layout);
    else
      drawFooter(
        layout,
        title,
        getTranslator(language)('pageNumber', { pageNumber: pageIndex + 1, pageCount: pages.length }),
      );
  }
  if (footerQrCode) drawFooterQrCode(layout, footerQrCode.text, footerQrCode.caption);
  document.end();
  return output;
}
