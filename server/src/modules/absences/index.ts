export { bookMakeUp } from './makeUps/bookingService.js';
export { processUnitMakeUps } from './makeUps/noticeService.js';
export { selectReportedAbsence } from './queries.js';
export {
  absenceReasonSchema,
  makeUpSchema,
  reportAbsenceSchema,
  reportedAbsenceSchema,
  type MakeUp,
  type AbsenceKey,
  type AbsenceReason,
} from './schemas.js';
export { rejectUnreportableLesson, reportAbsence, withdrawAbsenceReport } from './service.js';
