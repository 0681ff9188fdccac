import type { selfService as english } from '../en/selfService.js';

export const selfService: typeof english = {
  referredToStaff: 'No puedo hacer eso por aquí. Alguien de la escuela te responderá pronto.',
  menu: {
    greeting:
      'Hola, somos {{unitName}}. Elige una opción, o escribe tu mensaje y alguien de la escuela te responderá.',
    button: 'Opciones',
    topics: {
      balance: 'Lo que debo pagar',
      lessons: 'Próximas clases',
      receipt: 'Último recibo',
      absence: 'Avisar una ausencia',
    },
  },
  balance: {
    due: 'A pagar por {{names}}: {{amount}}. Próximo vencimiento: {{date}}.',
    overdue: 'A pagar hoy por {{names}}: {{amount}}. Vencido: {{overdueAmount}}, desde el {{date}}.',
    nothingDue: 'No tienes nada que pagar por {{names}}.',
    reported: 'Ya avisaste de esta transferencia, y la escuela la confirmará.',
    pix: 'El código Pix va en otro mensaje. Pégalo en la app de tu banco y luego envíanos el comprobante por aquí.',
    payAtSchool: 'Puedes pagar en la recepción de la escuela.',
  },
  receipt: {
    none: 'Aún no tienes recibos.',
    summary: 'Recibo {{number}}: {{amount}}, recibido el {{date}} ({{method}}).',
    line: '• {{studentName}} · {{description}}, {{installmentNumber}} de {{installmentCount}}: {{amount}}',
  },
  lessons: {
    title: 'Próximas clases:',
    none: 'No hay próximas clases programadas.',
    cancelled: 'cancelada',
    privateLesson: 'Clase particular',
    absenceReported: 'ausencia avisada',
  },
  absence: {
    question: '¿A qué clase faltará?',
    lessonButton: 'Elegir la clase',
    reported:
      'Anotado: {{studentName}} faltará a {{className}} el {{time}}. El profesor verá el aviso. Puedes indicar el motivo o deshacerlo.',
    reasonButton: 'Motivo o deshacer',
    reasons: {
      sick: 'Enfermedad',
      travel: 'Viaje',
      school: 'Escuela o trabajo',
      other: 'Otro motivo',
    },
    reasonSaved: 'Gracias. El profesor verá el motivo.',
    withdraw: 'Al final sí irá',
    cancellationRequested:
      'Anotado: pedimos al profesor que cancele la clase particular de {{studentName}} del {{time}}. Con menos de {{noticeHours}} h de aviso, las horas se descuentan igual. Puedes indicar el motivo o deshacerlo.',
    cancellationWithdrawn: 'Deshecho. Esperamos a {{studentName}} en la clase particular el {{time}}.',
    withdrawn: 'Deshecho. Esperamos a {{studentName}} en {{className}} el {{time}}.',
  },
};
