import { randomUUID } from 'node:crypto';
import {
  enableTestTwoFactor,
  generateTestCode,
  startTestSetup,
  TEST_PASSWORD,
} from '../../factories/security.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

const currentPassword = TEST_PASSWORD;
const getDeviceId = async (user) => (await readBody(user.get('/auth/devices'))).items[0].id;

export const accessCases: AccessCases = {
  getTwoFactorStatus: () => ({ sharedWith: 'network' }),
  startTwoFactorSetup: () => ({ body: { currentPassword }, sharedWith: 'network' }),
  enableTwoFactor: async ({ server, guardian }) => ({
    body: { code: generateTestCode(server, (await startTestSetup(guardian)).secret) },
    sharedWith: 'network',
  }),
  disableTwoFactor: () => ({ body: { currentPassword }, sharedWith: 'network' }),
  replaceRecoveryCodes: async ({ server, guardian }) => ({
    body: { currentPassword, code: (await enableTestTwoFactor(server, guardian)).recoveryCodes[0] },
    sharedWith: 'network',
  }),
  resetTwoFactor: async ({ server, student }) => {
    await enableTestTwoFactor(server, student);
    return { params: { id: student.user.id }, body: { currentPassword } };
  },
  getTwoFactorPolicy: () => ({ sharedWith: 'network' }),
  setTwoFactorPolicy: () => ({ body: { isRequired: false }, sharedWith: 'network' }),

  listDevices: async ({ guardian }) => ({ privateIds: [await getDeviceId(guardian)] }),
  signOutDevice: async ({ guardian }) => ({ params: { deviceId: await getDeviceId(guardian) } }),
  signOutOtherDevices: () => ({ sharedWith: 'network' }),

  changeOwnEmail: () => ({
    body: { email: `${randomUUID()}@example.com`, currentPassword },
    sharedWith: 'network',
  }),
};
