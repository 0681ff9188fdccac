import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../factories/security.js';
import { createTestSchool, inviteTestUser, loginAsRole, readLinkToken } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);
const currentPassword = TEST_PASSWORD;

const logIn = (email) => client.post('/auth/login', { email, password: TEST_PASSWORD });
const confirmChange = (token) => client.post('/auth/email', { token });

async function requestChange(requester = 'staff') {
  const { unit, admin } = await createTestSchool(server);
  const owner = await loginAsRole(server, unit.id, 'secretary');
  const email = `${randomUUID()}@example.com`;
  const userPath = `/users/${owner.user.id}`;
  await readBody(
    requester === 'staff'
      ? admin.put(`${userPath}/email`, { email })
      : owner.put('/auth/me/email', { email, currentPassword }),
  );
  await server.runJobs();
  const token = readLinkToken(server.adapters.mailSender.getMessagesTo(email)[0].text);
  return { unit, admin, owner, email, token, userPath };
}

describe.each(['staff', 'owner'])('a change by %s', (requester) => {
  test('takes no effect when the link is only opened', async () => {
    const { email, token } = await requestChange(requester);
    await readBody(client.get('/auth/email').query({ token }));
    expect((await logIn(email)).status).toBe(401);
  });

  test('takes effect once confirmed', async () => {
    const { email, token } = await requestChange(requester);
    await confirmChange(token);
    expect((await logIn(email)).status).toBe(200);
  });

  test('notifies the previous address', async () => {
    const { owner, email, token } = await requestChange(requester);
    await confirmChange(token);
    await server.runJobs();
    expect(server.adapters.mailSender.getMessagesTo(owner.user.email)[0].text).toContain(email);
  });
});

test('confirming ends a reset link that was sent to the previous address', async () => {
  const { owner, token } = await requestChange();
  await client.post('/auth/reset', { email: owner.user.email });
  await server.runJobs();
  await confirmChange(token);
  const resetToken = readLinkToken(server.adapters.mailSender.getMessagesTo(owner.user.email)[0].text);
  expect(
    (await client.post('/auth/password', { token: resetToken, password: 'a different password' })).body.code,
  ).toBe('link_expired');
});

test('the account shows the unconfirmed email', async () => {
  const { admin, email, userPath } = await requestChange();
  expect((await admin.get(userPath)).body.pendingEmail).toBe(email);
});

test.each(
  Object.entries({
    'it was used': ({ token }) => readBody(confirmChange(token)),
    'two days pass': () => server.adapters.clock.setTime('2027-03-12T15:00:01Z'),
    'the current email is saved again': ({ admin, owner, userPath }) =>
      admin.put(`${userPath}/email`, { email: owner.user.email }),
    'the password changes': ({ owner }) =>
      owner.put('/auth/me/password', { currentPassword, password: 'a different password' }),
    'another login takes the email': ({ unit, email }) => loginAsRole(server, unit.id, 'admin', { email }),
    'its requester is disabled': async ({ unit, admin }) =>
      (await loginAsRole(server, unit.id, 'admin')).patch(`/users/${admin.user.id}`, { active: false }),
    'the login joins another unit': async ({ owner }) => {
      const { token } = await inviteTestUser((await createTestSchool(server)).admin, {
        email: owner.user.email,
      });
      await owner.post('/auth/invitations/accept', { token });
    },
  }),
)('the link expires when %s', async (_event, applyEvent) => {
  const change = await requestChange();
  await applyEvent(change);
  expect((await confirmChange(change.token)).body.code).toBe('link_expired');
});

test('without mail, a secretary cannot change their own email', async () => {
  server.adapters.mailSender = null;
  const secretary = await loginAsRole(server, (await createTestSchool(server)).unit.id, 'secretary');
  const response = await secretary.put('/auth/me/email', { email: 'new@example.com', currentPassword });
  expect(response.body.code).toBe('email_change_needs_staff');
});
