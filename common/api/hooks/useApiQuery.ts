import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { getSession, useSessionStore, type StoredSession } from '../../session/sessionStore';
import type { RequestScope } from '../authorization';
import { queryClient, refetchStaleQueries } from '../queryClient';
import { requestApi } from '../requestApi';
import type { ApiInput, ApiOutput, ApiPath } from '../types';

export interface QueryOptions {
  enabled?: boolean;
  /** Shows the previous input's data while a changed filter loads. */
  keepsPreviousData?: boolean;
}

function toCacheScope(session: StoredSession | null): string {
  return `${session?.user.id}:${session?.selectedUnitId}`;
}

/** Separates the cached data of each user, and of each unit that a franchisor opens. */
export function useCacheScope(): string {
  return useSessionStore((state) => toCacheScope(state.session));
}

/**
 * Returns the `enabled` option of a query that fetches only while its screen is focused. It is a function,
 * which the cache calls when it needs the answer, so a change of focus renders nothing.
 */
export function useEnabledWhileFocused(enabled = true): () => boolean {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('focus', refetchStaleQueries), [navigation]);
  return () => enabled && (navigation?.isFocused() ?? true);
}

/** Binds a request to its cache scope, so that a retry after a switch does not run as another membership. */
export function getRequestScope(session = getSession()): RequestScope {
  return { userId: session?.user.id, unitId: session?.selectedUnitId };
}

/** The key is `[path, input, scope]`. Use it to prefetch or edit what `useApiQuery` reads in `session`. */
export function createQueryOptions<TPath extends ApiPath<'get'>>(
  path: TPath,
  input: ApiInput<'get', TPath>,
  session = getSession(),
): { queryKey: unknown[]; queryFn: () => Promise<ApiOutput<'get', TPath>> } {
  return {
    queryKey: [path, input, toCacheScope(session)],
    queryFn: () => requestApi('get', path, input, getRequestScope(session)),
  };
}

export function removeUserQueries(userId: string): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => String(queryKey[2]).startsWith(`${userId}:`) });
}

/** Reads a GET route. A screen that is not focused waits until it is shown to refetch. */
export function useApiQuery<TPath extends ApiPath<'get'>>(
  path: TPath,
  input: ApiInput<'get', TPath>,
  { enabled, keepsPreviousData }: QueryOptions = {},
): UseQueryResult<ApiOutput<'get', TPath>> {
  return useQuery({
    ...createQueryOptions(path, input),
    queryKey: [path, input, useCacheScope()],
    enabled: useEnabledWhileFocused(enabled),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
