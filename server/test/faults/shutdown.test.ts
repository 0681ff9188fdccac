import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, test } from 'vitest';
import { startServer } from '../../src/startServer.js';
import { openLiveSocket } from '../support/liveSocket.js';
import { startTestServer } from '../support/testServer.js';

const { config, adapters } = await startTestServer();

async function startSecondInstance() {
  const { port, stop } = await startServer(config, adapters, { runJobs: false });
  return { url: `http://127.0.0.1:${port}`, stop };
}

test('stop answers a request in progress, then closes its keep-alive connection', async () => {
  const { url, stop } = await startSecondInstance();
  const pendingRequest = request(`${url}/auth/logout`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');
  const stopPromise = stop();
  const [response] = await once(pendingRequest.end('{"refreshToken":"unknown"}'), 'response');
  response.resume();
  await stopPromise;
  expect(response.statusCode).toBe(204);
});

test('stop closes an open socket', async () => {
  const { url, stop } = await startSecondInstance();
  const { closeCode } = await openLiveSocket(url);
  await stop();
  expect(await closeCode).toBe(1006);
});
