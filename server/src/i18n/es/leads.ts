import type { leads as english } from '../en/leads.js';

export const leads: typeof english = {
  replyTask: 'Responder a {{name}}',
  handoverNotes: {
    model_failed: 'El asistente no estaba disponible, así que no se envió nada.',
    person_needed: 'Este mensaje necesita a una persona.',
    media: 'El asistente solo lee texto.',
    ai_paused: 'El asistente está en pausa para este lead.',
    daily_limit: 'El asistente llegó al límite de respuestas de hoy para este lead.',
    unit_limit: 'El asistente llegó al límite diario de la escuela.',
    reply_unavailable: 'No se pudo responder por WhatsApp.',
  },
};
