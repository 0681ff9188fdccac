import { randomUUID } from 'node:crypto';
import type {
  RegisteredTemplate,
  WhatsAppContent,
  WhatsAppSender,
} from '../src/integrations/whatsAppSender.js';
import { toTemplateLanguageCode } from '../src/modules/messaging/index.js';
import { listNotificationTemplates } from '../src/modules/notifications/index.js';
import { languageSchema } from '../src/values/language.js';

const PENDING_TEMPLATE_NAME = 'staff_reply';

/** Every template under its default name. One is in review, so that Settings shows both states. */
function listRegisteredTemplates(): RegisteredTemplate[] {
  return languageSchema.options.flatMap((language) => {
    const notificationNames = listNotificationTemplates(language).map(({ name }) => name);
    return ['installment_due', 'installment_overdue', PENDING_TEMPLATE_NAME, ...notificationNames].map(
      (name) => ({
        name,
        languageCode: toTemplateLanguageCode(language),
        status: name === PENDING_TEMPLATE_NAME ? 'PENDING' : 'APPROVED',
        category: 'UTILITY',
      }),
    );
  });
}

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
  listTemplates: async () => ({ listed: true, templates: listRegisteredTemplates() }),
};
