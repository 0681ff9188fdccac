import type { UnitContext } from '../../context.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { openFile, storeFile, type Attachment } from '../../modules/files/index.js';
import { recordStaffReply } from '../../modules/leads/index.js';
import {
  addMessage,
  getContact,
  mediaTypeByAttachmentKind,
  queueReply,
  resolveConversation,
  updateConversationMessages,
  type Contact,
} from '../../modules/messaging/index.js';
import { getReplyOptions } from './conversationService.js';
import { isOfficeActor } from './inboxAccess.js';
import { findMessage, findMessages } from './messageQueries.js';
import type { Channel, ConversationMessage, ReplyOptions } from './schemas.js';

interface MessageInput {
  text: string;
  channel?: Channel;
  attachment?: Attachment;
}

export async function listMessages(
  context: UnitContext,
  conversationId: string,
  query: PageQuery,
): Promise<Page<ConversationMessage>> {
  await getContact(context, conversationId);
  const messages = await findMessages(context, conversationId, query);
  return toPage(messages, query.limit, (message) => [message.at, message.sequence]);
}

async function getMessage(context: UnitContext, id: string): Promise<ConversationMessage> {
  const message = await findMessage(context, id);
  if (!message) throw new NotFoundError('message', id);
  return message;
}

/** Throws unless the message can be sent on its channel now. */
function resolveChannel(options: ReplyOptions, { text, attachment, ...input }: MessageInput): Channel {
  const { channels, whatsappState, maxTemplateTextLength } = options;
  const channel = input.channel ?? channels[0];
  if (!channel || !channels.includes(channel)) {
    const message = `channel must be one of [${channels.join(', ')}]; whatsappState is ${whatsappState}`;
    throw new ConflictError('reply_unavailable', message, { whatsappState });
  }
  if (channel === 'app' || whatsappState === 'open') return channel;
  if (attachment)
    throw new ConflictError('reply_window_closed', 'a file needs whatsappState open, found template');
  if (text.length > maxTemplateTextLength) {
    const message = `text must have at most ${maxTemplateTextLength} characters in a template, received ${text.length}`;
    throw new InvalidFieldError('text', 'too_long', message);
  }
  return channel;
}

async function addStaffMessage(
  context: UnitContext,
  contact: Contact,
  channel: Channel,
  text: string,
): Promise<string> {
  if (contact.kind === 'lead') await recordStaffReply(context, contact.id);
  else await resolveConversation(context, contact.id);
  return channel === 'whatsapp'
    ? queueReply(context, contact, { kind: 'staff_reply', text })
    : addMessage(context, { conversationId: contact.id, channel, sender: 'staff', text });
}

/** A message of staff answers the conversation. One of the contact's waits for them. */
export async function sendMessage(
  context: UnitContext,
  conversationId: string,
  input: MessageInput,
): Promise<ConversationMessage> {
  const { text, attachment } = input;
  const contact = await getContact(context, conversationId);
  const channel = resolveChannel(await getReplyOptions(context, contact), input);
  const messageId = isOfficeActor(context)
    ? await addStaffMessage(context, contact, channel, text)
    : await addMessage(context, { conversationId, channel, sender: 'contact', text });
  if (attachment) {
    await updateConversationMessages(context, [messageId], {
      fileKey: await storeFile(context, attachment),
      mediaType: mediaTypeByAttachmentKind[attachment.kind],
    });
  }
  return getMessage(context, messageId);
}

export async function openMessageFile(context: UnitContext, messageId: string): Promise<FileResponse> {
  const { fileKey } = await getMessage(context, messageId);
  if (!fileKey) throw new NotFoundError('file of message', messageId);
  return openFile(context, fileKey);
}
