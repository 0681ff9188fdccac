import { sql } from 'kysely';
import type { Permission } from '../access/permissions.js';
import type { Subject } from '../access/recipients.js';
import type { Context } from '../context.js';
import type { UnitEvent } from './messages.js';

export const LIVE_CHANNEL = 'live_events';

/** `permission` replaces those of the event's type, for a record that fewer may read. No client gets the field. */
export type PublishedEvent = UnitEvent & { permission?: Permission };

/** `sessions_ended` reaches no client: it makes every instance close the user's ended sockets. */
export type LiveEvent = PublishedEvent | { type: 'sessions_ended'; userId: string };

/** A recipient needs one of the type's permissions, and the record in their row scope. */
const permissionsByEventType: Record<UnitEvent['type'], Permission[]> = {
  activity: ['activity.read'],
  task: ['tasks.manage'],
  lead: ['leads.manage'],
  conversation: ['conversations.use'],
  pay: ['pay.read'],
  message: ['messages.manage'],
  account: ['staff.manage'],
  installment: ['invoices.read'],
  attendance: ['attendance.record', 'progress.read'],
  grade: ['grades.record', 'progress.read'],
  schedule: ['lessons.read'],
  coursework: ['coursework.read'],
  notification: ['notifications.read'],
  announcement: ['announcements.send'],
  guardian: ['people.manage', 'portal.read'],
  student: ['people.manage', 'portal.read'],
};

export function toSubject({ type, permission, ...ids }: PublishedEvent): Subject {
  return { ...ids, permissions: permission ? [permission] : permissionsByEventType[type] };
}

/** PostgreSQL delivers the events to every instance when the context's transaction commits. */
export async function publishEvents(context: Context, events: LiveEvent[]): Promise<void> {
  if (events.length === 0) return;
  await sql`
    select count(pg_notify(${LIVE_CHANNEL}, event::text))
    from json_array_elements(${JSON.stringify(events)}) as event`.execute(context.database);
}
