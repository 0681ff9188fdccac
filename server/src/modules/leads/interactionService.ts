import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { getContact, queueReply, resolveConversation } from '../messaging/index.js';
import { findInteractions, getInteraction, insertInteraction } from './interactionQueries.js';
import { recordStaffReply } from './messageService.js';
import { updateLeadRow } from './queries.js';
import { getReplyState } from './replyWindow.js';
import type { Interaction, LogInteractionInput } from './schemas.js';
import { getLeadRow, publishLeadChange } from './service.js';

export async function listInteractions(
  context: UnitContext,
  leadId: string,
  query: PageQuery,
): Promise<Page<Interaction>> {
  await getLeadRow(context, leadId);
  const interactions = await findInteractions(context, leadId, query);
  return toPage(interactions, query.limit, (interaction) => [interaction.at, interaction.sequence]);
}

/** A logged contact counts as the reply that the lead was waiting for. */
export async function logInteraction(
  context: UnitContext,
  leadId: string,
  input: LogInteractionInput,
): Promise<Interaction> {
  await getLeadRow(context, leadId);
  const { id } = await insertInteraction(context, leadId, input);
  await updateLeadRow(context, leadId, { lastActivityAt: context.now });
  await resolveConversation(context, leadId);
  await publishLeadChange(context, leadId);
  return getInteraction(context, id);
}

/** Sends free text only, unlike a reply in the inbox, which falls back to a template. */
export async function sendStaffReply(
  context: UnitContext,
  leadId: string,
  text: string,
): Promise<Interaction> {
  await getLeadRow(context, leadId);
  const contact = await getContact(context, leadId);
  const replyState = await getReplyState(context, contact);
  if (replyState !== 'open') {
    throw new ConflictError('reply_unavailable', `leadId ${leadId} has replyState ${replyState}`, {
      replyState,
    });
  }
  await recordStaffReply(context, leadId);
  return getInteraction(context, await queueReply(context, contact, { kind: 'staff_reply', text }));
}
