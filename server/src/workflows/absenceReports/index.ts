export { cancelAbsenceReport, submitAbsenceReport } from './service.js';
