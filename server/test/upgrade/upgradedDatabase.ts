import { randomBytes } from 'node:crypto';
import { afterAll } from 'vitest';
import { createSiblingDatabase, dropSiblingDatabase } from '../../dev/databases.js';
import { connectClient } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

/** Restores `dump` into a new database and migrates it. Returns the database's suffix. */
export async function createUpgradedDatabase(dump: string) {
  const suffix = `test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createSiblingDatabase(suffix);
  afterAll(() => dropSiblingDatabase(suffix));
  const client = await connectClient(databaseUrl);
  await client.query(dump);
  await client.end();
  await migrateDatabase(databaseUrl);
  return suffix;
}
