import { extractText } from 'unpdf';

/** The text of each page, with every run of whitespace (no-break spaces too) as one space. */
export async function readPdfPages(content: Buffer) {
  const { text } = await extractText(new Uint8Array(content));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export async function readPdfText(content: Buffer) {
  return (await readPdfPages(content)).join(' ');
}
