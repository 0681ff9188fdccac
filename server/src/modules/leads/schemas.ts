import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createOptionalTextSchema, createTextSchema, idSchema, searchSchema } from '../../http/schemas.js';
import { failureReasonSchema, messageStatusSchema } from '../messaging/index.js';
import { learnerInputSchema, learnerSchema, MAX_LEARNER_COUNT } from './learners/learnerSchemas.js';

export const MAX_LEAD_NAME_LENGTH = 200;

export const leadStageSchema = z
  .enum(['new', 'contacted', 'trial', 'proposal', 'won', 'lost'])
  .meta({ id: 'LeadStage' });
export const lostReasonSchema = z
  .enum(['price', 'schedule', 'location', 'other_school', 'not_now', 'no_response', 'other'])
  .meta({ id: 'LostReason' });
const channelSchema = z.enum(['whatsapp', 'call', 'visit', 'ai']).meta({ id: 'InteractionChannel' });

const interactionContentShape = {
  channel: channelSchema,
  text: z.string(),
  /** WhatsApp's type for a message that is not text, such as image or audio. */
  mediaType: z.string().nullable(),
  byAi: z.boolean(),
};

export const interactionSchema = z
  .object({
    ...interactionContentShape,
    id: z.string(),
    leadId: z.string(),
    /** Null for an entry that staff logged. */
    direction: z.enum(['inbound', 'outbound']).nullable(),
    authorName: z.string().nullable(),
    /** The file is at `/conversation-messages/{id}/file`. */
    fileKey: z.string().nullable(),
    fileName: z.string().nullable(),
    isDownloading: z.boolean(),
    messageStatus: z.union([messageStatusSchema, z.null()]),
    failureReason: z.union([failureReasonSchema, z.null()]),
    at: z.date(),
  })
  .meta({ id: 'Interaction' });
export type Interaction = z.infer<typeof interactionSchema>;

const leadShape = {
  id: z.string(),
  unitId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  stage: leadStageSchema,
  /** Null unless the stage is lost and staff gave a reason. */
  lostReason: z.union([lostReasonSchema, z.null()]),
  source: z.string(),
  notes: z.string().nullable(),
  studentId: z.string().nullable(),
  aiPaused: z.boolean(),
  /** True while the lead's handover task is open. */
  needsReply: z.boolean(),
  lastActivityAt: z.date(),
  createdAt: z.date(),
};

export const leadSummarySchema = z
  .object({
    ...leadShape,
    /** The lead's own last message or staff's last log entry, whichever is later. */
    excerpt: z.string().nullable(),
    lastChannel: z.union([channelSchema, z.null()]),
    nextTaskDueAt: z.date().nullable(),
    /** The date of the lead's next trial lesson, from today on. */
    nextTrialDate: z.string().nullable(),
  })
  .meta({ id: 'LeadSummary' });
export type LeadSummary = z.infer<typeof leadSummarySchema>;

export const leadSchema = z
  .object({
    ...leadShape,
    /** Whether a reply can be sent now, and otherwise why not. */
    replyState: z.enum(['open', 'no_conversation', 'window_closed', 'opted_out', 'not_configured']),
    replyWindowEndsAt: z.date().nullable(),
    learners: z.array(learnerSchema),
  })
  .meta({ id: 'Lead' });
export type Lead = z.infer<typeof leadSchema>;

const leadInputSchema = z.object({
  name: createTextSchema(MAX_LEAD_NAME_LENGTH),
  phone: createOptionalTextSchema(40),
  stage: leadStageSchema.optional(),
  source: createTextSchema(60).optional(),
  notes: createOptionalTextSchema(2000),
});

export const createLeadSchema = leadInputSchema.extend({
  learners: z.array(learnerInputSchema).max(MAX_LEARNER_COUNT).optional(),
  /** Creates the lead even when another has the same phone. */
  allowDuplicate: z.boolean().optional(),
});
export type CreateLeadInput = z.infer<typeof createLeadSchema>;

export const updateLeadSchema = leadInputSchema
  .extend({ aiPaused: z.boolean(), lostReason: z.union([lostReasonSchema, z.null()]) })
  .partial();
export type UpdateLeadInput = z.infer<typeof updateLeadSchema>;

export const convertLeadSchema = z.object({
  fullName: createTextSchema(MAX_LEAD_NAME_LENGTH).optional(),
  /** Creates the student even when a likely match exists. */
  allowDuplicate: z.boolean().optional(),
  /** Links this student instead of creating one. */
  studentId: idSchema.optional(),
});
export type ConvertLeadInput = z.infer<typeof convertLeadSchema>;

export const leadQuerySchema = pageQuerySchema.extend({
  stage: leadStageSchema.optional(),
  search: searchSchema,
});
export type LeadQuery = z.infer<typeof leadQuerySchema>;

export const leadCountsQuerySchema = z.object({ search: searchSchema });

export const leadCountsSchema = z
  .object({
    stages: z.array(z.object({ stage: leadStageSchema, leadCount: z.number() })),
    /** Of the leads won or lost in the unit's current month. Null when there are none. */
    wonThisMonthPct: z.number().nullable(),
  })
  .meta({ id: 'LeadCounts' });
export type LeadCounts = z.infer<typeof leadCountsSchema>;

export const logInteractionSchema = z.object({
  channel: z.enum(['call', 'visit', 'whatsapp']),
  text: createTextSchema(4096),
});
export type LogInteractionInput = z.infer<typeof logInteractionSchema>;

export const replySchema = z.object({ text: createTextSchema(4096) });

export const faqEntryInputSchema = z.object({
  question: createTextSchema(300),
  answer: createTextSchema(1500),
});
export type FaqEntryInput = z.infer<typeof faqEntryInputSchema>;

export const faqEntrySchema = z
  .object({ id: z.string(), question: z.string(), answer: z.string() })
  .meta({ id: 'FaqEntry' });
export type FaqEntry = z.infer<typeof faqEntrySchema>;

export const questionSchema = z.object({ question: createTextSchema(1000) });

export const assistantUsageSchema = z
  .object({ dailyModelCallLimit: z.number().nullable(), todayCallCount: z.number() })
  .meta({ id: 'AssistantUsage' });
export type AssistantUsage = z.infer<typeof assistantUsageSchema>;

export const assistantResultSchema = z
  .object({
    outcome: z.enum(['answered', 'handover', 'failed', 'not_configured', 'limit_reached']),
    reply: z.string().nullable(),
  })
  .meta({ id: 'AssistantResult' });
export type AssistantResult = z.infer<typeof assistantResultSchema>;
