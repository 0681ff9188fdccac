import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { requestApi } from '../requestApi';
import type { RequestInput } from '../transport';
import type { ApiInput, ApiOutput, ApiPath } from '../types';
import { getRequestScope, useCacheScope, useEnabledWhileFocused, type QueryOptions } from './useApiQuery';

interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
}

type ListPath = {
  [TPath in ApiPath<'get'>]: ApiOutput<'get', TPath> extends Page<unknown> ? TPath : never;
}[ApiPath<'get'>];

type ListItem<TPath extends ListPath> = ApiOutput<'get', TPath> extends Page<infer TItem> ? TItem : never;

export interface ApiList<TItem, TPage = unknown> {
  /** The items of every loaded page. */
  items: TItem[];
  /** For the totals that a list carries beside its items. */
  firstPage: TPage | undefined;
  query: UseInfiniteQueryResult<InfiniteData<TPage>>;
  /** Changes with the filters and the search text. */
  inputJson: string;
}

/** Reads a paged GET route. A refetch requests every loaded page. The key is `[path, input, scope, 'pages']`. */
export function useApiList<TPath extends ListPath>(
  path: TPath,
  input: ApiInput<'get', TPath>,
  { enabled, keepsPreviousData }: QueryOptions = {},
): ApiList<ListItem<TPath>, ApiOutput<'get', TPath>> {
  type ListPage = ApiOutput<'get', TPath> & Page<ListItem<TPath>>;
  const requestScope = getRequestScope();

  async function requestPage(cursor: string | null): Promise<ListPage> {
    const pageInput = { ...input, query: Object.assign({ cursor }, (input as RequestInput).query) };
    return (await requestApi('get', path, pageInput, requestScope)) as ListPage;
  }

  const query = useInfiniteQuery({
    queryKey: [path, input, useCacheScope(), 'pages'],
    queryFn: ({ pageParam }) => requestPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage: ListPage) => lastPage.nextCursor,
    enabled: useEnabledWhileFocused(enabled),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { items, firstPage: pages?.[0], query, inputJson: JSON.stringify(input) };
}

/** For a list's `onEndReached`, which can fire again while a page is loading. */
export function loadNextPage(query: ApiList<unknown>['query']): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
