import { getTranslator } from '../../i18n/translator.js';
import { formatMonth } from '../../values/dates.js';
import { getLocale, languageSchema, type Language } from '../../values/language.js';
import { formatCurrency } from '../../values/money.js';
import { defineTemplate, renderTemplate, type TemplateDefinition } from '../messaging/index.js';
import type { NotificationParameters } from './events.js';
import { kindSchema, topicByKind, topicSchema, type NotificationKind, type Topic } from './kinds.js';

const PLACEHOLDER_PATTERN = /{{(\w+)}}/g;
// With a template's own words, this stays under WhatsApp's 1,024 characters for a filled body.
const MAX_WHATSAPP_TEXT_LENGTH = 550;

export interface NotificationContent {
  kind: NotificationKind;
  parameters: NotificationParameters;
  isPrivateLesson: boolean;
  students: { fullName: string; score: number | null }[];
}

interface KindTexts {
  title: string;
  body: string;
  /** Replaces `body` in a WhatsApp or email copy, such as to add a link. */
  copyBody?: string;
}

interface Reader {
  language: Language;
  currency: string;
}

type TextValues = Record<string, string>;

// A format is slow to construct, so each language's are constructed once.
const formatsByLanguage = new Map(
  languageSchema.options.map((language) => [language, createFormats(language)]),
);

function createFormats(language: Language): { day: Intl.DateTimeFormat; list: Intl.ListFormat } {
  const locale = getLocale(language);
  return {
    day: new Intl.DateTimeFormat(locale, { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' }),
    list: new Intl.ListFormat(locale),
  };
}

function getKindTexts(kind: NotificationKind, language: Language): KindTexts {
  return getTranslator(language, 'notifications')(`kinds.${kind}`, { returnObjects: true });
}

function formatValues(
  { parameters, isPrivateLesson, students }: NotificationContent,
  { language, currency }: Reader,
): TextValues {
  const { day, list } = formatsByLanguage.get(language) ?? createFormats(language);
  const values: TextValues = {
    students: list.format(students.map(({ fullName }) => getFirstName(fullName))),
  };
  for (const [name, value] of Object.entries(parameters)) {
    if (name === 'date' || name.endsWith('Date')) values[name] = day.format(new Date(value));
    else if (name === 'amount') values[name] = formatCurrency(String(value), currency, language);
    else if (name === 'month') values[name] = formatMonth(`${value}-01`, language);
    else values[name] = String(value);
  }
  if (values.className) {
    // A private lesson's class is named after its student, so that name cannot qualify the word "lesson".
    const t = getTranslator(language, 'notifications', 'lessonQualifier');
    values.lessonQualifier = isPrivateLesson ? t('private') : t('class', { className: values.className });
  }
  const { startDate, endDate } = parameters;
  if (startDate && endDate) values.period = day.formatRange(new Date(startDate), new Date(endDate));
  return values;
}

function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? fullName;
}

function fillText(text: string, values: TextValues): string {
  return text.replace(PLACEHOLDER_PATTERN, (_match, name: string) => values[name] ?? '');
}

/** The title and text that the app shows. */
export function renderNotification(
  content: NotificationContent,
  reader: Reader,
): { title: string; text: string } {
  const { title, body } = getKindTexts(content.kind, reader.language);
  const values = formatValues(content, reader);
  const score = content.students.length === 1 ? content.students[0]?.score : null;
  const scoreTitle =
    typeof score === 'number' &&
    getTranslator(reader.language, 'notifications')('scoreTitle', {
      students: values.students,
      score: score.toLocaleString(getLocale(reader.language)),
    });
  return { title: scoreTitle || fillText(title, values), text: fillText(body, values) };
}

export function renderMailCopy(
  content: NotificationContent,
  reader: Reader,
): { subject: string; text: string } {
  const { title, body, copyBody = body } = getKindTexts(content.kind, reader.language);
  const values = formatValues(content, reader);
  const subject = [fillText(title, values), !title.includes('{{students}}') && values.students];
  return { subject: subject.filter(Boolean).join(' · '), text: fillText(copyBody, values) };
}

function getTemplate(kind: NotificationKind, language: Language): TemplateDefinition {
  const t = getTranslator(language, 'notifications', 'copy');
  const { body, copyBody = body } = getKindTexts(kind, language);
  return defineTemplate(
    `notice_${kind}`,
    language,
    [t('whatsAppIntroduction'), copyBody, t('whatsAppFooter')].join(' '),
  );
}

function shortenText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_WHATSAPP_TEXT_LENGTH) return text;
  return `${characters.slice(0, MAX_WHATSAPP_TEXT_LENGTH - 1).join('')}…`;
}

export function renderWhatsAppCopy(
  content: NotificationContent,
  unit: Reader & { name: string },
  recipientName: string,
): ReturnType<typeof renderTemplate> {
  const values: TextValues = {
    ...formatValues(content, unit),
    recipientName: getFirstName(recipientName),
    unitName: unit.name,
  };
  const template = getTemplate(content.kind, unit.language);
  // WhatsApp refuses an empty value.
  const entries = Array.from(
    template.wording.matchAll(PLACEHOLDER_PATTERN),
    ([, name = '']) => [name, shortenText(values[name] || '-')] as const,
  );
  const maxLengths = Object.fromEntries(entries.map(([name]) => [name, MAX_WHATSAPP_TEXT_LENGTH]));
  return renderTemplate(template, Object.fromEntries(entries), maxLengths);
}

export interface NotificationTemplate extends TemplateDefinition {
  topic: Topic;
  /** The kind's title, with an ellipsis for each value. */
  title: string;
}

function getTemplateTitle(kind: NotificationKind, language: Language): string {
  // An announcement's title is only a value.
  if (kind === 'announcement') return getTranslator(language, 'notifications', 'topics')(kind);
  return getKindTexts(kind, language).title.replace(PLACEHOLDER_PATTERN, '…');
}

/** The WhatsApp template of each urgent kind, ordered by topic. */
export function listNotificationTemplates(language: Language): NotificationTemplate[] {
  return topicSchema.options.flatMap((topic) =>
    kindSchema.options
      .filter((kind) => topicByKind[kind] === topic)
      .map((kind) => ({ ...getTemplate(kind, language), topic, title: getTemplateTitle(kind, language) })),
  );
}
