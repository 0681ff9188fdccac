export {
  attendancePct,
  attendedCount,
  calculateAttendancePct,
  countConsecutiveAbsences,
  heldCount,
  isMadeUp,
  matchAttended,
  selectAttendanceCounts,
  selectCountedAttendance,
  selectResultAttendance,
} from './countQueries.js';
export { deleteUnenrolledMarks } from './unenrolledMarkQueries.js';
