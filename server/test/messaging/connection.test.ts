import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestNetwork, createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function setPhoneNumberId(user, unit) {
  return user.patch(`/units/${unit.id}`, { whatsappPhoneNumberId: randomUUID() });
}

test('the admin of a school without a franchisor sets the phone number id', async () => {
  const { admin, unit } = await createTestSchool(server);
  await readBody(setPhoneNumberId(admin, unit));
  expect(await readBody(admin.get('/whatsapp-connection'))).toMatchObject({ canSend: true });
});

test('the franchisor sets the phone number id of a unit', async () => {
  const { franchisor, unit } = await createTestNetwork(server);
  expect((await setPhoneNumberId(franchisor, unit)).status).toBe(200);
});

test('the admin of a unit in a network gets 403 for the phone number id', async () => {
  const { admin, unit } = await createTestNetwork(server);
  expect((await setPhoneNumberId(admin, unit)).status).toBe(403);
});

test('canSend is false without a phone number id', async () => {
  const { admin } = await createTestSchool(server);
  expect(await readBody(admin.get('/whatsapp-connection'))).toMatchObject({ canSend: false });
});
