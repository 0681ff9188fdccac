export {
  findBilledLessons,
  transferChainIds,
  waivingPauseId,
  type BilledLesson,
} from './billedLessonQueries.js';
export {
  clearEnrolmentEnd,
  endEnrolment,
  getActiveEnrolment,
  linkTransferTarget,
  markEnrolmentVoided,
} from './changeService.js';
export { cancelEnrolmentsInBulk, freeElapsedSeats } from './departureService.js';
export { seatHoldQuerySchema, seatHoldSchema } from './holds/holdSchemas.js';
export {
  addToWaitingList,
  createRenewalOffers,
  declineHold,
  extendHold,
  getHold,
  getHoldForAction,
  listHolds,
  prioritizeHold,
  recordHoldActivity,
  withdrawHold,
  type SeatHoldRecord,
} from './holds/holdService.js';
export { advanceWaitingLists, revokeClassHolds } from './holds/queueService.js';
export {
  addPostponedInstallments,
  deletePauseRow,
  findBillingPauses,
  findEnrolmentPauses,
  findPause,
  matchInClassOn,
  upsertPause,
  type PauseRow,
} from './pauses/pauseQueries.js';
export { pauseBillingSchema, pauseSchema, type Pause } from './pauses/pauseSchemas.js';
export { applyPausedStatus, resumeStudents } from './pauses/statusPauseService.js';
export { enrolPrivateStudent, voidPrivateEnrolment } from './privateSeatService.js';
export {
  findActiveStudentEnrolments,
  moveStartDates,
  resetEnrolmentPayers,
  selectEnrolmentDetails,
  selectVisibleEnrolments,
} from './queries.js';
export { matchUnenrolledOn, resultClassIds, studentResultClassIds } from './resultQueries.js';
export { finishEnrolments, publishStudentChanges, reactivateEnrolments } from './resultService.js';
export {
  enrolmentResultSchema,
  enrolmentSchema,
  leavingReasonSchema,
  settlementModeSchema,
  type Enrolment,
} from './schemas.js';
export { createEnrolmentsInBulk, resolveStartDate, type SeatRequest } from './seatService.js';
export { enrolStudent, getEnrolment, recordEnrolmentActivity } from './service.js';
export { planTerms, proratePrice, type AgreedTerms } from './terms/agreedTerms.js';
export {
  agreedTermsColumns,
  enrolmentPayerId,
  markEnrolmentsBilled,
  priceUnpricedEnrolments,
} from './terms/termsQueries.js';
export { applyFirstClassPrice, getTransferTerms } from './terms/termsService.js';
export { getDiscount } from './discounts/discountService.js';
