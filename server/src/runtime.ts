import type pg from 'pg';
import type { Config } from './config.js';
import type { Runtime } from './context.js';
import { createDatabase, createPool } from './database/connection.js';
import type { Adapters } from './integrations/adapters.js';
import { createLogger } from './logger.js';
import { createRateLimits } from './rateLimits.js';

/** The caller ends `pool` when it is done. */
export function createRuntime(config: Config, adapters: Adapters): { runtime: Runtime; pool: pg.Pool } {
  const logger = createLogger(config);
  const pool = createPool(config.DATABASE_URL, logger);
  const database = createDatabase(pool);
  return { runtime: { config, adapters, logger, database, rateLimits: createRateLimits(pool) }, pool };
}
