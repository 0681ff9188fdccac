import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

// Android cannot read back an AsyncStorage value of more than 2 MB.
const MAX_CACHE_CHARACTERS = 1_500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first page of a list, and the data of a query whose last refetch failed. */
function toStoredQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const storedData = isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: [null] } : data;
  // The record may change while the app is closed, so a restored query is stale.
  const state = {
    ...query.state,
    data: storedData,
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state: { ...state, status: 'success' } };
}

/** Keeps the most recently updated queries that fit the size limit. */
function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => (characterCount += JSON.stringify(query).length) <= MAX_CACHE_CHARACTERS);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const cachePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  serialize: serializeCache,
});
