import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import jpeg from 'jpeg-js';
import { InvalidFileError } from './errors.js';

const LONG_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 80;

export interface PageRange {
  /** Pages are numbered from 1. */
  firstNumber: number;
  maxCount: number;
}

export interface RenderedPage {
  number: number;
  /** Width divided by height. */
  aspectRatio: number;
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

async function renderPage(document: PDFiumDocument, number: number): Promise<RenderedPage> {
  const page = document.getPage(number - 1);
  const text = page.getText();
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const bitmap = await page.render({ scale: LONG_SIDE_PIXELS / Math.max(originalWidth, originalHeight) });
  return {
    number,
    aspectRatio: bitmap.width / bitmap.height,
    text,
    jpegContent: jpeg.encode(bitmap, JPEG_QUALITY).data,
  };
}

export async function assertReadablePdf(content: Buffer): Promise<void> {
  await readPdf(content, async (document) => document.getPage(0).getOriginalSize());
}

/** Renders a range of pages as images. `pageCount` counts all pages. */
export function renderPdfPages(
  content: Buffer,
  { firstNumber, maxCount }: PageRange,
): Promise<{ pages: RenderedPage[]; pageCount: number }> {
  return readPdf(content, async (document) => {
    const pageCount = document.getPageCount();
    const pages: RenderedPage[] = [];
    const lastNumber = Math.min(pageCount, firstNumber + maxCount - 1);
    for (let number = firstNumber; number <= lastNumber; number += 1) {
      pages.push(await renderPage(document, number));
    }
    return { pages, pageCount };
  });
}
