import { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './ApiError';

export const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
      // A network failure sets the app offline, so this retry waits for the connection to return.
      retry: (_failureCount, error) => hasErrorCode(error, 'network'),
      retryDelay: 500,
    },
    // A submission fails at once when offline. It is never sent later without the user knowing.
    mutations: { networkMode: 'always' },
  },
});

/** The focused screen refetches now, and every other screen when it is next shown. */
export function invalidateAllQueries(): void {
  void queryClient.invalidateQueries();
}

/** Fetches what the focused screen lacks, and what changed or aged while it was hidden. */
export function refetchStaleQueries(): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: (query) => query.isStaleByTime(STALE_TIME_MS) },
    { cancelRefetch: false },
  );
}
