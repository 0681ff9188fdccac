export {
  matchOverlap,
  matchUpcomingLesson,
  selectLessonDetails,
  selectMarkableLessons,
  selectVisibleLessons,
} from './lessons/lessonQueries.js';
export { holidaySchema, type Holiday } from './holidays/holidaySchemas.js';
export {
  attendanceMarkSchema,
  createLessonSchema,
  lessonSchema,
  occurrenceSchema,
  type Lesson,
} from './lessons/lessonSchemas.js';
export { getLesson, listLessons, saveLessonRecord, toLesson } from './lessons/lessonService.js';
export {
  bookedMinutes,
  isChargedAbsence,
  lessonUsesHours,
  usedMinutes,
} from './lessons/privateLessonQueries.js';
export { raiseReassignmentTasks } from './lessons/reassignmentService.js';
export { matchCurrentEnrolment, matchElapsedEnrolment, selectEnrolmentStatus } from './enrolmentStatus.js';
export { classRoomName, lessonRoomId } from './rooms/roomQueries.js';
export { calculateEndDate, repriceClasses, setClassCourse } from './courseService.js';
export {
  findClass,
  findCurrentCourseClasses,
  type CourseClass,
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
  changeClassTeacher,
  deleteClassAndLessons,
  markClassClosed,
  markClassOpen,
  updateClassAndLessons,
} from './schedule/scheduleService.js';
export {
  billingModeSchema,
  classSchema,
  clashSchema,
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
  assertGroupClass,
  createClass,
  getClass,
  getClassRow,
  getOpenClassRow,
  parseTuitionAmount,
  publishScheduleChanges,
  recordClassActivity,
  type ClassRow,
} from './service.js';
export { findHolidaysInRange } from './holidays/holidayQueries.js';
export { cancelLesson, updateLesson } from './lessons/lessonChangeService.js';
export { listOtherUnitBusyIntervals } from './lessons/otherUnitService.js';
export { queueRenewalCheck } from './lessons/packageLimits.js';
export {
  addPrivateLessons,
  attributeCancellation,
  cancelUpcomingLessons,
  closePrivateClass,
  createPrivateClass,
  updatePrivateClass,
} from './lessons/privateLessonService.js';
export { listClashes } from './schedule/clashService.js';
export {
  areOverlapping,
  getEndTime,
  isWithinRange,
  listOccurrences,
  MAX_CLASS_DAY_COUNT,
  toMinuteOfDay,
  type Occurrence,
} from './schedule/schedule.js';
