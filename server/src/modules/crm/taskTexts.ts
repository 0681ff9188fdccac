import type { Translations } from '../../values/language.js';

export type HandoverReason =
  'model_failed' | 'person_needed' | 'media' | 'ai_paused' | 'daily_limit' | 'reply_unavailable';

interface TaskTexts {
  formatReplyTitle(name: string): string;
  formatMessageTitle(name: string): string;
  mediaNote: string;
  handoverNotes: Record<HandoverReason, string>;
}

export const taskTexts: Translations<TaskTexts> = {
  en: {
    formatReplyTitle: (name) => `Reply to ${name}`,
    formatMessageTitle: (name) => `${name} wrote on WhatsApp`,
    mediaNote: 'The message is not text, so Cognate cannot show it.',
    handoverNotes: {
      model_failed: 'The assistant was not available, so nothing was sent.',
      person_needed: 'This message needs a person.',
      media: 'The assistant only reads text.',
      ai_paused: 'The assistant is paused for this lead.',
      daily_limit: 'The assistant reached today’s limit of replies to this lead.',
      reply_unavailable: 'A reply could not be sent on WhatsApp.',
    },
  },
  'pt-BR': {
    formatReplyTitle: (name) => `Responder a ${name}`,
    formatMessageTitle: (name) => `${name} escreveu no WhatsApp`,
    mediaNote: 'A mensagem não é de texto, por isso o Cognate não consegue mostrá-la.',
    handoverNotes: {
      model_failed: 'O assistente não estava disponível, então nada foi enviado.',
      person_needed: 'Esta mensagem precisa de uma pessoa.',
      media: 'O assistente só lê texto.',
      ai_paused: 'O assistente está pausado para este lead.',
      daily_limit: 'O assistente atingiu o limite de respostas de hoje para este lead.',
      reply_unavailable: 'Não foi possível responder pelo WhatsApp.',
    },
  },
  es: {
    formatReplyTitle: (name) => `Responder a ${name}`,
    formatMessageTitle: (name) => `${name} escribió por WhatsApp`,
    mediaNote: 'El mensaje no es de texto, así que Cognate no puede mostrarlo.',
    handoverNotes: {
      model_failed: 'El asistente no estaba disponible, así que no se envió nada.',
      person_needed: 'Este mensaje necesita a una persona.',
      media: 'El asistente solo lee texto.',
      ai_paused: 'El asistente está en pausa para este lead.',
      daily_limit: 'El asistente llegó al límite de respuestas de hoy para este lead.',
      reply_unavailable: 'No se pudo responder por WhatsApp.',
    },
  },
};
