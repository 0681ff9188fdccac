import { expect, test } from 'vitest';
import { createTestSchool } from '../factories/users.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { admin } = await createTestSchool(server);

test('malformed JSON returns 400', async () => {
  const response = await admin.post('/people').type('json').send('{"kind":');
  expect([response.status, response.body.code]).toEqual([400, 'invalid_input']);
});

test('a NUL character in text returns 400', async () => {
  expect((await admin.post('/people', { kind: 'student', fullName: 'A\0na' })).status).toBe(400);
});

test('a body over the size limit returns 413', async () => {
  expect((await admin.post('/people', { notes: 'a'.repeat(5_000_000) })).status).toBe(413);
});

test('a path id that is not a UUID returns 404', async () => {
  expect((await admin.get('/people/42')).status).toBe(404);
});

test('an altered cursor returns 400', async () => {
  expect((await admin.get('/people?cursor=abc')).status).toBe(400);
});

test('/health returns 200 when the database answers', async () => {
  expect((await admin.get('/health')).body).toEqual({ status: 'ok' });
});
