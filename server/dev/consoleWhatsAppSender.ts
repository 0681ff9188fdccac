import { randomUUID } from 'node:crypto';
import type { WhatsAppContent, WhatsAppSender } from '../src/integrations/whatsAppSender.js';

function formatContent(content: WhatsAppContent): string {
  switch (content.type) {
    case 'text':
      return content.body;
    case 'template':
      return `${content.name}(${content.parameters.join(' | ')})`;
    case 'file':
      return `[${content.file.fileName}] ${content.caption ?? ''}`;
    case 'buttons':
    case 'list': {
      const options = content.type === 'buttons' ? content.buttons : content.rows;
      return [content.body, ...options.map(({ id, title }) => `  [${title}] --reply-id '${id}'`)].join('\n');
    }
  }
}

/** Prints each message instead of sending it. */
export const consoleWhatsAppSender: WhatsAppSender = {
  async send({ recipient, content }) {
    const address = 'phone' in recipient ? recipient.phone : recipient.userId;
    console.log(`WhatsApp to ${address}: ${formatContent(content)}`);
    return { accepted: true, providerMessageId: `wamid.${randomUUID()}` };
  },
  downloadMedia: async () => ({ downloaded: false, reason: 'not_found' }),
  listTemplates: async () => ({ listed: true, templates: [] }),
};
