import {
  OVERDUE_CHECK_INTERVAL_MINUTES,
  publishOverdueEvents,
} from '../modules/finance/delinquencyService.js';
import { sendPasswordLinkJob } from '../modules/auth/jobs.js';
import { sendPasswordLink } from '../modules/auth/passwordService.js';
import { defineJobHandler, defineScheduledJob, type JobHandler } from './defineJob.js';
import { deleteExpiredRows } from './deleteExpiredRows.js';

export const jobHandlers: JobHandler[] = [
  defineJobHandler(sendPasswordLinkJob, sendPasswordLink),
  // Deletes expired sessions, links, rate limit counters and idempotency keys.
  defineScheduledJob('delete_expired_rows', '17 * * * *', deleteExpiredRows),
  defineScheduledJob(
    'publish_overdue_events',
    `*/${OVERDUE_CHECK_INTERVAL_MINUTES} * * * *`,
    publishOverdueEvents,
  ),
];
