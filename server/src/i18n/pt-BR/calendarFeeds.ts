export const calendarFeeds = {
  cancelled: 'Cancelada: {{title}}',
  makeUp: '{{name}} (reposição)',
  privateLesson: 'Aula particular',
  teacher: 'Professor(a): {{teacherName}}',
};
