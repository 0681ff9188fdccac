import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { ForbiddenError, UnauthenticatedError } from '../../errors/httpErrors.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { enqueueJobs, type Job } from '../../jobs/defineJob.js';
import {
  applyDeliveryStatusJob,
  applySenderEventJob,
  changeUserIdJob,
  receiveMessageJob,
  type WithUnitId,
} from './jobs.js';
import type { SubscriptionQuery } from './schemas.js';
import { parseWebhookPayload, type WebhookChange } from './webhookPayload.js';
import {
  findUnitsByPhoneNumberIds,
  insertInboundMessageIds,
  markInboundMessageProcessed,
} from './webhookQueries.js';

function areSecretsEqual(first: string, second: string): boolean {
  // timingSafeEqual requires equal lengths, which the digests have.
  const computeDigest = (secret: string): Buffer => createHash('sha256').update(secret).digest();
  return timingSafeEqual(computeDigest(first), computeDigest(second));
}

/** The value of X-Hub-Signature-256 for `rawBody`. */
export function computeWebhookSignature(rawBody: Buffer | string, appSecret: string): string {
  return `sha256=${createHmac('sha256', appSecret).update(rawBody).digest('hex')}`;
}

export function verifyWebhookSignature({ config }: Context, rawBody: Buffer, signature = ''): void {
  const appSecret = config.WHATSAPP_APP_SECRET;
  if (!appSecret || !areSecretsEqual(signature, computeWebhookSignature(rawBody, appSecret))) {
    throw new UnauthenticatedError('X-Hub-Signature-256 is not the HMAC of the body with the app secret');
  }
}

export function confirmSubscription({ config }: Context, query: SubscriptionQuery): FileResponse {
  const verifyToken = config.WHATSAPP_VERIFY_TOKEN;
  if (!verifyToken || !areSecretsEqual(query['hub.verify_token'], verifyToken)) {
    throw new ForbiddenError('hub.verify_token does not match WHATSAPP_VERIFY_TOKEN');
  }
  return { content: query['hub.challenge'], contentType: 'text/plain' };
}

async function assignUnits(context: Context, changes: WebhookChange[]): Promise<WithUnitId<WebhookChange>[]> {
  const phoneNumberIds = changes.map((change) => change.phoneNumberId);
  const units = await findUnitsByPhoneNumberIds(context, phoneNumberIds);
  return changes.flatMap((change) => {
    const { phoneNumberId } = change;
    const unit = units.find((candidate) => candidate.whatsappPhoneNumberId === phoneNumberId);
    if (!unit) context.logger.warn({ phoneNumberId }, 'no unit has the phoneNumberId of a WhatsApp webhook');
    return unit ? [{ ...change, unitId: unit.id }] : [];
  });
}

async function enqueueNewMessages<TMessage extends WithUnitId<{ providerMessageId: string }>>(
  context: Context,
  job: Job<TMessage>,
  messages: TMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const insertedRows = await insertInboundMessageIds(context, messages);
  const newIds = new Set(insertedRows.map((row) => row.providerMessageId));
  const newMessages = messages.filter((message) => newIds.has(message.providerMessageId));
  await enqueueJobs(context, job, newMessages);
}

/** Stores a verified body's events as jobs, so that the response does not wait for their processing. */
export async function storeWebhookEvents(context: Context, body: unknown): Promise<void> {
  const changes = await assignUnits(context, parseWebhookPayload(body));
  const collectEvents = <TEvent>(getEvents: (change: WebhookChange) => TEvent[]): WithUnitId<TEvent>[] =>
    changes.flatMap((change) => getEvents(change).map((event) => ({ ...event, unitId: change.unitId })));
  const messages = collectEvents((change) => change.messages);
  const senderEvents = collectEvents((change) => change.senderEvents);
  const statuses = collectEvents((change) => change.statuses);
  const userIdChanges = collectEvents((change) => change.userIdChanges);

  await runInTransaction(context, async (transactionContext) => {
    await enqueueNewMessages(transactionContext, receiveMessageJob, messages);
    await enqueueNewMessages(transactionContext, applySenderEventJob, senderEvents);
    await enqueueJobs(transactionContext, applyDeliveryStatusJob, statuses);
    await enqueueJobs(transactionContext, changeUserIdJob, userIdChanges);
  });
}

/** Returns false when the message was processed before. Call it in the transaction that processes it. */
export async function claimInboundMessage(context: UnitContext, providerMessageId: string): Promise<boolean> {
  return (await markInboundMessageProcessed(context, providerMessageId)) !== undefined;
}
