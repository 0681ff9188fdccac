import type { pauses as english } from './en';

export const pauses: typeof english = {
  title: 'Pausar',
  instead: 'Pausar en su lugar',
  change: 'Cambiar la pausa',
  end: 'Terminar la pausa',
  submit: 'Pausar y guardar la plaza',
  period: 'En pausa: {{period}}',
  openPeriod: 'En pausa desde el {{date}}',
  duration: 'Duración',
  durations: {
    oneMonth: '1 mes',
    twoMonths: '2 meses',
    date: 'Fechas',
    open: 'Sin fin',
  },
  startDate: 'Desde',
  endDate: 'Hasta',
  billing: 'Cobro',
  billings: {
    keep: 'Mantener',
    postpone: 'Aplazar',
    waive: 'Eximir',
  },
  billingHints: {
    keep: 'Las cuotas siguen como están.',
    postpone: 'Las cuotas pendientes se aplazan lo que dura la pausa.',
    waive: 'Las clases de la pausa no se cobran.',
    open: 'El cobro sigue hasta que indiques el fin de la pausa.',
  },
  effect: {
    lessons: 'Clases en pausa',
    share: '{{pausedLessonCount}} de {{lessonCount}}',
    returnDate: 'Vuelve a clase',
    waived: 'Deja de cobrarse',
    postponed: 'Cuotas aplazadas',
    nextDueDate: 'Próxima cuota',
    unpaid: 'Queda por pagar',
    invoicePending:
      'El curso aún no está facturado. Estas cifras son las de una factura con las condiciones acordadas.',
    credit: '{{amount}} ya pagados pasan a saldo a favor.',
  },
  undo: {
    label: 'Deshacer la pausa',
    confirmTitle: '¿Deshacer esta pausa?',
    done: 'Pausa deshecha',
    effects: {
      keep: 'Sus clases vuelven a contar, y las ya impartidas sin marca cuentan como falta.',
      postpone: 'Sus clases vuelven a contar, y las cuotas recuperan sus vencimientos anteriores.',
      waive: 'Sus clases vuelven a contar, y lo eximido se cobra de nuevo.',
    },
  },
};
