import Mustache from 'mustache';
import { contentTypes } from '../../../fileFormats/fileTypes.js';
import { renderPdfPages } from '../../../fileFormats/pdfPages.js';
import type { StoredFile } from '../../files/index.js';
import { createPage } from './htmlPage.js';

const IMAGE_STYLE = `<style>
  html { background: #eceefb; color: #535a73; }
  @media (prefers-color-scheme: dark) { html { background: #222944; color: #a9b0c9; } }
  body { display: grid; align-content: center; gap: 12px; box-sizing: border-box; min-height: 100vh; padding: 12px; }
  figure { margin: 0; text-align: center; font-size: 12px; }
  img { display: block; width: 100%; margin-bottom: 4px; box-shadow: 0 2px 10px #101a3326; }
</style>`;

function renderImage(contentType: string, content: Buffer, description: string, caption = ''): string {
  const source = `data:${contentType};base64,${content.toString('base64')}`;
  return `<figure><img src="${source}" alt="${Mustache.escape(description)}">${caption}</figure>`;
}

export function renderImageView({ name, contentType, content }: StoredFile): Buffer {
  return createPage(IMAGE_STYLE + renderImage(contentType, content, name));
}

export async function renderPdfView(content: Buffer): Promise<Buffer> {
  const { pages, pageCount } = await renderPdfPages(content);
  const images = pages.map(({ jpegContent, text }, index) =>
    renderImage(contentTypes.jpg, jpegContent, text, pageCount > 1 ? `${index + 1} / ${pageCount}` : ''),
  );
  return createPage(IMAGE_STYLE + images.join(''));
}
