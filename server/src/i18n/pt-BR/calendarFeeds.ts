export const calendarFeeds = {
  cancelled: 'Cancelada: {{title}}',
  privateLesson: 'Aula particular',
  teacher: 'Professor(a): {{teacherName}}',
};
