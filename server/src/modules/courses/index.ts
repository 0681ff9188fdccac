export { applyCourse, planCourseClass } from './classService.js';
export { courseSummarySchema, type CourseSummary } from './schemas.js';
export { getAvailableCourse, getCourse, proposeRenewalCourse } from './service.js';
