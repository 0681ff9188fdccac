import { fileURLToPath } from 'node:url';
import { Logger as WorkerLogger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { connectClient } from './connection.js';

const MIGRATION_LOCK_ID = 2_646_283;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const discardLog = (): void => undefined;

/** Applies all pending migrations, or none if one fails. Instances that start together wait for each other. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runner({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: discardLog,
    });
    await migrateJobQueue({ connectionString: databaseUrl, logger: new WorkerLogger(() => discardLog) });
  } finally {
    await client.end();
  }
}
