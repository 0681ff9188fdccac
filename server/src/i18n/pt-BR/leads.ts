import type { leads as english } from '../en/leads.js';

export const leads: typeof english = {
  replyTask: 'Responder a {{name}}',
  handoverNotes: {
    model_failed: 'O assistente não estava disponível, então nada foi enviado.',
    person_needed: 'Esta mensagem precisa de uma pessoa.',
    media: 'O assistente só lê texto.',
    ai_paused: 'O assistente está pausado para este lead.',
    daily_limit: 'O assistente atingiu o limite de respostas de hoje para este lead.',
    unit_limit: 'O assistente atingiu o limite diário da escola.',
    reply_unavailable: 'Não foi possível responder pelo WhatsApp.',
  },
};
