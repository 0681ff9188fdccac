import type { QueueContext } from '../../subprocess/SerialQueue.js';
import { runTask } from '../../subprocess/runTask.js';
import { isLargeFile } from '../files/fileSize.js';
import { contentTypes } from '../files/fileTypes.js';
import type { StoredFile } from '../files/queries.js';

/** A document as one self-contained HTML page, because Android's web view shows neither DOCX nor PDF. */
export async function renderFileView(context: QueueContext, file: StoredFile): Promise<Buffer> {
  const { contentType, content } = file;
  if (contentType === contentTypes.html) return content;
  if (contentType === contentTypes.pdf)
    return runTask(context, 'renderPdfView', [content], { isLarge: true });
  const isLarge = await isLargeFile(content);
  if (contentType === contentTypes.docx) return runTask(context, 'renderWordView', [content], { isLarge });
  return runTask(context, 'renderImageView', [file], { isLarge });
}
