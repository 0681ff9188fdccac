import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DEMO_PASSWORD, demoEmails } from '../../dev/demo/logins.js';
import { readLinkedFile } from '../factories/documents.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { releases } from './releases.js';
import { createUpgradedDatabase } from './upgradedDatabase.js';

describe.each(releases)('the upgraded database of release $version', async (release) => {
  const { recordedAt, sessions, reads, sha256ByDocumentId } = release.readResponses();
  const server = await startTestServer({ templateSuffix: await createUpgradedDatabase(release.readDump()) });
  const anonymousClient = createTestClient(server);
  const logIn = (email: string) => anonymousClient.post('/auth/login', { email, password: DEMO_PASSWORD });

  async function createFranchisorClient() {
    const { accessToken } = await readBody(logIn(demoEmails.franchisor));
    return createTestClient(server, () => ({ Authorization: `Bearer ${accessToken}` }));
  }

  beforeEach(() => server.adapters.clock.setTime(recordedAt));

  const users = reads.filter(({ path }) => path.startsWith('/users/')).map(({ body }) => body);

  test('each enabled account signs in with its password, as the same user', async () => {
    for (const { id, email, role, unitId } of users.filter((user) => user.active && user.hasPassword)) {
      expect((await logIn(email)).body).toMatchObject({ user: { id, email, role, unitId } });
    }
  });

  test('a disabled account gets 403', async () => {
    const { email } = users.find((user) => !user.active && user.hasPassword);
    expect((await logIn(email)).status).toBe(403);
  });

  test('each open session refreshes', async () => {
    for (const { refreshToken, user } of sessions) {
      expect((await anonymousClient.post('/auth/refresh', { refreshToken })).body).toMatchObject({ user });
    }
  });

  test.each([...new Set(reads.map(({ topic }) => topic))])(
    'every recorded value is kept: %s',
    async (topic) => {
      const franchisor = await createFranchisorClient();
      for (const { path, unitId, body } of reads.filter((read) => read.topic === topic)) {
        expect((await franchisor.get(path).set('X-Unit-Id', unitId)).body, path).toMatchObject(body);
      }
    },
  );

  test('each document downloads with the same content', async () => {
    const franchisor = await createFranchisorClient();
    for (const [documentId, expectedHash] of Object.entries(sha256ByDocumentId)) {
      const content = await readLinkedFile(server, franchisor, documentId);
      expect(createHash('sha256').update(content).digest('hex')).toBe(expectedHash);
    }
  });
});
