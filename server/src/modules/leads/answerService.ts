import { z } from 'zod';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import type { Job } from '../../jobs/defineJob.js';
import {
  countMessagesToday,
  findConversationMessage,
  getContact,
  getHandoverTaskKey,
  markMessageAnswered,
  queueReply,
  updateConversationMessages,
} from '../messaging/index.js';
import { raiseTask } from '../tasks/index.js';
import { askAssistant } from './assistantService.js';
import { findChatHistory } from './historyQueries.js';
import { isPersonRequest } from './messageIntent.js';
import { findLeadRow, updateLeadRow, type LeadRow } from './queries.js';
import { getReplyState } from './replyWindow.js';
import { publishLeadChange, recordLeadActivity } from './service.js';

type HandoverReason =
  | 'model_failed'
  | 'person_needed'
  | 'media'
  | 'ai_paused'
  | 'daily_limit'
  | 'unit_limit'
  | 'reply_unavailable';

export const MAX_AI_REPLIES_PER_DAY = 20;
const MAX_EXCERPT_LENGTH = 500;

// interactionId is the id of the lead's message.
const answerPayloadSchema = z.object({ unitId: z.string(), interactionId: z.string() });
type AnswerPayload = z.infer<typeof answerPayloadSchema>;

export const answerLeadJob: Job<AnswerPayload> = {
  name: 'answer_lead',
  payloadSchema: answerPayloadSchema,
  pool: 'leads',
};

/** Raises the lead's one open handover task. A passing fault does not pause the AI; a need for a person does. */
export async function handOverLead(
  context: UnitContext,
  lead: LeadRow,
  reason: HandoverReason,
  messageText: string,
): Promise<void> {
  if (reason === 'person_needed' || reason === 'media' || isPersonRequest(messageText)) {
    await updateLeadRow(context, lead.id, { aiPaused: true });
  }
  const t = getTranslator(context.unit.language, 'leads');
  const excerpt = messageText && `“${messageText.slice(0, MAX_EXCERPT_LENGTH)}”`;
  const taskId = await raiseTask(context, {
    title: t('replyTask', { name: lead.name }),
    note: `${t(`handoverNotes.${reason}`)}\n${excerpt}`.trim(),
    leadId: lead.id,
    deduplicationKey: getHandoverTaskKey(lead.id),
  });
  if (taskId) await recordLeadActivity(context, 'lead_handed_over', lead);
  await publishLeadChange(context, lead.id);
}

/** Why the AI must not answer the lead now, or null when it may. */
async function findBlockingReason(context: UnitContext, lead: LeadRow): Promise<HandoverReason | null> {
  if (lead.aiPaused) return 'ai_paused';
  if ((await getReplyState(context, await getContact(context, lead.id))) !== 'open')
    return 'reply_unavailable';
  return (await countMessagesToday(context, lead.id, 'assistant')) >= MAX_AI_REPLIES_PER_DAY
    ? 'daily_limit'
    : null;
}

/** Ends in a reply, a task for staff, or both. The model is called outside the transaction. */
export async function answerLead(
  baseContext: Context,
  { unitId, interactionId }: AnswerPayload,
): Promise<void> {
  const unitContext = await createUnitContext(baseContext, unitId);
  const question = await findConversationMessage(unitContext, interactionId);
  const unlockedLead = question?.isUnanswered && (await findLeadRow(unitContext, question.conversationId));
  if (!question || !unlockedLead) return;
  const initialBlockingReason = await findBlockingReason(unitContext, unlockedLead);
  const result = initialBlockingReason
    ? null
    : await askAssistant(unitContext, question.text, await findChatHistory(unitContext, question));

  await runInTransaction(unitContext, async (context) => {
    // Staff may have replied, or the lead opted out or was anonymized, while the model was running.
    const currentQuestion = await findConversationMessage(context, question.id);
    const lead =
      currentQuestion?.isUnanswered && (await findLeadRow(context, currentQuestion.conversationId));
    if (!lead || lead.whatsappOptOut) return;
    const blockingReason = initialBlockingReason ?? (await findBlockingReason(context, lead));
    if (blockingReason || !result?.reply) {
      const modelFailure = result?.outcome === 'limit_reached' ? 'unit_limit' : 'model_failed';
      return handOverLead(context, lead, blockingReason ?? modelFailure, question.text);
    }
    await queueReply(context, await getContact(context, lead.id), { kind: 'ai_reply', text: result.reply });
    const { requestedLessonId } = result;
    if (requestedLessonId) await updateConversationMessages(context, [question.id], { requestedLessonId });
    if (result.outcome === 'handover') await handOverLead(context, lead, 'person_needed', question.text);
    else await markMessageAnswered(context, question.id);
  });
}
