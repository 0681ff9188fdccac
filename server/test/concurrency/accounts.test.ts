import { hash } from '@node-rs/argon2';
import { expect, test } from 'vitest';
import { sendPasswordLink } from '../../src/modules/auth/passwordService.js';
import { createTestNetwork, inviteTestUser, loginAsRole, readLinkToken } from '../factories/users.js';
import { installCommitBarrier, runInterleaved } from '../support/interleave.js';
import { createTestClient } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
await installCommitBarrier(server);
const client = createTestClient(server);
const password = 'correct horse battery';
const { franchisor, unit } = await createTestNetwork(server);

const refreshSession = (refreshToken) => client.post('/auth/refresh', { refreshToken });

test.each([0, 1])('of two refreshes of one token, response %i holds a valid token', async (responseIndex) => {
  const { refreshToken } = await loginAsRole(server, unit.id, 'admin');
  const responses = await runInterleaved(server, [
    () => refreshSession(refreshToken),
    () => refreshSession(refreshToken),
  ]);
  expect((await refreshSession(responses[responseIndex].body.refreshToken)).status).toBe(200);
});

test('no reset link goes to an email that is being replaced', async () => {
  const { user } = await loginAsRole(server, unit.id, 'admin');
  const email = `new-${user.email}`;
  await franchisor.put(`/users/${user.id}/email`, { email });
  await server.runJobs();
  const token = readLinkToken(server.adapters.mailSender.getMessagesTo(email)[0].text);
  await runInterleaved(server, [
    () => createTestClient(server).post('/auth/email', { token }),
    () => sendPasswordLink(server.createContext(), { email: user.email, purpose: 'reset' }),
  ]);
  expect(
    await server.database
      .selectFrom('passwordTokens')
      .select('purpose')
      .where('userId', '=', user.id)
      .execute(),
  ).toEqual([]);
});

test('changePassword returns 401 in a session that is being ended', async () => {
  const admin = await loginAsRole(server, unit.id, 'admin', { passwordHash: await hash(password) });
  const [, response] = await runInterleaved(server, [
    () => franchisor.patch(`/users/${admin.user.id}`, { active: false }),
    () => admin.put('/auth/me/password', { currentPassword: password, password: 'another long password' }),
  ]);
  expect(response.status).toBe(401);
});

test('resendInvitation returns 409 for an invitation that is being accepted', async () => {
  const { id, token } = await inviteTestUser(franchisor, { unitId: unit.id });
  const [, response] = await runInterleaved(server, [
    () => client.post('/auth/password', { token, password }),
    () => franchisor.post(`/users/${id}/invitation`, {}),
  ]);
  expect(response.body.code).toBe('invitation_accepted');
});
