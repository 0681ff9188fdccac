import { act } from '@testing-library/react-native';
import { queryClient } from '@/common/api/queryClient';

// A FlatList updates its rendered rows 50 ms after its data changes.
const RENDER_DELAY_MS = 100;

async function waitForRender() {
  await act(() => new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS)));
}

/** Waits inside `act` until every request has ended and its result has rendered. */
export async function settleRequests() {
  do await waitForRender();
  while (queryClient.isMutating() + queryClient.isFetching() > 0);
  await waitForRender();
}
