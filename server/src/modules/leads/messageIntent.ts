import { toWords } from '../../values/words.js';

const STOP_COMMANDS = [
  'stop',
  'unsubscribe',
  'parar',
  'pare',
  'sair',
  'descadastrar',
  'baja',
  'alto',
  'detener',
];

const PERSON_REQUEST_PATTERNS = [
  /\b(talk|speak|chat) (to|with) (an? |the )?(real )?(person|human|someone|somebody|agent|staff)\b/,
  /\b(falar|conversar) com (uma? |[ao] )?(pessoa|humano|alguem|atendente|secretaria)\b/,
  /\bhablar con (una? |el |la )?(persona|humano|alguien|agente|asesora?|secretaria)\b/,
  /^(human|agent|atendente|humano|agente)$/,
];

/** True when the whole message is an opt-out word in a supported language. */
export function isStopCommand(text: string): boolean {
  return STOP_COMMANDS.includes(toWords(text).join(' '));
}

/** Matches the common phrasings, so that their handover does not depend on the model. */
export function isPersonRequest(text: string): boolean {
  const normalizedText = toWords(text).join(' ');
  return PERSON_REQUEST_PATTERNS.some((pattern) => pattern.test(normalizedText));
}
