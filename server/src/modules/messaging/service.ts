import type { RequestContext, UnitContext } from '../../context.js';
import { toPage, type Page } from '../../http/pagination.js';
import { enqueueJobs } from '../../jobs/defineJob.js';
import { publishEvents } from '../../live/events.js';
import { canEditWhatsAppNumber } from '../units/index.js';
import { getDeliveryJob, sendLeadReplyJob, sendReminderJob } from './jobs.js';
import {
  findMessages,
  findPhoneNumberId,
  insertMessages,
  type MessageRow,
  type NewMessage,
} from './queries.js';
import type { MessageQuery, OutboundMessage, WhatsAppConnection } from './schemas.js';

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
  return {
    canSend: await canSendMessages(context),
    isSenderConfigured: adapters.whatsAppSender !== null,
    isWebhookConfigured: Boolean(config.WHATSAPP_APP_SECRET && config.WHATSAPP_VERIFY_TOKEN),
    webhookUrl: `${config.PUBLIC_URL}/webhooks/whatsapp`,
    unitId: unit.id,
    phoneNumberId: await findPhoneNumberId(context),
    canEditPhoneNumberId: canEditWhatsAppNumber(context),
  };
}

/** A reply's status also shows in its lead's conversation. */
export function publishMessageChanges(context: UnitContext, messages: MessageRow[]): Promise<void> {
  const events = messages.map(({ id, unitId, leadId }) =>
    leadId
      ? ({ type: 'lead', unitId, leadId } as const)
      : ({ type: 'message', unitId, messageId: id } as const),
  );
  return publishEvents(context, events);
}

/** Logs the messages and enqueues a delivery for each queued one, in a constant number of statements. */
export async function createMessages(
  context: UnitContext,
  messages: NewMessage[],
): Promise<OutboundMessage[]> {
  const rows = await insertMessages(context, messages);
  for (const job of [sendReminderJob, sendLeadReplyJob]) {
    const payloads = rows
      .filter((row) => row.status === 'queued' && getDeliveryJob(row.kind) === job)
      .map((row) => ({ unitId: row.unitId, messageId: row.id }));
    await enqueueJobs(context, job, payloads);
  }
  await publishMessageChanges(context, rows);
  return rows;
}

export async function createMessage(context: UnitContext, message: NewMessage): Promise<OutboundMessage> {
  const [createdMessage] = await createMessages(context, [message]);
  if (!createdMessage)
    throw new Error(`installmentId ${message.installmentId} already has a ${message.kind}`);
  return createdMessage;
}
