import { createInboundMessage } from '../../dev/demo/inboundMessage.js';
import { addInboundMessage, getContact } from '../../src/modules/messaging/index.js';

/** Stores a WhatsApp message from the contact, without the webhook, and returns its id. */
export async function openTestReplyWindow(admin, contactId: string) {
  const context = await admin.createContext();
  const contact = await getContact(context, contactId);
  return addInboundMessage(context, contact, createInboundMessage(contact, 'Hello', context.now));
}
