import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { requestApi } from '../requestApi';
import type { ApiInput, ApiOutput, ApiPath } from '../types';
import { useCacheScope } from './useApiQuery';

export interface ApiPreview<TData> {
  /** Keeps the previous input's data while the current input loads. */
  query: UseQueryResult<TData>;
  /** True when `query.data` answers the current input. */
  isCurrent: boolean;
  /** True while there is an input that has neither data nor an error. */
  isLoading: boolean;
}

/** Reads a POST route that only calculates, as a form's input changes. A null input sends nothing. */
export function useApiPreview<TPath extends ApiPath<'post'>>(
  path: TPath,
  input: ApiInput<'post', TPath> | null,
): ApiPreview<ApiOutput<'post', TPath>> {
  const inputJson = JSON.stringify(input);
  const debouncedJson = useDebouncedValue(inputJson);
  const debouncedInput: typeof input = JSON.parse(debouncedJson);
  const query = useQuery({
    queryKey: [path, debouncedInput, useCacheScope()],
    queryFn: debouncedInput ? () => requestApi('post', path, debouncedInput) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const isCurrent = debouncedJson === inputJson && query.data !== undefined && !query.isPlaceholderData;
  return { query, isCurrent, isLoading: input !== null && !isCurrent && !query.isError };
}
