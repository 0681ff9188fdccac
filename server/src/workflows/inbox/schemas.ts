import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, searchSchema } from '../../http/schemas.js';
import { leadStageSchema } from '../../modules/leads/index.js';
import { failureReasonSchema, messageStatusSchema } from '../../modules/messaging/index.js';

const MAX_MESSAGE_LENGTH = 4096;

const channelSchema = z.enum(['whatsapp', 'app']).meta({ id: 'ConversationChannel' });
export type Channel = z.infer<typeof channelSchema>;

const contactKindSchema = z
  .enum(['lead', 'guardian', 'student', 'teacher', 'company'])
  .meta({ id: 'ContactKind' });

const messageSenderSchema = z
  .enum(['contact', 'staff', 'assistant', 'automatic', 'reminder', 'notification'])
  .meta({ id: 'MessageSender' });

export const contactSchema = z
  .object({
    /** The id of the lead, guardian, person or company. It is also the id of their conversation. */
    id: z.string(),
    kind: contactKindSchema,
    name: z.string(),
    phone: z.string().nullable(),
    /** A guardian's children, or the students whom a company pays for. */
    students: z.array(z.object({ id: z.string(), fullName: z.string() })),
  })
  .meta({ id: 'Contact' });
export type ContactSummary = z.infer<typeof contactSchema>;

const lastMessageSchema = z.object({
  sender: messageSenderSchema,
  /** At most 200 characters. */
  text: z.string(),
  mediaType: z.string().nullable(),
  /** It was not sent, and is in the list of failed messages. */
  isFailed: z.boolean(),
});

const conversationShape = {
  ...contactSchema.shape,
  leadStage: z.union([leadStageSchema, z.null()]),
  /** For staff, the contact's last unread message when there is one. */
  lastMessage: lastMessageSchema.nullable(),
  lastMessageAt: z.date().nullable(),
  /** The messages that the caller's side has not read. Staff share one count. */
  unreadCount: z.number(),
  needsReply: z.boolean(),
};

export const conversationSummarySchema = z.object(conversationShape).meta({ id: 'ConversationSummary' });
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

const replyOptionsShape = {
  /** The channels on which the caller can write now. The first is the default: the one that was last used. */
  channels: z.array(channelSchema),
  /** `template`: the 24 hours have passed, so only a short text can be sent, inside a template. */
  whatsappState: z.enum(['open', 'template', 'opted_out', 'no_phone', 'not_configured']),
  replyWindowEndsAt: z.date().nullable(),
  maxTemplateTextLength: z.number(),
};
export type ReplyOptions = z.infer<z.ZodObject<typeof replyOptionsShape>>;

const requestedTrialSchema = z
  .object({
    lessonId: z.string(),
    className: z.string(),
    date: z.string(),
    start: z.string(),
    /** The lead's learners who are not students yet. */
    learners: z.array(z.object({ id: z.string(), name: z.string() })),
  })
  .meta({ id: 'RequestedTrial' });

export const conversationSchema = z
  .object({
    ...conversationShape,
    ...replyOptionsShape,
    /** The trial lesson that a lead picked from the assistant's offer, until staff book it or reply. */
    requestedTrial: z.union([requestedTrialSchema, z.null()]),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['needs_reply', 'unread', 'families', 'leads']).optional(),
  /** Matches the contact's name or phone, a child's name, or a message's text. */
  search: searchSchema,
});
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;

export const contactQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type ContactQuery = z.infer<typeof contactQuerySchema>;

export const inboxCountsSchema = z
  .object({
    /** For staff, the conversations that are unread or need a reply. Otherwise, the caller's unread messages. */
    badgeCount: z.number(),
    needsReplyCount: z.number(),
    failedMessageCount: z.number(),
    /** The conversation of a teacher, student or guardian with the office. Null for the office. */
    ownConversationId: z.string().nullable(),
  })
  .meta({ id: 'InboxCounts' });
export type InboxCounts = z.infer<typeof inboxCountsSchema>;

export const conversationMessageSchema = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    channel: channelSchema,
    sender: messageSenderSchema,
    authorName: z.string().nullable(),
    text: z.string(),
    /** The student whom the message is about. */
    studentId: z.string().nullable(),
    studentName: z.string().nullable(),
    /** For a message that is not text: image, audio, document, or another of WhatsApp's types. */
    mediaType: z.string().nullable(),
    /** Null with a mediaType means that the file is downloading, or could not be kept. */
    fileKey: z.string().nullable(),
    fileName: z.string().nullable(),
    isDownloading: z.boolean(),
    /** The id for `/messages/{id}`, when the school sent it by WhatsApp. */
    outboundMessageId: z.string().nullable(),
    /** Null for the contact's own message. */
    status: z.union([messageStatusSchema, z.null()]),
    failureReason: z.union([failureReasonSchema, z.null()]),
    /** It was not sent, and is in the list of failed messages. */
    isFailed: z.boolean(),
    at: z.date(),
  })
  .meta({ id: 'ConversationMessage' });
export type ConversationMessage = z.infer<typeof conversationMessageSchema>;

/** `channel` defaults to the first of the conversation's `channels`. */
export const sendAttachmentSchema = z.object({ channel: channelSchema.optional() });
export const sendMessageSchema = sendAttachmentSchema.extend({ text: createTextSchema(MAX_MESSAGE_LENGTH) });
