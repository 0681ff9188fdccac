import { z } from 'zod';
import type { MessageKind } from '../../database/schema.generated.js';
import type { Job } from '../../jobs/defineJob.js';

const deliveryPayloadSchema = z.object({ unitId: z.string(), messageId: z.string() });
export type DeliveryPayload = z.infer<typeof deliveryPayloadSchema>;

const inboundMessageSchema = z.object({
  providerMessageId: z.string(),
  phone: z.string().nullable(),
  userId: z.string().nullable(),
  profileName: z.string().nullable(),
  /** Unix time in milliseconds. */
  sentAtMs: z.number(),
  text: z.string(),
  /** WhatsApp's type for a message that is not text. `text` is then its caption. */
  mediaType: z.string().nullable(),
  /** The file of a media message, for `WhatsAppSender.downloadMedia`. The defaults read jobs of earlier releases. */
  media: z
    .object({ id: z.string(), contentType: z.string(), fileName: z.string().nullable() })
    .nullable()
    .default(null),
  /** The id of the selected button or list row. `text` is then its title. */
  replyId: z.string().nullable().default(null),
  /** The providerMessageId of the message that this one quotes. */
  quotedProviderMessageId: z.string().nullable().default(null),
  isFromAd: z.boolean(),
});
export type InboundMessage = z.infer<typeof inboundMessageSchema>;

const deliveryStatusSchema = z.object({
  providerMessageId: z.string(),
  messageId: z.string().nullable(),
  status: z.enum(['sent', 'delivered', 'read', 'failed']),
  errorCode: z.number().nullable(),
});
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

const userIdChangeSchema = z.object({ previousUserId: z.string(), userId: z.string() });
export type UserIdChange = z.infer<typeof userIdChangeSchema>;

const originalMessageShape = { originalProviderMessageId: z.string() };
const messageRevisionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('edit'), ...originalMessageShape, text: z.string() }),
  z.object({ type: z.literal('deletion'), ...originalMessageShape }),
]);
export type MessageRevision = z.infer<typeof messageRevisionSchema>;

const numberChangeSchema = z.object({
  type: z.literal('number_change'),
  previousPhone: z.string(),
  phone: z.string(),
});
export type NumberChange = z.infer<typeof numberChangeSchema>;

/** What the webhook delivers as a message, but that changes an earlier message or the sender's number. */
const senderEventSchema = z.object({
  providerMessageId: z.string(),
  change: z.union([messageRevisionSchema, numberChangeSchema]),
});
export type SenderEvent = z.infer<typeof senderEventSchema>;

export type WithUnitId<TPayload> = TPayload & { unitId: string };
const unitIdShape = { unitId: z.string() };

// A morning's reminders and their statuses must not delay the answer to a lead.
const BULK_PRIORITY = 10;

/** Handled by the reminders feature, which rechecks the balance. */
export const sendReminderJob: Job<DeliveryPayload> = {
  name: 'send_reminder',
  payloadSchema: deliveryPayloadSchema,
  priority: BULK_PRIORITY,
};

export const sendNotificationJob: Job<DeliveryPayload> = {
  name: 'send_whatsapp_notification',
  payloadSchema: deliveryPayloadSchema,
  priority: BULK_PRIORITY,
};

/** The same job. An announcement's backlog must not delay the message about a cancelled lesson. */
export const sendAnnouncementJob: Job<DeliveryPayload> = {
  ...sendNotificationJob,
  priority: BULK_PRIORITY + 1,
};

/** For every kind of contact. It keeps the name under which earlier releases queued it. */
export const sendReplyJob: Job<DeliveryPayload> = {
  name: 'send_lead_reply',
  payloadSchema: deliveryPayloadSchema,
  pool: 'leads',
};

/** Handled by the inbox workflow. */
export const receiveMessageJob: Job<WithUnitId<InboundMessage>> = {
  name: 'receive_message',
  payloadSchema: inboundMessageSchema.extend(unitIdShape),
};

/** Handled by the inbox workflow. */
export const changeUserIdJob: Job<WithUnitId<UserIdChange>> = {
  name: 'change_whatsapp_user_id',
  payloadSchema: userIdChangeSchema.extend(unitIdShape),
};

export const applySenderEventJob: Job<WithUnitId<SenderEvent>> = {
  name: 'apply_sender_event',
  payloadSchema: senderEventSchema.extend(unitIdShape),
};

const mediaDownloadSchema = deliveryPayloadSchema.extend({ fileName: z.string().nullable() });
export type MediaDownload = z.infer<typeof mediaDownloadSchema>;

export const downloadMediaJob: Job<MediaDownload> = {
  name: 'download_message_media',
  payloadSchema: mediaDownloadSchema,
  // With exponential backoff, these span more than the days for which the handler retries.
  maxAttempts: 25,
  pool: 'leads',
};

export const applyDeliveryStatusJob: Job<WithUnitId<DeliveryStatus>> = {
  name: 'apply_delivery_status',
  payloadSchema: deliveryStatusSchema.extend(unitIdShape),
  priority: BULK_PRIORITY,
};

const deliveryJobByKind: Record<MessageKind, Job<DeliveryPayload>> = {
  due_reminder: sendReminderJob,
  overdue_reminder: sendReminderJob,
  manual_reminder: sendReminderJob,
  ai_reply: sendReplyJob,
  staff_reply: sendReplyJob,
  auto_reply: sendReplyJob,
  notification: sendNotificationJob,
};

export const deliveryJobs = [...new Set(Object.values(deliveryJobByKind)), sendAnnouncementJob];

export function getDeliveryJob(kind: MessageKind, isAnnouncement = false): Job<DeliveryPayload> {
  return isAnnouncement ? sendAnnouncementJob : deliveryJobByKind[kind];
}
