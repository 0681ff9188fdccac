import { execFileSync } from 'node:child_process';
import { runCommand } from '../src/commands/runCommand.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createSiblingDatabase, dropSiblingDatabase } from './databases.js';

await runCommand(async () => {
  const suffix = `codegen_${process.pid}`;
  const databaseUrl = await createSiblingDatabase(suffix);
  try {
    await migrateDatabase(databaseUrl);
    execFileSync('kysely-codegen', { env: { ...process.env, DATABASE_URL: databaseUrl }, stdio: 'inherit' });
  } finally {
    await dropSiblingDatabase(suffix);
  }
});
