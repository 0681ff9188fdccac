import type { Context, UnitContext } from '../../context.js';
import type { WhatsAppContent } from '../../integrations/whatsAppSender.js';
import { getFile } from '../files/index.js';
import { findContact, type Contact } from './conversations/conversationQueries.js';
import { hasLaterStaffMessage } from './conversations/messageQueries.js';
import { isReplyWindowOpen, resolveContactRecipient } from './conversations/replyWindow.js';
import { deliverMessage, type PreparedAttempt } from './deliveryService.js';
import type { DeliveryPayload } from './jobs.js';
import type { MessageRow } from './queries.js';
import { MAX_REPLY_OPENER_TEXT_LENGTH, renderReplyOpener } from './templates.js';

/** Once the 24 hours have passed, a staff reply that fits goes inside a template. */
async function buildContent(
  context: UnitContext,
  contact: Contact,
  message: MessageRow,
): Promise<WhatsAppContent> {
  const { kind, text, content, fileKey } = message;
  if (content) return content;
  if (fileKey) {
    const file = await getFile(context, fileKey);
    return {
      type: 'file',
      file: { content: file.content, contentType: file.contentType, fileName: file.name },
    };
  }
  const fitsTemplate = kind === 'staff_reply' && text.length <= MAX_REPLY_OPENER_TEXT_LENGTH;
  return fitsTemplate && !isReplyWindowOpen(context, contact)
    ? renderReplyOpener(context.unit, contact.name, text).content
    : { type: 'text', body: text };
}

/** Rereads the contact, who may have opted out or changed their number since the message was queued. */
async function prepareContactAttempt(context: UnitContext, message: MessageRow): Promise<PreparedAttempt> {
  const { conversationId, sequence, text } = message;
  const contact = conversationId && (await findContact(context, conversationId));
  if (!contact || !sequence) return { reason: 'missing_phone' };
  if (message.kind === 'ai_reply' && (await hasLaterStaffMessage(context, { conversationId, sequence }))) {
    return { reason: 'superseded' };
  }
  // An automatic reply answers the contact's own request, and an opt-out's confirmation is one.
  const whatsappOptOut = contact.whatsappOptOut && message.kind !== 'auto_reply';
  const recipient = resolveContactRecipient(context, { ...contact, whatsappOptOut });
  if ('reason' in recipient) return recipient;
  const content = await buildContent(context, contact, message);
  if (content.type !== 'template' && !isReplyWindowOpen(context, contact)) return { reason: 'window_closed' };
  return { recipientName: contact.name, recipient, text, content };
}

/** Delivers every kind of message but a reminder. */
export function deliverContactMessage(context: Context, payload: DeliveryPayload): Promise<void> {
  return deliverMessage(context, payload, prepareContactAttempt);
}
