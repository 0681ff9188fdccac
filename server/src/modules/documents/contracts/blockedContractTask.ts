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
  const labels = missingFields.map((tag) => `${t(`fields.${tag}`, tag)} {{${tag}}}`);
  const tags = unknownTags.map((tag) => `{{${tag}}}`);
  const lines = [
    labels.length > 0 && `${t('missingFields')}: ${labels.join(', ')}`,
    tags.length > 0 && `${t('unknownTags')}: ${tags.join(', ')}`,
  ];
  return { title: t('title', { studentName }), note: lines.filter(Boolean).join('\n') };
}
