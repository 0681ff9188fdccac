import { parseConfig } from '../config.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  await migrateDatabase(parseConfig(process.env).DATABASE_URL);
  console.log('The database is up to date.');
});
