import { describe, expect, test } from 'vitest';
import { enableTestTwoFactor, TEST_PASSWORD } from '../factories/security.js';
import { createTestSchool, inviteTestUser, loginAsRole, readLinkToken } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);
const newPassword = 'the owner’s password';

const logIn = (input) => client.post('/auth/login', { password: TEST_PASSWORD, ...input });
const acceptInvitation = (caller, body) => caller.post('/auth/invitations/accept', body);
const getReason = (response) => response.body.details.fields[0].reason;

/** A login whose password the first unit's staff may know, invited by a second unit. */
async function createInvitedLogin(loginOverrides = {}) {
  const { unit, admin } = await createTestSchool(server);
  const member = await loginAsRole(server, unit.id, 'secretary', loginOverrides);
  const { admin: inviter } = await createTestSchool(server);
  const { id, email, token } = await inviteTestUser(inviter, { email: member.user.email });
  return { admin, member, id, email, token };
}

async function resetPasswordByMail(email) {
  await server.runJobs();
  await client.post('/auth/reset', { email });
  await server.runJobs();
  const token = readLinkToken(server.adapters.mailSender.getMessagesTo(email).at(-1).text);
  await readBody(client.post('/auth/password', { token, password: newPassword }));
}

describe('acceptInvitation', () => {
  test("ends the login's other devices", async () => {
    const { member, email, token } = await createInvitedLogin();
    const { refreshToken } = await readBody(logIn({ email }));
    await readBody(acceptInvitation(member, { token }));
    expect((await client.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  test('replaces the password with newPassword', async () => {
    const { member, email, token } = await createInvitedLogin();
    await readBody(acceptInvitation(member, { token, currentPassword: TEST_PASSWORD, newPassword }));
    expect((await logIn({ email })).status).toBe(401);
    expect((await logIn({ email, password: newPassword })).status).toBe(200);
  });

  test.each([
    { passwords: { newPassword }, reason: 'wrong_password' },
    {
      passwords: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
      reason: 'password_unchanged',
    },
  ])('refuses a password change with $reason', async ({ passwords, reason }) => {
    const { member, token } = await createInvitedLogin();
    expect(getReason(await acceptInvitation(member, { token, ...passwords }))).toBe(reason);
  });
});

describe('logIn with invitationToken', () => {
  test('requires newPassword of an unverified login', async () => {
    const { email, token } = await createInvitedLogin();
    expect((await logIn({ email, invitationToken: token })).body.code).toBe('new_password_required');
  });

  test('requires no newPassword of a verified login', async () => {
    const { email, token } = await createInvitedLogin({ isEmailVerified: true });
    expect((await logIn({ email, invitationToken: token })).status).toBe(200);
  });

  test('ends the previous password', async () => {
    const { email, token } = await createInvitedLogin();
    await readBody(logIn({ email, invitationToken: token, newPassword }));
    expect((await logIn({ email })).status).toBe(401);
  });

  test("ends the login's other devices", async () => {
    const { member, email, token } = await createInvitedLogin();
    await readBody(logIn({ email, invitationToken: token, newPassword }));
    expect((await member.get('/auth/me')).status).toBe(401);
  });
});

describe('logIn with removesSecondFactor', () => {
  async function createEnrolledLogin(loginOverrides = {}) {
    const fixture = await createInvitedLogin(loginOverrides);
    await enableTestTwoFactor(server, fixture.member);
    return fixture;
  }

  async function resetPasswordAndRemoveFactor({ email, token }) {
    await resetPasswordByMail(email);
    return logIn({ email, password: newPassword, invitationToken: token, removesSecondFactor: true });
  }

  test('opens the invited membership after a reset by mail', async () => {
    const fixture = await createEnrolledLogin();
    expect((await readBody(resetPasswordAndRemoveFactor(fixture))).user.id).toBe(fixture.id);
  });

  test('disables the membership that the factor protected', async () => {
    const { admin, member, ...invitation } = await createEnrolledLogin();
    await readBody(resetPasswordAndRemoveFactor(invitation));
    expect((await readBody(admin.get(`/users/${member.user.id}`))).active).toBe(false);
  });

  test("records an activity in that membership's unit", async () => {
    const { admin, ...invitation } = await createEnrolledLogin();
    await readBody(resetPasswordAndRemoveFactor(invitation));
    expect((await readBody(admin.get('/activities'))).items[0].type).toBe('user_disabled_by_email_owner');
  });

  test('is refused without a reset by mail', async () => {
    const { email, token } = await createEnrolledLogin();
    const response = await logIn({ email, invitationToken: token, newPassword, removesSecondFactor: true });
    expect(response.body.code).toBe('email_not_verified');
  });

  test('is refused without invitationToken', async () => {
    const { email } = await createEnrolledLogin();
    expect((await resetPasswordAndRemoveFactor({ email })).body.code).toBe('two_factor_code_required');
  });

  test('is refused for a factor that a verified login set up', async () => {
    const fixture = await createEnrolledLogin({ isEmailVerified: true });
    expect((await resetPasswordAndRemoveFactor(fixture)).body.code).toBe('two_factor_not_removable');
  });
});
