import Mustache from 'mustache';
import PizZip from 'pizzip';
import { contentTypes } from '../files/fileTypes.js';
import { renderPdfPages } from '../files/pdfPages.js';
import type { StoredFile } from '../files/queries.js';
import { createPage, sanitizeContent } from './htmlPage.js';
import { inlineNumbering } from './wordNumbering.js';

const IMAGE_STYLE = `<style>
  html { background: #e8e9ef; }
  body { padding: 12px; }
  figure { margin: 0 0 12px; text-align: center; font-size: 12px; }
  img { display: block; width: 100%; }
</style>`;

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

async function renderWordContent(content: Buffer): Promise<string> {
  const archive = new PizZip(content);
  inlineNumbering(archive);
  // Loaded on first use, to keep it out of the memory of an instance that shows no DOCX file.
  const { default: mammoth } = await import('mammoth');
  const { value: body } = await mammoth.convertToHtml(
    { buffer: archive.generate({ type: 'nodebuffer' }) },
    { styleMap: ["p[style-name='Title'] => h1:fresh", 'u => u'], includeEmbeddedStyleMap: false },
  );
  return (
    WORD_STYLE + sanitizeContent(renderMargin(archive, 'header') + body + renderMargin(archive, 'footer'))
  );
}

function renderImage(contentType: string, content: Buffer, description: string, caption = ''): string {
  const source = `data:${contentType};base64,${content.toString('base64')}`;
  return `<figure><img src="${source}" alt="${Mustache.escape(description)}">${caption}</figure>`;
}

async function renderPdfContent(content: Buffer): Promise<string> {
  const { pages, pageCount } = await renderPdfPages(content);
  const images = pages.map(({ jpegContent, text }, index) =>
    renderImage(contentTypes.jpg, jpegContent, text, `${index + 1} / ${pageCount}`),
  );
  return IMAGE_STYLE + images.join('');
}

/** A document as one self-contained page, because Android's web view shows neither DOCX nor PDF. */
export async function renderFileView({ name, contentType, content }: StoredFile): Promise<string> {
  if (contentType === contentTypes.html) return content.toString();
  if (contentType === contentTypes.docx) return createPage(await renderWordContent(content));
  if (contentType === contentTypes.pdf) return createPage(await renderPdfContent(content));
  return createPage(IMAGE_STYLE + renderImage(contentType, content, name));
}
