import { sql } from 'kysely';
import { vi } from 'vitest';
import type { TestServer } from './testServer.js';

const COMMIT_LOCK_ID = sql.lit(2027);

/** Makes every transaction that has written a row wait, at its commit, while `runInterleaved` is starting requests. */
export async function installCommitBarrier({ database }: TestServer) {
  await sql`
    create function wait_at_commit() returns trigger language plpgsql as $$
    begin
      perform pg_advisory_xact_lock_shared(${COMMIT_LOCK_ID});
      return null;
    end $$`.execute(database);
  const { rows } = await sql`
    select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'`.execute(
    database,
  );
  for (const { tablename } of rows) {
    await sql`
      create constraint trigger wait_at_commit after insert or update or delete on ${sql.table(tablename)}
      initially deferred for each row execute function wait_at_commit()`.execute(database);
  }
}

async function countBlockedBackends({ database }: TestServer) {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await query.execute(database)).rows.length;
}

/**
 * Holds the lock that `lockQuery` takes, by default the commit barrier's, and starts each operation once the earlier
 * ones are blocked or finished. Then releases the lock and returns the results.
 */
export async function runInterleaved(
  server: TestServer,
  operations,
  lockQuery = sql`select pg_advisory_xact_lock(${COMMIT_LOCK_ID})`,
) {
  const pendingResults = [];
  let finishedCount = 0;
  await server.database.transaction().execute(async (transaction) => {
    await lockQuery.execute(transaction);
    for (const operation of operations) {
      pendingResults.push(Promise.resolve(operation()).finally(() => finishedCount++));
      await vi.waitUntil(
        async () => (await countBlockedBackends(server)) + finishedCount >= pendingResults.length,
        {
          timeout: 40_000,
          interval: 5,
        },
      );
    }
  });
  return Promise.all(pendingResults);
}
