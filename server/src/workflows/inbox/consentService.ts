import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { setCompanyOptOut } from '../../modules/finance/index.js';
import { getPhoneVariants, setLeadOptOut } from '../../modules/leads/index.js';
import {
  canSendMessages,
  isStartCommand,
  isStopCommand,
  markMessageAnswered,
  queueReply,
  type Contact,
  type InboundMessage,
} from '../../modules/messaging/index.js';
import { setWhatsAppOptOut } from '../../modules/people/index.js';

/** Whether `text` asks to opt out (true) or back in (false). Null when it is any other message. */
export function parseOptOutRequest(senders: [Contact, ...Contact[]], text: string): boolean | null {
  if (isStopCommand(text, { isFromLead: senders[0].kind === 'lead' })) return true;
  return senders.some(({ whatsappOptOut }) => whatsappOptOut) && isStartCommand(text) ? false : null;
}

/** Applies to everyone with the sender's number, and confirms the change once. Staff see the message as unread. */
export async function applyOptOutRequest(
  context: UnitContext,
  senders: [Contact, ...Contact[]],
  { messageId, phone }: Pick<InboundMessage, 'phone'> & { messageId: string },
  isOptedOut: boolean,
): Promise<void> {
  const [contact] = senders;
  const phones = [...getPhoneVariants(phone), ...getPhoneVariants(contact.phone)];
  await setWhatsAppOptOut(context, phones, isOptedOut);
  await setCompanyOptOut(context, phones, isOptedOut);
  for (const lead of senders.filter(({ kind }) => kind === 'lead'))
    await setLeadOptOut(context, lead.id, isOptedOut);
  await markMessageAnswered(context, messageId, { isUnread: true });

  const isChanged = senders.some(({ whatsappOptOut }) => whatsappOptOut !== isOptedOut);
  if (!isChanged || !(await canSendMessages(context))) return;
  const t = getTranslator(context.unit.language, 'messaging');
  const text = t(isOptedOut ? 'optOutConfirmation' : 'optInConfirmation', { unitName: context.unit.name });
  await queueReply(context, contact, { kind: 'auto_reply', text });
}
