import { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './ApiError';

export const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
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
