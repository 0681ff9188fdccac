export { publishGuestChanges, publishMakeUpChanges } from './events.js';
export {
  getFollowUpTaskKey,
  getLessonEnd,
  hasScheduleChanged,
  isProspect,
  raiseFollowUpTasks,
} from './followUpService.js';
export { assertFreeGuestSeat, assertGuestSeat, isLessonBookable, listGuestLessons } from './lessonService.js';
export { findLessonMakeUps, selectMakeUpGuests, type MakeUpGuest } from './makeUpQueries.js';
export {
  deleteGuestRow,
  guestCount,
  insertGuest,
  isCurrentGuest,
  selectGuests,
  syncKnownSchedules,
  updateGuestRows,
  type GuestRow,
} from './queries.js';
export { rosterGuests } from './rosterQueries.js';
export { clearGuestMarks, listGuestActions, saveGuestRecords, toRosterGuest } from './rosterService.js';
export {
  guestActionSchema,
  guestLessonSchema,
  guestRecordsSchema,
  rosterGuestSchema,
  type GuestLesson,
} from './schemas.js';
