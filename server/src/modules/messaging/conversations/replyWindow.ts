import { addHours } from 'date-fns';
import type { UnitContext } from '../../../context.js';
import type { MessageFailureReason } from '../../../database/schema.generated.js';
import type { WhatsAppRecipient } from '../../../integrations/whatsAppSender.js';
import { toE164 } from '../../../values/phone.js';
import type { Contact } from './conversationQueries.js';

const REPLY_WINDOW_HOURS = 24;

export function getReplyWindowEnd({ lastInboundAt }: Contact): Date | null {
  return lastInboundAt && addHours(lastInboundAt, REPLY_WINDOW_HOURS);
}

/** WhatsApp delivers anything but a template only within 24 hours of the contact's last message. */
export function isReplyWindowOpen({ now }: UnitContext, contact: Contact): boolean {
  const windowEnd = getReplyWindowEnd(contact);
  return windowEnd !== null && windowEnd > now;
}

/** The address from which the contact last wrote, or else their phone. */
export function resolveContactRecipient(
  { unit }: UnitContext,
  contact: Contact,
): WhatsAppRecipient | { reason: MessageFailureReason } {
  if (contact.whatsappOptOut) return { reason: 'opted_out' };
  if (contact.whatsappPhone) return { phone: contact.whatsappPhone };
  if (contact.whatsappUserId) return { userId: contact.whatsappUserId };
  if (!contact.phone) return { reason: 'missing_phone' };
  const phone = toE164(contact.phone, unit.countryCode);
  return phone ? { phone } : { reason: 'invalid_phone' };
}
