import { max, min } from 'date-fns';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { toE164 } from '../../values/phone.js';
import {
  claimInboundMessage,
  type InboundMessage,
  type UserIdChange,
  type WithUnitId,
} from '../messaging/index.js';
import { setCompanyOptOut } from '../finance/index.js';
import { optOutOfWhatsApp } from '../people/index.js';
import { raiseTask } from '../tasks/index.js';
import { answerLeadJob, handOverLead } from './answerService.js';
import { findKnownContact, findSenderLead, replaceUserId, type KnownContact } from './inboundQueries.js';
import { addInteraction } from './interactionService.js';
import { isStopCommand } from './messageIntent.js';
import { getPhoneVariants } from './phoneVariants.js';
import { updateLeadRow, type LeadRow } from './queries.js';
import { MAX_LEAD_NAME_LENGTH } from './schemas.js';
import { registerLead } from './service.js';

/** The valid form of the sender's number, or the number as received when no form is valid. */
function getCanonicalPhone(context: UnitContext, phone: string | null): string | null {
  const validPhones = getPhoneVariants(phone).map((variant) => toE164(variant, context.unit.countryCode));
  return validPhones.find((validPhone) => validPhone !== null) ?? phone;
}

function registerSender(context: UnitContext, message: InboundMessage): Promise<LeadRow> {
  const phone = getCanonicalPhone(context, message.phone);
  const name = message.profileName?.slice(0, MAX_LEAD_NAME_LENGTH) ?? phone ?? 'WhatsApp';
  return registerLead(context, { name, phone, source: message.isFromAd ? 'ad' : 'whatsapp' });
}

/** Opens the reply window and returns the interaction's id. A later message of the lead lifts an opt-out. */
async function logInboundMessage(
  context: UnitContext,
  lead: LeadRow,
  message: InboundMessage,
): Promise<string> {
  const { text, mediaType, providerMessageId } = message;
  const at = min([message.sentAtMs, context.now]);
  const isLatest = !lead.lastInboundAt || at > lead.lastInboundAt;
  await updateLeadRow(context, lead.id, {
    phone: lead.phone ?? getCanonicalPhone(context, message.phone),
    whatsappPhone: message.phone ?? lead.whatsappPhone,
    whatsappUserId: message.userId ?? lead.whatsappUserId,
    whatsappOptOut: isStopCommand(text) || (lead.whatsappOptOut && !isLatest),
    lastInboundAt: max([at, lead.lastInboundAt ?? at]),
  });
  const content = { channel: 'whatsapp', direction: 'inbound', text, mediaType } as const;
  return (await addInteraction(context, { ...content, leadId: lead.id, providerMessageId, at })).id;
}

async function raiseContactTask(
  context: UnitContext,
  contact: KnownContact,
  message: InboundMessage,
): Promise<void> {
  const t = getTranslator(context.unit.language, 'leads');
  await raiseTask(context, {
    title: t('messageTask', { name: contact.fullName }),
    note: [message.mediaType && t('mediaNote'), message.text].filter(Boolean).join('\n'),
    studentId: contact.studentId,
  });
}

async function routeMessage(context: UnitContext, message: InboundMessage): Promise<void> {
  const senderPhones = getPhoneVariants(message.phone);
  const existingLead = await findSenderLead(context, senderPhones, message.userId);
  // A sender who hides the number may still be known through the lead's phone.
  const phones = message.phone ? senderPhones : getPhoneVariants(existingLead?.phone ?? null);
  const contact = await findKnownContact(context, phones);
  const isStop = isStopCommand(message.text);

  if (isStop || contact) {
    if (existingLead) await logInboundMessage(context, existingLead, message);
    if (isStop) {
      await optOutOfWhatsApp(context, phones);
      await setCompanyOptOut(context, phones);
    }
    if (contact) await raiseContactTask(context, contact, message);
    return;
  }
  const lead = existingLead ?? (await registerSender(context, message));
  const interactionId = await logInboundMessage(context, lead, message);
  if (message.mediaType) await handOverLead(context, lead, 'media', message.text);
  else await enqueueJob(context, answerLeadJob, { unitId: context.unit.id, interactionId });
}

/** A student's, guardian's or teacher's message becomes a task. Anyone else's goes to a lead. */
export async function receiveMessage(
  baseContext: Context,
  message: WithUnitId<InboundMessage>,
): Promise<void> {
  await runInTransaction(await createUnitContext(baseContext, message.unitId), async (context) => {
    if (await claimInboundMessage(context, message.providerMessageId)) await routeMessage(context, message);
  });
}

export async function changeUserId(context: Context, change: WithUnitId<UserIdChange>): Promise<void> {
  await runInTransaction(await createUnitContext(context, change.unitId), (transaction) =>
    replaceUserId(transaction, change),
  );
}
