import type { Context, UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import {
  createMessage,
  deliverMessage,
  getHandoverTaskKey,
  type DeliveryPayload,
  type MessageRow,
  type PreparedAttempt,
} from '../messaging/index.js';
import { resolveTask } from '../tasks/index.js';
import {
  findInteraction,
  findInteractions,
  insertInteraction,
  type NewInteraction,
} from './interactionQueries.js';
import { findLead, updateLeadRow, type LeadRow } from './queries.js';
import { getReplyState } from './replyWindow.js';
import type { Interaction, LogInteractionInput } from './schemas.js';
import { getLead, getLeadRow, publishLeadChange } from './service.js';

export async function listInteractions(
  context: UnitContext,
  leadId: string,
  query: PageQuery,
): Promise<Page<Interaction>> {
  await getLead(context, leadId);
  const interactions = await findInteractions(context, leadId, query);
  return toPage(interactions, query.limit, (interaction) => [interaction.at, interaction.sequence]);
}

/** Adds to the log, and moves the lead to the top of its column. */
export async function addInteraction(context: UnitContext, values: NewInteraction): Promise<Interaction> {
  const { id } = await insertInteraction(context, values);
  await updateLeadRow(context, values.leadId, { lastActivityAt: context.now });
  await publishLeadChange(context, values.leadId);
  const interaction = await findInteraction(context, id);
  if (!interaction) throw new NotFoundError('interaction', id);
  return interaction;
}

export async function logInteraction(
  context: UnitContext,
  leadId: string,
  input: LogInteractionInput,
): Promise<Interaction> {
  await getLeadRow(context, leadId);
  return addInteraction(context, { ...input, leadId });
}

/** Logs a reply and queues its delivery. `replyToId` marks the reply as the AI's answer to that message. */
export async function queueReply(
  context: UnitContext,
  lead: LeadRow,
  text: string,
  replyToId?: string,
): Promise<Interaction> {
  const byAi = replyToId !== undefined;
  const message = await createMessage(context, {
    kind: byAi ? 'ai_reply' : 'staff_reply',
    status: 'queued',
    recipientName: lead.name,
    phone: lead.whatsappPhone,
    text,
    leadId: lead.id,
  });
  return addInteraction(context, {
    leadId: lead.id,
    channel: byAi ? 'ai' : 'whatsapp',
    direction: 'outbound',
    text,
    byAi,
    replyToId,
    outboundMessageId: message.id,
  });
}

/** A staff reply pauses the AI for the lead and completes the handover task. */
export async function sendStaffReply(
  context: UnitContext,
  leadId: string,
  text: string,
): Promise<Interaction> {
  const lead = await getLeadRow(context, leadId);
  const replyState = await getReplyState(context, lead);
  if (replyState !== 'open') {
    throw new ConflictError('reply_unavailable', `leadId ${leadId} has replyState ${replyState}`, {
      replyState,
    });
  }
  await updateLeadRow(context, leadId, { aiPaused: true });
  await resolveTask(context, getHandoverTaskKey(leadId));
  return queueReply(context, lead, text);
}

async function prepareReplyAttempt(context: UnitContext, message: MessageRow): Promise<PreparedAttempt> {
  const lead = message.leadId ? await findLead(context, message.leadId) : undefined;
  if (!lead) return { reason: 'missing_phone' };
  const replyState = await getReplyState(context, lead);
  if (replyState !== 'open')
    return { reason: replyState === 'no_conversation' ? 'window_closed' : replyState };

  const { text } = message;
  const attempt = { recipientName: lead.name, text, content: { type: 'text', body: text } } as const;
  if (lead.whatsappPhone) return { ...attempt, recipient: { phone: lead.whatsappPhone } };
  if (lead.whatsappUserId) return { ...attempt, recipient: { userId: lead.whatsappUserId } };
  return { reason: 'missing_phone' };
}

export function deliverLeadReply(context: Context, payload: DeliveryPayload): Promise<void> {
  return deliverMessage(context, payload, prepareReplyAttempt);
}
