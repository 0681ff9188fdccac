import { runCommand } from './commands/runCommand.js';
import { parseConfig } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createAdapters } from './integrations/createAdapters.js';
import { startServer, stopOnSignal } from './startServer.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const server = await startServer(config, createAdapters(config));
  stopOnSignal(server);
  server.runtime.logger.info({ host: config.HOST, port: server.port }, 'listening');
});
