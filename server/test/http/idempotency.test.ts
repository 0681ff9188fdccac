import { expect, test } from 'vitest';
import { createTestSchool } from '../factories/users.js';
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

test('concurrent repeats that a rule would refuse return the first response', async () => {
  const { admin } = await createTestSchool(server);
  const { body: student } = await postStudent(admin);
  const deleteStudent = () => admin.delete(`/people/${student.id}`).set('Idempotency-Key', 'key-2');
  const responses = await Promise.all([deleteStudent(), deleteStudent(), deleteStudent()]);
  expect(responses.map((response) => response.ok)).toEqual([true, true, true]);
});

test('a repeated request records no second activity', async () => {
  const { admin } = await createTestSchool(server);
  await postStudent(admin);
  await postStudent(admin);
  expect((await admin.get('/activities')).body.items).toHaveLength(1);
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

test('a repeated request does not run its handler', async () => {
  const { admin } = await createTestSchool(server);
  const { body: student } = await postStudent(admin);
  const renameStudent = () =>
    admin.patch(`/people/${student.id}`, { fullName: 'Bia' }).set('Idempotency-Key', 'key-2');
  await renameStudent();
  // The handler would wait for this row lock.
  const response = await server.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('people').select('id').where('id', '=', student.id).forUpdate().execute();
    return renameStudent().timeout(5_000);
  });
  expect(response.body.fullName).toBe('Bia');
});
