import { toWords } from '../../values/words.js';

const PERSON_REQUEST_PATTERNS = [
  /\b(talk|speak|chat) (to|with) (an? |the )?(real )?(person|human|someone|somebody|agent|staff)\b/,
  /\b(falar|conversar) com (uma? |[ao] )?(pessoa|humano|alguem|atendente|secretaria)\b/,
  /\bhablar con (una? |el |la )?(persona|humano|alguien|agente|asesora?|secretaria)\b/,
  /^(human|agent|atendente|humano|agente)$/,
];

/** Matches the common phrasings, so that their handover does not depend on the model. */
export function isPersonRequest(text: string): boolean {
  const normalizedText = toWords(text).join(' ');
  return PERSON_REQUEST_PATTERNS.some((pattern) => pattern.test(normalizedText));
}
