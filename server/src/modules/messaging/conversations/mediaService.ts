import { subDays } from 'date-fns';
import { createUnitContext } from '../../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../../context.js';
import { InvalidFileError } from '../../../fileFormats/errors.js';
import { MEGABYTE } from '../../../http/defineRoute.js';
import { readAttachment, storeFile, type Attachment } from '../../files/index.js';
import type { MediaDownload } from '../jobs.js';
import { publishConversationChanges } from './conversationService.js';
import { findConversationMessage, updateConversationMessages } from './messageQueries.js';

/** WhatsApp's limit for audio. A larger document is not kept. */
const MAX_MEDIA_BYTES = 16 * MEGABYTE;
/** How long a download is retried through an outage or an expired token. */
const RETRY_DAYS = 2;

export const mediaTypeByAttachmentKind: Record<Attachment['kind'], string> = {
  image: 'image',
  pdf: 'document',
  audio: 'audio',
};

/** Returns null for a file that cannot be kept. Throws, so that the job is retried, when `canRetry` and a retry may help. */
async function downloadAttachment(
  context: UnitContext,
  mediaId: string,
  name: string,
  canRetry: boolean,
): Promise<Attachment | null> {
  const result = await context.adapters.whatsAppSender?.downloadMedia(mediaId, MAX_MEDIA_BYTES);
  if (!result) return null;
  if (!result.downloaded) {
    const isTransient = result.reason === 'service_unavailable' || result.reason === 'account_fault';
    if (isTransient && canRetry) throw new Error(`mediaId ${mediaId} was not downloaded: ${result.reason}`);
    return null;
  }
  try {
    return await readAttachment(context, { name, content: result.content }, ['image', 'pdf', 'audio']);
  } catch (error) {
    if (error instanceof InvalidFileError) return null;
    throw error;
  }
}

/** Stores the photo, PDF or voice note of a received message. The file's content decides its type. */
export async function downloadMessageMedia(
  baseContext: Context,
  { unitId, messageId, fileName }: MediaDownload,
): Promise<void> {
  const unitContext = await createUnitContext(baseContext, unitId);
  const pendingMessage = await findConversationMessage(unitContext, messageId);
  if (!pendingMessage?.providerMediaId) return;
  const canRetry = pendingMessage.at > subDays(unitContext.now, RETRY_DAYS);
  const attachment = await downloadAttachment(
    unitContext,
    pendingMessage.providerMediaId,
    fileName ?? '',
    canRetry,
  );

  await runInTransaction(unitContext, async (context) => {
    // The message may have been deleted during the download.
    const message = await findConversationMessage(context, messageId);
    if (!message?.providerMediaId) return;
    const fileColumns = attachment && {
      fileKey: await storeFile(context, attachment),
      mediaType: mediaTypeByAttachmentKind[attachment.kind],
    };
    await updateConversationMessages(context, [messageId], { ...fileColumns, providerMediaId: null });
    await publishConversationChanges(context, [message.conversationId]);
  });
}
