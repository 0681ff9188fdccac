import type { grades as english } from '../en/grades.js';

export const grades: typeof english = {
  transcript: {
    title: 'Historial académico',
    student: 'Alumno',
    issuedOn: 'Emitido el',
    class: 'Grupo',
    level: 'Nivel',
    period: 'Periodo',
    finalGrade: 'Nota final',
    attendance: 'Asistencia',
    outcome: 'Estado',
    overall: 'General',
    active: 'En curso',
    finished: 'Finalizado',
    cancelled: 'Baja',
    transferred: 'Trasladado',
    passed: 'Aprobado',
    failed: 'No aprobado',
    empty: 'No hay matrículas en este historial.',
    provisional: '* Provisional: algunas evaluaciones aún no tienen nota.',
    classScale: '{{className}} exige un {{grade}} y un {{attendance}} de asistencia.',
    scale:
      'Las notas van de 0 a 10. Para aprobar se necesita un {{grade}} y un {{attendance}} de asistencia.',
  },
};
