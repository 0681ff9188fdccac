export { selectReportedAbsence } from './queries.js';
export {
  absenceReasonSchema,
  reportedAbsenceSchema,
  type AbsenceKey,
  type AbsenceReason,
} from './schemas.js';
export { reportAbsence, withdrawAbsenceReport } from './service.js';
