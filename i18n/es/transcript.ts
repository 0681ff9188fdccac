import type { transcript as english } from '../en/transcript';

export const transcript: typeof english = {
  grade: 'Nota',
  finalGrade: 'Nota final',
  gradeSoFar: 'Nota hasta hoy',
  attendedLessons_one: '{{attendedCount}} de {{count}} clase',
  attendedLessons_other: '{{attendedCount}} de {{count}} clases',
  gradedClassCount_one: 'En {{count}} grupo',
  gradedClassCount_other: 'En {{count}} grupos',
  outcomes: {
    active: 'En curso',
    finished: 'Finalizado',
    cancelled: 'Baja',
    passed: 'Aprobado',
    failed: 'No aprobado',
  },
  share: 'Compartir en PDF',
  fileName: 'Historial - {{name}}.pdf',
  emptyTitle: 'Aún no hay grupos',
  emptyMessage: 'Tras la primera matrícula, cada grupo aparece aquí con su nota y asistencia.',
  noAttendanceTitle: 'Aún no hay asistencia',
  noAttendanceMessage: 'Cada clase aparece aquí cuando el profesor pasa lista.',
  noScoresTitle: 'Aún no hay notas',
  noScoresMessage: 'Las notas aparecen aquí en cuanto el profesor las pone.',
  attendedShare: '{{attendedCount}} de {{heldCount}}',
};
