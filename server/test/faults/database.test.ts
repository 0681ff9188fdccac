import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { isTransientDatabaseError } from '../../src/database/transientErrors.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedBackend } from '../support/waitForBlockedBackend.js';

const server = await startTestServer();
const { admin } = await createTestSchool(server);

/** Sends a write, and ends its database connection while the write waits for a row lock. */
async function interruptWrite() {
  const { id } = await createTestStudent(admin);
  const sendWrite = () => admin.patch(`/people/${id}`, { fullName: 'Ana Lima' }).set('Idempotency-Key', id);
  const response = await server.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('people').select('id').where('id', '=', id).forUpdate().execute();
    const pendingResponse = Promise.resolve(sendWrite());
    await sql`select pg_terminate_backend(${await waitForBlockedBackend(server.database)})`.execute(
      transaction,
    );
    return pendingResponse;
  });
  return { response, sendWrite };
}

test('a write that loses its database connection returns 503 with Retry-After', async () => {
  const { response } = await interruptWrite();
  expect([response.status, response.body.code, response.get('Retry-After')]).toEqual([
    503,
    'service_unavailable',
    '1',
  ]);
});

test('a write that returned 503 succeeds when repeated with its Idempotency-Key', async () => {
  const { sendWrite } = await interruptWrite();
  expect((await sendWrite()).body.fullName).toBe('Ana Lima');
});

test.each([
  ['deadlock_detected', true],
  ['too_many_connections', true],
  ['cannot_connect_now', true],
  ['unique_violation', false],
])('isTransientDatabaseError for %s is %s', async (condition, isTransient) => {
  const error = await sql
    .raw(`do $$ begin raise ${condition}; end $$`)
    .execute(server.database)
    .catch((reason) => reason);
  expect(isTransientDatabaseError(error)).toBe(isTransient);
});

test('a request that finds the pool full for 10 seconds returns 503', async () => {
  const { pool } = server;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  onTestFinished(() => clients.forEach((client) => client.release()));
  expect((await admin.get('/health')).status).toBe(503);
});
