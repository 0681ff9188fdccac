import { expect, test } from 'vitest';
import { createTestClass } from '../factories/classes.js';
import { createTestStudent, createTestTeacher } from '../factories/people.js';
import { createTestNetwork, createTestSchool, inviteTestUser, loginAsRole } from '../factories/users.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);
const setActive = (actor, { id }, active) => actor.patch(`/users/${id}`, { active });

async function createTwoAdmins() {
  const { unit, admin } = await createTestSchool(server);
  return { admin, colleague: await loginAsRole(server, unit.id, 'admin') };
}

async function createFranchisorUnitAdmin() {
  const { franchisor } = await createTestNetwork(server);
  return { franchisor, admin: await loginAsRole(server, franchisor.user.unitId, 'admin') };
}

test("a disabled user's next request returns 401", async () => {
  const { admin, colleague } = await createTwoAdmins();
  await setActive(admin, colleague.user, false);
  expect((await colleague.get('/auth/me')).status).toBe(401);
});

test('enabling a user does not restore the sessions from before', async () => {
  const { admin, colleague } = await createTwoAdmins();
  await setActive(admin, colleague.user, false);
  await setActive(admin, colleague.user, true);
  expect((await client.post('/auth/refresh', { refreshToken: colleague.refreshToken })).status).toBe(401);
});

test('an enabled user signs in with the same password', async () => {
  const { admin } = await createTestSchool(server);
  const user = await inviteTestUser(admin);
  const password = 'correct horse battery';
  await client.post('/auth/password', { token: user.token, password });
  await setActive(admin, user, false);
  await setActive(admin, user, true);
  expect((await client.post('/auth/login', { email: user.email, password })).status).toBe(200);
});

test('disabling a user ends their invitation link', async () => {
  const { admin } = await createTestSchool(server);
  const user = await inviteTestUser(admin);
  await setActive(admin, user, false);
  const response = await client.post('/auth/password', {
    token: user.token,
    password: 'correct horse battery',
  });
  expect(response.body.code).toBe('link_expired');
});

test('updateUser returns 409 last_admin for the last active admin', async () => {
  const { admin } = await createTestSchool(server);
  const response = await setActive(admin, admin.user, false);
  expect([response.status, response.body.code]).toEqual([409, 'last_admin']);
});

test('updateUser returns 409 last_admin when the only other admin has not set a password', async () => {
  const { admin } = await createTestSchool(server);
  await inviteTestUser(admin);
  expect((await setActive(admin, admin.user, false)).body.code).toBe('last_admin');
});

test('an admin disables their own account once another admin has set a password', async () => {
  const { admin } = await createTestSchool(server);
  const { token } = await inviteTestUser(admin);
  await client.post('/auth/password', { token, password: 'correct horse battery' });
  expect((await setActive(admin, admin.user, false)).status).toBe(200);
});

test("archiving a teacher ends the teacher's access", async () => {
  const { unit, admin } = await createTestSchool(server);
  const { teacherId } = await createTestClass(admin);
  const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
  await readBody(admin.delete(`/people/${teacherId}`));
  expect((await teacher.get('/classes')).status).toBe(401);
});

test('updateUser returns 409 last_admin for the last active franchisor', async () => {
  const { franchisor } = await createTestNetwork(server);
  expect((await setActive(franchisor, franchisor.user, false)).body.code).toBe('last_admin');
});

test('of two admins who disable each other concurrently, one stays active', async () => {
  const { admin, colleague } = await createTwoAdmins();
  const responses = await Promise.all([
    setActive(admin, colleague.user, false),
    setActive(colleague, admin.user, false),
  ]);
  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

test("listUsers hides a franchisor from an admin of the franchisor's unit", async () => {
  const { admin } = await createFranchisorUnitAdmin();
  expect((await readBody(admin.get('/users'))).items.map((user) => user.id)).toEqual([admin.user.id]);
});

test("an admin of the franchisor's unit gets 404 for a franchisor's invitation", async () => {
  const { franchisor, admin } = await createFranchisorUnitAdmin();
  expect((await admin.post(`/users/${franchisor.user.id}/invitation`)).status).toBe(404);
});

test.each([
  ['student', 'Ana Lima'],
  ['guardian', 'Paula Lima'],
])("correcting the name on a %s's record renames the account", async (role, expectedName) => {
  const { admin } = await createTestSchool(server);
  const student = await createTestStudent(admin, { guardianName: 'Paula Carvalho' });
  const { id } = await inviteTestUser(admin, { role, personId: student.id });
  await readBody(admin.patch(`/people/${student.id}`, { fullName: 'Ana Lima', guardianName: 'Paula Lima' }));
  expect((await readBody(admin.get(`/users/${id}`))).displayName).toBe(expectedName);
});

test('listUsers searches names without accents', async () => {
  const { admin } = await createTestSchool(server);
  const { id } = await inviteTestUser(admin, { displayName: 'Inês Müller' });
  expect((await readBody(admin.get('/users?search=ines'))).items.map((user) => user.id)).toEqual([id]);
});

test('listUsers pages by name', async () => {
  const { admin } = await createTestSchool(server);
  for (const displayName of ['Bia', 'Ana']) await inviteTestUser(admin, { displayName });
  const { nextCursor } = await readBody(admin.get('/users?limit=1'));
  const { items } = await readBody(admin.get('/users').query({ cursor: nextCursor }));
  expect(items.map((user) => user.displayName)).toEqual(['Bia', 'Test admin']);
});

test('updateCurrentUser stores the language', async () => {
  const { admin } = await createTestSchool(server);
  await admin.patch('/auth/me', { language: 'es' });
  expect((await readBody(admin.get('/auth/me'))).language).toBe('es');
});

test("a franchisor disables a unit's only admin", async () => {
  const { franchisor, admin } = await createTestNetwork(server);
  await readBody(setActive(franchisor, admin.user, false));
  expect((await admin.get('/auth/me')).status).toBe(401);
});

test.each([true, false])('a teacher who leaves and returns has active %s as before', async (active) => {
  const { unit, admin } = await createTestSchool(server);
  const { teacherId: personId } = await createTestClass(admin);
  const { user } = await loginAsRole(server, unit.id, 'teacher', { personId });
  await readBody(setActive(admin, user, active));
  await readBody(admin.patch(`/people/${personId}`, { status: 'left' }));
  await readBody(admin.patch(`/people/${personId}`, { status: 'active' }));
  expect((await readBody(admin.get(`/users/${user.id}`))).active).toBe(active);
});

test('a teacher who is archived and restored has an active account', async () => {
  const { unit, admin } = await createTestSchool(server);
  const { id: personId } = await createTestTeacher(admin);
  const { user } = await loginAsRole(server, unit.id, 'teacher', { personId });
  await readBody(admin.post(`/people/${personId}/archive`));
  await readBody(admin.post(`/people/${personId}/restore`));
  expect((await readBody(admin.get(`/users/${user.id}`))).active).toBe(true);
});
