import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { downloadDataUri } from '../requestApi';
import type { ApiInput, ApiPath } from '../types';
import { useCacheScope } from './useApiQuery';

const UNUSED_IMAGE_LIFETIME_MS = 60_000;

/**
 * Reads an image route as a data URI, held only in memory. The content of a `fileKey` never changes, and a null
 * `fileKey` fetches nothing.
 */
export function useApiImage<TPath extends ApiPath<'get'>>(
  path: TPath,
  input: ApiInput<'get', TPath>,
  fileKey: string | null,
): UseQueryResult<string> {
  return useQuery({
    queryKey: [path, input, useCacheScope(), fileKey],
    queryFn: fileKey ? () => downloadDataUri(path, input) : skipToken,
    staleTime: 'static',
    gcTime: UNUSED_IMAGE_LIFETIME_MS,
    meta: { isTransient: true },
  });
}
