import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { createTestTeacher } from '../factories/people.js';
import { createTestSchool, inviteTestUser, loginAsRole, readLinkToken } from '../factories/users.js';
import { installCommitBarrier, runInterleaved } from '../support/interleave.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
await installCommitBarrier(server);
const client = createTestClient(server);
const password = 'correct horse battery';
const passwordHash = await hash(password);

const acceptInvitation = (caller, body) => caller.post('/auth/invitations/accept', body);
const listMemberships = (caller) => readBody(caller.get('/auth/memberships'));
const setPassword = (token, newPassword = password) =>
  client.post('/auth/password', { token, password: newPassword });

/** A teacher of the admin's unit, whom another unit has invited as an admin. */
async function createInvitedTeacher() {
  const { unit, admin } = await createTestSchool(server);
  const teacher = await loginAsRole(server, unit.id, 'teacher', { passwordHash });
  const { admin: inviter } = await createTestSchool(server, { name: 'Campinas' });
  const { id, email, token } = await inviteTestUser(inviter, { email: teacher.user.email });
  return { admin, inviter, teacher, id, email, token };
}

async function readMailedToken(email) {
  await server.runJobs();
  return readLinkToken(server.adapters.mailSender.getMessagesTo(email).at(-1).text);
}

async function logIn(email, currentPassword = password) {
  const { accessToken } = await readBody(client.post('/auth/login', { email, password: currentPassword }));
  return createTestClient(server, () => ({ Authorization: `Bearer ${accessToken}` }));
}

describe('an open invitation to an existing login', () => {
  test('sets no password', async () => {
    const { token } = await createInvitedTeacher();
    expect((await setPassword(token, 'another password')).body.code).toBe('link_expired');
  });

  test('has a page that opens the app and holds no form', async () => {
    const { token } = await createInvitedTeacher();
    const { text } = await client.get('/auth/password').query({ token });
    expect(text).toMatch(new RegExp(`href="cognate:[^"]+connect[^"]+invitationToken[^"]+${token}"`));
    expect(text).not.toContain('<form');
  });

  test('cannot be switched to', async () => {
    const { teacher, id } = await createInvitedTeacher();
    expect((await teacher.post('/auth/switch', { userId: id })).status).toBe(404);
  });

  test('gives its unit no reset link', async () => {
    const { inviter, email } = await createInvitedTeacher();
    const personId = (await createTestTeacher(inviter)).id;
    const { id } = await inviteTestUser(inviter, { email, role: 'teacher', personId });
    expect((await inviter.post(`/users/${id}/reset-link`)).body.code).toBe('login_managed_elsewhere');
  });

  test("can be readdressed without changing the login's email", async () => {
    const { inviter, teacher, id, email } = await createInvitedTeacher();
    await readBody(inviter.post(`/users/${id}/invitation`, { email: `new-${email}` }));
    expect((await teacher.get('/auth/me')).body.email).toBe(email);
  });

  test("leaves the first unit's staff able to create a reset link", async () => {
    const { admin, teacher } = await createInvitedTeacher();
    expect((await admin.post(`/users/${teacher.user.id}/reset-link`)).status).toBe(200);
  });
});

describe('acceptInvitation', () => {
  test('adds the membership for the mailed token', async () => {
    const { teacher, id, email } = await createInvitedTeacher();
    await readBody(acceptInvitation(teacher, { token: await readMailedToken(email) }));
    expect((await listMemberships(teacher)).items.map(({ userId }) => userId)).toContain(id);
  });

  test('refuses the inviter, who also holds the token', async () => {
    const { inviter, token } = await createInvitedTeacher();
    expect((await acceptInvitation(inviter, { token })).body.code).toBe('invitation_for_other_login');
  });

  test('refuses an expired token', async () => {
    const { teacher, token } = await createInvitedTeacher();
    server.adapters.clock.setTime(addDays(server.adapters.clock.getTime(), 7));
    expect((await acceptInvitation(teacher, { token })).body.code).toBe('link_expired');
  });

  test('leaves a token that sets no password', async () => {
    const { teacher, token } = await createInvitedTeacher();
    await readBody(acceptInvitation(teacher, { token }));
    expect((await setPassword(token)).body.code).toBe('link_expired');
  });

  test('ends a reset link that staff created before', async () => {
    const { admin, teacher, token } = await createInvitedTeacher();
    const { url } = await readBody(admin.post(`/users/${teacher.user.id}/reset-link`));
    await readBody(acceptInvitation(teacher, { token }));
    expect((await setPassword(readLinkToken(url))).body.code).toBe('link_expired');
  });

  test('makes a concurrent createResetLink fail', async () => {
    const { admin, teacher, token } = await createInvitedTeacher();
    const [, response] = await runInterleaved(server, [
      () => acceptInvitation(teacher, { token }),
      () => admin.post(`/users/${teacher.user.id}/reset-link`),
    ]);
    expect(response.body.code).toBe('login_managed_elsewhere');
  });
});

