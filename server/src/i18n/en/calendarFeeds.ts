export const calendarFeeds = {
  cancelled: 'Cancelled: {{title}}',
  teacher: 'Teacher: {{teacherName}}',
};
