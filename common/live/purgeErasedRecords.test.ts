import { QueryObserver } from '@tanstack/react-query';
import { installFakeApi } from '@/test/fakeApi';
import { startTestSession } from '@/test/testSession';
import { createQueryOptions } from '../api/hooks/useApiQuery';
import { queryClient } from '../api/queryClient';
import { getSession } from '../session/sessionStore';
import { purgeErasedRecords } from './purgeErasedRecords';

const cachedData = { fullName: 'Lia Prado' };

beforeEach(() => {
  startTestSession();
  installFakeApi({ 'GET /last-erasure': { id: 'erasure-1' } });
});

function cacheResponse(path) {
  const { queryKey } = createQueryOptions(path, {});
  queryClient.setQueryData(queryKey, cachedData);
  return queryKey;
}

const purgeCache = () => purgeErasedRecords(getSession().user.id);

test('a new erasure removes the data of closed screens', async () => {
  const queryKey = cacheResponse('/people');
  await purgeCache();
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('an erasure that was already applied removes nothing', async () => {
  await purgeCache();
  const queryKey = cacheResponse('/people');
  await purgeCache();
  expect(queryClient.getQueryData(queryKey)).toEqual(cachedData);
});

test('a mounted screen refetches although it is not focused', async () => {
  const queryFn = jest.fn(async () => ({}));
  const observer = new QueryObserver(queryClient, {
    queryKey: cacheResponse('/people'),
    queryFn,
    enabled: false,
  });
  observer.subscribe(() => undefined);
  await purgeCache();
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test("a teacher's rosters stay available offline", async () => {
  const queryKey = cacheResponse('/teacher-schedule');
  await purgeCache();
  expect(queryClient.getQueryData(queryKey)).toEqual(cachedData);
});
