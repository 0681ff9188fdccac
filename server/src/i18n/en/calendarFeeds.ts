export const calendarFeeds = {
  cancelled: 'Cancelled: {{title}}',
  makeUp: '{{name}} (make-up)',
  privateLesson: 'Private lesson',
  teacher: 'Teacher: {{teacherName}}',
};
