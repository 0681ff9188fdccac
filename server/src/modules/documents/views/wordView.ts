import mammoth from 'mammoth';
import PizZip from 'pizzip';
import { createPage, sanitizeContent } from './htmlPage.js';
import { inlineNumbering } from './wordNumbering.js';

const WORD_STYLE = '<style>header, footer { margin: 16px 0; color: #555; font-size: 12px; }</style>';

const PAGE_NUMBER_FIELD = /(?:<w:instrText[^<>]*>|w:instr=") ?PAGE\b/;

/** The distinct paragraphs of the page headers or footers, which mammoth omits. The view has no page numbers. */
function renderMargin(archive: PizZip, margin: 'header' | 'footer'): string {
  const paragraphs = archive
    .file(new RegExp(`^word/${margin}\\d*\\.xml$`))
    .flatMap((part) => part.asText().replaceAll('<w:tab/>', '<w:t> </w:t>').split('</w:p>'))
    .filter((xml) => !PAGE_NUMBER_FIELD.test(xml))
    .map((xml) => [...xml.matchAll(/<w:t(?: [^<>]*)?>([^<]*)/g)].map(([, text]) => text).join(''));
  return `<${margin}>${[...new Set(paragraphs)].filter(Boolean).join('<br>')}</${margin}>`;
}

export async function renderWordView(content: Buffer): Promise<Buffer> {
  const archive = new PizZip(content);
  inlineNumbering(archive);
  const { value: body } = await mammoth.convertToHtml(
    { buffer: archive.generate({ type: 'nodebuffer' }) },
    { styleMap: ["p[style-name='Title'] => h1:fresh", 'u => u'], includeEmbeddedStyleMap: false },
  );
  const html = renderMargin(archive, 'header') + body + renderMargin(archive, 'footer');
  return createPage(WORD_STYLE + sanitizeContent(html));
}
