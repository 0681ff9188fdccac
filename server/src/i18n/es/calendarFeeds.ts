export const calendarFeeds = {
  cancelled: 'Cancelada: {{title}}',
  makeUp: '{{name}} (recuperación)',
  privateLesson: 'Clase particular',
  teacher: 'Docente: {{teacherName}}',
};
