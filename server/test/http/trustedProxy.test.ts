import { expect, test } from 'vitest';
import { createTestClient } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const defaultServer = await startTestServer();
const serverWithoutProxy = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: '0' } });

/** Sends ten wrong passwords from 192.0.2.1, and returns the status of one more with `forwardedFor`. */
async function getStatusAfterLockout(server, email, forwardedFor) {
  const logIn = (header) =>
    createTestClient(server)
      .post('/auth/login', { email, password: 'wrong password' })
      .set('X-Forwarded-For', header);
  await Promise.all(Array.from({ length: 10 }, () => logIn('192.0.2.1')));
  return (await logIn(forwardedFor)).status;
}

test('by default, clients of a proxy on loopback have separate password limits', async () => {
  expect(await getStatusAfterLockout(defaultServer, 'owner@example.com', '192.0.2.2')).toBe(401);
});

test("by default, an address that the client put before the proxy's entry is ignored", async () => {
  expect(await getStatusAfterLockout(defaultServer, 'admin@example.com', '192.0.2.2, 192.0.2.1')).toBe(429);
});

test('TRUSTED_PROXY_COUNT=0 ignores X-Forwarded-For', async () => {
  expect(await getStatusAfterLockout(serverWithoutProxy, 'owner@example.com', '192.0.2.2')).toBe(429);
});
