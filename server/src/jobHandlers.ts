import { defineJobHandler, defineScheduledJob, type JobHandler } from './jobs/defineJob.js';
import type { JobName } from './jobs/jobNames.js';
import { deliverAnnouncement, deliverAnnouncementJob } from './modules/announcements/deliveryService.js';
import { notifyAbsences, notifyAbsencesJob } from './modules/attendance/absenceNotifications.js';
import { sendSecurityNotice, sendSecurityNoticeJob } from './modules/auth/email/securityNotices.js';
import { sendEmailConfirmation, sendEmailConfirmationJob } from './modules/auth/email/service.js';
import { sendPasswordLinkJob } from './modules/auth/jobs.js';
import { sendPasswordLink } from './modules/auth/passwordService.js';
import { checkAttemptJob, reportUnfinishedAttempt } from './modules/checkout/charges/chargeService.js';
import { checkRenewalsJob } from './modules/classes/lessons/packageLimits.js';
import { issueContract, issueContractJob } from './modules/documents/contracts/defaultContractService.js';
import { freeAllElapsedSeats } from './modules/enrolments/departureService.js';
import { collectPendingCharges } from './modules/finance/billing/pendingChargeService.js';
import {
  OVERDUE_CHECK_INTERVAL_MINUTES,
  publishOverdueEvents,
} from './modules/finance/delinquency/delinquencyService.js';
import { repeatExpenses } from './modules/finance/expenses/repeatService.js';
import { checkAllRenewals, checkUnitRenewals } from './modules/hourPackages/renewalService.js';
import { answerLead, answerLeadJob } from './modules/leads/answerService.js';
import { deliverContactMessage } from './modules/messaging/contactDelivery.js';
import { downloadMessageMedia } from './modules/messaging/conversations/mediaService.js';
import { applyDeliveryStatus } from './modules/messaging/deliveryService.js';
import {
  applyDeliveryStatusJob,
  applySenderEventJob,
  changeUserIdJob,
  downloadMediaJob,
  receiveMessageJob,
  sendNotificationJob,
  sendReminderJob,
  sendReplyJob,
} from './modules/messaging/jobs.js';
import {
  checkWhatsAppCopies,
  dispatchCopies,
  sendMailCopy,
  sendWhatsAppCopy,
} from './modules/notifications/copyService.js';
import { checkWhatsAppCopiesJob, dispatchCopiesJob, sendMailCopyJob } from './modules/notifications/jobs.js';
import { raiseAdultReviewTasks } from './modules/people/adultReviewService.js';
import { queueScheduledReminders } from './modules/reminders/scheduleService.js';
import { deliverReminder } from './modules/reminders/service.js';
import { buildDataExport, buildDataExportJob } from './workflows/dataExport/service.js';
import { changeUserId, receiveMessage } from './workflows/inbox/inboundService.js';
import { applySenderEvent } from './workflows/inbox/senderEventService.js';
import { deleteExpiredRows } from './workflows/retention/service.js';
import { issueCertificates, issueCertificatesJob } from './workflows/terms/certificateService.js';
import { shareProgressReports, shareProgressReportsJob } from './workflows/terms/progressReportService.js';
import { processGuests } from './workflows/guests/service.js';

const handlerByJobName: Record<JobName, JobHandler> = {
  answer_lead: defineJobHandler(answerLeadJob, answerLead),
  apply_delivery_status: defineJobHandler(applyDeliveryStatusJob, applyDeliveryStatus),
  build_data_export: defineJobHandler(buildDataExportJob, buildDataExport),
  apply_sender_event: defineJobHandler(applySenderEventJob, applySenderEvent),
  change_whatsapp_user_id: defineJobHandler(changeUserIdJob, changeUserId),
  check_package_renewals: defineJobHandler(checkRenewalsJob, checkUnitRenewals),
  check_payment_attempt: defineJobHandler(checkAttemptJob, reportUnfinishedAttempt),
  check_whatsapp_copies: defineJobHandler(checkWhatsAppCopiesJob, checkWhatsAppCopies),
  deliver_announcement: defineJobHandler(deliverAnnouncementJob, deliverAnnouncement),
  dispatch_notification_copies: defineJobHandler(dispatchCopiesJob, dispatchCopies),
  download_message_media: defineJobHandler(downloadMediaJob, downloadMessageMedia),
  issue_certificates: defineJobHandler(issueCertificatesJob, issueCertificates),
  share_progress_reports: defineJobHandler(shareProgressReportsJob, shareProgressReports),
  issue_contract: defineJobHandler(issueContractJob, issueContract),
  notify_absences: defineJobHandler(notifyAbsencesJob, notifyAbsences),
  receive_message: defineJobHandler(receiveMessageJob, receiveMessage),
  send_email_confirmation: defineJobHandler(sendEmailConfirmationJob, sendEmailConfirmation),
  send_lead_reply: defineJobHandler(sendReplyJob, deliverContactMessage),
  send_whatsapp_notification: defineJobHandler(sendNotificationJob, sendWhatsAppCopy),
  send_notification_mail: defineJobHandler(sendMailCopyJob, sendMailCopy),
  send_password_link: defineJobHandler(sendPasswordLinkJob, sendPasswordLink),
  send_reminder: defineJobHandler(sendReminderJob, deliverReminder),
  send_security_notice: defineJobHandler(sendSecurityNoticeJob, sendSecurityNotice),
};

const scheduledJobs: JobHandler[] = [
  defineScheduledJob('collect_pending_charges', '7 * * * *', collectPendingCharges),
  // Deletes expired sessions, links, rate limit counters and idempotency keys.
  defineScheduledJob('delete_expired_rows', '17 * * * *', deleteExpiredRows),
  defineScheduledJob(
    'publish_overdue_events',
    `*/${OVERDUE_CHECK_INTERVAL_MINUTES} * * * *`,
    publishOverdueEvents,
  ),
  defineScheduledJob('free_elapsed_seats', '*/15 * * * *', freeAllElapsedSeats),
  defineScheduledJob('check_all_package_renewals', '27 * * * *', checkAllRenewals),
  defineScheduledJob('process_trials', '*/5 * * * *', processGuests),
  defineScheduledJob('repeat_expenses', '23 * * * *', repeatExpenses),
  defineScheduledJob('raise_adult_review_tasks', '41 */6 * * *', raiseAdultReviewTasks),
  // Every quarter of an hour reaches 09:00 in each time zone.
  defineScheduledJob('queue_reminders', '*/15 * * * *', queueScheduledReminders),
];

export const jobHandlers = [...Object.values(handlerByJobName), ...scheduledJobs];
