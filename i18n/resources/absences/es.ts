import type { absences as english } from './en';

export const absences: typeof english = {
  title: 'Ausencias',
  cantCome: '¿No puedes ir?',
  manage: 'Avisar una ausencia o recuperar',
  madeUp: 'Recuperada',
  guestCaption: 'Recuperación · {{className}}, {{date}}',
  views: {
    lessons: 'Próximas clases',
    makeUps: 'Recuperaciones',
  },
  reasons: {
    sick: 'Enfermedad',
    travel: 'Viaje',
    school: 'Estudios o trabajo',
    other: 'Otro',
  },
  lessons: {
    hint: 'Toca una clase para avisar',
    reported: 'No irá',
    emptyTitle: 'No hay próximas clases',
    emptyMessage: 'Las clases aparecen aquí cuando se programan.',
  },
  report: {
    action: 'Avisar una ausencia',
    reportedTitle: 'Ausencia avisada',
    reason: 'Motivo',
    submit: 'Avisar al profesor',
    done: 'El profesor lo verá en la lista',
    withdraw: 'Al final sí irá',
    withdrawn: 'Aviso de ausencia retirado',
    earnsMakeUp: 'Esta clase se puede recuperar en otro grupo hasta el {{date}}.',
    hasMakeUp: 'Hay una recuperación reservada. Retirar el aviso la cancela.',
    countsAsAbsence: 'La clase sigue contando como ausencia.',
    tooLate_one:
      'Para recuperar hay que avisar {{count}} hora antes, así que esta clase cuenta como ausencia.',
    tooLate_other:
      'Para recuperar hay que avisar {{count}} horas antes, así que esta clase cuenta como ausencia.',
  },
  statuses: {
    not_earned: 'Sin recuperación',
    available: 'Recuperación disponible',
    expired: 'Recuperación vencida',
    booked: 'Recuperación reservada',
    attended: 'Clase recuperada',
    missed: 'Faltó a la recuperación',
  },
  makeUps: {
    hint: 'Recuperar cuenta como asistencia',
    missedLesson: 'Por {{className}} del {{date}}',
    manage: 'Ver o cancelar la reserva',
    notEarned: 'Para recuperarla, hay que consultar con la escuela.',
    validUntil: 'Válida hasta el {{date}}',
    expiredOn: 'Era válida hasta el {{date}}',
    emptyTitle: 'Nada que recuperar',
    emptyMessage: 'Aquí aparecen las ausencias avisadas y sus recuperaciones.',
  },
  booking: {
    action: 'Elegir clase',
    grant: 'Conceder recuperación',
    title: 'Reservar recuperación',
    equivalentClasses: 'Grupos equivalentes',
    allClasses: 'Todos los grupos',
    done: 'Recuperación reservada para el {{date}} a las {{start}}',
    emptyTitle: 'Ninguna clase con plaza libre',
    emptyMessage: 'Vuelve a mirar más tarde o pide otra opción a la escuela.',
    emptyStaffMessage: 'Prueba con todos los grupos o marca los equivalentes en el menú del grupo.',
  },
  cancel: {
    title: '¿Cancelar la recuperación de {{name}}?',
    effect: 'La plaza queda libre. Se puede reservar otra clase mientras la recuperación sea válida.',
    action: 'Cancelar reserva',
    keep: 'Mantener',
    done: 'Recuperación cancelada',
  },
  closing: {
    bookedMakeUps_one: 'Hay {{count}} recuperación reservada y pendiente. Cerrar la cancela.',
    bookedMakeUps_other: 'Hay {{count}} recuperaciones reservadas y pendientes. Cerrar las cancela.',
  },
  equivalents: {
    title: 'Grupos para recuperar',
    effect:
      'Las familias pueden recuperar en un grupo del mismo curso o en los que marques aquí. Vale en ambos sentidos.',
    sameCourse: 'Mismo curso',
    emptyTitle: 'No hay otro grupo abierto',
    emptyMessage: 'Para recuperar hace falta un segundo grupo.',
  },
  settings: {
    title: 'Recuperaciones',
    subtitle: 'Antelación del aviso y validez',
    noticeHours: 'Antelación, en horas',
    noticeHoursHint:
      'Una ausencia avisada con esta antelación da derecho a recuperar. En blanco, solo la concede el personal.',
    validDays: 'Validez, en días',
    validDaysHint: 'Se cuenta desde la clase perdida.',
    effect: 'El cambio se aplica a las ausencias avisadas desde ahora.',
  },
};
