import { addMinutes } from 'date-fns';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import type { MessageFailureReason } from '../../database/schema.generated.js';
import {
  classifyWhatsAppError,
  type WhatsAppContent,
  type WhatsAppRecipient,
} from '../../integrations/whatsAppSender.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { recordOutcome } from '../../jobs/recordOutcome.js';
import { updateDeliveredMessage } from './conversations/messageQueries.js';
import { raiseFailureTasks, resolveFailureTask, type MessageFailure } from './failureTasks.js';
import { getDeliveryJob, type DeliveryPayload, type DeliveryStatus, type WithUnitId } from './jobs.js';
import {
  findMessage,
  findMessageByProviderId,
  findPhoneNumberId,
  updateMessage,
  type MessageRow,
} from './queries.js';
import { messageStatusSchema } from './schemas.js';
import { publishMessageChanges } from './service.js';

/** Three retries, so four attempts in all. */
const RETRY_DELAYS_MINUTES = [1, 5, 30];

/** What an attempt sends, or the reason to send nothing. */
export type PreparedAttempt =
  | { recipientName: string; recipient: WhatsAppRecipient; content: WhatsAppContent; text: string }
  | { reason: MessageFailureReason };

type PrepareAttempt = (context: UnitContext, message: MessageRow) => Promise<PreparedAttempt>;
type AttemptResult = { providerMessageId: string } | MessageFailure;

async function recordFailure(
  context: UnitContext,
  message: MessageRow,
  failure: MessageFailure,
): Promise<void> {
  const { reason, errorCode } = failure;
  const delayMinutes = reason === 'service_unavailable' && RETRY_DELAYS_MINUTES[message.attemptCount - 1];
  await updateMessage(context, message.id, {
    status: delayMinutes ? 'queued' : 'not_sent',
    reason,
    errorCode,
  });
  if (delayMinutes) {
    const payload = { unitId: message.unitId, messageId: message.id };
    const runAt = addMinutes(context.now, delayMinutes);
    // The key keeps one pending retry when an attempt fails both at once and by webhook.
    await enqueueJob(context, getDeliveryJob(message.kind), payload, {
      runAt,
      jobKey: `retry:${message.id}`,
    });
  } else {
    context.logger.warn({ messageId: message.id, reason, errorCode }, 'WhatsApp message not sent');
    await raiseFailureTasks(context, message, failure);
  }
  await publishMessageChanges(context, [message]);
}

/** Moves the status forward only, because WhatsApp reports statuses in any order. */
async function recordProgress(
  context: UnitContext,
  message: MessageRow,
  status: 'sent' | 'delivered' | 'read',
  providerMessageId: string,
): Promise<void> {
  const statusOrder = messageStatusSchema.options;
  if (statusOrder.indexOf(status) <= statusOrder.indexOf(message.status)) return;
  if (status === 'sent' && message.failedProviderMessageIds.includes(providerMessageId)) return;
  await updateMessage(context, message.id, { status, providerMessageId, reason: null, errorCode: null });
  // A retried message takes the position at which its recipient got it.
  if (message.status === 'queued' && (message.attemptCount > 1 || message.requeuedAt)) {
    await updateDeliveredMessage(context, message.id, { at: context.now });
    await resolveFailureTask(context, message);
  }
  await publishMessageChanges(context, [message]);
}

async function runAttempt(
  context: UnitContext,
  message: MessageRow,
  prepareAttempt: PrepareAttempt,
): Promise<AttemptResult> {
  const sender = context.adapters.whatsAppSender;
  const phoneNumberId = await findPhoneNumberId(context);
  if (!sender || !phoneNumberId) return { reason: 'not_configured', errorCode: null };
  const attempt = await prepareAttempt(context, message);
  if ('reason' in attempt) return { reason: attempt.reason, errorCode: null };

  const { recipientName, recipient, content, text } = attempt;
  const phone = 'phone' in recipient ? recipient.phone : null;
  await updateMessage(context, message.id, {
    attemptCount: message.attemptCount + 1,
    recipientName,
    phone,
    text,
  });
  if (text !== message.text) await updateDeliveredMessage(context, message.id, { text });
  return sender.send({ id: message.id, phoneNumberId, recipient, content });
}

async function recordAttempt(
  unitContext: UnitContext,
  messageId: string,
  result: AttemptResult,
): Promise<void> {
  await runInTransaction(unitContext, async (context) => {
    const message = await findMessage(context, messageId);
    // A status can arrive through the webhook before the attempt returns.
    if (message?.status !== 'queued') return;
    if ('reason' in result) await recordFailure(context, message, result);
    else await recordProgress(context, message, 'sent', result.providerMessageId);
  });
}

/** Makes one attempt at a queued message. `prepareAttempt` reads the current facts, right before sending. */
export async function deliverMessage(
  baseContext: Context,
  { unitId, messageId }: DeliveryPayload,
  prepareAttempt: PrepareAttempt,
): Promise<void> {
  const unitContext = await createUnitContext(baseContext, unitId);
  const queuedMessage = await findMessage(unitContext, messageId);
  if (queuedMessage?.status !== 'queued') return;
  const result = await runAttempt(unitContext, queuedMessage, prepareAttempt);
  await recordOutcome(() => recordAttempt(unitContext, messageId, result));
}

export async function applyDeliveryStatus(
  baseContext: Context,
  { unitId, messageId, providerMessageId, status, errorCode }: WithUnitId<DeliveryStatus>,
): Promise<void> {
  await runInTransaction(await createUnitContext(baseContext, unitId), async (context) => {
    const message = messageId
      ? await findMessage(context, messageId)
      : await findMessageByProviderId(context, providerMessageId);
    if (!message) return;
    if (status !== 'failed') return recordProgress(context, message, status, providerMessageId);

    const isInTransit = message.status === 'queued' || message.status === 'sent';
    if (!isInTransit || message.failedProviderMessageIds.includes(providerMessageId)) return;
    const failedProviderMessageIds = [...message.failedProviderMessageIds, providerMessageId];
    await updateMessage(context, message.id, { failedProviderMessageIds });
    await recordFailure(context, message, classifyWhatsAppError(errorCode));
  });
}
