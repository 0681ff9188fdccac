import {
  BorderStyle,
  Document,
  HeadingLevel,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
  WidthType,
} from 'docx';
import type { UploadedFile } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { Language } from '../../../values/language.js';

// Lengths are in twentieths of a point, and font sizes in half points.
const COLUMN_WIDTH = 3000;
const FONT = 'Arial';
const BORDER = { style: BorderStyle.SINGLE, size: 4, color: 'C9CCDA' };
const SIGNATURE_LINE = '_'.repeat(36);

function createClauses(clauses: { heading: string; text: string }[]): Paragraph[] {
  return clauses.flatMap(({ heading, text }) => [
    new Paragraph({ text: heading, heading: HeadingLevel.HEADING_2 }),
    new Paragraph(text),
  ]);
}

function createRow(texts: string[], bold: boolean): TableRow {
  const paragraphs = texts.map((text) => new Paragraph({ children: [new TextRun({ text, bold })] }));
  return new TableRow({ children: paragraphs.map((paragraph) => new TableCell({ children: [paragraph] })) });
}

function createInstallmentTable(columnHeadings: string[]): Table {
  return new Table({
    width: { size: COLUMN_WIDTH * columnHeadings.length, type: WidthType.DXA },
    columnWidths: columnHeadings.map(() => COLUMN_WIDTH),
    borders: {
      top: BORDER,
      bottom: BORDER,
      left: BORDER,
      right: BORDER,
      insideHorizontal: BORDER,
      insideVertical: BORDER,
    },
    margins: { top: 60, left: 100, right: 100 },
    rows: [
      createRow(columnHeadings, true),
      createRow(['{{#installments}}{{number}}', '{{dueDate}}', '{{amount}}{{/installments}}'], false),
    ],
  });
}

function createSignature(signatoryTag: string): Paragraph {
  const children = [new TextRun(SIGNATURE_LINE), new TextRun({ text: signatoryTag, break: 1 })];
  return new Paragraph({ children, spacing: { before: 500 } });
}

/** A Word contract that a school can use as it is, or edit and upload again. */
export async function createStarterFile(language: Language): Promise<UploadedFile> {
  const t = getTranslator(language, 'documents');
  const { title, openingClauses, columnHeadings, closingClauses } = t('starter', { returnObjects: true });
  const children = [
    new Paragraph({ text: title, heading: HeadingLevel.HEADING_1 }),
    new Paragraph('{{today}}'),
    ...createClauses(openingClauses),
    createInstallmentTable(columnHeadings),
    ...createClauses(closingClauses),
    createSignature('{{payer.fullName}}'),
    createSignature('{{unit.name}}'),
  ];
  const styles = {
    document: { run: { font: FONT, size: 21 }, paragraph: { spacing: { after: 100 } } },
    heading1: { run: { font: FONT, size: 36, bold: true } },
    heading2: { run: { font: FONT, size: 24, bold: true }, paragraph: { spacing: { before: 240 } } },
  };
  const document = new Document({ title, styles: { default: styles }, sections: [{ children }] });
  return { name: `${title}.docx`, content: await Packer.toBuffer(document) };
}
