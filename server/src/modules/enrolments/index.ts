export { findBilledLessons, type BilledLesson } from './billedLessonQueries.js';
export { cancelEnrolment } from './changeService.js';
export { cancelEnrolmentsInBulk } from './departureService.js';
export { matchInClassOn } from './pauseQueries.js';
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
export { planTerms, proratePrice, type AgreedTerms, type ClassPricing } from './terms/agreedTerms.js';
export { agreedTermsColumns, markEnrolmentsBilled, priceUnpricedEnrolments } from './terms/termsQueries.js';
export { applyFirstClassPrice, getTransferTerms } from './terms/termsService.js';
