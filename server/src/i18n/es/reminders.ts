import type { reminders as english } from '../en/reminders.js';

export const reminders: typeof english = {
  defaultTemplates: {
    due: 'Hola, {{payer.fullName}}. Te escribimos de {{unit.name}}. La cuota de {{amount}} de {{student.fullName}} vence el {{dueDate}}. Si ya la pagaste, ignora este mensaje. Para no recibir más estos mensajes, responde BAJA.',
    overdue:
      'Hola, {{payer.fullName}}. Te escribimos de {{unit.name}}. {{student.fullName}} tiene un pago de {{amount}} pendiente desde el {{dueDate}}. Si ya pagaste o tienes alguna duda, responde aquí. Para no recibir más estos mensajes, responde BAJA.',
  },
};
