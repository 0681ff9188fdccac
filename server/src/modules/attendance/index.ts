export {
  attendancePct,
  attendedCount,
  calculateAttendancePct,
  countConsecutiveAbsences,
  heldCount,
  selectAttendanceCounts,
  selectCountedAttendance,
  selectResultAttendance,
} from './countQueries.js';
export { deleteUnenrolledMarks } from './unenrolledMarkQueries.js';
