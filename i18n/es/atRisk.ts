import type { atRisk as english } from '../en/atRisk';

export const atRisk: typeof english = {
  title: 'Alumnos en riesgo',
  explanation:
    'Estos alumnos podrían darse de baja. Escribe a la familia por WhatsApp o toca + para crear una tarea.',
  reasons: {
    absence_streak: '{{value}} faltas seguidas',
    low_attendance: 'Asistencia baja: {{value}}',
    low_grade: 'Nota baja: {{value}}',
    overdue: 'Pago: {{value}} días de mora',
  },
  openWhatsApp: 'Escribir a {{name}} por WhatsApp',
  createTask: 'Crear una tarea para {{name}}',
  openTask: 'Ver la tarea abierta de {{name}}',
  taskTitle: 'Contactar con {{name}}',
  taskCreated: 'Tarea creada',
  emptyTitle: 'Nadie está en riesgo',
  emptyMessage:
    'Aparecen aquí tras tres faltas seguidas, asistencia o notas bajas, o más de 30 días de mora.',
};
