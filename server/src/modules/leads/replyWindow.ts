import type { UnitContext } from '../../context.js';
import { canSendMessages, isReplyWindowOpen, type Contact } from '../messaging/index.js';
import type { Lead } from './schemas.js';

/** Whether free text can be sent to the lead now, and otherwise why not. */
export async function getReplyState(context: UnitContext, lead: Contact): Promise<Lead['replyState']> {
  if (lead.whatsappOptOut) return 'opted_out';
  if (!(await canSendMessages(context))) return 'not_configured';
  if (!lead.lastInboundAt) return 'no_conversation';
  return isReplyWindowOpen(context, lead) ? 'open' : 'window_closed';
}
