import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestNetwork, loginAsRole, readLinkToken } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);
const currentPassword = 'correct horse battery';
const password = 'a different password';
const passwordHash = await hash(currentPassword);

const createEmail = () => `${randomUUID()}@example.com`;
const setPassword = (url) => client.post('/auth/password', { token: readLinkToken(url), password });

/** A caller, and another account of the same unit at `path`. */
async function createAccounts(callerRole = 'admin', role = 'teacher') {
  const { unit } = await createTestNetwork(server);
  const caller = await loginAsRole(server, unit.id, callerRole, { passwordHash });
  const account = await loginAsRole(server, unit.id, role, { passwordHash });
  return { caller, account, path: `/users/${account.user.id}` };
}

async function getLatestActivity(user) {
  return (await readBody(user.get('/activities'))).items[0];
}

describe.each([
  { callerRole: 'admin', role: 'teacher', linkStatus: 200, emailStatus: 204 },
  { callerRole: 'admin', role: 'student', linkStatus: 200, emailStatus: 204 },
  { callerRole: 'admin', role: 'guardian', linkStatus: 200, emailStatus: 204 },
  { callerRole: 'admin', role: 'admin', linkStatus: 403, emailStatus: 403 },
  { callerRole: 'admin', role: 'franchisor', linkStatus: 404, emailStatus: 404 },
  { callerRole: 'franchisor', role: 'admin', linkStatus: 200, emailStatus: 204 },
  { callerRole: 'franchisor', role: 'franchisor', linkStatus: 403, emailStatus: 403 },
])('caller role $callerRole and account role $role', ({ callerRole, role, linkStatus, emailStatus }) => {
  test(`createResetLink returns ${linkStatus}`, async () => {
    const { caller, path } = await createAccounts(callerRole, role);
    expect((await caller.post(`${path}/reset-link`)).status).toBe(linkStatus);
  });

  test(`changeEmail returns ${emailStatus}`, async () => {
    const { caller, path } = await createAccounts(callerRole, role);
    const response = await caller.put(`${path}/email`, { email: createEmail(), currentPassword });
    expect(response.status).toBe(emailStatus);
  });
});

describe('createResetLink', () => {
  test('returns a link that replaces the password', async () => {
    const { caller, account, path } = await createAccounts();
    await setPassword((await readBody(caller.post(`${path}/reset-link`))).url);
    expect((await client.post('/auth/login', { email: account.user.email, password })).status).toBe(200);
  });

  test('returns a link that expires after 1 hour', async () => {
    const { caller, path } = await createAccounts();
    const { url } = await readBody(caller.post(`${path}/reset-link`));
    server.adapters.clock.setTime('2027-03-10T16:00:00Z');
    expect((await setPassword(url)).body.code).toBe('link_expired');
  });

  test('records who created the link', async () => {
    const { caller, path } = await createAccounts();
    await caller.post(`${path}/reset-link`);
    expect(await getLatestActivity(caller)).toMatchObject({
      type: 'user_reset_link_created',
      actorName: 'Test admin',
      parameters: { name: 'Test teacher' },
    });
  });

  test("returns 403 for the caller's own account, which would bypass the current password", async () => {
    const { caller } = await createAccounts();
    expect((await caller.post(`/users/${caller.user.id}/reset-link`)).status).toBe(403);
  });

  test('returns 409 account_disabled for a disabled account', async () => {
    const { caller, path } = await createAccounts();
    await caller.patch(path, { active: false });
    expect((await caller.post(`${path}/reset-link`)).body.code).toBe('account_disabled');
  });
});

describe('changeEmail without mail', () => {
  beforeEach(() => {
    server.adapters.mailSender = null;
  });

  test('keeps the password', async () => {
    const { caller, path } = await createAccounts();
    const email = createEmail();
    await caller.put(`${path}/email`, { email });
    expect((await client.post('/auth/login', { email, password: currentPassword })).status).toBe(200);
  });

  test("ends the account's sessions", async () => {
    const { caller, account, path } = await createAccounts();
    await caller.put(`${path}/email`, { email: createEmail() });
    expect((await account.get('/auth/me')).status).toBe(401);
  });

  test('records an activity', async () => {
    const { caller, path } = await createAccounts();
    await caller.put(`${path}/email`, { email: createEmail() });
    expect((await getLatestActivity(caller)).type).toBe('user_email_changed');
  });

  test("returns 409 email_taken for another account's email", async () => {
    const { caller, path } = await createAccounts();
    expect((await caller.put(`${path}/email`, { email: caller.user.email })).body.code).toBe('email_taken');
  });

  test("keeps the caller's session when it changes their own email", async () => {
    const { caller } = await createAccounts();
    const email = createEmail();
    await caller.put(`/users/${caller.user.id}/email`, { email, currentPassword });
    expect((await caller.get('/auth/me')).body.email).toBe(email);
  });

  test("returns 400 for the caller's own account without the current password", async () => {
    const { caller } = await createAccounts();
    const response = await caller.put(`/users/${caller.user.id}/email`, { email: createEmail() });
    expect(response.body.details.fields).toEqual([{ field: 'currentPassword', reason: 'wrong_password' }]);
  });
});
