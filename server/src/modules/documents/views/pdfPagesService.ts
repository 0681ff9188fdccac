import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { contentTypes } from '../../../fileFormats/fileTypes.js';
import { runTask } from '../../../subprocess/runTask.js';
import { getFile } from '../../files/index.js';
import type { PdfPages } from '../schemas.js';
import { getDocumentRow } from '../service.js';
import { renderPdfImagesTask } from '../subprocessTasks.js';

// A scanned page takes about half a second, so the first response holds one page and the reader starts sooner.
const FIRST_BATCH_SIZE = 1;
const BATCH_SIZE = 3;

export async function renderDocumentPages(
  context: UnitContext,
  id: string,
  firstNumber: number,
): Promise<PdfPages> {
  const { contentType, fileKey } = await getDocumentRow(context, id);
  if (contentType !== contentTypes.pdf) throw new NotFoundError('PDF document', id);
  const { content } = await getFile(context, fileKey);
  const range = { firstNumber, maxCount: firstNumber === 1 ? FIRST_BATCH_SIZE : BATCH_SIZE };
  return runTask(context, renderPdfImagesTask, [content, range], { isLarge: true });
}
