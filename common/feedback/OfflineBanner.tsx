import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../api/connectivity';
import { queryClient } from '../api/queryClient';
import { Notice } from '../components/content/Notice';
import { useFormatter } from '../format/useFormatter';

/** When the oldest data on the focused screen was fetched, if it shows any. */
function findOldestFetchTime(): Date | null {
  const fetchTimes = queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .map((query) => query.state.dataUpdatedAt)
    .filter((time) => time > 0);
  return fetchTimes.length > 0 ? new Date(Math.min(...fetchTimes)) : null;
}

function useOldestFetchInstant(): string | undefined {
  return useSyncExternalStore(subscribeToCache, () => findOldestFetchTime()?.toISOString());
}

function subscribeToCache(listener: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
}

function CachedContentNotice({ isReadOnly }: { isReadOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const fetchInstant = useOldestFetchInstant();
  const message = fetchInstant
    ? t('offline.cached', { time: formatDateTime(fetchInstant) })
    : t('offline.banner');
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={isReadOnly ? `${message} ${t('offline.noChanges')}` : message}
    />
  );
}

interface OfflineBannerProps {
  message?: string;
  isReadOnly?: boolean;
}

export function OfflineBanner({ message, isReadOnly }: OfflineBannerProps): ReactElement | null {
  if (useIsOnline()) return null;
  return message ? (
    <Notice tone="warning" icon="cloud-offline-outline" message={message} />
  ) : (
    <CachedContentNotice isReadOnly={isReadOnly} />
  );
}
