import { randomUUID } from 'node:crypto';
import type { MessageKind, MessageSender } from '../../database/schema.generated.js';
import type { RequestContext, UnitContext } from '../../context.js';
import { toPage, type Page } from '../../http/pagination.js';
import { enqueueJobs } from '../../jobs/defineJob.js';
import { publishEvents, type LiveEvent } from '../../live/events.js';
import { canEditWhatsAppNumber, getUnit } from '../units/index.js';
import type { Contact } from './conversations/conversationQueries.js';
import { addMessages } from './conversations/conversationService.js';
import { deliveryJobs, getDeliveryJob } from './jobs.js';
import {
  findMessages,
  findPhoneNumberId,
  insertMessages,
  type MessageRow,
  type NewMessage,
} from './queries.js';
import type { MessageQuery, OutboundMessage, WhatsAppConnection } from './schemas.js';

const senderByKind: Record<MessageKind, MessageSender> = {
  due_reminder: 'reminder',
  overdue_reminder: 'reminder',
  manual_reminder: 'reminder',
  ai_reply: 'assistant',
  staff_reply: 'staff',
  auto_reply: 'automatic',
  notification: 'notification',
};

export async function listMessages(
  context: UnitContext,
  query: MessageQuery,
): Promise<Page<OutboundMessage>> {
  const messages = await findMessages(context, query);
  return toPage(messages, query.limit, (message) => [message.createdAt, message.id]);
}

/** True when the server has a WhatsApp sender and the unit has a phone number id. */
export async function canSendMessages(context: UnitContext): Promise<boolean> {
  return context.adapters.whatsAppSender !== null && (await findPhoneNumberId(context)) !== null;
}

export async function getWhatsAppConnection(context: RequestContext): Promise<WhatsAppConnection> {
  const { adapters, config, unit } = context;
  const { whatsappPhoneNumberId, whatsappBusinessAccountId } = await getUnit(context, unit.id);
  return {
    canSend: await canSendMessages(context),
    isSenderConfigured: adapters.whatsAppSender !== null,
    isWebhookConfigured: Boolean(config.WHATSAPP_APP_SECRET && config.WHATSAPP_VERIFY_TOKEN),
    webhookUrl: `${config.PUBLIC_URL}/webhooks/whatsapp`,
    unitId: unit.id,
    phoneNumberId: whatsappPhoneNumberId,
    businessAccountId: whatsappBusinessAccountId,
    canEditPhoneNumberId: canEditWhatsAppNumber(context),
  };
}

/** A lead's timeline also shows a message's status. */
export function publishMessageChanges(
  context: UnitContext,
  messages: Pick<MessageRow, 'id' | 'unitId' | 'leadId'>[],
): Promise<void> {
  const events = messages.map(({ id, unitId, leadId }): LiveEvent =>
    leadId ? { type: 'lead', unitId, leadId } : { type: 'message', unitId, messageId: id },
  );
  return publishEvents(context, events);
}

/** Enqueues a delivery for each queued message, in a constant number of statements. */
export async function enqueueDeliveries(
  context: UnitContext,
  messages: (Pick<MessageRow, 'id'> & Pick<NewMessage, 'kind' | 'status' | 'isAnnouncement'>)[],
): Promise<void> {
  for (const job of deliveryJobs) {
    const payloads = messages
      .filter(
        ({ status, kind, isAnnouncement }) =>
          status === 'queued' && getDeliveryJob(kind, isAnnouncement) === job,
      )
      .map(({ id }) => ({ unitId: context.unit.id, messageId: id }));
    await enqueueJobs(context, job, payloads);
  }
}

/**
 * Adds the messages to their contacts' conversations and sends the queued ones by WhatsApp, in a constant number
 * of statements. A message has the same id in its conversation as in the log.
 */
export async function createMessages(
  context: UnitContext,
  messages: NewMessage[],
): Promise<OutboundMessage[]> {
  const messageById = new Map<string, NewMessage>(messages.map((message) => [randomUUID(), message]));
  const insertedRows = await insertMessages(
    context,
    [...messageById].map(([id, message]) => ({ ...message, id })),
  );
  const rows = insertedRows.map((row) => ({
    ...row,
    conversationId: messageById.get(row.id)?.contactId ?? row.payerId ?? row.leadId,
    isAnnouncement: messageById.get(row.id)?.isAnnouncement,
  }));
  await addMessages(
    context,
    rows.flatMap(({ id, conversationId, kind, text, studentId }) =>
      conversationId
        ? {
            id,
            conversationId,
            channel: 'whatsapp',
            sender: senderByKind[kind],
            text,
            studentId,
            outboundMessageId: id,
          }
        : [],
    ),
  );
  await enqueueDeliveries(context, rows);
  await publishMessageChanges(context, rows);
  return rows;
}

export async function createMessage(context: UnitContext, message: NewMessage): Promise<OutboundMessage> {
  const [createdMessage] = await createMessages(context, [message]);
  if (!createdMessage)
    throw new Error(`installmentId ${message.installmentId} already has a ${message.kind}`);
  return createdMessage;
}

/** Queues a WhatsApp message to `contact`, and returns its id. Without `content`, `text` is sent as plain text. */
export async function queueReply(
  context: UnitContext,
  contact: Contact,
  reply: Pick<NewMessage, 'kind' | 'text' | 'content' | 'studentId'>,
): Promise<string> {
  const message = await createMessage(context, {
    ...reply,
    status: 'queued',
    recipientName: contact.name,
    phone: contact.whatsappPhone ?? contact.phone,
    contactId: contact.id,
    leadId: contact.kind === 'lead' ? contact.id : null,
  });
  return message.id;
}
