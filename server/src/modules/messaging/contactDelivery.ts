import type { Context, UnitContext } from '../../context.js';
import type { WhatsAppContent } from '../../integrations/whatsAppSender.js';
import { findContact } from './conversations/conversationQueries.js';
import { hasLaterStaffMessage } from './conversations/messageQueries.js';
import { isReplyWindowOpen, resolveContactRecipient } from './conversations/replyWindow.js';
import { deliverMessage, type PreparedAttempt } from './deliveryService.js';
import type { DeliveryPayload } from './jobs.js';
import type { MessageRow } from './queries.js';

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
  const content: WhatsAppContent = message.content ?? { type: 'text', body: text };
  if (content.type !== 'template' && !isReplyWindowOpen(context, contact)) return { reason: 'window_closed' };
  return { recipientName: contact.name, recipient, text, content };
}

/** Delivers every kind of message but a reminder. */
export function deliverContactMessage(context: Context, payload: DeliveryPayload): Promise<void> {
  return deliverMessage(context, payload, prepareContactAttempt);
}
