import { addMinutes } from 'date-fns';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { enqueueJob, enqueueJobs, type Job } from '../../jobs/defineJob.js';
import { recordOutcome } from '../../jobs/recordOutcome.js';
import type { Language } from '../../values/language.js';
import { composeMail } from '../branding/index.js';
import {
  createMessages,
  deliverContactMessage,
  dismissMessages,
  getDeliveryJob,
  type DeliveryPayload,
  type NewMessage,
} from '../messaging/index.js';
import {
  findCopy,
  findCopyByMessageId,
  findWhatsAppCopies,
  lockPendingCopies,
  updateCopies,
  updateUnsentMail,
  type Copy,
  type CopyStatus,
  type CopyUpdate,
} from './copyQueries.js';
import {
  checkWhatsAppCopiesJob,
  dispatchCopiesJob,
  sendAnnouncementMailJob,
  sendMailCopyJob,
  type MailCopyPayload,
  type WhatsAppCheckPayload,
} from './jobs.js';
import { getPostponedSendTime, getQuietHoursEnd } from './quietHours.js';
import { renderMailCopy, renderWhatsAppCopy, type NotificationContent } from './texts.js';

const BATCH_SIZE = 200;
const WHATSAPP_CHECK_DELAY_MINUTES = 2;

/** Like frequent writes, these jobs lock only their own rows, so attendance and payments do not wait for them. */
async function createJobContext(context: Context, unitId: string): Promise<UnitContext> {
  return { ...(await createUnitContext(context, unitId)), unitLock: 'shared' };
}

/** A copy that already has a message is one that WhatsApp did not take. */
function selectCopyStatus({ isCurrent, isOptedOut, channel, acceptsEmail, messageId }: Copy): CopyStatus {
  if (!isCurrent || isOptedOut) return 'none';
  if (channel === 'whatsapp' && !messageId) return 'whatsapp';
  return acceptsEmail ? 'email_queued' : 'none';
}

/** A copy carries no attachment, so its text says where that is. */
function toCopyContent(copy: Copy, language: Language): NotificationContent {
  if (!copy.parameters.attachmentCount) return copy;
  const hint = getTranslator(language, 'notifications')('copy.attachment');
  return { ...copy, parameters: { ...copy.parameters, text: `${copy.parameters.text}\n\n${hint}` } };
}

function toMessage({ unit }: UnitContext, copy: Copy): NewMessage {
  return {
    kind: 'notification',
    status: 'queued',
    isAnnouncement: copy.kind === 'announcement',
    contactId: copy.recipientId,
    payerId: copy.payerId,
    leadId: copy.leadId,
    recipientName: copy.name,
    phone: copy.phone,
    ...renderWhatsAppCopy(toCopyContent(copy, unit.language), unit, copy.name),
  };
}

function enqueueWhatsAppCheck(context: UnitContext, notificationIds: string[]): Promise<void> {
  const runAt = addMinutes(context.now, WHATSAPP_CHECK_DELAY_MINUTES);
  return enqueueJob(context, checkWhatsAppCopiesJob, { unitId: context.unit.id, notificationIds }, { runAt });
}

/** Returns each copy's message id, by notification id. */
async function queueWhatsAppCopies(
  context: UnitContext,
  copies: Copy[],
): Promise<Map<string, string | undefined>> {
  if (copies.length === 0) return new Map();
  const messages = await createMessages(
    context,
    copies.map((copy) => toMessage(context, copy)),
  );
  await enqueueWhatsAppCheck(
    context,
    copies.map(({ id }) => id),
  );
  return new Map(copies.map(({ id }, index) => [id, messages[index]?.id]));
}

function getMailJob({ kind }: Copy): Job<MailCopyPayload> {
  return kind === 'announcement' ? sendAnnouncementMailJob : sendMailCopyJob;
}

/** A failed WhatsApp copy that an email replaces leaves the list of failures, or "Send all again" would repeat it. */
async function queueMailCopies(context: UnitContext, copies: Copy[]): Promise<void> {
  for (const job of [sendMailCopyJob, sendAnnouncementMailJob]) {
    const payloads = copies
      .filter((copy) => getMailJob(copy) === job)
      .map(({ id }) => ({ unitId: context.unit.id, notificationId: id }));
    await enqueueJobs(context, job, payloads);
  }
  await dismissMessages(
    context,
    copies.flatMap(({ messageId }) => messageId ?? []),
  );
}

