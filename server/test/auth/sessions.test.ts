import { hash } from '@node-rs/argon2';
import { expect, test } from 'vitest';
import { createTestUnit, loginAsRole } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { waitForBlockedBackend } from '../support/waitForBlockedBackend.js';

const server = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });
const client = createTestClient(server);
const password = 'correct horse battery';
const passwordHash = await hash(password);

async function createAccount({ active = true } = {}) {
  const unit = await createTestUnit(server);
  const { user } = await loginAsRole(server, unit.id, 'admin', { passwordHash });
  await server.database.updateTable('users').set({ active }).where('id', '=', user.id).execute();
  return user;
}

async function startSession() {
  const { email } = await createAccount();
  return readBody(client.post('/auth/login', { email, password }));
}

const getCurrentUser = (accessToken) => client.get('/auth/me').auth(accessToken, { type: 'bearer' });
const refreshSession = (refreshToken) => client.post('/auth/refresh', { refreshToken });

test('logIn returns an access token that identifies the user', async () => {
  const session = await startSession();
  expect((await getCurrentUser(session.accessToken)).body).toEqual(session.user);
});

test('logIn ignores the letter case of the email', async () => {
  const { email } = await createAccount();
  const response = await client.post('/auth/login', { email: ` ${email.toUpperCase()}`, password });
  expect(response.status).toBe(200);
});

test('logIn answers an unknown email as it answers a wrong password', async () => {
  const { email } = await createAccount();
  const wrongPassword = await client.post('/auth/login', { email, password: 'wrong' });
  const unknownEmail = await client.post('/auth/login', { email: 'nobody@example.com', password });
  expect([unknownEmail.status, unknownEmail.body]).toEqual([401, wrongPassword.body]);
});

test('logIn returns 403 account_disabled for a disabled account', async () => {
  const { email } = await createAccount({ active: false });
  const response = await client.post('/auth/login', { email, password });
  expect([response.status, response.body.code]).toEqual([403, 'account_disabled']);
});

test('logIn does not reveal a disabled account to a wrong password', async () => {
  const { email } = await createAccount({ active: false });
  expect((await client.post('/auth/login', { email, password: 'wrong' })).status).toBe(401);
});

test('logIn refuses a password that is replaced while it is being verified', async () => {
  const { email } = await createAccount();
  const transaction = await server.database.startTransaction().execute();
  await transaction
    .updateTable('logins')
    .set({ passwordHash: 'replaced' })
    .where('email', '=', email)
    .execute();
  const status = client.post('/auth/login', { email, password }).then((response) => response.status);
  await waitForBlockedBackend(server.database);
  await transaction.commit().execute();
  expect(await status).toBe(401);
});

async function exhaustPasswordAttempts(email, headers = {}) {
  for (let attempt = 0; attempt < 10; attempt++)
    await client.post('/auth/login', { email, password: 'wrong' }).set(headers);
}

test('logIn returns 429 after 10 wrong passwords', async () => {
  const { email } = await createAccount();
  await exhaustPasswordAttempts(email);
  expect((await client.post('/auth/login', { email, password })).status).toBe(429);
});

test('the password limit of one account does not affect another at the same address', async () => {
  await exhaustPasswordAttempts((await createAccount()).email);
  const { email } = await createAccount();
  expect((await client.post('/auth/login', { email, password })).status).toBe(200);
});

test.each([
  { firstAddress: '2001:db8:0:1::1', secondAddress: '2001:db8:0:1::2', expectedStatus: 429 },
  { firstAddress: '2001:db8:0:1::1', secondAddress: '2001:db8:0:2::1', expectedStatus: 200 },
  { firstAddress: '::ffff:192.0.2.1', secondAddress: '::ffff:192.0.2.2', expectedStatus: 200 },
])(
  'after 10 wrong passwords from $firstAddress, $secondAddress gets $expectedStatus',
  async ({ firstAddress, secondAddress, expectedStatus }) => {
    const { email } = await createAccount();
    await exhaustPasswordAttempts(email, { 'X-Forwarded-For': firstAddress });
    const response = await client
      .post('/auth/login', { email, password })
      .set('X-Forwarded-For', secondAddress);
    expect(response.status).toBe(expectedStatus);
  },
);

test('an access token expires after 15 minutes', async () => {
  const { accessToken } = await startSession();
  server.adapters.clock.setTime('2027-03-10T15:15:01Z');
  expect((await getCurrentUser(accessToken)).status).toBe(401);
});

test('a refresh token can be sent again when its response was lost', async () => {
  const { refreshToken } = await startSession();
  await refreshSession(refreshToken);
  expect((await refreshSession(refreshToken)).status).toBe(200);
});

test('a refresh token is refused once its successor has been used', async () => {
  const { refreshToken } = await startSession();
  const successor = await readBody(refreshSession(refreshToken));
  await refreshSession(successor.refreshToken);
  expect((await refreshSession(refreshToken)).status).toBe(401);
});

test('logOut ends the access token at once', async () => {
  const { accessToken, refreshToken } = await startSession();
  await client.post('/auth/logout', { refreshToken });
  expect((await getCurrentUser(accessToken)).status).toBe(401);
});
