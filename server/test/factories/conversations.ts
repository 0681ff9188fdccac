import { createInboundMessage } from '../../dev/demo/inboundMessage.js';
import { addInboundMessage, getContact } from '../../src/modules/messaging/index.js';
import { readBody } from '../support/testClient.js';
import { createJpegFile } from './documents.js';

/** Stores a WhatsApp message from the contact, without the webhook, and returns its id. */
export async function openTestReplyWindow(admin, contactId: string) {
  const context = await admin.createContext();
  const contact = await getContact(context, contactId);
  return addInboundMessage(context, contact, createInboundMessage(contact, 'Hello', context.now));
}

/** Sends a photo in the app, as `sender`. */
export async function createTestAttachment(sender, conversationId: string) {
  const { name, content } = createJpegFile();
  return readBody(sender.post(`/conversations/${conversationId}/attachments`).attach('file', content, name));
}
