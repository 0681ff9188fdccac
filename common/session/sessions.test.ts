import { createErrorResponse, failNetwork, installFakeApi } from '@/test/fakeApi';
import { addTestMembership, createTestSession, startTestSession } from '@/test/testSession';
import { createQueryOptions } from '../api/hooks/useApiQuery';
import { requestApi } from '../api/requestApi';
import { reconcileSessions, switchMembership } from './membershipActions';
import { restorePendingSignOuts, sendPendingSignOuts } from './pendingSignOuts';
import { signOut } from './sessionActions';
import { listSessions, restoreSession, saveSession } from './sessionStore';

jest.mock('@/common/feedback/toastStore');

const storedValues = new Map();
const storage = {
  getItem: async (key) => storedValues.get(key) ?? null,
  setItem: async (key, value) => void storedValues.set(key, value),
  removeItem: async (key) => void storedValues.delete(key),
};
const restartApp = () => Promise.all([restoreSession(storage), restorePendingSignOuts(storage)]);
const listUserIds = () => listSessions().map(({ user }) => user.id);

beforeEach(async () => {
  storedValues.clear();
  await restartApp();
  startTestSession();
  addTestMembership();
});

test('a switch and both sessions outlast a restart', async () => {
  await switchMembership('user-2');
  await restartApp();
  expect(listUserIds()).toEqual(['user-2', 'user-1']);
});

test('a query that runs after a switch acts as the membership that created it', async () => {
  const requests = installFakeApi({ 'GET /tasks': { items: [] } });
  const { queryFn } = createQueryOptions('/tasks', {});
  await switchMembership('user-2');
  await queryFn();
  expect(requests[0].headers.authorization).toBe('Bearer access-1');
});

test('reconcileSessions adds the session of a new membership and drops that of a lost one', async () => {
  installFakeApi({ 'POST /auth/switch': createTestSession({ id: 'user-3' }) });
  await reconcileSessions(['user-1', 'user-3']);
  expect(listUserIds()).toEqual(['user-1', 'user-3']);
});

test('a session that arrives after a sign-out is discarded', async () => {
  installFakeApi({
    'POST /auth/switch': () => saveSession(null).then(() => createTestSession({ id: 'user-3' })),
  });
  await switchMembership('user-3');
  expect(listUserIds()).toEqual([]);
});

test('a refused session activates the next membership', async () => {
  const refuseRequest = () => createErrorResponse(401, 'unauthenticated');
  installFakeApi({ 'GET /tasks': refuseRequest, 'POST /auth/refresh': refuseRequest });
  await expect(requestApi('get', '/tasks', {})).rejects.toThrow();
  expect(listUserIds()).toEqual(['user-2']);
});

describe('signOut while offline', () => {
  beforeEach(async () => {
    installFakeApi({ 'POST /auth/logout': failNetwork });
    await signOut();
    await sendPendingSignOuts();
    await restartApp();
  });

  test('removes every session', () => {
    expect(listUserIds()).toEqual([]);
  });

  test('reaches the server once when the connection returns', async () => {
    const requests = installFakeApi({ 'POST /auth/logout': {} });
    await sendPendingSignOuts();
    await sendPendingSignOuts();
    expect(requests.map(({ body }) => body)).toEqual([{ refreshToken: 'refresh-1' }]);
  });
});
