import type { UnitContext } from '../../context.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { toE164 } from '../../values/phone.js';
import { getSentTime, resolveConversation, type Contact, type InboundMessage } from '../messaging/index.js';
import { answerLeadJob, handOverLead } from './answerService.js';
import { getPhoneVariants } from './phoneVariants.js';
import { updateLeadRow, type LeadRow } from './queries.js';
import { MAX_LEAD_NAME_LENGTH } from './schemas.js';
import { getLeadRow, moveLead, publishLeadChange, registerLead } from './service.js';

/** The valid form of the sender's number, or the number as received when no form is valid. */
export function getCanonicalPhone(context: UnitContext, phone: string | null): string | null {
  const validPhones = getPhoneVariants(phone).map((variant) => toE164(variant, context.unit.countryCode));
  return validPhones.find((validPhone) => validPhone !== null) ?? phone;
}

export function registerSender(context: UnitContext, message: InboundMessage): Promise<LeadRow> {
  const phone = getCanonicalPhone(context, message.phone);
  const name = message.profileName?.slice(0, MAX_LEAD_NAME_LENGTH) ?? phone ?? 'WhatsApp';
  return registerLead(context, { name, phone, source: message.isFromAd ? 'ad' : 'whatsapp' });
}

/** Moves the lead to the top of its column. A later message of the lead lifts an opt-out. */
export async function recordLeadMessage(
  context: UnitContext,
  lead: Contact,
  message: InboundMessage,
): Promise<void> {
  const isLatest = !lead.lastInboundAt || getSentTime(context, message) > lead.lastInboundAt;
  await updateLeadRow(context, lead.id, {
    phone: lead.phone ?? getCanonicalPhone(context, message.phone),
    whatsappOptOut: lead.whatsappOptOut && !isLatest,
    lastActivityAt: context.now,
  });
  await publishLeadChange(context, lead.id);
}

export async function setLeadOptOut(
  context: UnitContext,
  leadId: string,
  whatsappOptOut: boolean,
): Promise<void> {
  await updateLeadRow(context, leadId, { whatsappOptOut });
  await publishLeadChange(context, leadId);
}

export async function setLeadPhone(context: UnitContext, leadId: string, phone: string): Promise<void> {
  await updateLeadRow(context, leadId, { phone });
  await publishLeadChange(context, leadId);
}

/** Passes a lead's message to the assistant, or to staff. A lost lead returns to the first column. */
export async function routeLeadMessage(
  context: UnitContext,
  leadId: string,
  messageId: string,
  { mediaType, text }: InboundMessage,
): Promise<void> {
  const lead = await getLeadRow(context, leadId);
  if (lead.stage === 'lost') await moveLead(context, lead, 'new');
  if (mediaType) await handOverLead(context, lead, 'media', text);
  else await enqueueJob(context, answerLeadJob, { unitId: context.unit.id, interactionId: messageId });
}

/** A staff reply pauses the assistant for the lead. */
export async function recordStaffReply(context: UnitContext, leadId: string): Promise<void> {
  await updateLeadRow(context, leadId, { aiPaused: true, lastActivityAt: context.now });
  await resolveConversation(context, leadId);
  await publishLeadChange(context, leadId);
}