describe('declineInvitation', () => {
  async function createDeclinedInvitation() {
    const fixture = await createInvitedTeacher();
    await readBody(fixture.teacher.post('/auth/invitations/decline', { token: fixture.token }));
    return fixture;
  }

  test('shows on the account', async () => {
    const { inviter, id } = await createDeclinedInvitation();
    expect((await readBody(inviter.get(`/users/${id}`))).isInvitationDeclined).toBe(true);
  });

  test('leaves no open invitation, also after the queued mail job', async () => {
    const { teacher } = await createDeclinedInvitation();
    await server.runJobs();
    expect((await listMemberships(teacher)).invitationCount).toBe(0);
  });

  test('is undone by sending the invitation again', async () => {
    const { inviter, id } = await createDeclinedInvitation();
    expect((await readBody(inviter.post(`/users/${id}/invitation`, {}))).isInvitationDeclined).toBe(false);
  });
});

describe('an invited login whose only membership is disabled', () => {
  async function createDisabledTeacher() {
    const fixture = await createInvitedTeacher();
    await readBody(fixture.admin.patch(`/users/${fixture.teacher.user.id}`, { active: false }));
    await server.runJobs();
    return fixture;
  }

  test('accepts by signing in with invitationToken', async () => {
    const { id, email, token } = await createDisabledTeacher();
    const input = { email, password, invitationToken: token, newPassword: 'another password' };
    const { user } = await readBody(client.post('/auth/login', input));
    expect(user.id).toBe(id);
  });

  test('can reset its password by mail', async () => {
    const { email } = await createDisabledTeacher();
    await client.post('/auth/reset', { email });
    expect((await setPassword(await readMailedToken(email))).status).toBe(204);
  });
});

describe('a unit that invited an email first and chose its password', () => {
  async function createClaimedLogin() {
    const email = `${randomUUID()}@example.com`;
    const firstInvitation = await inviteTestUser((await createTestSchool(server)).admin, { email });
    await readBody(setPassword(firstInvitation.token));
    const { id } = await inviteTestUser((await createTestSchool(server)).admin, { email });
    await server.runJobs();
    return { email, userId: id, firstUnitClient: await logIn(email) };
  }

  async function resetPasswordByMail(email) {
    await client.post('/auth/reset', { email });
    await readBody(setPassword(await readMailedToken(email), 'the owner’s password'));
    return logIn(email, 'the owner’s password');
  }

  test("sees no details of another unit's invitation", async () => {
    const { firstUnitClient } = await createClaimedLogin();
    expect(await listMemberships(firstUnitClient)).toMatchObject({ invitations: [], invitationCount: 1 });
  });

  test('cannot accept it without its link', async () => {
    const { firstUnitClient, userId } = await createClaimedLogin();
    expect((await acceptInvitation(firstUnitClient, { userId })).status).toBe(404);
  });

  test("loses its session to the owner's reset by mail", async () => {
    const { firstUnitClient, email } = await createClaimedLogin();
    await resetPasswordByMail(email);
    expect((await firstUnitClient.get('/auth/me')).status).toBe(401);
  });

  test('does not stop the owner from accepting from the list after that reset', async () => {
    const { email, userId } = await createClaimedLogin();
    expect((await acceptInvitation(await resetPasswordByMail(email), { userId })).body).toMatchObject({
      userId,
    });
  });
});

test('of two invitations to a new email, only the first that is used sets a password', async () => {
  const first = await inviteTestUser((await createTestSchool(server)).admin);
  const second = await inviteTestUser((await createTestSchool(server)).admin, { email: first.email });
  await readBody(setPassword(second.token));
  expect((await setPassword(first.token)).body.code).toBe('link_expired');
});
