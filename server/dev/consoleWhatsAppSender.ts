import { randomUUID } from 'node:crypto';
import type { WhatsAppSender } from '../src/integrations/whatsAppSender.js';

/** Prints each message instead of sending it. */
export const consoleWhatsAppSender: WhatsAppSender = {
  async send({ recipient, content }) {
    const address = 'phone' in recipient ? recipient.phone : recipient.userId;
    const text =
      content.type === 'text' ? content.body : `${content.name}(${content.parameters.join(' | ')})`;
    console.log(`WhatsApp to ${address}: ${text}`);
    return { accepted: true, providerMessageId: `wamid.${randomUUID()}` };
  },
};
