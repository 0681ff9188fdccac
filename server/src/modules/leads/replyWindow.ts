import { addHours } from 'date-fns';
import type { UnitContext } from '../../context.js';
import { canSendMessages } from '../messaging/index.js';
import type { LeadRow } from './queries.js';
import type { Lead } from './schemas.js';

const REPLY_WINDOW_HOURS = 24;

export function getReplyWindowEnd({ lastInboundAt }: LeadRow): Date | null {
  return lastInboundAt && addHours(lastInboundAt, REPLY_WINDOW_HOURS);
}

/** WhatsApp delivers free text only within 24 hours of the lead's last message. */
export async function getReplyState(context: UnitContext, lead: LeadRow): Promise<Lead['replyState']> {
  const windowEnd = getReplyWindowEnd(lead);
  if (lead.whatsappOptOut) return 'opted_out';
  if (!(await canSendMessages(context))) return 'not_configured';
  if (!windowEnd) return 'no_conversation';
  return windowEnd > context.now ? 'open' : 'window_closed';
}
