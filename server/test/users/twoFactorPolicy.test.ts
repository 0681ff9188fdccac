import { expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { createTestStudent } from '../factories/people.js';
import { enableTestTwoFactor, TEST_PASSWORD } from '../factories/security.js';
import { addTestMembership, createTestNetwork, createTestSchool, loginAsRole } from '../factories/users.js';
import { openAuthenticatedSocket, openLiveSocket } from '../support/liveSocket.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);

const listPeople = ({ accessToken }) => client.get('/people').auth(accessToken, { type: 'bearer' });

async function requireTwoFactor(caller) {
  const factor = await enableTestTwoFactor(server, caller);
  await readBody(caller.put('/settings/two-factor', { isRequired: true }));
  return factor;
}

async function createRequiringSchool() {
  const { unit, admin } = await createTestSchool(server);
  const secretary = await loginAsRole(server, unit.id, 'secretary');
  return { unit, admin, secretary, ...(await requireTwoFactor(admin)) };
}

test('only routes under /auth are open before the set-up', () => {
  const openRoutes = routes.filter(({ permission }) => permission === 'account.manage');
  expect(openRoutes.filter(({ path }) => !path.startsWith('/auth/'))).toEqual([]);
});

test('the caller must have a second factor to require one', async () => {
  const { admin } = await createTestSchool(server);
  expect((await admin.put('/settings/two-factor', { isRequired: true })).body.code).toBe(
    'two_factor_not_enabled',
  );
});

test('the policy counts only the unit’s staff without a second factor', async () => {
  await createTestSchool(server);
  const { admin } = await createRequiringSchool();
  expect((await admin.get('/settings/two-factor')).body).toEqual({
    isRequired: true,
    isInherited: false,
    unenrolledStaffCount: 1,
  });
});

test('a sign-in without a second factor reports that the set-up is needed', async () => {
  const { secretary } = await createRequiringSchool();
  const { user } = await readBody(
    client.post('/auth/login', { email: secretary.user.email, password: TEST_PASSWORD }),
  );
  expect(user.needsTwoFactorSetup).toBe(true);
});

test('the set-up restores access to the same session', async () => {
  const { secretary } = await createRequiringSchool();
  await enableTestTwoFactor(server, secretary);
  expect((await listPeople(secretary)).status).toBe(200);
});

test('a refreshed session stays restricted', async () => {
  const { secretary } = await createRequiringSchool();
  const session = await readBody(client.post('/auth/refresh', { refreshToken: secretary.refreshToken }));
  expect((await listPeople(session)).body.code).toBe('two_factor_setup_required');
});

test('a session switched from another unit is restricted', async () => {
  const { unit } = await createRequiringSchool();
  const { admin } = await createTestSchool(server);
  const { user } = await addTestMembership(server, admin.user, unit.id, 'secretary');
  const session = await readBody(admin.post('/auth/switch', { userId: user.id }));
  expect((await listPeople(session)).body.code).toBe('two_factor_setup_required');
});

test('the login’s membership in another unit is not restricted', async () => {
  const { secretary } = await createRequiringSchool();
  const { unit } = await createTestSchool(server);
  expect((await listPeople(await addTestMembership(server, secretary.user, unit.id, 'admin'))).status).toBe(
    200,
  );
});

test('a student is not restricted', async () => {
  const { unit, admin } = await createRequiringSchool();
  const student = await loginAsRole(server, unit.id, 'student', {
    personId: (await createTestStudent(admin)).id,
  });
  expect((await student.get('/invoices')).status).toBe(200);
});

test('requiring it closes an open socket', async () => {
  const { unit, admin } = await createTestSchool(server);
  const { closeCode } = await openAuthenticatedSocket(
    server.url,
    await loginAsRole(server, unit.id, 'secretary'),
  );
  await requireTwoFactor(admin);
  expect(await closeCode).toBe(4401);
});

test('a restricted session cannot open a socket', async () => {
  const { secretary } = await createRequiringSchool();
  const { socket, closeCode } = await openLiveSocket(server.url);
  socket.send(JSON.stringify({ type: 'authenticate', accessToken: secretary.accessToken }));
  expect(await closeCode).toBe(4401);
});

test('a required second factor cannot be disabled', async () => {
  const { admin, recoveryCodes } = await createRequiringSchool();
  const input = { currentPassword: TEST_PASSWORD, code: recoveryCodes[0] };
  expect((await admin.post('/auth/two-factor/disable', input)).body.code).toBe('two_factor_required');
});

test('the franchisor’s requirement restricts the staff of a unit', async () => {
  const { franchisor, admin } = await createTestNetwork(server);
  await requireTwoFactor(franchisor);
  expect((await listPeople(admin)).body.code).toBe('two_factor_setup_required');
});

test('an admin of the head office cannot lift the franchisor’s requirement', async () => {
  const { franchisor, admin } = await createTestNetwork(server);
  await requireTwoFactor(franchisor);
  const headOfficeAdmin = await loginAsRole(server, franchisor.user.unitId, 'admin');
  await requireTwoFactor(headOfficeAdmin);
  await readBody(headOfficeAdmin.put('/settings/two-factor', { isRequired: false }));
  expect((await listPeople(admin)).status).toBe(403);
});
