import type { ActiveUnit } from '../../database/activeUnit.js';
import { getTranslator } from '../../i18n/translator.js';
import type { WhatsAppContent } from '../../integrations/whatsAppSender.js';
import type { Language } from '../../values/language.js';
import { renderMessageTemplate } from '../../values/messageTemplate.js';

/** With the opener's fixed text and two names, this stays within the 1,024 characters of a template's body. */
export const MAX_REPLY_OPENER_TEXT_LENGTH = 700;

export interface TemplateDefinition {
  /** The name under which the school registers it with Meta. */
  name: string;
  languageCode: string;
  /** The body, with named tags in double braces. */
  wording: string;
}

interface RenderedTemplate {
  text: string;
  content: WhatsAppContent;
}

export function toTemplateLanguageCode(language: Language): string {
  return language.replace('-', '_');
}

/** A template whose wording the school cannot edit. It ends with how to opt out. */
export function defineTemplate(name: string, language: Language, wording: string): TemplateDefinition {
  const optOutInstruction = getTranslator(language, 'messaging')('optOutInstruction');
  return { name, languageCode: toTemplateLanguageCode(language), wording: `${wording} ${optOutInstruction}` };
}

/** `values` needs an entry per tag. A value is cut at its entry in `maxLengths`, or at 60 characters. */
export function renderTemplate(
  { name, languageCode, wording }: TemplateDefinition,
  values: Record<string, string>,
  maxLengths?: Record<string, number>,
): RenderedTemplate {
  const { text, parameters } = renderMessageTemplate(wording, values, maxLengths);
  return { text, content: { type: 'template', name, languageCode, parameters } };
}

export function getReplyOpenerTemplate(language: Language): TemplateDefinition {
  return defineTemplate('staff_reply', language, getTranslator(language, 'messaging')('replyOpener'));
}

/** Carries a staff reply after the 24-hour window has closed. */
export function renderReplyOpener(unit: ActiveUnit, contactName: string, text: string): RenderedTemplate {
  const values = { contactName, unitName: unit.name, text };
  return renderTemplate(getReplyOpenerTemplate(unit.language), values, {
    text: MAX_REPLY_OPENER_TEXT_LENGTH,
  });
}
