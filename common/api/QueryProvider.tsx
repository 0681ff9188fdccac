import { focusManager } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/deviceAdapters';
import { findSession, listSessions, useSessionStore } from '../session/sessionStore';
import { hasErrorCode } from './ApiError';
import { cachePersister } from './cachePersister';
import { monitorConnectivity } from './connectivity';
import { removeUserQueries } from './hooks/useApiQuery';
import { CACHE_LIFETIME_MS, queryClient } from './queryClient';

const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: cachePersister,
  maxAge: CACHE_LIFETIME_MS,
  // A new version of the app may expect other response shapes.
  buster: Constants.expoConfig?.version,
  // A query with `meta.isTransient`, such as a document's content, is never written to storage.
  // Nor is the last data of a record that no longer exists.
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !meta?.isTransient && !hasErrorCode(state.error, 'not_found'),
  },
};

/** Provides the cache, stores it for offline starts, and erases a session's data and shared files when it ends. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { clearWebSession, deleteSharedFiles } = useDevice();

  useEffect(monitorConnectivity, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      useSessionStore.subscribe(({ session }, previousState) => {
        const endedSessions = listSessions(previousState).filter(({ user }) => !findSession(user.id));
        if (endedSessions.length === 0) return;
        deleteSharedFiles();
        void clearWebSession();
        if (session) return endedSessions.forEach(({ user }) => removeUserQueries(user.id));
        queryClient.clear();
        void cachePersister.removeClient();
      }),
    [clearWebSession, deleteSharedFiles],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
