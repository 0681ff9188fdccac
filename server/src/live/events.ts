import { sql } from 'kysely';
import type { Context } from '../context.js';

export const LIVE_CHANNEL = 'live_events';

/** Events carry only a type and ids. The ids also decide who may receive the event. */
export type LiveEvent =
  | { type: 'activity'; unitId: string; entity: string; entityId: string }
  | { type: 'task'; unitId: string; taskId: string }
  | { type: 'lead'; unitId: string; leadId: string }
  | { type: 'installment'; unitId: string; studentId: string; invoiceId: string; installmentId: string }
  | { type: 'attendance'; unitId: string; studentId: string; classId: string; lessonId: string }
  | { type: 'grade'; unitId: string; studentId: string; classId: string; assessmentId: string }
  | { type: 'schedule'; unitId: string; classId: string }
  | { type: 'student'; unitId: string; studentId: string }
  | { type: 'sessions_ended'; userId: string };

/** PostgreSQL delivers the events to every instance when the context's transaction commits. */
export async function publishEvents(context: Context, events: LiveEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`select pg_notify(${LIVE_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    context.database,
  );
}
