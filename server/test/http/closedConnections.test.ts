import { setTimeout as delay } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createTestEnrolment, listTestLessons } from '../factories/classes.js';
import { createHtmlFile, uploadTestFile } from '../factories/documents.js';
import { createTestSchool } from '../factories/users.js';
import { formatRequest, formatUpload, writeAndClose } from '../support/rawSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const LARGE_HTML = `<p>${'a'.repeat(70_000)}</p>`;

async function createSchool() {
  const { admin } = await createTestSchool(server);
  return { admin, headers: { Authorization: `Bearer ${admin.accessToken}`, 'Idempotency-Key': 'key' } };
}

/** No response tells when the server has finished, so this waits for its connection pool to become idle. */
async function sendAndDisconnect(text) {
  await writeAndClose(server, text);
  await delay(200);
  await vi.waitUntil(() => server.pool.idleCount === server.pool.totalCount, 10_000);
}

test('a cancellation whose connection closes at once is not stored without its date and reason', async () => {
  const { admin, headers } = await createSchool();
  const path = `/enrolments/${(await createTestEnrolment(admin, { startDate: '2027-03-01' })).id}/cancel`;
  const body = { endDate: '2027-03-05', reason: 'Moving away' };
  await sendAndDisconnect(formatRequest(`POST ${path}`, headers, JSON.stringify(body)));
  const retry = await admin.post(path, body).set(headers);
  expect(retry.body).toMatchObject({ endDate: '2027-03-05', cancellationReason: 'Moving away' });
});

test('an attendance batch whose connection closes at once is accepted on its retry', async () => {
  const { admin, headers } = await createSchool();
  const { classId, studentId } = await createTestEnrolment(admin, { startDate: '2027-03-01' });
  const lesson = (await listTestLessons(admin, classId)).find(({ date }) => date >= '2027-03-01');
  const path = `/lessons/${lesson.id}/attendance`;
  const body = { marks: [{ studentId, mark: 'absent', updatedAt: server.adapters.clock.getTime() }] };
  await sendAndDisconnect(formatRequest(`PUT ${path}`, headers, JSON.stringify(body)));
  expect((await admin.put(path, body).set(headers)).status).toBe(200);
});

test('a truncated upload stores nothing', async () => {
  const { admin, headers } = await createSchool();
  await sendAndDisconnect(
    formatUpload('/templates', headers, '<p>Clause one. Clause two.</p>').slice(0, -20),
  );
  expect((await admin.get('/templates')).body.items).toEqual([]);
});

test("uploads whose connections close release their unit's slots", async () => {
  const { admin, headers } = await createSchool();
  const truncatedUpload = formatUpload('/templates', headers, LARGE_HTML).slice(0, 2_000);
  await Promise.all([1, 2, 3].map(() => sendAndDisconnect(truncatedUpload)));
  expect((await uploadTestFile(admin, '/templates', createHtmlFile(LARGE_HTML))).status).toBe(201);
});
