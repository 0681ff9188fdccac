import { createErrorResponse, failNetwork, installFakeApi } from '@/test/fakeApi';
import { createTestSession, startTestSession } from '@/test/testSession';
import { getSession, saveSession } from '../session/sessionStore';
import { requestApi } from './requestApi';

const renewedTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const requestTasks = () => requestApi('get', '/tasks', {});

/** An API that refuses the test session's access token as expired. */
function installApiWithRefresh(refreshResponse) {
  return installFakeApi({
    'GET /tasks': ({ headers }) =>
      headers.authorization === 'Bearer access-1'
        ? createErrorResponse(401, 'unauthenticated')
        : { items: [] },
    'POST /auth/refresh': refreshResponse,
  });
}

beforeEach(() => startTestSession());

test('a request with an expired token is repeated with a refreshed one', async () => {
  installApiWithRefresh(renewedTokens);
  expect(await requestTasks()).toEqual({ items: [] });
});

test('concurrent requests share one refresh', async () => {
  const requests = installApiWithRefresh(renewedTokens);
  await Promise.all([requestTasks(), requestTasks(), requestTasks()]);
  expect(requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['fails on the network', failNetwork],
  ['gets 500', () => createErrorResponse(500, 'internal_error')],
  ['gets 429', () => createErrorResponse(429, 'rate_limited')],
  ["gets a proxy's 401 page", () => new Response('<html></html>', { status: 401 })],
])('a refresh that %s keeps the user signed in', async (_label, refreshResponse) => {
  installApiWithRefresh(refreshResponse);
  await expect(requestTasks()).rejects.toThrow();
  expect(getSession()).toEqual(createTestSession());
});

test('a refresh that the server refuses signs the user out', async () => {
  installApiWithRefresh(createErrorResponse(401, 'unauthenticated'));
  await expect(requestTasks()).rejects.toThrow();
  expect(getSession()).toBeNull();
});

test('a request is not repeated as another user who signed in during its refresh', async () => {
  const otherSession = {
    ...createTestSession({ id: 'user-2' }),
    accessToken: 'other',
    refreshToken: 'other',
  };
  installApiWithRefresh(() => saveSession(otherSession).then(() => renewedTokens));
  await expect(requestTasks()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a request of an ended session is not sent', async () => {
  const requests = installFakeApi({});
  const request = requestApi(
    'post',
    '/tasks',
    { body: { title: 'Call Ana' } },
    { userId: 'signed-out-user' },
  );
  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(requests).toEqual([]);
});
