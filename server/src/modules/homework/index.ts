export { earlierHomework, lessonHomework } from './lessonQueries.js';
export { findUpcomingHomework } from './queries.js';
export {
  earlierHomeworkSchema,
  homeworkInputSchema,
  homeworkSummarySchema,
  lessonHomeworkSchema,
  lessonTimeSchema,
  type LessonTime,
} from './schemas.js';
export { attachHomeworkFile, listHomework, saveLessonHomework } from './service.js';
