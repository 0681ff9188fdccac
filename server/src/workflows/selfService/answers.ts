import type { WhatsAppContent, WhatsAppOption } from '../../integrations/whatsAppSender.js';
import { getTranslator } from '../../i18n/translator.js';
import type { Language } from '../../values/language.js';
import { menuTopics, toOptionId } from './requests.js';

// WhatsApp's limit for the body of a message with buttons or a list.
const MAX_INTERACTIVE_BODY_LENGTH = 1024;

/** One WhatsApp message. `text` is also what the conversation shows. */
export interface Answer {
  text: string;
  content?: WhatsAppContent;
  studentId?: string;
}

export function createListAnswer(text: string, buttonLabel: string, rows: WhatsAppOption[]): Answer {
  return { text, content: { type: 'list', body: text, buttonLabel, rows } };
}

/** `text` with the menu under it, unless it is too long to carry one. */
export function createMenuAnswer(text: string, language: Language): Answer {
  if (text.length > MAX_INTERACTIVE_BODY_LENGTH) return { text };
  const t = getTranslator(language, 'selfService', 'menu');
  const rows = menuTopics.map((type) => ({ id: toOptionId({ type, language }), title: t(`topics.${type}`) }));
  return createListAnswer(text, t('button'), rows);
}
