import { getTranslator } from '../../../i18n/translator.js';
import type { Language } from '../../../values/language.js';

export interface Blockers {
  missingFields: string[];
  unknownTags: string[];
}

export function describeFailedContract(
  studentName: string,
  language: Language,
): { title: string; note: string } {
  const t = getTranslator(language, 'documents', 'blockedContract');
  return { title: t('title', { studentName }), note: t('templateTooComplex') };
}

export function describeBlockedContract(
  studentName: string,
  { missingFields, unknownTags }: Blockers,
  language: Language,
): { title: string; note: string } {
  const t = getTranslator(language, 'documents', 'blockedContract');
  const labels = new Set(missingFields.map((tag) => t(`fields.${tag}`, t('otherField'))));
  const lines = [
    labels.size > 0 && `${t('missingFields')}: ${[...labels].join(', ')}`,
    unknownTags.length > 0 && t('unknownTags'),
  ];
  return { title: t('title', { studentName }), note: lines.filter(Boolean).join('\n') };
}
