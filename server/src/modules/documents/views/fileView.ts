import { isLargeFile } from '../../../fileFormats/fileSize.js';
import { contentTypes } from '../../../fileFormats/fileTypes.js';
import { runTask } from '../../../subprocess/runTask.js';
import type { QueueContext } from '../../../subprocess/SerialQueue.js';
import type { StoredFile } from '../../files/index.js';
import { renderImageViewTask, renderPdfViewTask, renderWordViewTask } from '../subprocessTasks.js';

/** A document as one self-contained HTML page, because Android's web view shows neither DOCX nor PDF. */
export async function renderFileView(context: QueueContext, file: StoredFile): Promise<Buffer> {
  const { contentType, content } = file;
  if (contentType === contentTypes.html) return content;
  if (contentType === contentTypes.pdf)
    return runTask(context, renderPdfViewTask, [content], { isLarge: true });
  const isLarge = await isLargeFile(content);
  if (contentType === contentTypes.docx) return runTask(context, renderWordViewTask, [content], { isLarge });
  return runTask(context, renderImageViewTask, [file], { isLarge });
}
