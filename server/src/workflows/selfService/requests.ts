import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { absenceReasonSchema } from '../../modules/absences/index.js';
import type { InboundMessage } from '../../modules/messaging/index.js';
import { languageSchema, type Language } from '../../values/language.js';
import { toWords } from '../../values/words.js';

export const menuTopics = ['balance', 'lessons', 'receipt', 'absence'] as const;
const topics = ['menu', ...menuTopics] as const;
type Topic = (typeof topics)[number];

const languageShape = { language: languageSchema };
const lessonShape = { ...languageShape, lessonId: idSchema, studentId: idSchema };

const requestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(topics), ...languageShape }),
  z.object({ type: z.literal('report_absence'), ...lessonShape, reason: absenceReasonSchema.optional() }),
  z.object({ type: z.literal('withdraw_absence'), ...lessonShape }),
]);
/** `language` is that of the answer. */
export type SelfServiceRequest = z.infer<typeof requestSchema>;

/** In the form that `toWords` gives. A keyword counts only as the whole message. */
const keywordsByLanguage: Record<Language, Record<Topic, string[]>> = {
  en: {
    menu: ['menu', 'help', 'options'],
    balance: ['balance', 'my balance', 'pix', 'invoice'],
    lessons: ['lessons', 'next lessons', 'next lesson', 'classes', 'next class', 'schedule'],
    receipt: ['receipt', 'last receipt'],
    absence: ['absence', 'absent', 'report absence', 'report an absence'],
  },
  'pt-BR': {
    menu: ['menu', 'ajuda', 'opcoes'],
    balance: ['saldo', 'meu saldo', 'pix', 'codigo pix', 'fatura', 'boleto', 'segunda via', 'mensalidade'],
    lessons: ['aulas', 'proximas aulas', 'proxima aula', 'horario', 'horarios'],
    receipt: ['recibo', 'ultimo recibo'],
    absence: ['falta', 'faltar', 'ausencia', 'avisar falta'],
  },
  es: {
    menu: ['menu', 'ayuda', 'opciones'],
    balance: ['saldo', 'mi saldo', 'pix', 'factura', 'cuota'],
    lessons: ['clases', 'proximas clases', 'proxima clase', 'horario', 'horarios'],
    receipt: ['recibo', 'ultimo recibo'],
    absence: ['falta', 'faltar', 'ausencia', 'avisar ausencia'],
  },
};

/** The id of a button or list row. It carries the whole request, so the server keeps no dialogue state. */
export function toOptionId(request: SelfServiceRequest): string {
  return new URLSearchParams(request).toString();
}

/** A keyword that several languages share is read in `unitLanguage`, when that is one of them. */
function parseKeyword(text: string, unitLanguage: Language): SelfServiceRequest | null {
  const keyword = toWords(text).join(' ');
  for (const language of [unitLanguage, ...languageSchema.options]) {
    const type = topics.find((topic) => keywordsByLanguage[language][topic].includes(keyword));
    if (type) return { type, language };
  }
  return null;
}

/** The ids in the result come from the sender, so check them against the family's own. */
export function parseRequest(
  { replyId, text, mediaType }: InboundMessage,
  unitLanguage: Language,
): SelfServiceRequest | null {
  if (mediaType) return null;
  const selection = requestSchema.safeParse(Object.fromEntries(new URLSearchParams(replyId ?? ''))).data;
  return selection ?? parseKeyword(text, unitLanguage);
}
