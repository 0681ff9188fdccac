import { sql } from 'kysely';
import { vi } from 'vitest';

/** Resolves to the process id of a connection to `database`, once one is waiting for a lock. */
export function waitForBlockedBackend(database): Promise<number> {
  const query = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await query.execute(database)).rows[0]?.pid, {
    timeout: 20_000,
    interval: 10,
  });
}
