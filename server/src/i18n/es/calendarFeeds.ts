export const calendarFeeds = {
  cancelled: 'Cancelada: {{title}}',
  teacher: 'Docente: {{teacherName}}',
};
