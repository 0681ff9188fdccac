import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { messageTags } from '../../values/messageTemplate.js';
import { failureReasonSchema, outboundMessageSchema } from '../messaging/index.js';

const reminderTemplateSchema = z
  .object({ name: z.string(), template: z.string(), defaultTemplate: z.string() })
  .meta({ id: 'ReminderTemplate' });

export const reminderTemplatesSchema = z
  .object({
    due: reminderTemplateSchema,
    overdue: reminderTemplateSchema,
    /** The language in which to register the templates with Meta. */
    languageCode: z.string(),
    tags: z.array(z.enum(messageTags).meta({ id: 'MessageTag' })),
  })
  .meta({ id: 'ReminderTemplates' });
export type ReminderTemplates = z.infer<typeof reminderTemplatesSchema>;

export const templatePreviewInputSchema = z.object({ template: createTextSchema(1024) });

export const templatePreviewSchema = z.object({ text: z.string(), registrationText: z.string() });
export type TemplatePreview = z.infer<typeof templatePreviewSchema>;

/** `payerId` defaults to the payer of the student's oldest overdue installment. */
export const reminderPayerSchema = z.object({ payerId: idSchema.optional() });

export const reminderPreviewSchema = z
  .object({
    recipientName: z.string(),
    phone: z.string().nullable(),
    text: z.string(),
    /** Why the reminder would be logged as not sent. */
    reason: z.union([failureReasonSchema, z.null()]),
    /** True when WhatsApp is not configured, so that staff send the text from their own phone. */
    opensOnPhone: z.boolean(),
    lastRemindedAt: z.date().nullable(),
  })
  .meta({ id: 'ReminderPreview' });
export type ReminderPreview = z.infer<typeof reminderPreviewSchema>;

export const manualReminderSchema = outboundMessageSchema
  .extend({
    /** With status opened_on_phone, the link that opens WhatsApp with the text filled in. */
    whatsappUrl: z.string().nullable(),
  })
  .meta({ id: 'ManualReminder' });
export type ManualReminder = z.infer<typeof manualReminderSchema>;
