import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config.js';
import { enablePreparedStatements } from './preparedStatements.js';
import type { DB } from './schema.generated.js';

export type Database = Kysely<DB>;

// By default pg parses DATE into a local Date, which shifts the day in other time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

// The timeout frees the locks of a vanished instance. The planner's defaults suit spinning disks, and at
// the default work_mem a large report sorts on disk.
const SESSION_SETTINGS = `
  set idle_in_transaction_session_timeout = '60s';
  set timezone = 'UTC';
  set jit = off;
  set random_page_cost = 1.1;
  set work_mem = '16MB'`;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 16,
    // A connection holds its prepared statements, so an idle one is kept, and an old one makes room for new ones.
    idleTimeoutMillis: 300_000,
    maxLifetimeSeconds: 3_600,
    connectionTimeoutMillis: 10_000,
    // These end a connection whose other side has vanished, so that it holds no request.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // PgBouncer refuses these settings as startup parameters.
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  // Without these listeners a dropped connection would terminate the process.
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const dialect = new PostgresDialect({ pool: enablePreparedStatements(pool) });
  return new Kysely<DB>({ dialect, plugins: [new CamelCasePlugin()] });
}

/** Opens a single connection, for work that precedes the pool. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof Error && error.message ? error.message : 'connection refused';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start the server or correct DATABASE_URL.`,
    );
  }
  return client;
}
