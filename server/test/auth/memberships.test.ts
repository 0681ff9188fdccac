import { hash } from '@node-rs/argon2';
import { describe, expect, test } from 'vitest';
import { createTestTeacher } from '../factories/people.js';
import { addTestMembership, createTestNetwork, createTestSchool, loginAsRole } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);
const password = 'correct horse battery';
const passwordHash = await hash(password);

/** One login that is a teacher in the admin's unit, and a student in another. */
async function createLogin() {
  const { franchisor, unit, admin } = await createTestNetwork(server);
  const otherSchool = await createTestSchool(server, { parentUnitId: franchisor.user.unitId });
  const personId = (await createTestTeacher(admin)).id;
  const teacher = await loginAsRole(server, unit.id, 'teacher', { personId, passwordHash });
  const student = await addTestMembership(server, teacher.user, otherSchool.unit.id, 'student');
  return { franchisor, admin, otherAdmin: otherSchool.admin, teacher, student };
}

const switchTo = (caller, { user }) => caller.post('/auth/switch', { userId: user.id });
const refreshSession = ({ refreshToken }) => client.post('/auth/refresh', { refreshToken });
const disableUser = (admin, { user }) => readBody(admin.patch(`/users/${user.id}`, { active: false }));
const deletePerson = (admin, { user }) => readBody(admin.delete(`/people/${user.personId}`));

async function anonymizePerson(admin, { user }) {
  await readBody(admin.post(`/people/${user.personId}/archive`));
  await readBody(admin.post(`/people/${user.personId}/anonymize`, {}));
}

test('listMemberships returns each membership of the login', async () => {
  const { teacher, student } = await createLogin();
  expect((await readBody(student.get('/auth/memberships'))).items).toMatchObject(
    [teacher, student].map(({ user }) => ({ userId: user.id, unitId: user.unitId, role: user.role })),
  );
});

test('switchMembership returns a session of the other membership', async () => {
  const { teacher, student } = await createLogin();
  const { accessToken } = await readBody(switchTo(teacher, student));
  const user = await readBody(client.get('/auth/me').set('Authorization', `Bearer ${accessToken}`));
  expect(user).toMatchObject({ id: student.user.id, role: 'student', unitId: student.user.unitId });
});

test('switchMembership returns 404 for a disabled membership', async () => {
  const { admin, teacher, student } = await createLogin();
  await disableUser(admin, teacher);
  expect((await switchTo(student, teacher)).status).toBe(404);
});

test("logOut ends the device's other session, and not another device's", async () => {
  const { teacher, student } = await createLogin();
  const switchedSession = await readBody(switchTo(teacher, student));
  await client.post('/auth/logout', { refreshToken: teacher.refreshToken });
  const responses = await Promise.all([switchedSession, student].map(refreshSession));
  expect(responses.map(({ status }) => status)).toEqual([401, 200]);
});

test("changePassword ends another membership's sessions, except on the caller's device", async () => {
  const { teacher, student } = await createLogin();
  const switchedSession = await readBody(switchTo(teacher, student));
  await readBody(
    teacher.put('/auth/me/password', { currentPassword: password, password: 'another password' }),
  );
  const responses = await Promise.all([switchedSession, student].map(refreshSession));
  expect(responses.map(({ status }) => status)).toEqual([200, 401]);
});

test('the language applies to every membership', async () => {
  const { teacher, student } = await createLogin();
  await readBody(teacher.patch('/auth/me', { language: 'es' }));
  expect((await readBody(student.get('/auth/me'))).language).toBe('es');
});

describe.each(Object.entries({ disableUser, deletePerson, anonymizePerson }))(
  'after %s on one membership',
  (_name, removeMembership) => {
    test("the other's session stays valid", async () => {
      const { admin, teacher, student } = await createLogin();
      await removeMembership(admin, teacher);
      expect((await student.get('/auth/me')).body.email).toBe(student.user.email);
    });

    test('logIn opens the other', async () => {
      const { admin, teacher, student } = await createLogin();
      await removeMembership(admin, teacher);
      const { user } = await readBody(client.post('/auth/login', { email: student.user.email, password }));
      expect(user.id).toBe(student.user.id);
    });
  },
);

test.each(Object.entries({ deletePerson, anonymizePerson }))(
  '%s on the last membership deletes the login',
  async (_name, removeMembership) => {
    const { unit, admin } = await createTestSchool(server);
    const teacher = await loginAsRole(server, unit.id, 'teacher', {
      personId: (await createTestTeacher(admin)).id,
    });
    await removeMembership(admin, teacher);
    const logins = server.database.selectFrom('logins').select('id').where('id', '=', teacher.user.loginId);
    expect(await logins.execute()).toEqual([]);
  },
);

const createResetLink = (caller, { user }) => caller.post(`/users/${user.id}/reset-link`);
const changeEmail = (caller, { user }) =>
  caller.put(`/users/${user.id}/email`, { email: `new-${user.email}` });

describe.each(Object.entries({ createResetLink, changeEmail }))('%s', (_name, restoreAccess) => {
  test('is refused when the login has a membership in another unit, even a disabled one', async () => {
    const { admin, otherAdmin, teacher, student } = await createLogin();
    await disableUser(otherAdmin, student);
    expect((await restoreAccess(admin, teacher)).body.code).toBe('login_managed_elsewhere');
  });

  test("is refused when the login is also an admin of the caller's unit", async () => {
    const { unit, admin } = await createTestSchool(server);
    const teacher = await loginAsRole(server, unit.id, 'teacher');
    await addTestMembership(server, teacher.user, unit.id, 'admin');
    expect((await restoreAccess(admin, teacher)).body.code).toBe('login_managed_elsewhere');
  });

  test('succeeds for a franchisor, who manages both memberships', async () => {
    const { franchisor, teacher } = await createLogin();
    expect((await restoreAccess(franchisor, teacher)).ok).toBe(true);
  });
});

test('allowedActions offers no recovery of a login that is managed elsewhere', async () => {
  const { franchisor, admin, teacher } = await createLogin();
  const readActions = async (caller) =>
    (await readBody(caller.get(`/users/${teacher.user.id}`))).allowedActions;
  expect([await readActions(admin), await readActions(franchisor)]).toEqual([
    [],
    ['change_email', 'create_reset_link'],
  ]);
});
