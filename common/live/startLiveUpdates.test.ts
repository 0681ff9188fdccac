import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createErrorResponse, failNetwork, installFakeApi } from '@/test/fakeApi';
import { FakeWebSocket } from '@/test/FakeWebSocket';
import { createTestSession, startTestSession } from '@/test/testSession';
import { queryClient } from '../api/queryClient';
import { getSession, useSessionStore } from '../session/sessionStore';
import { getRetryDelayMs, IDLE_TIMEOUT_MS } from './LiveConnection';
import { COALESCING_DELAY_MS, startLiveUpdates } from './startLiveUpdates';

const taskEvent = { type: 'task', unitId: 'unit-1', taskId: 'task-1' };
let sockets: FakeWebSocket[];
let stopLiveUpdates: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  startTestSession();
  installFakeApi({});
  sockets = FakeWebSocket.install();
  AppState.currentState = 'active';
  stopLiveUpdates = startLiveUpdates();
});

afterEach(() => {
  stopLiveUpdates();
  jest.useRealTimers();
});

/** Mounts a query that already has data, and returns its fetch function. */
function observeQuery(path: string) {
  const queryFn = jest.fn(async () => ({}));
  new QueryObserver(queryClient, { queryKey: [path, {}], queryFn, initialData: {} }).subscribe(
    () => undefined,
  );
  return queryFn;
}

function changeAppState(state) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
}

test('sends the access token in the first message and not in the URL', () => {
  sockets[0].emitOpen();
  expect(sockets[0]).toMatchObject({
    url: 'ws://api.test/live',
    sentMessages: [{ type: 'authenticate', accessToken: 'access-1' }],
  });
});

test('an event refetches the matching query and no other', async () => {
  const queryFns = [observeQuery('/tasks'), observeQuery('/invoices')];
  sockets[0].emitMessage(taskEvent);
  await jest.advanceTimersByTimeAsync(COALESCING_DELAY_MS);
  expect(queryFns.map((queryFn) => queryFn.mock.calls.length)).toEqual([1, 0]);
});

test("a change to the active unit updates the session's unit", async () => {
  const { user } = createTestSession();
  installFakeApi({ 'GET /auth/me': { ...user, unit: { ...user.unit, currency: 'EUR' } } });
  sockets[0].emitMessage({ type: 'activity', unitId: 'unit-1', entity: 'unit', entityId: 'unit-1' });
  await jest.advanceTimersByTimeAsync(COALESCING_DELAY_MS);
  expect(getSession().user.unit.currency).toBe('EUR');
});

test('a burst of events causes one refetch', async () => {
  const queryFn = observeQuery('/tasks');
  for (let index = 0; index < 20; index++) sockets[0].emitMessage(taskEvent);
  await jest.advanceTimersByTimeAsync(10 * COALESCING_DELAY_MS);
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test("a franchisor inside a unit ignores another unit's event", async () => {
  useSessionStore.setState({
    session: { ...createTestSession({ role: 'franchisor' }), selectedUnitId: 'unit-2' },
  });
  const queryFn = observeQuery('/tasks');
  sockets[0].emitMessage(taskEvent);
  await jest.advanceTimersByTimeAsync(COALESCING_DELAY_MS);
  expect(queryFn).not.toHaveBeenCalled();
});

test.each(['ready', 'resync'])('a %s message refetches every query', (type) => {
  const queryFn = observeQuery('/settings');
  sockets[0].emitMessage({ type });
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a closed socket is replaced within 1 second', async () => {
  sockets[0].emitClose();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(sockets).toHaveLength(2);
});

test('the third consecutive failure delays the next socket by at least 2 seconds', async () => {
  for (const socketIndex of [0, 1]) {
    sockets[socketIndex].emitClose();
    await jest.advanceTimersByTimeAsync(2_000);
  }
  sockets[2].emitClose();
  await jest.advanceTimersByTimeAsync(1_990);
  expect(sockets).toHaveLength(3);
});

test('getRetryDelayMs never exceeds 30 seconds', () => {
  expect(getRetryDelayMs(2_000)).toBeLessThanOrEqual(30_000);
});

test('a socket that receives no heartbeat is replaced', async () => {
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + 1_000);
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('a heartbeat restarts the idle timeout', async () => {
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  sockets[0].emitMessage({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  expect(sockets[0].isClosed).toBe(false);
});

test('the socket closes in the background, and a new one opens in the foreground', () => {
  changeAppState('background');
  changeAppState('active');
  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('a closed socket sets the app offline when the API is unreachable', async () => {
  installFakeApi({ 'GET /health': failNetwork });
  sockets[0].emitClose();
  await jest.advanceTimersByTimeAsync(100);
  expect(onlineManager.isOnline()).toBe(false);
});

test('after close code 4401 the next socket sends a refreshed token', async () => {
  installFakeApi({ 'POST /auth/refresh': { accessToken: 'access-2', refreshToken: 'refresh-2' } });
  sockets[0].emitClose(4401);
  await jest.advanceTimersByTimeAsync(1_000);
  sockets[1].emitOpen();
  expect(sockets[1].sentMessages).toEqual([{ type: 'authenticate', accessToken: 'access-2' }]);
});

test('close code 4401 signs the user out when the refresh is refused too', async () => {
  installFakeApi({ 'POST /auth/refresh': createErrorResponse(401, 'unauthenticated') });
  sockets[0].emitClose(4401);
  await jest.advanceTimersByTimeAsync(100);
  expect(getSession()).toBeNull();
});

test('no socket opens after the cleanup', async () => {
  sockets[0].emitClose();
  stopLiveUpdates();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
  expect(sockets).toHaveLength(1);
});
