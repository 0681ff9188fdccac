export { publishGuestChanges } from './events.js';
export { getFollowUpTaskKey, getLessonEnd, isProspect, raiseFollowUpTasks } from './followUpService.js';
export { assertGuestSeat, isLessonBookable, listGuestLessons } from './lessonService.js';
export {
  deleteGuestRow,
  insertGuest,
  isCurrentGuest,
  selectGuests,
  syncKnownSchedules,
  updateGuestRows,
  type GuestRow,
} from './queries.js';
export { rosterGuests } from './rosterQueries.js';
export { clearGuestMarks, listGuestActions, saveGuestRecords, toRosterGuest } from './rosterService.js';
export { guestActionSchema, guestRecordsSchema, rosterGuestSchema } from './schemas.js';
