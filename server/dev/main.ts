import { parseArgs } from 'node:util';
import { runCommand } from '../src/commands/runCommand.js';
import { parseConfig } from '../src/config.js';
import { createContext, systemActor } from '../src/context.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createRuntime } from '../src/runtime.js';
import { startServer, stopOnSignal } from '../src/startServer.js';
import { createDevAdapters } from './createDevAdapters.js';
import { createSiblingDatabase, dropSiblingDatabase } from './databases.js';
import { seedDatabase } from './demo/seedDatabase.js';
import { DEV_WHATSAPP_APP_SECRET } from './whatsAppWebhook.js';

const { values: options } = parseArgs({
  options: {
    database: { type: 'string', default: 'dev' },
    reset: { type: 'boolean', default: false },
    empty: { type: 'boolean', default: false },
    'seed-only': { type: 'boolean', default: false },
  },
});

await runCommand(async () => {
  if (options.reset) await dropSiblingDatabase(options.database);
  // A copy of .env.example sets these to the empty string, hence || and not ??.
  const port = process.env.PORT || '3000';
  const config = parseConfig({
    ...process.env,
    HOST: process.env.HOST || '0.0.0.0',
    PORT: port,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    CORS_ORIGINS: process.env.CORS_ORIGINS || 'http://localhost:8082',
    PUBLIC_URL: process.env.PUBLIC_URL || `http://localhost:${port}`,
    // Production secrets in server/.env must not sign demo logins.
    TOKEN_SECRET: 'development-only-secret-for-demo-data',
    WHATSAPP_APP_SECRET: DEV_WHATSAPP_APP_SECRET,
    WHATSAPP_VERIFY_TOKEN: 'development-only-verify-token',
    DATABASE_URL: await createSiblingDatabase(options.database),
  });
  await migrateDatabase(config.DATABASE_URL);

  const adapters = createDevAdapters();
  const { runtime, pool } = createRuntime(config, adapters);
  await seedDatabase(createContext(runtime, systemActor), options.empty ? 'empty' : 'demo');
  await pool.end();
  if (options['seed-only']) return;

  stopOnSignal(await startServer(config, adapters));
  console.log(`API ready at ${config.PUBLIC_URL}`);
});
