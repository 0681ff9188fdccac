export { cancelEnrolment } from './changeService.js';
export { cancelEnrolmentsInBulk } from './departureService.js';
export {
  endPendingTransfers,
  findActiveStudentEnrolments,
  moveStartDates,
  resetEnrolmentPayers,
  selectEnrolmentDetails,
  selectVisibleEnrolments,
} from './queries.js';
export { finishEnrolments, publishStudentChanges, reactivateEnrolments } from './resultService.js';
export { enrolmentResultSchema, enrolmentSchema, type Enrolment } from './schemas.js';
export { createEnrolmentsInBulk, resolveStartDate, type SeatRequest } from './seatService.js';
export { enrolStudent, recordEnrolmentActivity } from './service.js';
