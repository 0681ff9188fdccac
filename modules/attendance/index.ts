export { DraftNotices } from './components/DraftNotices';
export { MarkBadge } from './components/MarkBadge';
export { OutboxStatus } from './components/OutboxStatus';
export { StudentAttendance } from './components/StudentAttendance';
export { SyncBadge } from './components/SyncBadge';
export { useAttendanceSync } from './hooks/useAttendanceSync';
export { getSyncState, type SyncState } from './offline/applyOutbox';
export {
  countUnsentLessons,
  restoreOutboxes,
  useOutbox,
  useUnsentLessonCount,
  type Outbox,
} from './offline/outboxStore';
