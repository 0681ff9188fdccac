import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('a connection gets its settings from its session, because PgBouncer refuses them at startup', async () => {
  const { rows } = await server.pool.query(`
    SELECT name, setting, source FROM pg_settings
    WHERE name IN ('idle_in_transaction_session_timeout', 'jit', 'TimeZone') ORDER BY lower(name)`);
  expect(rows).toEqual([
    { name: 'idle_in_transaction_session_timeout', setting: '60000', source: 'session' },
    { name: 'jit', setting: 'off', source: 'session' },
    { name: 'TimeZone', setting: 'UTC', source: 'session' },
  ]);
});
