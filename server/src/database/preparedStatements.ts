import { randomUUID } from 'node:crypto';
import {
  sql,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
  type RawBuilder,
} from 'kysely';
import pg from 'pg';

// These bound the memory that a connection's plans take in PostgreSQL. Other statements run unnamed.
export const MAX_PREPARED_STATEMENT_COUNT = 200;
const MAX_PREPARED_STATEMENT_LENGTH = 8_000;

/** The error code with which PostgreSQL refuses a prepared statement whose result columns have changed. */
const FEATURE_NOT_SUPPORTED = '0A000';

const CUSTOM_PLAN_MARKER = '/* custom plan */';

/**
 * Makes PostgreSQL plan the enclosing statement for its parameter values at each execution. It is for a
 * `condition` that matches few rows or most of them, depending on those values.
 */
export function requireCustomPlan<TValue>(condition: RawBuilder<TValue>): RawBuilder<TValue> {
  return sql`${sql.raw(CUSTOM_PLAN_MARKER)} ${condition}`;
}

/**
 * Adapts `pool` for Kysely so that each connection parses a statement once and PostgreSQL can reuse its
 * plan. Planning costs more than execution for most queries of this server: without this adapter, the
 * benchmark's p50 is 45% slower. No result is cached.
 */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  let statementNamesByClient = new WeakMap<pg.PoolClient, Map<string, string>>();

  function getStatementName(client: pg.PoolClient, text: string): string | undefined {
    if (text.length > MAX_PREPARED_STATEMENT_LENGTH || text.includes(CUSTOM_PLAN_MARKER)) return undefined;
    const nameByText = statementNamesByClient.get(client) ?? new Map<string, string>();
    statementNamesByClient.set(client, nameByText);
    if (!nameByText.has(text) && nameByText.size < MAX_PREPARED_STATEMENT_COUNT) {
      nameByText.set(text, randomUUID());
    }
    return nameByText.get(text);
  }

  async function executeStatement(client: pg.PoolClient, text: string, values: unknown[]): Promise<unknown> {
    const isInTransaction = client.getTransactionStatus() !== 'I';
    try {
      return await client.query({ name: getStatementName(client, text), text, values });
    } catch (error) {
      if (!(error instanceof pg.DatabaseError) || error.code !== FEATURE_NOT_SUPPORTED) throw error;
      // Another instance's migration has changed a table, so every connection prepares its statements again.
      statementNamesByClient = new WeakMap();
      if (isInTransaction) throw error;
      return client.query(text, values);
    }
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    function query<TRow>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<TRow>>;
    function query<TRow>(cursor: PostgresCursor<TRow>): PostgresCursor<TRow>;
    function query(text: unknown, values: readonly unknown[] = []): unknown {
      if (typeof text !== 'string') throw new Error('cursors are not supported');
      return executeStatement(client, text, [...values]);
    }
    return { query, release: (destroy) => client.release(destroy) };
  }

  return { connect: async () => wrapClient(await pool.connect()), end: () => pool.end() };
}

/** An array of a few ids, one parameter each. PostgreSQL replans a statement whose array has an unknown length. */
export function toIdArray(ids: string[]): RawBuilder<string[]> {
  return sql`array[${sql.join(ids)}]::uuid[]`;
}

/** An array of constants in the statement's text, so that PostgreSQL reuses its plan. Never pass user input. */
export function toLiteralArray(constants: string[]): RawBuilder<string[]> {
  return sql`array[${sql.join(constants.map((constant) => sql.lit(constant)))}]::text[]`;
}
