import { z } from 'zod';
import type { Job } from '../../jobs/defineJob.js';

// A unit's worth of copies must not delay a password link or the answer to a lead.
const BULK_PRIORITY = 10;

/** Chooses the channel of a unit's pending copies, and queues each. */
export const dispatchCopiesJob: Job<{ unitId: string }> = {
  name: 'dispatch_notification_copies',
  payloadSchema: z.object({ unitId: z.string() }),
};

export interface MailCopyPayload {
  unitId: string;
  notificationId: string;
}

export const sendMailCopyJob: Job<MailCopyPayload> = {
  name: 'send_notification_mail',
  payloadSchema: z.object({ unitId: z.string(), notificationId: z.string() }),
  pool: 'mail',
  priority: BULK_PRIORITY,
};

/** The same job. A network's announcement must not delay the email about a cancelled lesson. */
export const sendAnnouncementMailJob: Job<MailCopyPayload> = {
  ...sendMailCopyJob,
  priority: BULK_PRIORITY + 1,
};

export interface WhatsAppCheckPayload {
  unitId: string;
  notificationIds: string[];
}

/** Hands the copies that WhatsApp did not take over to email. */
export const checkWhatsAppCopiesJob: Job<WhatsAppCheckPayload> = {
  name: 'check_whatsapp_copies',
  payloadSchema: z.object({ unitId: z.string(), notificationIds: z.array(z.string()) }),
  priority: BULK_PRIORITY,
};
