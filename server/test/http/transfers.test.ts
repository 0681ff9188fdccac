import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createHtmlFile, createTestDocument, uploadTestFile } from '../factories/documents.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { postWebhook, whatsAppEnvironment } from '../factories/whatsApp.js';
import { formatRequest, formatUpload, writeToSocket } from '../support/rawSocket.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedBackend } from '../support/waitForBlockedBackend.js';

const STALL_TIMEOUT_MS = 300;
const LARGE_HTML = `<p>${'a'.repeat(70_000)}</p>`;
// Larger than the kernel's socket buffers, so that an unread response stays in flight.
const fileContent = randomBytes(9_500_000);

const server = await startTestServer({ environment: whatsAppEnvironment });
const shortTimeoutServer = await startTestServer({ stallTimeoutMs: STALL_TIMEOUT_MS });

/** Returns the path of a signed link to a document of a new unit. */
async function createLargeDocument(testServer = server) {
  const { admin, unit } = await createTestSchool(testServer);
  const document = await createTestDocument(admin, (await createTestStudent(admin)).id);
  await testServer.database
    .updateTable('files')
    .set({ content: fileContent })
    .where('unitId', '=', unit.id)
    .execute();
  const { url } = await readBody(admin.get(`/documents/${document.id}/link`));
  return url.replace(testServer.config.PUBLIC_URL, '');
}

function formatLargeUpload(admin) {
  return formatUpload('/templates', { Authorization: `Bearer ${admin.accessToken}` }, LARGE_HTML);
}

function writeToSockets(count, text) {
  return Promise.all(Array.from({ length: count }, () => writeToSocket(server, text)));
}

/** Waits for `minimumCount` responses to start, and then long enough for any others to start. */
async function countStartedResponses(sockets, minimumCount = 0) {
  const countResponses = () => sockets.filter((socket) => socket.bytesRead > 0).length;
  await vi.waitUntil(() => countResponses() >= minimumCount, 20_000);
  await delay(1_000);
  return countResponses();
}

test('a streamed download holds every byte of the file', async () => {
  const response = await fetch(server.url + (await createLargeDocument()));
  expect(fileContent.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('a download reads the file only as fast as its client does', async () => {
  // A new connection, because the receive buffer of a used one can have grown to hold the whole file.
  const [response] = await once(
    get(server.url + (await createLargeDocument()), { agent: false }),
    'response',
  );
  await server.pool.query("update files set content = overlay(content placing 'end' from 9499998)");
  expect((await buffer(response)).subarray(-3).toString()).toBe('end');
});

test.each([
  { route: 'file', expectedCount: 4 },
  { route: 'view', expectedCount: 2 },
])('a unit has $expectedCount unread responses of $route in flight', async ({ route, expectedCount }) => {
  const path = (await createLargeDocument()).replace('/file', `/${route}`);
  const sockets = await writeToSockets(6, formatRequest(`GET ${path}`));
  expect(await countStartedResponses(sockets, expectedCount)).toBe(expectedCount);
});

test("a unit's unread downloads do not delay another unit's from the same address", async () => {
  const [path, otherUnitPath] = [await createLargeDocument(), await createLargeDocument()];
  await countStartedResponses(await writeToSockets(6, formatRequest(`GET ${path}`)), 4);
  expect((await (await fetch(server.url + otherUnitPath)).blob()).size).toBe(fileContent.length);
});

test('pipelined downloads release their slots when their connection closes', async () => {
  const path = await createLargeDocument();
  const socket = await writeToSocket(server, formatRequest(`GET ${path}`).repeat(4));
  await countStartedResponses([socket], 1);
  socket.destroy();
  expect(await countStartedResponses(await writeToSockets(4, formatRequest(`GET ${path}`)), 4)).toBe(4);
});

test('a unit with 2 uploads in flight and 32 waiting gets 429 with Retry-After', async () => {
  const { admin } = await createTestSchool(server);
  const sockets = await writeToSockets(35, formatLargeUpload(admin).slice(0, 2_000));
  const [response] = await Promise.any(
    sockets.map((socket) => once(socket, 'data', { signal: AbortSignal.timeout(10_000) })),
  );
  expect(String(response)).toMatch(/^HTTP\/1.1 429 .*Retry-After: 5/s);
});

test("a unit's stalled uploads do not delay another unit's", async () => {
  const [school, otherSchool] = [await createTestSchool(server), await createTestSchool(server)];
  await countStartedResponses(await writeToSockets(10, formatLargeUpload(school.admin).slice(0, 2_000)));
  expect((await uploadTestFile(otherSchool.admin, '/templates', createHtmlFile(LARGE_HTML))).status).toBe(
    201,
  );
});

test('an address has one large webhook body in flight', async () => {
  const request = formatRequest('POST /webhooks/whatsapp', {}, JSON.stringify(LARGE_HTML));
  await countStartedResponses(await writeToSockets(1, request.slice(0, 2_000)));
  expect(await countStartedResponses(await writeToSockets(1, request))).toBe(0);
});

test('stalled large webhook bodies do not delay an ordinary delivery', async () => {
  await writeToSockets(5, formatRequest('POST /webhooks/whatsapp', { 'Content-Length': 4_000_000 }));
  expect((await postWebhook(server, { object: 'whatsapp_business_account', entry: [] })).status).toBe(200);
});

test.each([
  { kind: 'an oversized body', formatText: (body) => formatRequest('POST /auth/login', {}, body) },
  { kind: 'a body without a session', formatText: (body) => formatRequest('POST /people', {}, body) },
  {
    kind: 'an upload',
    formatText: (body, headers) => formatUpload(`/templates/${randomUUID()}/file`, headers, body),
  },
])('$kind of 10 MB is read at a limited rate', async ({ formatText }) => {
  const { admin } = await createTestSchool(server);
  const text = formatText('a'.repeat(10_000_000), { Authorization: `Bearer ${admin.accessToken}` });
  const socket = await writeToSocket(server, text + formatRequest('GET /health', { Connection: 'close' }));
  const startTime = performance.now();
  await once(socket.resume(), 'close');
  expect(performance.now() - startTime).toBeGreaterThan(300);
});

test('a client that stops sending its body is disconnected', async () => {
  const { admin } = await createTestSchool(shortTimeoutServer);
  const socket = await writeToSocket(shortTimeoutServer, formatLargeUpload(admin).slice(0, 2_000));
  await expect.poll(() => socket.resume().closed, { timeout: 10_000 }).toBe(true);
});

test('a client that stops reading its response is disconnected', async () => {
  const response = await fetch(shortTimeoutServer.url + (await createLargeDocument(shortTimeoutServer)));
  await delay(10 * STALL_TIMEOUT_MS);
  await expect(response.blob()).rejects.toThrow('terminated');
});

test('a client that waits for a slow handler stays connected', async () => {
  const { admin } = await createTestSchool(shortTimeoutServer);
  const lockClient = await shortTimeoutServer.pool.connect();
  await lockClient.query('begin; lock table tasks');
  const status = admin.post('/tasks', { title: 'Call the supplier' }).then((response) => response.status);
  await waitForBlockedBackend(shortTimeoutServer.database);
  await delay(3 * STALL_TIMEOUT_MS);
  lockClient.release(true);
  expect(await status).toBe(201);
});
