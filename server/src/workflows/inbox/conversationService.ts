import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishLeadChange } from '../../modules/leads/index.js';
import {
  canSendMessages,
  getContact,
  getReplyWindowEnd,
  isReplyWindowOpen,
  markMessagesRead,
  MAX_REPLY_OPENER_TEXT_LENGTH,
  publishConversationChanges,
  resolveContactRecipient,
  resolveConversation,
  type Contact,
} from '../../modules/messaging/index.js';
import {
  countOfficeInbox,
  findChannelFacts,
  findContacts,
  findConversation,
  findConversations,
} from './conversationQueries.js';
import { isOfficeActor } from './inboxAccess.js';
import { findRequestedTrial } from './messageQueries.js';
import type {
  Channel,
  ContactQuery,
  ContactSummary,
  Conversation,
  ConversationQuery,
  ConversationSummary,
  InboxCounts,
  ReplyOptions,
} from './schemas.js';

async function findOwnConversation(context: UnitContext): Promise<ConversationSummary | undefined> {
  const contactId = context.actor.guardianId ?? context.actor.personId;
  return contactId ? findConversation(context, contactId) : undefined;
}

/** A teacher, student or guardian gets their one conversation with the office, even while it is empty. */
export async function listConversations(
  context: UnitContext,
  query: ConversationQuery,
): Promise<Page<ConversationSummary>> {
  if (isOfficeActor(context)) {
    return toPage(await findConversations(context, query), query.limit, (row) => [
      row.needsReply,
      row.lastMessageAt,
      row.id,
    ]);
  }
  const conversation = await findOwnConversation(context);
  return { items: conversation ? [conversation] : [], nextCursor: null };
}

export async function listContacts(context: UnitContext, query: ContactQuery): Promise<Page<ContactSummary>> {
  return toPage(await findContacts(context, query), query.limit, (contact) => [contact.name, contact.id]);
}

export async function getInboxCounts(context: UnitContext): Promise<InboxCounts> {
  if (isOfficeActor(context)) return { ...(await countOfficeInbox(context)), ownConversationId: null };
  const { id = null, unreadCount = 0 } = (await findOwnConversation(context)) ?? {};
  return { badgeCount: unreadCount, needsReplyCount: 0, failedMessageCount: 0, ownConversationId: id };
}

async function getWhatsAppState(
  context: UnitContext,
  contact: Contact,
): Promise<ReplyOptions['whatsappState']> {
  if (!(await canSendMessages(context))) return 'not_configured';
  const recipient = resolveContactRecipient(context, contact);
  if ('reason' in recipient) return recipient.reason === 'opted_out' ? 'opted_out' : 'no_phone';
  return isReplyWindowOpen(context, contact) ? 'open' : 'template';
}

async function listOfficeChannels(
  context: UnitContext,
  contactId: string,
  canUseWhatsApp: boolean,
): Promise<Channel[]> {
  const { lastChannel, hasAccount } = await findChannelFacts(context, contactId);
  const isAvailableByChannel = { whatsapp: canUseWhatsApp, app: hasAccount };
  const channels: Channel[] = lastChannel === 'app' ? ['app', 'whatsapp'] : ['whatsapp', 'app'];
  return channels.filter((channel) => isAvailableByChannel[channel]);
}

export async function getReplyOptions(context: UnitContext, contact: Contact): Promise<ReplyOptions> {
  const whatsappState = await getWhatsAppState(context, contact);
  const canUseWhatsApp = whatsappState === 'open' || whatsappState === 'template';
  return {
    channels: isOfficeActor(context)
      ? await listOfficeChannels(context, contact.id, canUseWhatsApp)
      : ['app'],
    whatsappState,
    replyWindowEndsAt: getReplyWindowEnd(contact),
    maxTemplateTextLength: MAX_REPLY_OPENER_TEXT_LENGTH,
  };
}

export async function getConversation(context: UnitContext, id: string): Promise<Conversation> {
  const summary = await findConversation(context, id);
  if (!summary) throw new NotFoundError('conversation', id);
  const replyOptions = await getReplyOptions(context, await getContact(context, id));
  const requestedTrial = summary.kind === 'lead' ? await findRequestedTrial(context, id) : undefined;
  return { ...summary, ...replyOptions, requestedTrial: requestedTrial ?? null };
}

export async function markConversationRead(context: UnitContext, id: string): Promise<void> {
  await getContact(context, id);
  const hadUnread = await markMessagesRead(context, id, isOfficeActor(context) ? 'staff' : 'contact');
  if (hadUnread) await publishConversationChanges(context, [id]);
}

/** For a conversation that needs no reply, or that staff answered in person or by phone. */
export async function markConversationHandled(context: UnitContext, id: string): Promise<void> {
  const { kind } = await getContact(context, id);
  await resolveConversation(context, id);
  if (kind === 'lead') await publishLeadChange(context, id);
}
