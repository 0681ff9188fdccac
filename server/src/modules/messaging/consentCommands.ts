import { toWords } from '../../values/words.js';

const COURTESY_PATTERN = /\b(please|por favor|thanks|thank you|obrigad[oa]|gracias)\b/g;

const STOP_WORDS = [
  'stop',
  'stop all',
  'unsubscribe',
  'parar',
  'pare',
  'sair',
  'descadastrar',
  'baja',
  'detener',
];
const START_WORDS = ['start', 'unstop', 'voltar', 'retomar', 'iniciar', 'alta'];

// "Alto" also means "high", which is how a lead may describe a level or a price.
const AMBIGUOUS_STOP_WORDS = ['alto'];

const STOP_VERBS =
  'stop|cancel|no more|parar?|pare|parem|cancelar|detener|dej[ae]n?|nao quero|nao|no quiero|no mas';
const FILLER_WORDS =
  'all|the|these|me|sending|de|com|as|os|las|los|estas|essas|estos|mais|mas|enviar|enviarme|envie|mandar|mandarme|mande|receber|recibir';
const MESSAGE_NOUNS =
  'messages?|messaging me|texting me|notifications|reminders|promotions|mensagens|mensagem|notificacoes|lembretes|promocoes|mensajes?|notificaciones|recordatorios|promociones';
const STOP_PHRASE_PATTERN = new RegExp(`^(${STOP_VERBS})( (${FILLER_WORDS}))* (${MESSAGE_NOUNS})$`);

function normalizeCommand(text: string): string {
  return toWords(toWords(text).join(' ').replace(COURTESY_PATTERN, '')).join(' ');
}

/** True when the whole message is an opt-out word or phrase in a supported language. */
export function isStopCommand(text: string, { isFromLead }: { isFromLead: boolean }): boolean {
  const command = normalizeCommand(text);
  if (AMBIGUOUS_STOP_WORDS.includes(command)) return !isFromLead;
  return STOP_WORDS.includes(command) || STOP_PHRASE_PATTERN.test(command);
}

export function isStartCommand(text: string): boolean {
  return START_WORDS.includes(normalizeCommand(text));
}
