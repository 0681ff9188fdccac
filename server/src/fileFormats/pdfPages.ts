import { PDFiumLibrary, type PDFiumDocument, type PDFiumPage } from '@hyzyla/pdfium';
import jpeg from 'jpeg-js';
import { InvalidFileError } from './errors.js';

const MAX_RENDERED_PAGE_COUNT = 20;
const LONG_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 80;

export interface RenderedPage {
  jpegContent: Buffer;
  text: string;
}

/** Call it in a subprocess: rendering is synchronous, and WebAssembly memory never shrinks. */
async function readPdf<TResult>(
  content: Buffer,
  read: (document: PDFiumDocument) => Promise<TResult>,
): Promise<TResult> {
  const library = await PDFiumLibrary.init();
  try {
    return await read(await library.loadDocument(content));
  } catch {
    throw new InvalidFileError('file_damaged', 'file is a damaged or password-protected PDF');
  } finally {
    library.destroy();
  }
}

async function renderPage(page: PDFiumPage): Promise<RenderedPage> {
  const text = page.getText();
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const bitmap = await page.render({ scale: LONG_SIDE_PIXELS / Math.max(originalWidth, originalHeight) });
  return { text, jpegContent: jpeg.encode(bitmap, JPEG_QUALITY).data };
}

export async function assertReadablePdf(content: Buffer): Promise<void> {
  await readPdf(content, async (document) => document.getPage(0).getOriginalSize());
}

/** Renders the first pages as images. `pageCount` counts all pages. */
export function renderPdfPages(content: Buffer): Promise<{ pages: RenderedPage[]; pageCount: number }> {
  return readPdf(content, async (document) => {
    const pageCount = document.getPageCount();
    const pages: RenderedPage[] = [];
    while (pages.length < Math.min(pageCount, MAX_RENDERED_PAGE_COUNT)) {
      pages.push(await renderPage(document.getPage(pages.length)));
    }
    return { pages, pageCount };
  });
}
