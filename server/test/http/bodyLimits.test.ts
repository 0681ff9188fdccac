import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };
import { routes } from '../../src/routes.js';
import { createTestEnrolment } from '../factories/classes.js';
import { createHtmlFile, uploadTestFile } from '../factories/documents.js';
import { createTestSchool } from '../factories/users.js';
import { postWebhook, whatsAppEnvironment } from '../factories/whatsApp.js';
import { createTestClient } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const { admin } = await createTestSchool(server);

/** The size of a schema's largest value, at three bytes a character. A UUID is the longest of the other scalars. */
function estimateMaxBytes(schema) {
  if (schema.$ref) return estimateMaxBytes(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (variants) return Math.max(...variants.map(estimateMaxBytes));
  if (schema.items) return (schema.maxItems ?? 1) * estimateMaxBytes(schema.items);
  if (!schema.properties) return schema.maxLength ? schema.maxLength * 3 : 39;
  return Object.entries(schema.properties).reduce(
    (sum, [name, property]) => sum + name.length + 4 + estimateMaxBytes(property),
    2,
  );
}

test("each route's maxBodyBytes admits the largest body of its schema", () => {
  const undersizedRoutes = routes.filter(({ path, method, maxBodyBytes }) => {
    const schema = openApi.paths[path][method].requestBody?.content['application/json']?.schema;
    return schema && estimateMaxBytes(schema) > maxBodyBytes;
  });
  expect(undersizedRoutes.map((route) => route.operationId)).toEqual([]);
});

test('a sign-in body over 8 KB returns 413', async () => {
  const response = await createTestClient(server).post('/auth/login', { password: 'a'.repeat(9_000) });
  expect(response.status).toBe(413);
});

test('a compressed body counts by its inflated size', async () => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(JSON.stringify({ password: 'a'.repeat(9_000) })),
  });
  expect(response.status).toBe(413);
});

test('a body over 64 KB returns 413 on a route that declares no limit', async () => {
  expect((await admin.post('/people', { notes: 'a'.repeat(70_000) })).status).toBe(413);
});

test('the webhook accepts a signed body of 3 MB', async () => {
  const body = { object: 'whatsapp_business_account', entry: [], padding: 'a'.repeat(3_000_000) };
  expect((await postWebhook(server, body)).status).toBe(200);
});

test('the webhook checks the signature before it parses the body', async () => {
  expect((await postWebhook(server, '{"entry":', 'wrong-secret')).status).toBe(401);
});

test('a large invalid body is refused without listing its issues', async () => {
  const response = await admin.post(`/classes/${randomUUID()}/close`, {
    resolutions: Array(50_000).fill({}),
  });
  expect([response.status, response.body.details]).toEqual([400, {}]);
});

test('a body of another content type is refused, not read as empty', async () => {
  const { id } = await createTestEnrolment(admin);
  const response = await admin.post(`/enrolments/${id}/cancel`).type('text').send('{"endDate":"2027-03-20"}');
  expect(response.status).toBe(400);
});

test.each([
  { name: 'note', length: 3_000 },
  { name: 'note[1000000]', length: 1 },
])('an upload with a field $name of length $length returns 400', async ({ name, length }) => {
  const upload = uploadTestFile(admin, '/templates', createHtmlFile('<p>Contract</p>'));
  expect((await upload.field(name, 'a'.repeat(length))).status).toBe(400);
});
