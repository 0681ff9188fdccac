export const calendarFeeds = {
  cancelled: 'Cancelled: {{title}}',
  privateLesson: 'Private lesson',
  teacher: 'Teacher: {{teacherName}}',
};
