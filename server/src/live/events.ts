import { sql } from 'kysely';
import type { Context } from '../context.js';
import type { UnitEvent } from './messages.js';

export const LIVE_CHANNEL = 'live_events';

/** `sessions_ended` reaches no client: it makes every instance close the user's ended sockets. */
export type LiveEvent = UnitEvent | { type: 'sessions_ended'; userId: string };

/** PostgreSQL delivers the events to every instance when the context's transaction commits. */
export async function publishEvents(context: Context, events: LiveEvent[]): Promise<void> {
  if (events.length === 0) return;
  await sql`
    select count(pg_notify(${LIVE_CHANNEL}, event::text))
    from json_array_elements(${JSON.stringify(events)}) as event`.execute(context.database);
}
