import { randomUUID } from 'node:crypto';
import { max, min } from 'date-fns';
import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { enqueueJob } from '../../../jobs/defineJob.js';
import { publishEvents } from '../../../live/events.js';
import { resolveTask } from '../../tasks/index.js';
import { getHandoverTaskKey } from '../failureTasks.js';
import { downloadMediaJob, type InboundMessage } from '../jobs.js';
import { findContact, updateReplyWindow, upsertConversations, type Contact } from './conversationQueries.js';
import {
  findReferencedStudentId,
  insertConversationMessages,
  markMessagesAnswered,
  updateConversationMessages,
  type NewConversationMessage,
} from './messageQueries.js';

const DOWNLOADED_MEDIA_TYPES = ['image', 'document', 'audio'];

/** Throws 404 unless the actor is staff or that contact. */
export async function getContact(context: UnitContext, id: string): Promise<Contact> {
  const contact = await findContact(context, id);
  if (!contact) throw new NotFoundError('conversation', id);
  return contact;
}

export function publishConversationChanges(context: UnitContext, contactIds: string[]): Promise<void> {
  const unitId = context.unit.id;
  return publishEvents(
    context,
    [...new Set(contactIds)].map((contactId) => ({ type: 'conversation', unitId, contactId })),
  );
}

/** Adds the messages to their conversations, in a constant number of statements. */
export async function addMessages(context: UnitContext, messages: NewConversationMessage[]): Promise<void> {
  if (messages.length === 0) return;
  const contactIds = messages.map((message) => message.conversationId);
  await upsertConversations(context, contactIds);
  await insertConversationMessages(context, messages);
  await publishConversationChanges(context, contactIds);
}

/** Returns the message's id. */
export async function addMessage(context: UnitContext, message: NewConversationMessage): Promise<string> {
  const id = randomUUID();
  await addMessages(context, [{ ...message, id }]);
  return id;
}

export function getSentTime({ now }: UnitContext, { sentAtMs }: InboundMessage): Date {
  return min([sentAtMs, now]);
}

/** Starts the 24 hours of a contact who has a conversation, at the address from which `message` came. */
export function openReplyWindow(
  context: UnitContext,
  contact: Contact,
  message: InboundMessage,
): Promise<void> {
  const sentAt = getSentTime(context, message);
  return updateReplyWindow(context, {
    ...contact,
    whatsappPhone: message.phone ?? contact.whatsappPhone,
    whatsappUserId: message.userId ?? contact.whatsappUserId,
    lastInboundAt: max([sentAt, contact.lastInboundAt ?? sentAt]),
  });
}

/** Adds a WhatsApp message as unread and unanswered, queues its file's download, and returns its id. */
export async function addInboundMessage(
  context: UnitContext,
  contact: Contact,
  message: InboundMessage,
): Promise<string> {
  const { text, mediaType, providerMessageId } = message;
  const media = mediaType && DOWNLOADED_MEDIA_TYPES.includes(mediaType) ? message.media : null;
  const messageId = await addMessage(context, {
    conversationId: contact.id,
    channel: 'whatsapp',
    sender: 'contact',
    text,
    mediaType,
    providerMessageId,
    providerMediaId: media?.id,
    studentId: await findReferencedStudentId(context, contact.id, message.quotedProviderMessageId),
    at: getSentTime(context, message),
  });
  await openReplyWindow(context, contact, message);
  if (media) {
    await enqueueJob(context, downloadMediaJob, {
      unitId: context.unit.id,
      messageId,
      fileName: media.fileName,
    });
  }
  return messageId;
}

/** For a message that got an automatic answer, so that it does not wait for staff. */
export function markMessageAnswered(
  context: UnitContext,
  messageId: string,
  { isUnread = false } = {},
): Promise<void> {
  return updateConversationMessages(context, [messageId], { isUnread, isUnanswered: false });
}

/** Staff dealt with everything that the contact wrote, here or in some other way. */
export async function resolveConversation(context: UnitContext, contactId: string): Promise<void> {
  await markMessagesAnswered(context, contactId);
  await resolveTask(context, getHandoverTaskKey(contactId));
  await publishConversationChanges(context, [contactId]);
}
