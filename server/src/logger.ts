import { pino, type Logger } from 'pino';
import type { Config } from './config.js';

/** Log a failure as `{ error }`. Only its stack is kept: a database error's other fields hold row values. */
export function createLogger(config: Config): Logger {
  return pino({
    level: config.LOG_LEVEL,
    serializers: { error: (error: unknown) => (error instanceof Error ? error.stack : String(error)) },
  });
}
