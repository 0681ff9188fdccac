import type { notifications as english } from './en';

export const notifications: typeof english = {
  title: 'Notificaciones',
  unread: 'Sin leer',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  markAllRead: 'Marcar todas como leídas',
  quietHours: 'No se envía nada de 21:00 a 08:00, salvo que la clase sea antes.',
  empty: {
    title: 'Nada nuevo',
    familyMessage:
      'Aquí aparecen los cambios de clases, las notas, los recibos y los comunicados de la escuela.',
    teacherMessage: 'Aquí aparecen los cambios en tus clases y tus suplencias.',
  },
  channels: {
    whatsapp: 'WhatsApp o, si no, correo',
    email: 'Correo',
    app: 'Solo en la aplicación',
  },
  channelHints: {
    whatsapp:
      'WhatsApp cobra por mensaje y exige consentimiento previo, por ejemplo en el contrato. Desactívalo en la ficha de quien no haya aceptado.',
    email: 'Gratis. Llega a todos los que tienen correo.',
    app: 'No se avisa a quien no usa la aplicación.',
  },
  preferences: {
    open: 'Ajustes de notificaciones',
    summary: 'Qué llega también por WhatsApp o correo',
    introduction: 'Todo aparece en la aplicación. Elige qué te envía además la escuela.',
    byWhatsApp: 'También por WhatsApp',
    byEmail: 'También por correo',
    emptyMessage: 'La escuela no te envía notificaciones por WhatsApp ni por correo.',
  },
  settings: {
    summary: 'Qué reciben familias y profesores por WhatsApp o correo',
    introduction:
      'Las familias y los profesores ven todas las notificaciones en la aplicación. Elige cómo se envían además las urgentes. Cada persona puede desactivar las suyas.',
    noWhatsApp: 'WhatsApp no está conectado, así que se envían por correo.',
    noEmail: 'Este servidor no tiene correo configurado, así que no se envían correos.',
    templates: 'Cada mensaje de WhatsApp necesita una plantilla aprobada. Mientras tanto, va por correo.',
    openWhatsApp: 'Configurar',
    saved: 'Guardado',
  },
};
