import type { reminders as english } from './en';

export const reminders: typeof english = {
  send: {
    action: 'Enviar recordatorio',
    openWhatsApp: 'Abrir WhatsApp',
    opensOnPhone:
      'El WhatsApp de la escuela no está conectado, así que se abre en tu teléfono, listo para enviar.',
    recipient: 'Para',
    lastReminded: 'Último recordatorio',
    never: 'Ninguno',
    queued: 'Recordatorio en camino a {{name}}',
    notSent: 'No enviado: {{reason}}',
  },
  settings: {
    title: 'Recordatorios',
    summary: 'Cuándo enviar y plantillas',
    first: 'Primer recordatorio',
    second: 'Segundo recordatorio',
    onDueDate: 'El día del vencimiento',
    daysBefore_one: '{{count}} día antes del vencimiento',
    daysBefore_other: '{{count}} días antes del vencimiento',
    firstOverdueDay: 'El primer día de atraso',
    explanation: 'Se envían por WhatsApp desde las 09:00, al tutor si lo hay, por el importe pendiente.',
  },
  template: {
    titles: {
      due: 'Antes de vencer',
      overdue: 'Con atraso',
    },
    edit: {
      due: 'Editar el mensaje previo al vencimiento',
      overdue: 'Editar el mensaje de atraso',
    },
    wording: 'Mensaje',
    wordingHint: 'Que sea un aviso neutro. Toca un campo de abajo para insertarlo.',
    tags: {
      payer: 'Pagador',
      student: 'Alumno',
      school: 'Escuela',
      amount: 'Importe',
      dueDate: 'Vencimiento',
    },
    preview: 'Vista previa',
    previewOffline: 'La vista previa aparece al reconectar.',
    restore: 'Restaurar',
    registrationTitle: 'Texto para registrar',
    registrationHint:
      'WhatsApp solo entrega textos aprobados por Meta. Registra este texto de nuevo cada vez que lo cambies.',
    name: 'Nombre de la plantilla aprobada',
    nameHint: 'Tal como se registró en Meta, con el código de idioma «{{languageCode}}».',
  },
};
