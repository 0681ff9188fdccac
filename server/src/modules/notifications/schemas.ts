import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { channelSchema, kindSchema, recordTypeSchema, topicSchema } from './kinds.js';

export const notificationSchema = z
  .object({
    id: z.string(),
    kind: kindSchema,
    /** In the caller's language, like `text`. */
    title: z.string(),
    text: z.string(),
    /** The caller's students whom it concerns. */
    students: z.array(z.object({ id: z.string(), fullName: z.string() })),
    recordType: recordTypeSchema,
    recordId: z.string(),
    isRead: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.number() });

export const markReadSchema = z.object({
  /** Without `ids` and `recordId`, every notification of the caller is marked. */
  ids: z.array(idSchema).max(200).optional(),
  recordId: idSchema.optional(),
});
export type MarkReadInput = z.infer<typeof markReadSchema>;

export const unitSettingsSchema = z
  .object({
    topics: z.array(z.object({ topic: topicSchema, name: z.string(), channel: channelSchema })),
    canSendWhatsApp: z.boolean(),
    canSendEmail: z.boolean(),
  })
  .meta({ id: 'NotificationSettings' });
export type UnitSettings = z.infer<typeof unitSettingsSchema>;

export const updateUnitSettingsSchema = z.object({ topic: topicSchema, channel: channelSchema });

export const preferencesSchema = z
  .object({
    /** The topics whose copies can reach the caller, each with the channel that it takes while enabled. */
    topics: z.array(
      z.object({ topic: topicSchema, name: z.string(), channel: channelSchema, isEnabled: z.boolean() }),
    ),
  })
  .meta({ id: 'NotificationPreferences' });
export type Preferences = z.infer<typeof preferencesSchema>;

export const updatePreferencesSchema = z.object({ topic: topicSchema, isEnabled: z.boolean() });
