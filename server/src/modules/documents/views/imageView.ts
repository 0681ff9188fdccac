import Mustache from 'mustache';
import { contentTypes } from '../../../fileFormats/fileTypes.js';
import { renderPdfPages, type PageRange } from '../../../fileFormats/pdfPages.js';
import type { StoredFile } from '../../files/index.js';
import type { PdfPages } from '../schemas.js';
import { createPage } from './htmlPage.js';

const MAX_VIEW_PAGE_COUNT = 20;

const IMAGE_STYLE = `<style>
  html { background: #eceefb; color: #535a73; }
  @media (prefers-color-scheme: dark) { html { background: #222944; color: #a9b0c9; } }
  body { display: grid; align-content: center; gap: 12px; box-sizing: border-box; min-height: 100vh; padding: 12px; }
  figure { margin: 0; text-align: center; font-size: 12px; }
  img { display: block; width: 100%; margin-bottom: 4px; box-shadow: 0 2px 10px #101a3326; }
</style>`;

function toDataUri(contentType: string, content: Buffer): string {
  return `data:${contentType};base64,${content.toString('base64')}`;
}

function renderImage(source: string, description: string, caption = ''): string {
  return `<figure><img src="${source}" alt="${Mustache.escape(description)}">${caption}</figure>`;
}

export function renderImageView({ name, contentType, content }: StoredFile): Buffer {
  return createPage(IMAGE_STYLE + renderImage(toDataUri(contentType, content), name));
}

export async function renderPdfImages(content: Buffer, range: PageRange): Promise<PdfPages> {
  const { pages, pageCount } = await renderPdfPages(content, range);
  return {
    pageCount,
    pages: pages.map(({ jpegContent, ...page }) => ({
      ...page,
      imageUri: toDataUri(contentTypes.jpg, jpegContent),
    })),
  };
}

/** For a link's `viewUrl`. The app reads a PDF through `renderPdfImages` instead, which has no page limit. */
export async function renderPdfView(content: Buffer): Promise<Buffer> {
  const { pages, pageCount } = await renderPdfImages(content, {
    firstNumber: 1,
    maxCount: MAX_VIEW_PAGE_COUNT,
  });
  const images = pages.map(({ imageUri, text, number }) =>
    renderImage(imageUri, text, pageCount > 1 ? `${number} / ${pageCount}` : ''),
  );
  return createPage(IMAGE_STYLE + images.join(''));
}
