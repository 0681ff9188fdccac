import { defineScheduledJob, type JobHandler } from './defineJob.js';
import { deleteExpiredRows } from './deleteExpiredRows.js';

export const jobHandlers: JobHandler[] = [
  // Deletes expired sessions, links, rate limit counters and idempotency keys.
  defineScheduledJob('delete_expired_rows', '17 * * * *', deleteExpiredRows),
];
