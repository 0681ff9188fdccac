import { answerLead, answerLeadJob } from '../modules/crm/answerService.js';
import { changeUserId, receiveMessage } from '../modules/crm/inboundService.js';
import { deliverLeadReply } from '../modules/crm/interactionService.js';
import {
  OVERDUE_CHECK_INTERVAL_MINUTES,
  publishOverdueEvents,
} from '../modules/finance/delinquencyService.js';
import { sendPasswordLinkJob } from '../modules/auth/jobs.js';
import { sendPasswordLink } from '../modules/auth/passwordService.js';
import { applyDeliveryStatus } from '../modules/messaging/deliveryService.js';
import {
  applyDeliveryStatusJob,
  changeUserIdJob,
  receiveMessageJob,
  sendLeadReplyJob,
  sendReminderJob,
} from '../modules/messaging/jobs.js';
import { queueScheduledReminders } from '../modules/reminders/scheduleService.js';
import { deliverReminder } from '../modules/reminders/service.js';
import { checkAttemptJob, reportUnfinishedAttempt } from '../modules/checkout/chargeService.js';
import { issueCertificates, issueCertificatesJob } from '../modules/terms/certificateService.js';
import { issueContract, issueContractJob } from '../modules/documents/defaultContractService.js';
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
  // Every quarter of an hour reaches 09:00 in each time zone.
  defineScheduledJob('queue_reminders', '*/15 * * * *', queueScheduledReminders),
  defineJobHandler(checkAttemptJob, reportUnfinishedAttempt),
  defineJobHandler(sendReminderJob, deliverReminder),
  defineJobHandler(sendLeadReplyJob, deliverLeadReply),
  defineJobHandler(applyDeliveryStatusJob, applyDeliveryStatus),
  defineJobHandler(receiveMessageJob, receiveMessage),
  defineJobHandler(changeUserIdJob, changeUserId),
  defineJobHandler(issueContractJob, issueContract),
  defineJobHandler(issueCertificatesJob, issueCertificates),
  defineJobHandler(answerLeadJob, answerLead),
];
