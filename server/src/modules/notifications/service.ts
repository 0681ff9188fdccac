import type { UnitContext } from '../../context.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { supersedeMessages } from '../messaging/index.js';
import type { Audience, NotificationEvent } from './events.js';
import { dispatchCopiesJob } from './jobs.js';
import { deleteEventNotifications, insertNotifications } from './writeQueries.js';

/** Notifies each event's audience in the caller's transaction: one statement, and one more for an urgent kind. */
export async function createNotifications(context: UnitContext, events: NotificationEvent[]): Promise<void> {
  if (events.length === 0) return;
  const pendingCopyCount = await insertNotifications(context, events);
  if (pendingCopyCount > 0) await enqueueJob(context, dispatchCopiesJob, { unitId: context.unit.id });
}

/**
 * Deletes the notifications of events that no longer hold, with their unsent copies. Returns the recipients who had
 * already read one or been sent its copy, and so need a correction. Returns null when there was no notification.
 */
export async function withdrawNotifications(
  context: UnitContext,
  eventKeys: string[],
): Promise<Audience | null> {
  const rows = await deleteEventNotifications(context, eventKeys);
  if (rows.length === 0) return null;
  await supersedeMessages(
    context,
    rows.flatMap(({ messageId }) => messageId ?? []),
  );
  const seenRows = rows.filter(({ wasSeen }) => wasSeen);
  return {
    payerIds: seenRows.flatMap(({ payerId }) => payerId ?? []),
    teacherIds: seenRows.flatMap(({ teacherId }) => teacherId ?? []),
    leadIds: seenRows.flatMap(({ leadId }) => leadId ?? []),
  };
}
