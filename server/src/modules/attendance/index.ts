export {
  attendancePct,
  attendedCount,
  attendedSum,
  calculateAttendancePct,
  countConsecutiveAbsences,
  heldCount,
  heldSum,
  isMadeUp,
  matchAttended,
  selectAttendanceCounts,
  selectCountedAttendance,
  selectLessonCounts,
  selectResultAttendance,
} from './countQueries.js';
export { deleteUnenrolledMarks } from './unenrolledMarkQueries.js';
