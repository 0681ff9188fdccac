export const calendarFeeds = {
  cancelled: 'Cancelada: {{title}}',
  privateLesson: 'Clase particular',
  teacher: 'Docente: {{teacherName}}',
};