async function queueCopies(context: UnitContext, copies: Copy[]): Promise<void> {
  const filterCopies = (status: CopyStatus): Copy[] =>
    copies.filter((copy) => selectCopyStatus(copy) === status);
  const messageIdById = await queueWhatsAppCopies(context, filterCopies('whatsapp'));
  await queueMailCopies(context, filterCopies('email_queued'));
  const updates = copies.map((copy): CopyUpdate => ({
    id: copy.id,
    copyStatus: selectCopyStatus(copy),
    messageId: messageIdById.get(copy.id),
  }));
  await updateCopies(context, updates);
}

/** Queues one batch and the job for the next. A copy leaves `pending` in the transaction that queues it, so only once. */
export async function dispatchCopies(baseContext: Context, payload: { unitId: string }): Promise<void> {
  await runInTransaction(await createJobContext(baseContext, payload.unitId), async (context) => {
    const quietHoursEnd = getQuietHoursEnd(context);
    const copies = await lockPendingCopies(context, BATCH_SIZE, quietHoursEnd);
    if (copies.length > 0) await queueCopies(context, copies);
    if (copies.length === BATCH_SIZE) await enqueueJob(context, dispatchCopiesJob, payload);
    else if (quietHoursEnd) {
      const jobKey = `${dispatchCopiesJob.name}:${payload.unitId}`;
      await enqueueJob(context, dispatchCopiesJob, payload, { runAt: quietHoursEnd, jobKey });
    }
  });
}

export async function sendWhatsAppCopy(baseContext: Context, payload: DeliveryPayload): Promise<void> {
  const context = await createUnitContext(baseContext, payload.unitId);
  const copy = await findCopyByMessageId(context, payload.messageId);
  const runAt = copy && getPostponedSendTime(context, copy.startsAt);
  if (!runAt) return deliverContactMessage(baseContext, payload);
  await enqueueJob(context, getDeliveryJob('notification', copy.kind === 'announcement'), payload, { runAt });
}

export async function checkWhatsAppCopies(
  baseContext: Context,
  { unitId, notificationIds }: WhatsAppCheckPayload,
): Promise<void> {
  await runInTransaction(await createJobContext(baseContext, unitId), async (context) => {
    const copies = await findWhatsAppCopies(context, notificationIds);
    const queuedIds = copies.filter(({ status }) => status === 'queued').map(({ id }) => id);
    if (queuedIds.length > 0) await enqueueWhatsAppCheck(context, queuedIds);
    const failedCopies = copies.filter(({ status }) => status === 'not_sent');
    if (failedCopies.length === 0) return;
    await updateCopies(
      context,
      failedCopies.map(({ id }) => ({ id, copyStatus: 'pending' })),
    );
    await enqueueJob(context, dispatchCopiesJob, { unitId });
  });
}

/**
 * A refusal is retried, and so is an attempt that a crash left in `email_sending`. Every attempt has the same
 * Message-ID, by which a mailbox can drop a repeat.
 */
export async function sendMailCopy(
  baseContext: Context,
  { unitId, notificationId }: MailCopyPayload,
): Promise<void> {
  const context = await createUnitContext(baseContext, unitId);
  const { mailSender } = context.adapters;
  const copy = await findCopy(context, notificationId);
  if (!mailSender || !copy?.email || !copy.isCurrent || copy.isOptedOut) {
    await updateUnsentMail(context, notificationId, 'none');
    return;
  }
  const runAt = getPostponedSendTime(context, copy.startsAt);
  if (runAt) return enqueueJob(context, getMailJob(copy), { unitId, notificationId }, { runAt });

  const language = copy.language ?? context.unit.language;
  const t = getTranslator(language, 'notifications', 'copy');
  const { subject, text } = renderMailCopy(toCopyContent(copy, language), { ...context.unit, language });
  const mail = await composeMail(
    context,
    { email: copy.email, language, unitId },
    {
      subject,
      greeting: t('greeting', { recipientName: copy.name }),
      introduction: text,
      footer: t('mailFooter'),
    },
  );
  if (!(await updateUnsentMail(context, notificationId, 'email_sending'))) return;
  const messageId = `<${notificationId}@${new URL(context.config.PUBLIC_URL).hostname}>`;
  try {
    await mailSender.sendMail({ ...mail, messageId });
  } catch (error) {
    await updateUnsentMail(context, notificationId, 'email_queued');
    throw error;
  }
  await recordOutcome(() => updateUnsentMail(context, notificationId, 'email'));
}
