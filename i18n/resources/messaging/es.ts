import type { messaging as english } from './en';

export const messaging: typeof english = {
  title: 'Mensajes enviados',
  status: 'Estado',
  phone: 'Teléfono',
  attempts: 'Intentos',
  errorCode: 'Código para el soporte de Meta',
  failed: {
    filter: 'Requiere atención',
    resend: 'Reenviar',
    resendAll: 'Reenviar todos',
    confirmTitle: '¿Reenviar estos mensajes?',
    confirmMessage:
      'Cada uno va al teléfono actual, y los recordatorios muestran el importe de hoy. Se omite a quien se dio de baja.',
    queued_one: 'Reenviando el mensaje',
    queued_other: 'Reenviando {{count}} mensajes',
    noneQueued: 'Ninguno se puede reenviar',
    dismiss: 'Marcar como resuelto',
    dismissed: 'Marcado como resuelto',
    emptyTitle: 'Nada requiere atención',
    emptyMessage: 'Un mensaje que no se pudo enviar queda aquí hasta que lo resuelvas.',
  },
  openConversation: 'Abrir conversación',
  willRetry: 'WhatsApp no respondió. Lo intentaremos de nuevo en breve.',
  copy: 'Copiar',
  copied: 'Copiado',
  empty: {
    title: 'Aún no hay mensajes',
    message: 'Los recordatorios de pago y las respuestas a leads aparecen aquí, con su estado de entrega.',
    action: 'Configurar recordatorios',
  },
  kinds: {
    due_reminder: 'Aviso de vencimiento',
    overdue_reminder: 'Aviso de atraso',
    manual_reminder: 'Aviso manual',
    ai_reply: 'Respuesta de la IA',
    auto_reply: 'Respuesta automática',
    notification: 'Notificación',
    staff_reply: 'Respuesta del equipo',
  },
  statuses: {
    queued: 'Enviando',
    opened_on_phone: 'Desde el teléfono',
    sent: 'Enviado',
    delivered: 'Entregado',
    read: 'Leído',
    not_sent: 'No enviado',
  },
  reasons: {
    missing_phone: {
      title: 'Sin teléfono',
      help: 'El pagador no tiene teléfono. Añade uno en la ficha del alumno.',
    },
    invalid_phone: {
      title: 'Teléfono no válido',
      help: 'El teléfono del pagador no es válido. Corrígelo en la ficha del alumno.',
    },
    opted_out: {
      title: 'Se dio de baja',
      help: 'Pidió no recibir mensajes de WhatsApp. Llama o escribe un correo.',
    },
    payment_reported: {
      title: 'Transferencia informada',
      help: 'El pagador informó una transferencia antes de enviar el recordatorio.',
    },
    nothing_due: {
      title: 'Ya no hace falta',
      help: 'Se pagó, se aplazó o se canceló antes de enviar el recordatorio.',
    },
    not_configured: {
      title: 'WhatsApp sin conectar',
      help: 'El WhatsApp de la escuela no estaba conectado. Revísalo en Ajustes.',
    },
    window_closed: {
      title: 'Plazo de respuesta vencido',
      help: 'Habían pasado más de 24 horas desde su último mensaje. Llama o escribe desde tu teléfono.',
    },
    undeliverable: {
      title: 'No se pudo entregar',
      help: 'WhatsApp no pudo entregarlo. Comprueba que este número usa WhatsApp.',
    },
    rejected: {
      title: 'Rechazado',
      help: 'WhatsApp rechazó este mensaje. Contacta por otro medio.',
    },
    template_fault: {
      title: 'Problema de plantilla',
      help: 'Comprueba que Meta aprobó la plantilla, con el nombre y el texto de Ajustes.',
    },
    account_fault: {
      title: 'Problema de cuenta',
      help: 'La cuenta de empresa de WhatsApp necesita atención. Avisa a quien administra el servidor.',
    },
    superseded: {
      title: 'Ya no hace falta',
      help: 'Antes de que saliera, alguien de la escuela respondió o cambió lo que decía.',
    },
    service_unavailable: {
      title: 'WhatsApp no disponible',
      help: 'WhatsApp no aceptó el mensaje tras cuatro intentos. Envíalo de nuevo más tarde.',
    },
  },
  templates: {
    title: 'Plantillas de mensaje',
    allApproved: 'Meta aprobó todas las plantillas.',
    unapproved_one: '{{count}} plantilla no está aprobada, así que sus mensajes no se envían.',
    unapproved_other: '{{count}} plantillas no están aprobadas, así que sus mensajes no se envían.',
    name: 'Nombre',
    nameHint: 'Categoría: Utilidad. Idioma: {{languageCode}}.',
    text: 'Texto para registrar',
    textHint: 'Cognate completa los campos numerados.',
    marketing: 'Clasificada como marketing',
    marketingHelp:
      'Meta la clasificó como marketing, que cuesta más. Pide una revisión en el Administrador de WhatsApp.',
    purposes: {
      due_reminder: 'Recordatorio de vencimiento',
      overdue_reminder: 'Recordatorio de atraso',
      staff_reply: 'Respuesta tras 24 horas',
      notification: 'Notificación',
    },
    statuses: {
      approved: {
        title: 'Aprobada',
        help: 'Sus mensajes se pueden enviar.',
      },
      pending: {
        title: 'En revisión',
        help: 'Meta suele decidir en un día.',
      },
      rejected: {
        title: 'Rechazada',
        help: 'Mira el motivo en el Administrador de WhatsApp y edítala o pide una revisión.',
      },
      paused: {
        title: 'En pausa',
        help: 'Meta la pausó tras recibir quejas. Revísala en el Administrador de WhatsApp.',
      },
      disabled: {
        title: 'Desactivada',
        help: 'Meta ya no la envía. Revísala en el Administrador de WhatsApp.',
      },
      missing: {
        title: 'Sin registrar',
        help: 'Créala en el Administrador de WhatsApp, con este nombre y este texto.',
      },
      unknown: {
        title: 'Sin comprobar',
        help: 'El Administrador de WhatsApp necesita una plantilla con este nombre y este texto.',
      },
    },
    failures: {
      not_configured: 'Las aprobaciones aparecen aquí cuando el envío esté activado.',
      missing_account_id: 'Las aprobaciones aparecen aquí cuando se indique el ID de la cuenta de empresa.',
      account_fault:
        'Meta no quiso listar las plantillas. Revisa el ID de la cuenta de empresa o avisa a quien administra el servidor.',
      service_unavailable: 'Meta no respondió. Inténtalo de nuevo en unos minutos.',
    },
  },
  selfService: {
    title: 'Autoservicio',
    hint: 'Compártelo con las familias. Cualquier otro mensaje va a tu bandeja de entrada.',
    invitation:
      'Envía MENÚ a nuestro WhatsApp para ver lo que debes pagar, las próximas clases y tu último recibo, o para avisar una ausencia.',
  },
  connection: {
    title: 'WhatsApp',
    on: 'Activo',
    off: 'Inactivo',
    setUp: 'Configurar',
    onNotice: 'Los recordatorios y las respuestas salen del número de la escuela.',
    offNotice: 'WhatsApp no está conectado, así que no hay recordatorios diarios.',
    offExplanation:
      'Sin conectar. No hay recordatorios diarios, y «Enviar recordatorio» abre WhatsApp en tu teléfono.',
    numberTitle: 'Número de la escuela',
    phoneNumberId: 'ID del número de teléfono',
    phoneNumberIdHint:
      'El ID que Meta muestra para el número, no el número en sí. Déjalo vacío para desconectar.',
    businessAccountId: 'ID de la cuenta de empresa',
    businessAccountIdHint:
      'Meta lo muestra junto al ID del número. Cognate lo usa para comprobar tus plantillas.',
    notSet: 'Sin definir',
    setByFranchisor: 'Esto lo define el franquiciador.',
    serverTitle: 'Servidor',
    sending: 'Envío',
    receiving: 'Recepción',
    askOperator: 'Pide a quien administra el servidor de Cognate que lo active.',
    webhookTitle: 'Dirección del webhook',
    webhookHint: 'Meta envía los mensajes y los avisos de entrega a esta dirección.',
    summary: 'El número de la escuela',
  },
};
