import { useEffect } from 'react';
import type { ApiList } from './useApiList';

/** The largest `limit` that a list route accepts. */
export const MAX_PAGE_SIZE = 200;

/** Loads every page of a bounded list that the screen sorts, counts or selects from. */
export function useAllPages<TItem>(list: ApiList<TItem>): ApiList<TItem> {
  const { hasNextPage, isFetching, isError, fetchNextPage } = list.query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return list;
}
