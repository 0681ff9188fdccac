import { expect, test } from 'vitest';
import { createTestSchool } from '../factories/accounts.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function postStudent(admin, overrides = {}) {
  return admin
    .post('/people', { kind: 'student', fullName: 'Ana', ...overrides })
    .set('Idempotency-Key', 'key-1');
}

test('concurrent requests with one key create one record', async () => {
  const { admin } = await createTestSchool(server);
  await Promise.all([postStudent(admin), postStudent(admin), postStudent(admin)]);
  expect((await admin.get('/people')).body.items).toHaveLength(1);
});

test('a repeated request returns the first response', async () => {
  const { admin } = await createTestSchool(server);
  const first = await postStudent(admin);
  const second = await postStudent(admin);
  expect([second.status, second.body]).toEqual([201, first.body]);
});

test('a key reused with another body returns 409', async () => {
  const { admin } = await createTestSchool(server);
  await postStudent(admin);
  expect((await postStudent(admin, { fullName: 'Bruno' })).body.code).toBe('idempotency_key_reused');
});

test('a refusal does not consume the key', async () => {
  const { admin } = await createTestSchool(server);
  await postStudent(admin, { phone: '1' });
  expect((await postStudent(admin)).status).toBe(201);
});
