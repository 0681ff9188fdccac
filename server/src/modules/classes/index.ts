export {
  matchOverlap,
  matchUpcomingLesson,
  selectLessonDetails,
  selectMarkableLessons,
  selectVisibleLessons,
} from './lessons/lessonQueries.js';
export { findHolidaysInRange } from './holidays/holidayQueries.js';
export { holidaySchema, type Holiday } from './holidays/holidaySchemas.js';
export { attendanceMarkSchema, lessonSchema } from './lessons/lessonSchemas.js';
export { getLesson, listLessons, saveLessonRecord, toLesson } from './lessons/lessonService.js';
export { isChargedAbsence, lessonUsesHours } from './lessons/privateLessonQueries.js';
export { raiseReassignmentTasks } from './lessons/reassignmentService.js';
export { matchCurrentEnrolment, matchElapsedEnrolment, selectEnrolmentStatus } from './enrolmentStatus.js';
export { classRoomName } from './rooms/roomQueries.js';
export { calculateEndDate, repriceClasses, setClassCourse } from './courseService.js';
export {
  findClass,
  findCurrentCourseClasses,
  selectJoinableClasses,
  selectVisibleClasses,
} from './queries.js';
export {
  countFreeSeats,
  matchCurrentHold,
  selectFreeSeatCount,
  selectHeldSeatCount,
  selectVacantSeatCount,
} from './seatQueries.js';
export { haveSameCourse, matchSameCourse } from './sameCourseQueries.js';
export { selectReplacedAt } from './replacedTeacherQueries.js';
export {
  deleteClassAndLessons,
  markClassClosed,
  markClassOpen,
  updateClassAndLessons,
} from './schedule/scheduleService.js';
export {
  billingModeSchema,
  classSchema,
  classSummarySchema,
  createClassSchema,
  updateClassSchema,
  type Class,
  type ClassSummary,
  type CreateClassInput,
  type UpdateClassInput,
} from './schemas.js';
export {
  assertClassOpen,
  createClass,
  getClass,
  getClassRow,
  getOpenClassRow,
  parseTuitionAmount,
  publishScheduleChanges,
  recordClassActivity,
  type ClassRow,
} from './service.js';
