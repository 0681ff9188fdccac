import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../../device/deviceAdapters';
import { downloadFile } from '../requestApi';
import type { ApiInput, ApiPath } from '../types';
import { useCacheScope } from './useApiQuery';

/**
 * Downloads a file route to the phone's cache, and returns its local URI. The content of a `fileName` never
 * changes, so a cached copy also opens offline. Signing out deletes it.
 */
export function useApiFile<TPath extends ApiPath<'get'>>(
  path: TPath,
  input: ApiInput<'get', TPath>,
  fileName: string,
): UseQueryResult<string> {
  const { fileCache } = useDevice();
  return useQuery({
    queryKey: [path, input, useCacheScope(), fileName],
    queryFn: async () =>
      fileCache.find(fileName) ?? fileCache.write({ ...(await downloadFile(path, input)), fileName }),
    networkMode: 'offlineFirst',
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
}
