import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { installFakeApi } from '@/test/fakeApi';
import { startTestSession } from '@/test/testSession';
import { queryClient } from '../queryClient';
import { useApiList } from './useApiList';

const PAGE_COUNT = 8;

const Provider = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

/** Loads 8 pages of one item each. A page's cursor is its index, and every later response has version 2. */
async function renderLoadedList() {
  let version = 1;
  startTestSession();
  const requests = installFakeApi({
    'GET /people': ({ query }) => {
      const index = Number(query.cursor ?? 0);
      const nextCursor = index + 1 < PAGE_COUNT ? String(index + 1) : null;
      return { items: [{ index, version }], nextCursor, version };
    },
  });
  const { result: list } = renderHook(() => useApiList('/people', {}), { wrapper: Provider });
  for (let pageCount = 1; pageCount <= PAGE_COUNT; pageCount++) {
    await waitFor(() => expect(list.current.items).toHaveLength(pageCount));
    if (pageCount < PAGE_COUNT) await act(() => list.current.query.fetchNextPage());
  }
  version = 2;
  requests.length = 0;
  return { list, getRequestedPages: () => requests.map(({ query }) => Number(query.cursor ?? 0)) };
}

test('items holds every loaded page in order', async () => {
  const { list } = await renderLoadedList();
  expect(list.current.items.map((item) => item.index)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test('the list ends at the page whose nextCursor is null', async () => {
  const { list } = await renderLoadedList();
  expect(list.current.query.hasNextPage).toBe(false);
});

test('a refetch requests every loaded page', async () => {
  const { list, getRequestedPages } = await renderLoadedList();
  await act(() => list.current.query.refetch());
  await waitFor(() => expect(list.current.firstPage.version).toBe(2));
  expect(getRequestedPages()).toHaveLength(PAGE_COUNT);
});
