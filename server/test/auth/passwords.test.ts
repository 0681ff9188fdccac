import { hash } from '@node-rs/argon2';
import { expect, test } from 'vitest';
import {
  createTestSchool,
  createTestUnit,
  inviteTestUser,
  loginAsRole,
  readLinkToken,
} from '../factories/users.js';
import { openAuthenticatedSocket } from '../support/liveSocket.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);
const currentPassword = 'correct horse battery';
const password = 'a different password';
const passwordHash = await hash(currentPassword);

const setPassword = (token) => client.post('/auth/password', { token, password });
const getPage = (token) => client.get('/auth/password').query({ token });

async function createAccount(overrides = {}) {
  return loginAsRole(server, (await createTestUnit(server)).id, 'admin', { passwordHash, ...overrides });
}

async function createInvitation(unitOverrides = {}) {
  return inviteTestUser((await createTestSchool(server, unitOverrides)).admin);
}

async function requestResetMail({ email }) {
  await readBody(client.post('/auth/reset', { email }));
  await server.runJobs();
  return server.adapters.mailSender.getMessagesTo(email)[0];
}

const requestResetToken = async (user) => readLinkToken((await requestResetMail(user)).text);

test('a reset link replaces the password', async () => {
  const { user } = await createAccount();
  await setPassword(await requestResetToken(user));
  expect((await client.post('/auth/login', { email: user.email, password })).status).toBe(200);
});

test('a reset lifts the limit that wrong passwords reached at the same address', async () => {
  const { user } = await createAccount();
  const logIn = () => client.post('/auth/login', { email: user.email, password });
  for (let attempt = 0; attempt < 10; attempt++) await logIn();
  await setPassword(await requestResetToken(user));
  expect((await logIn()).status).toBe(200);
});

test("the reset mail is written in the user's language", async () => {
  const { user } = await createAccount({ language: 'es' });
  expect((await requestResetMail(user)).subject).toBe('Restablece tu contraseña de Cognate');
});

test('requestPasswordReset answers an unknown email as it answers a known one', async () => {
  const { user } = await createAccount();
  const known = await client.post('/auth/reset', { email: user.email });
  const unknown = await client.post('/auth/reset', { email: 'nobody@example.com' });
  expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
});

test('requestPasswordReset sends nothing to a disabled account', async () => {
  const { user } = await createAccount();
  await server.database.updateTable('users').set({ active: false }).where('id', '=', user.id).execute();
  expect(await requestResetMail(user)).toBeUndefined();
});

test('requestPasswordReset reports a server without mail configuration', async () => {
  server.adapters.mailSender = null;
  expect((await client.post('/auth/reset', { email: 'a@example.com' })).body).toEqual({
    isMailConfigured: false,
  });
});

test('requestPasswordReset returns 429 for the sixth request with one email', async () => {
  const requestReset = () => client.post('/auth/reset', { email: 'limited@example.com' });
  for (let attempt = 0; attempt < 5; attempt++) await readBody(requestReset());
  expect((await requestReset()).status).toBe(429);
});

test("a reset ends the user's access token", async () => {
  const account = await createAccount();
  await setPassword(await requestResetToken(account.user));
  expect((await account.get('/auth/me')).status).toBe(401);
});

test("a reset closes the user's socket", async () => {
  const account = await createAccount();
  const { closeCode } = await openAuthenticatedSocket(server.url, account);
  await setPassword(await requestResetToken(account.user));
  expect(await closeCode).toBe(4401);
});

test('a reset link expires after 1 hour', async () => {
  const token = await requestResetToken((await createAccount()).user);
  server.adapters.clock.setTime('2027-03-10T16:00:00Z');
  expect((await setPassword(token)).body.code).toBe('link_expired');
});

test('of five concurrent requests with one link, one succeeds', async () => {
  const { token } = await createInvitation();
  const responses = await Promise.all(Array.from({ length: 5 }, () => setPassword(token)));
  expect(responses.map((response) => response.status).sort()).toEqual([204, 400, 400, 400, 400]);
});

test('a password under 8 characters is refused without using the link up', async () => {
  const { token } = await createInvitation();
  const refusal = await client.post('/auth/password', { token, password: '1234567' });
  expect([refusal.body.code, (await setPassword(token)).status]).toEqual(['invalid_input', 204]);
});

test('opening the page does not use the link up', async () => {
  const { token } = await createInvitation();
  await getPage(token);
  expect((await setPassword(token)).status).toBe(204);
});

test("the page is written in the user's language", async () => {
  const { token } = await createInvitation({ language: 'pt-BR' });
  expect((await getPage(token)).text).toContain('<h1>Escolha sua senha</h1>');
});

test("the page escapes the unit's name", async () => {
  const { token } = await createInvitation({ name: '<b>School' });
  expect((await getPage(token)).text).toContain('&lt;b&gt;School');
});

test('the page of a used link says that it no longer works', async () => {
  const { token } = await createInvitation();
  await setPassword(token);
  expect(await getPage(token)).toMatchObject({
    status: 410,
    text: expect.stringContaining('This link no longer works'),
  });
});

test("the page of an expired invitation says so in the browser's language", async () => {
  const { token } = await createInvitation();
  server.adapters.clock.setTime('2027-03-17T15:00:00Z');
  expect((await getPage(token).set('Accept-Language', 'de, es-MX;q=0.8')).text).toContain(
    'Este enlace ya no funciona',
  );
});

test('changePassword replaces the password', async () => {
  const account = await createAccount();
  await account.put('/auth/me/password', { currentPassword, password });
  expect((await client.post('/auth/login', { email: account.user.email, password })).status).toBe(200);
});

test.each([
  ['the same password', password, 204],
  ['another password', `${password}-2`, 400],
])(
  'changePassword repeated under its Idempotency-Key with %s',
  async (_description, repeatedPassword, expectedStatus) => {
    const account = await createAccount();
    const sendChange = (body) => account.put('/auth/me/password', body).set('Idempotency-Key', 'key');
    await sendChange({ currentPassword, password });
    expect((await sendChange({ currentPassword, password: repeatedPassword })).status).toBe(expectedStatus);
  },
);

test('changePassword returns 400 for a wrong currentPassword', async () => {
  const response = await (
    await createAccount()
  ).put('/auth/me/password', { currentPassword: 'wrong', password });
  expect(response.body.details.fields).toEqual([{ field: 'currentPassword', reason: 'wrong_password' }]);
});

test("changePassword keeps the caller's session and ends the others", async () => {
  const account = await createAccount();
  const credentials = { email: account.user.email, password: currentPassword };
  const { refreshToken } = await readBody(client.post('/auth/login', credentials));
  await account.put('/auth/me/password', { currentPassword, password });
  const responses = [await account.get('/auth/me'), await client.post('/auth/refresh', { refreshToken })];
  expect(responses.map((response) => response.status)).toEqual([200, 401]);
});
