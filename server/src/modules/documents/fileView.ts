import { runInSubprocess, runTask } from '../../subprocess/runTask.js';
import { isLargeFile } from '../files/fileSize.js';
import { contentTypes } from '../files/fileTypes.js';
import type { StoredFile } from '../files/queries.js';

/** A document as one self-contained HTML page, because Android's web view shows neither DOCX nor PDF. */
export async function renderFileView(file: StoredFile): Promise<Buffer> {
  const { contentType, content } = file;
  if (contentType === contentTypes.html) return content;
  if (contentType === contentTypes.pdf) return runInSubprocess('renderPdfView', [content]);
  const isLarge = await isLargeFile(content);
  if (contentType === contentTypes.docx) return runTask('renderWordView', [content], { isLarge });
  return runTask('renderImageView', [file], { isLarge });
}
