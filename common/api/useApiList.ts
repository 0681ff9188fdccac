import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { getSession } from '../session/sessionStore';
import { queryClient } from './queryClient';
import { requestApi } from './requestApi';
import type { RequestInput } from './transport';
import type { ApiInput, ApiOutput, ApiPath } from './types';
import { useCacheScope, useEnabledWhileFocused, type QueryOptions } from './useApiQuery';

/** A virtualized list refetches the visible page and this many pages on each side of it. */
const ADJACENT_PAGE_COUNT = 1;

interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
  /** The last refetch skipped these items. */
  isStale?: true;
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
  /**
   * For a FlatList or FlashList. From then on, a refetch drops the pages far below the first visible item
   * and skips those far above it. Both are requested again when they are scrolled into view.
   */
  onViewableItemsChanged(change: { viewableItems: { item: TItem }[] }): void;
}

/** Reads a paged GET route. The key is `[path, input, scope, 'pages']`. */
export function useApiList<TPath extends ListPath>(
  path: TPath,
  input: ApiInput<'get', TPath>,
  { enabled, keepsPreviousData }: QueryOptions = {},
): ApiList<ListItem<TPath>, ApiOutput<'get', TPath>> {
  type ListPage = ApiOutput<'get', TPath> & Page<ListItem<TPath>>;
  const unitId = getSession()?.selectedUnitId;
  const queryKey = [path, input, useCacheScope(), 'pages'];
  const visiblePageIndex = useRef<number>(null);
  const getCachedData = (): InfiniteData<ListPage> =>
    queryClient.getQueryData(queryKey) ?? { pages: [], pageParams: [] };

  async function requestPage(cursor: string | null): Promise<ListPage> {
    const pageInput = { ...input, query: Object.assign({ cursor }, (input as RequestInput).query) };
    return (await requestApi('get', path, pageInput, { unitId })) as ListPage;
  }

  async function loadPage(cursor: string | null): Promise<ListPage> {
    const { pages, pageParams } = getCachedData();
    const pageIndex = pageParams.indexOf(cursor);
    const cachedPage = pages[pageIndex];
    const isFarAbove = pageIndex < (visiblePageIndex.current ?? 0) - ADJACENT_PAGE_COUNT;
    if (!cachedPage || !isFarAbove) return requestPage(cursor);
    // The first page is requested for its totals. It keeps its items, which the next cursor follows.
    const page = pageIndex === 0 ? await requestPage(cursor) : cachedPage;
    return { ...page, items: cachedPage.items, nextCursor: cachedPage.nextCursor, isStale: true };
  }

  function getNextCursor(lastPage: ListPage, pages: ListPage[]): string | null {
    const isRefetch = pages.length < getCachedData().pages.length;
    const isFarBelow = pages.length > (visiblePageIndex.current ?? Infinity) + ADJACENT_PAGE_COUNT;
    return isRefetch && isFarBelow ? null : lastPage.nextCursor;
  }

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: getNextCursor,
    enabled: useEnabledWhileFocused(enabled),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;

  function refetchStalePage(): void {
    const isStale = pages?.[visiblePageIndex.current ?? 0]?.isStale;
    if (isStale && query.fetchStatus === 'idle' && !query.isError) void query.refetch();
  }

  function setVisibleItem(item: ListItem<TPath>): void {
    const pageIndex = pages?.findIndex((page) => page.items.includes(item)) ?? -1;
    visiblePageIndex.current = pageIndex === -1 ? null : pageIndex;
    refetchStalePage();
  }

  const latestSetVisibleItem = useRef(setVisibleItem);
  useEffect(() => {
    latestSetVisibleItem.current = setVisibleItem;
    // The user may have scrolled to a page while a refetch was skipping it.
    refetchStalePage();
  });

  // A FlatList may keep the callback that it was first given.
  const onViewableItemsChanged = useCallback<ApiList<ListItem<TPath>>['onViewableItemsChanged']>(
    ({ viewableItems: [first] }) => first && latestSetVisibleItem.current(first.item),
    [],
  );

  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { items, firstPage: pages?.[0], query, inputJson: JSON.stringify(input), onViewableItemsChanged };
}

/** For a list's `onEndReached`, which can fire again while a page is loading. */
export function loadNextPage(query: ApiList<unknown>['query']): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
