import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSiblingDatabase, dropSiblingDatabase } from '../../dev/databases.js';
import { connectClient } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { releases } from './releases.js';

const migrationsDirectory = new URL('../../migrations/', import.meta.url);

function hashMigration(fileName: string) {
  return createHash('sha256')
    .update(readFileSync(new URL(fileName, migrationsDirectory)))
    .digest('hex');
}

describe.each(releases)('release $version', ({ sha256ByMigration }) => {
  const releasedFileNames = Object.keys(sha256ByMigration);

  test('its migrations are unchanged', () => {
    const hashes = Object.fromEntries(
      releasedFileNames.map((fileName) => [fileName, hashMigration(fileName)]),
    );
    expect(hashes).toEqual(sha256ByMigration);
  });

  test('every later migration sorts after its migrations', () => {
    const fileNames = readdirSync(migrationsDirectory).toSorted();
    expect(fileNames.slice(0, releasedFileNames.length)).toEqual(releasedFileNames);
  });
});

test('migrateDatabase applies no pending migration when the last one fails', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'migrations-'));
  writeFileSync(path.join(directory, '1800000000001_valid.sql'), 'CREATE TABLE first_table (id integer);');
  writeFileSync(path.join(directory, '1800000000002_invalid.sql'), 'SELECT 1 / 0;');
  const suffix = `test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createSiblingDatabase(suffix);
  const client = await connectClient(databaseUrl);
  onTestFinished(async () => {
    await client.end();
    await dropSiblingDatabase(suffix);
    rmSync(directory, { recursive: true });
  });

  await expect(migrateDatabase(databaseUrl, directory)).rejects.toThrow('division by zero');

  const { rows } = await client.query("SELECT to_regclass('first_table') AS name");
  expect(rows).toEqual([{ name: null }]);
});
