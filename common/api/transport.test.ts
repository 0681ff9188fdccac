import { onlineManager } from '@tanstack/react-query';
import { createErrorResponse, installFakeApi } from '@/test/fakeApi';
import { getServerTime } from './serverClock';
import { REQUEST_TIMEOUT_MS, sendRequest } from './transport';

afterEach(() => jest.useRealTimers());

/** Sends a request over a network that drops every packet, and returns its failure. */
async function sendStalledRequest() {
  jest.useFakeTimers();
  globalThis.fetch = (request, options) =>
    new Promise((_resolve, reject) =>
      (options ?? request).signal.addEventListener('abort', () => reject(new Error('aborted'))),
    );
  const failure = sendRequest('get', '/people', {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  return failure;
}

test('a request without an answer fails as a timeout after 15 seconds', async () => {
  expect((await sendStalledRequest()).code).toBe('timeout');
});

test('a timeout sets the app offline when the health check gets no answer either', async () => {
  await sendStalledRequest();
  await jest.runOnlyPendingTimersAsync();
  expect(onlineManager.isOnline()).toBe(false);
});

test("a refusal keeps the server's code and details", async () => {
  installFakeApi({ 'POST /enrolments': createErrorResponse(409, 'class_full', { capacity: 12 }) });
  await expect(sendRequest('post', '/enrolments', {})).rejects.toMatchObject({
    code: 'class_full',
    details: { capacity: 12 },
  });
});

test("a proxy's error page sets the app offline", async () => {
  installFakeApi({ 'GET /people': new Response('Bad Gateway', { status: 502 }) });
  await sendRequest('get', '/people', {}).catch(() => undefined);
  expect(onlineManager.isOnline()).toBe(false);
});

test("another server's clock does not date this server's marks", async () => {
  const headers = { Date: 'Sat, 01 Jan 2000 00:00:00 GMT' };
  installFakeApi({ 'GET /server-info': Response.json({}, { headers }) });
  await sendRequest('get', '/server-info', {}, { serverUrl: 'https://other.test' });
  expect(getServerTime().getUTCFullYear()).toBe(new Date().getUTCFullYear());
});
