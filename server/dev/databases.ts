import pg from 'pg';
import { StartupError } from '../src/config.js';
import { connectClient } from '../src/database/connection.js';

function getBaseUrl(): URL {
  const databaseUrl = process.env.DATABASE_URL ?? '';
  if (!URL.canParse(databaseUrl)) {
    throw new StartupError(
      'Set DATABASE_URL in the environment or in server/.env, for example postgres://user:password@localhost:5432/cognate',
    );
  }
  return new URL(databaseUrl);
}

function getDatabaseName(suffix: string): string {
  return `${decodeURIComponent(getBaseUrl().pathname.slice(1)) || 'cognate'}_${suffix}`;
}

function replaceDatabaseName(databaseName: string): string {
  const url = getBaseUrl();
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

/** Connects to the maintenance database, so the one that DATABASE_URL names is never opened. */
async function runMaintenanceQuery(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = await connectClient(replaceDatabaseName('postgres'));
  try {
    return await client.query(statement, values);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === '42501') {
      throw new StartupError(`The user in DATABASE_URL needs the CREATEDB privilege (${error.message}).`);
    }
    throw error;
  } finally {
    await client.end();
  }
}

/** Creates `<name>_<suffix>` beside the database that DATABASE_URL names, if absent, and returns its URL. */
export async function createSiblingDatabase(suffix: string, templateSuffix?: string): Promise<string> {
  const name = getDatabaseName(suffix);
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    const template = pg.escapeIdentifier(templateSuffix ? getDatabaseName(templateSuffix) : 'template0');
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${template} ENCODING 'UTF8'`,
    );
  }
  return replaceDatabaseName(name);
}

export async function dropSiblingDatabase(suffix: string): Promise<void> {
  const name = getDatabaseName(suffix);
  // WITH (FORCE) is refused while autovacuum runs in the database. A plain DROP stops autovacuum by itself.
  await runMaintenanceQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
}
