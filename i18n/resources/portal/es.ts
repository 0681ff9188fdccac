import type { portal as english } from './en';

export const portal: typeof english = {
  noStudents: {
    title: 'Ningún alumno vinculado',
    message: 'Pide a la escuela que vincule a tus hijos con esta cuenta.',
  },
  messageSchool: 'Escribir a la escuela',
  home: {
    greeting: 'Hola, {{name}}',
    nextLesson: 'Próxima clase',
    noLesson: 'No hay clases programadas',
    minutes: '{{minutes}} min',
    balanceDue: 'Saldo pendiente',
    nothingDue: 'Todo al día',
    dueToday: 'Vence hoy',
    dueIn_one: 'Vence mañana',
    dueIn_other: 'Vence en {{count}} días',
    overdueInstallments: '{{count}} cuotas vencidas',
    childCount: '{{count}} hijos',
    partlyOverdue: '{{amount}} vencidos',
    credit: 'Tienes {{amount}} a favor, que se aplicará a tu próxima factura.',
    attendance: 'Asistencia',
    grade: 'Nota actual',
    latestGrades: 'Últimas notas',
    noGrades: 'Aún no hay notas',
    noGradesHint: 'Aparecen en cuanto el profesor las registra.',
    comingLessons: 'Próximas clases',
    classCount_one: '{{count}} grupo',
    classCount_other: '{{count}} grupos',
  },
  transcript: {
    title: 'Historial',
    attendanceByLesson: 'Asistencia por clase',
  },
  account: {
    title: 'Recibos y estado de cuenta',
    subtitle: 'Todo lo que has pagado',
    credit: '{{amount}} a favor',
    open: 'Ver cuenta',
  },
  invoices: {
    title: 'Facturas',
    toPay: 'Por pagar',
    settled: 'Cerradas',
    emptyTitle: 'Aún no hay facturas',
    emptyMessage: 'Las cuotas y los libros aparecen aquí cuando la escuela los factura.',
  },
};
