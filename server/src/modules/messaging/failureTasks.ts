import type { UnitContext } from '../../context.js';
import type { MessageFailureReason } from '../../database/schema.generated.js';
import { getTranslator } from '../../i18n/translator.js';
import { raiseTask, resolveTask } from '../tasks/index.js';
import { hasUnansweredMessage } from './conversations/messageQueries.js';
import type { MessageRow } from './queries.js';

export interface MessageFailure {
  reason: MessageFailureReason;
  errorCode: number | null;
}

/** The deduplicationKey of the one open task that asks staff to answer a contact. */
export function getHandoverTaskKey(contactId: string): string {
  return `handover:${contactId}`;
}

/** Tells staff of a final failure that needs a person: a fault in the setup, or a lead left without a reply. */
export async function raiseFailureTasks(
  context: UnitContext,
  { kind, leadId, recipientName }: MessageRow,
  { reason, errorCode }: MessageFailure,
): Promise<void> {
  const t = getTranslator(context.unit.language, 'messaging', 'failureTasks');
  if (reason === 'account_fault' || reason === 'template_fault') {
    const note = errorCode === null ? null : t('errorCode', { errorCode });
    await raiseTask(context, {
      title: t(reason),
      note,
      permission: 'settings.manage',
      deduplicationKey: `whatsapp:${reason}`,
    });
  }
  if (leadId && kind !== 'notification' && reason !== 'opted_out' && reason !== 'superseded') {
    const title = t('unsentReply', { name: recipientName });
    await raiseTask(context, { title, leadId, deduplicationKey: getHandoverTaskKey(leadId) });
  }
}

/** Completes the task for a lead's unsent reply once that reply goes out, unless the lead waits for another. */
export async function resolveFailureTask(
  context: UnitContext,
  { leadId, requeuedAt }: MessageRow,
): Promise<void> {
  if (!leadId || !requeuedAt || (await hasUnansweredMessage(context, leadId))) return;
  await resolveTask(context, getHandoverTaskKey(leadId));
}
