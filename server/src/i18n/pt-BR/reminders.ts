import type { reminders as english } from '../en/reminders.js';

export const reminders: typeof english = {
  defaultTemplates: {
    due: 'Olá, {{payer.fullName}}! Aqui é da escola {{unit.name}}. A parcela de {{amount}} de {{student.fullName}} vence em {{dueDate}}. Se você já pagou, desconsidere esta mensagem. Para não receber mais estas mensagens, responda PARAR.',
    overdue:
      'Olá, {{payer.fullName}}! Aqui é da escola {{unit.name}}. Consta para {{student.fullName}} um pagamento de {{amount}} em aberto desde {{dueDate}}. Se você já pagou ou tem alguma dúvida, é só responder aqui. Para não receber mais estas mensagens, responda PARAR.',
  },
};
