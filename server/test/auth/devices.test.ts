import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../factories/security.js';
import { addTestMembership, createTestSchool } from '../factories/users.js';
import { openAuthenticatedSocket } from '../support/liveSocket.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = createTestClient(server);

const listDevices = async (user) => (await readBody(user.get('/auth/devices'))).items;

async function signInOnTablet() {
  const { unit, admin } = await createTestSchool(server);
  const input = { email: admin.user.email, password: TEST_PASSWORD, deviceName: 'iPad' };
  const session = await readBody(client.post('/auth/login', input));
  const [, device] = await listDevices(admin);
  return { unit, admin, session, devicePath: `/auth/devices/${device.id}` };
}

test('the caller’s device is listed before the others', async () => {
  const { admin } = await signInOnTablet();
  expect(await listDevices(admin)).toMatchObject([{ isCurrent: true }, { name: 'iPad', isCurrent: false }]);
});

test('a refresh updates lastActiveAt', async () => {
  const { admin, session } = await signInOnTablet();
  server.adapters.clock.setTime('2027-03-12T09:00:00Z');
  await client.post('/auth/refresh', { refreshToken: session.refreshToken });
  expect((await listDevices(admin))[1].lastActiveAt).toBe('2027-03-12T09:00:00.000Z');
});

test('signing a device out ends the sessions that it switched to', async () => {
  const { unit, admin, session, devicePath } = await signInOnTablet();
  const { user } = await addTestMembership(server, admin.user, unit.id, 'secretary');
  const { refreshToken } = await readBody(
    client.post('/auth/switch', { userId: user.id }).auth(session.accessToken, { type: 'bearer' }),
  );
  await admin.delete(devicePath);
  expect((await client.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('signing a device out closes its socket', async () => {
  const { admin, session, devicePath } = await signInOnTablet();
  const { closeCode } = await openAuthenticatedSocket(server.url, session);
  await admin.delete(devicePath);
  expect(await closeCode).toBe(4401);
});

test('signing out the others leaves only the caller’s device', async () => {
  const { admin } = await signInOnTablet();
  await admin.delete('/auth/devices/others');
  expect(await listDevices(admin)).toMatchObject([{ isCurrent: true }]);
});
