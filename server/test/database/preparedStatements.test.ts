import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { MAX_PREPARED_STATEMENT_COUNT, requireCustomPlan } from '../../src/database/preparedStatements.js';
import { startTestServer } from '../support/testServer.js';

const { database } = await startTestServer();

async function createSampleTable(connection, name: string) {
  await sql`create table ${sql.table(name)} as select 1 as first`.execute(connection);
  return {
    selectRows: async (executor) => (await sql`select * from ${sql.table(name)}`.execute(executor)).rows,
    addColumn: () => sql`alter table ${sql.table(name)} add second int default 2`.execute(connection),
  };
}

async function listPreparedStatements(connection) {
  const { rows } = await sql`select statement from pg_prepared_statements`.execute(connection);
  return rows.map((row) => row.statement);
}

test('a repeated statement is prepared once', () =>
  database.connection().execute(async (connection) => {
    for (const value of ['a', 'b']) await sql`select upper(${value})`.execute(connection);
    const statements = await listPreparedStatements(connection);
    expect(statements.filter((statement) => statement.includes('upper'))).toHaveLength(1);
  }));

test('a statement that requires a custom plan is not prepared', () =>
  database.connection().execute(async (connection) => {
    await sql`select where ${requireCustomPlan(sql`'text' like ${'t%'}`)}`.execute(connection);
    expect((await listPreparedStatements(connection)).join()).not.toContain('like');
  }));

test('a read succeeds after a migration adds a column to its table', () =>
  database.connection().execute(async (connection) => {
    const { selectRows, addColumn } = await createSampleTable(connection, 'read_sample');
    await selectRows(connection);
    await addColumn();
    expect(await selectRows(connection)).toEqual([{ first: 1, second: 2 }]);
  }));

test('a transaction that a migration made fail succeeds when it is retried', () =>
  database.connection().execute(async (connection) => {
    const { selectRows, addColumn } = await createSampleTable(connection, 'transaction_sample');
    await selectRows(connection);
    await addColumn();
    await expect(connection.transaction().execute(selectRows)).rejects.toThrow('cached plan');
    expect(await connection.transaction().execute(selectRows)).toEqual([{ first: 1, second: 2 }]);
  }));

test('a connection stops preparing statements at its limit', () =>
  database.connection().execute(async (connection) => {
    const selectDistinctStatements = async (offset: number) => {
      for (let index = 0; index < MAX_PREPARED_STATEMENT_COUNT; index++) {
        await sql`select ${sql.lit(offset + index)}`.execute(connection);
      }
    };
    await selectDistinctStatements(0);
    const statementCount = (await listPreparedStatements(connection)).length;
    await selectDistinctStatements(MAX_PREPARED_STATEMENT_COUNT);
    expect(await listPreparedStatements(connection)).toHaveLength(statementCount);
  }));
