import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import type { Translations } from '../values/language.js';
import {
  createSpacerBand,
  createTextBands,
  drawRule,
  paginateBands,
  type Band,
  type Layout,
} from './bands.js';
import { createBodyBands } from './blocks.js';
import type { PdfDefinition, PdfSchool } from './definition.js';
import { drawLines, wrapText } from './text.js';
import { colors, pageMargin, textStyles } from './theme.js';

const footerHeight = 16;

const pageLabels: Translations<(pageNumber: number, pageCount: number) => string> = {
  en: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
  'pt-BR': (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}`,
  es: (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}`,
};

function createSchoolBands(layout: Layout, school: PdfSchool): Band[] {
  const details = [school.legalName, school.taxId, school.address, school.phone].filter(Boolean).join(' · ');
  return [
    ...createTextBands(layout, school.name, textStyles.schoolName),
    ...(details ? createTextBands(layout, details.replace(/\s+/g, ' '), textStyles.note) : []),
    createSpacerBand(8),
    { height: 16, drawAt: (y) => drawRule(layout, y, colors.primary, 1) },
  ];
}

function drawFooter({ document, contentWidth }: Layout, title: string, pageLabel: string): void {
  const box = { x: pageMargin, y: document.page.height - pageMargin, width: contentWidth };
  const titleLines = wrapText(document, title, textStyles.note, contentWidth * 0.75).slice(0, 1);
  drawLines(document, titleLines, textStyles.note, box);
  drawLines(document, [pageLabel], textStyles.note, { ...box, align: 'right' });
}

/**
 * Renders an A4 document with the school's header and a numbered footer on every page.
 * It yields to the event loop between pages, so a long document does not block other requests.
 */
export async function renderPdf(definition: PdfDefinition): Promise<Buffer> {
  const { title, school, language, orientation = 'portrait' } = definition;
  const document = new PDFDocument({
    size: 'A4',
    layout: orientation,
    margin: 0,
    lang: language,
    info: { Title: title, Author: school.name, Creator: 'Cognate' },
  });
  const output = buffer(document);
  const layout = { document, language, contentWidth: document.page.width - 2 * pageMargin };
  const schoolBands = createSchoolBands(layout, school);
  const headerHeight = schoolBands.reduce((sum, band) => sum + band.height, 0);
  const bodyHeight = document.page.height - 2 * pageMargin - headerHeight - footerHeight;

  const pages: Band[][] = [];
  for (const bodyBands of paginateBands(createBodyBands(layout, definition), bodyHeight)) {
    pages.push(bodyBands);
    await setImmediate();
  }

  for (const [pageIndex, bodyBands] of pages.entries()) {
    if (pageIndex > 0) document.addPage();
    let y = pageMargin;
    for (const band of [...schoolBands, ...bodyBands]) {
      band.drawAt(y);
      y += band.height;
    }
    drawFooter(layout, title, pageLabels[language](pageIndex + 1, pages.length));
    await setImmediate();
  }
  document.end();
  return output;
}
