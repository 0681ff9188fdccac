import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { deleteExpiredRows } from '../../src/workflows/retention/service.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test.each([
  [29, 1],
  [31, 0],
])('deleteExpiredRows after %i days leaves %i idempotency key', async (dayCount, expectedRowCount) => {
  const { admin } = await createTestSchool(server);
  const key = randomUUID();
  await readBody(admin.post('/people', { kind: 'student', fullName: 'Ana' }).set('Idempotency-Key', key));
  const context = server.createContext();
  await deleteExpiredRows({ ...context, now: addDays(context.now, dayCount) });
  const rows = await server.database
    .selectFrom('idempotencyKeys')
    .select('key')
    .where('key', '=', key)
    .execute();
  expect(rows).toHaveLength(expectedRowCount);
});
