import type { UnitContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { deleteFiles } from '../../files/index.js';
import type { MessageRevision } from '../jobs.js';
import { isInboundMessagePending } from '../webhookQueries.js';
import { publishConversationChanges } from './conversationService.js';
import { findReceivedMessage, updateConversationMessages } from './messageQueries.js';

/** Applies the sender's edit or deletion to the original message. Neither counts as a new message. */
export async function applyMessageRevision(context: UnitContext, revision: MessageRevision): Promise<void> {
  const { originalProviderMessageId } = revision;
  const message = await findReceivedMessage(context, originalProviderMessageId);
  if (!message) {
    if (!(await isInboundMessagePending(context, originalProviderMessageId))) return;
    // Jobs run in any order. The error makes the queue retry this one.
    throw new Error(`providerMessageId ${originalProviderMessageId} is not processed yet`);
  }
  const t = getTranslator(context.unit.language, 'messaging');
  if (revision.type === 'edit') {
    const text = t('editedMessage', { text: revision.text });
    await updateConversationMessages(context, [message.id], { text, isUnread: true });
  } else {
    await updateConversationMessages(context, [message.id], {
      text: t('deletedMessage'),
      mediaType: null,
      fileKey: null,
      providerMediaId: null,
      // No later edit finds the message.
      providerMessageId: null,
      isUnread: false,
      isUnanswered: false,
    });
    if (message.fileKey) await deleteFiles(context, [message.fileKey]);
  }
  await publishConversationChanges(context, [message.conversationId]);
}
