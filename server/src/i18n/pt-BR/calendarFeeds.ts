export const calendarFeeds = {
  cancelled: 'Cancelada: {{title}}',
  teacher: 'Professor(a): {{teacherName}}',
};
