export const notifications = {
  topics: {
    schedule: 'Clases canceladas y reprogramadas',
    substitute: 'Profesores suplentes',
    absence: 'Ausencias',
    private_lessons: 'Clases particulares: reservas y solicitudes',
    seats: 'Plazas libres y renovaciones',
    trial: 'Clases de prueba',
    contract: 'Recordatorios de contrato',
    announcement: 'Comunicados',
  },
  kinds: {
    absence: {
      title: 'Ausencia: {{students}}',
      body: 'Echamos de menos a {{students}} en la clase {{lessonQualifier}} del {{date}} a las {{start}}.',
    },
    announcement: {
      title: '{{title}}',
      body: '{{text}}',
      copyBody: 'Tenemos un nuevo comunicado, “{{title}}”, que dice:\n\n{{text}}',
    },
    certificate: {
      title: 'Certificado de {{students}}',
      body: '{{documentName}}',
    },
    class_teacher_changed: {
      title: 'Cambio de profesor en {{className}}',
      body: '{{teacherName}} ahora da las clases de {{className}}.',
    },
    class_transferred: {
      title: 'Nuevo grupo de {{students}}',
      body: 'El cambio de {{previousClassName}} a {{className}} rige desde el {{date}}.',
    },
    contract_reminder: {
      title: 'Tu contrato está pendiente',
      body: 'El contrato de {{studentName}} aún no ha sido aceptado.',
      copyBody:
        'El contrato de {{studentName}} aún no ha sido aceptado. Puedes leerlo y aceptarlo en {{url}} durante la próxima semana.',
    },
    contract_to_accept: {
      title: 'Un contrato por aceptar',
      body: '{{documentName}} · {{studentName}}',
    },
    grade: {
      title: 'Nueva nota de {{students}}',
      body: '{{title}} · {{className}}',
    },
    holiday: {
      title: 'Sin clases: {{holidayName}}',
      body: 'No habrá clases en estas fechas: {{period}}. Motivo: {{holidayName}}.',
    },
    holiday_removed: {
      title: 'Las clases se mantienen',
      body: 'Al final sí habrá clases en estas fechas: {{period}}.',
    },
    homework: {
      title: 'Deberes de {{students}}',
      body: '{{className}} · {{text}}',
    },
    homework_comment: {
      title: 'Un comentario para {{students}}',
      body: 'Los deberes de {{className}} tienen un comentario.',
    },
    lesson_added: {
      title: 'Clase extra de {{className}}',
      body: 'Habrá una clase extra {{lessonQualifier}} el {{date}} a las {{start}}.',
    },
    lesson_assigned: {
      title: 'Tienes una suplencia en {{className}}',
      body: 'Darás la clase {{lessonQualifier}} del {{date}} a las {{start}}.',
    },
    lesson_cancelled: {
      title: 'Clase cancelada',
      body: 'La clase {{lessonQualifier}} del {{date}} a las {{start}} está cancelada.',
    },
    lesson_moved: {
      title: 'Clase reprogramada',
      body: 'La clase {{lessonQualifier}} del {{previousDate}} tiene un nuevo horario: {{date}}, de {{start}} a {{end}}.',
    },
    lesson_replaced: {
      title: 'Clase cancelada',
      body: 'La clase {{lessonQualifier}} del {{date}} a las {{start}} está cancelada. Se recupera el {{replacementDate}} a las {{replacementStart}}.',
    },
    room_changed: {
      title: 'Cambio de aula',
      body: 'La clase {{lessonQualifier}} del {{date}} a las {{start}} cambia de aula: {{room}}.',
    },
    lesson_restored: {
      title: 'La clase se mantiene',
      body: 'Al final sí habrá clase {{lessonQualifier}} el {{date}} a las {{start}}.',
    },
    pay_approved: {
      title: 'Tu liquidación está lista',
      body: 'Se aprobó un pago de {{amount}} por {{month}}.',
    },
    pay_query_answered: {
      title: 'Tu consulta tiene respuesta',
      body: 'La escuela respondió a tu consulta sobre el pago de {{month}}.',
    },
    book_requested: {
      title: '{{className}} pide una clase',
      body: '{{className}} quiere una clase particular el {{date}} a las {{start}}. Confírmala o recházala en la app.',
    },
    cancel_requested: {
      title: '{{className}} pide cancelar',
      body: '{{className}} pide cancelar la clase particular del {{date}} a las {{start}}. Confírmalo en la app.',
    },
    move_requested: {
      title: '{{className}} pide cambiar una clase',
      body: '{{className}} quiere pasar la clase particular del {{previousDate}} al {{date}} a las {{start}}. Confírmalo o recházalo en la app.',
    },
    private_lesson_booked: {
      title: 'Clase particular reservada',
      body: 'La clase particular de {{className}} con {{teacherName}} está reservada para el {{date}} a las {{start}}.',
    },
    private_lessons_booked: {
      title: 'Clases semanales reservadas',
      body: 'Las clases particulares de {{className}} con {{teacherName}} están reservadas cada semana a las {{start}}, del {{date}} al {{lastDate}}.',
    },
    private_lessons_cancelled: {
      title: 'Clases particulares canceladas',
      body: 'Las clases particulares reservadas para {{className}} quedan canceladas desde el {{date}}.',
    },
    request_declined: {
      title: 'Solicitud rechazada',
      body: 'No pudimos aceptar tu solicitud sobre la clase particular de {{className}} del {{date}} a las {{start}}. Elige otra hora en la app o escribe a la escuela.',
    },
    make_up_booked: {
      title: 'Recuperación reservada',
      body: 'La recuperación de {{students}} será en {{className}} el {{date}} a las {{start}}.',
    },
    make_up_cancelled: {
      title: 'Recuperación cancelada',
      body: 'La clase del {{date}} a las {{start}}, reservada como recuperación de {{students}}, se canceló. Elige otra en la app o consulta a la escuela.',
    },
    make_up_moved: {
      title: 'Recuperación actualizada',
      body: 'La clase de recuperación de {{students}} ahora es el {{date}} a las {{start}}.',
    },
    progress_report: {
      title: 'Informe de progreso de {{students}}',
      body: 'Mira cómo fue el periodo en {{className}}.',
    },
    payment_declined: {
      title: 'No encontramos tu pago',
      body: 'La transferencia de {{amount}} que informaste no nos ha llegado. Consúltalo con tu banco o escríbenos.',
    },
    receipt: {
      title: 'Pago recibido',
      body: 'Recibimos {{amount}}. Tu recibo es el n.º {{number}}.',
    },
    renewal_offered: {
      title: 'Renovación de {{students}}',
      body: 'Reservamos una plaza para {{students}} en {{className}} hasta el {{date}}. Mira el precio y responde en la app, o avisa a la escuela.',
    },
    schedule_changed: {
      title: 'Nuevo horario de {{className}}',
      body: 'Cambiaron los días u horarios de {{className}}. La próxima clase es el {{date}} a las {{start}}.',
    },
    seat_held: {
      title: 'Hay una plaza libre en {{className}}',
      body: 'Reservamos una plaza para {{students}} en {{className}} hasta el {{date}} a las {{time}}. Responde en la app o avisa a la escuela.',
    },
    seat_withdrawn: {
      title: 'Reserva de plaza cancelada',
      body: 'La plaza que estaba reservada en {{className}} ya no está disponible. Lamentamos el cambio.',
    },
    student_moved: {
      title: 'Traslado de {{students}} a {{toUnitName}}',
      body: '{{toUnitName}} aceptó el traslado y ya tiene la ficha y el historial. Las facturas y los recibos anteriores se quedan en esta escuela.',
    },
    trial_cancelled: {
      title: 'Clase de prueba cancelada',
      body: 'La clase de prueba de {{name}} del {{date}} a las {{start}} se canceló. Nos pondremos en contacto para buscar otro día.',
    },
    trial_moved: {
      title: 'Clase de prueba actualizada',
      body: 'La clase de prueba de {{name}} ahora es el {{date}} a las {{start}}.',
    },
    trial_reminder: {
      title: 'Tu clase de prueba',
      body: 'Esperamos a {{name}} en la clase de prueba del {{date}} a las {{start}}.',
    },
    substitute: {
      title: 'Cambio de profesor',
      body: '{{teacherName}} dará la clase {{lessonQualifier}} del {{date}} a las {{start}}.',
    },
  },
  lessonQualifier: { class: 'de {{className}}', private: 'particular' },
  scoreTitle: '{{students}} sacó {{score}}',
  copy: {
    greeting: 'Hola, {{recipientName}}:',
    whatsAppIntroduction: 'Hola, {{recipientName}}, este es un aviso de tu escuela, {{unitName}}.',
    whatsAppFooter: 'Si tienes alguna duda, responde aquí mismo.',
    attachment: 'El archivo adjunto está en la aplicación.',
    mailFooter:
      'Para dejar de recibir estos correos, abre Notificaciones en los ajustes de la aplicación o avisa a la escuela.',
  },
};
