import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { checkConnectivity } from '../api/connectivity';
import { queryClient } from '../api/queryClient';

/** Props for a RefreshControl that refetches the focused screen's queries. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const [refreshing, setRefreshing] = useState(false);

  async function refetchScreen(): Promise<void> {
    setRefreshing(true);
    // Offline, a refetch would wait for the connection and the spinner would not stop.
    await checkConnectivity();
    if (onlineManager.isOnline()) await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }

  return { refreshing, onRefresh: () => void refetchScreen() };
}
