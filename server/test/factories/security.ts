import { hash } from '@node-rs/argon2';
import { TOTP } from 'otpauth';
import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';

/** The password of every login that `loginAsRole` creates without a `passwordHash`. */
export const TEST_PASSWORD = 'default test password';
export const testPasswordHash = await hash(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });

/** The authenticator's code, `stepOffset` periods of 30 seconds from the server's clock. */
export function generateTestCode(server: TestServer, secret: string, stepOffset = 0) {
  const timestamp = server.adapters.clock.getTime().getTime() + stepOffset * 30_000;
  return new TOTP({ secret }).generate({ timestamp });
}

export function startTestSetup(user, code?: string) {
  return readBody(user.post('/auth/two-factor/setup', { currentPassword: TEST_PASSWORD, code }));
}

/** Confirms with the previous period's code, so that the current one is unused. */
export async function enableTestTwoFactor(server: TestServer, user) {
  const { secret } = await startTestSetup(user);
  const code = generateTestCode(server, secret, -1);
  return { secret, ...(await readBody(user.post('/auth/two-factor/enable', { code }))) };
}
