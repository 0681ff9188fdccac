import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { booleanQuerySchema } from '../../http/schemas.js';

const messageKindSchema = z
  .enum([
    'due_reminder',
    'overdue_reminder',
    'manual_reminder',
    'ai_reply',
    'staff_reply',
    'auto_reply',
    'notification',
  ])
  .meta({ id: 'MessageKind' });

export const messageStatusSchema = z
  .enum(['queued', 'opened_on_phone', 'sent', 'not_sent', 'delivered', 'read'])
  .meta({ id: 'MessageStatus' });

export const failureReasonSchema = z
  .enum([
    'missing_phone',
    'invalid_phone',
    'opted_out',
    'nothing_due',
    'payment_reported',
    'not_configured',
    'window_closed',
    'undeliverable',
    'rejected',
    'template_fault',
    'account_fault',
    'service_unavailable',
    'superseded',
  ])
  .meta({ id: 'MessageFailureReason' });

export const outboundMessageSchema = z
  .object({
    id: z.string(),
    kind: messageKindSchema,
    status: messageStatusSchema,
    /** Why the message was not sent or, while it is queued, why the last attempt failed. */
    reason: z.union([failureReasonSchema, z.null()]),
    errorCode: z.number().nullable(),
    attemptCount: z.number(),
    recipientName: z.string(),
    phone: z.string().nullable(),
    text: z.string(),
    studentId: z.string().nullable(),
    leadId: z.string().nullable(),
    isDismissed: z.boolean(),
    conversationId: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'OutboundMessage' });
export type OutboundMessage = z.infer<typeof outboundMessageSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  status: messageStatusSchema.optional(),
  /** Only the messages that were not sent, that still matter and that staff have not dismissed. */
  isFailed: booleanQuerySchema.optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const subscriptionQuerySchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string().max(500),
});
export type SubscriptionQuery = z.infer<typeof subscriptionQuerySchema>;

export const whatsAppConnectionSchema = z
  .object({
    /** True when the server has a sender and the unit has a phone number id. */
    canSend: z.boolean(),
    isSenderConfigured: z.boolean(),
    isWebhookConfigured: z.boolean(),
    webhookUrl: z.string(),
    unitId: z.string(),
    phoneNumberId: z.string().nullable(),
    businessAccountId: z.string().nullable(),
    canEditPhoneNumberId: z.boolean(),
  })
  .meta({ id: 'WhatsAppConnection' });
export type WhatsAppConnection = z.infer<typeof whatsAppConnectionSchema>;
