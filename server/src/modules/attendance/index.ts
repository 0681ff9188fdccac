export {
  attendancePct,
  attendedCount,
  calculateAttendancePct,
  countConsecutiveAbsences,
  heldCount,
  selectAttendanceCounts,
  selectCountedAttendance,
} from './countQueries.js';
