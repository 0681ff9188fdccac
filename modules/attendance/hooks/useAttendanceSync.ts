import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createQueryOptions } from '@/common/api/hooks/useApiQuery';
import { queryClient } from '@/common/api/queryClient';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import { syncOutbox } from '../offline/syncOutbox';

const RETRY_INTERVAL_MS = 30_000;

/** Sends queued attendance, and keeps a teacher's rosters cached, whichever screen is open. */
export function useAttendanceSync(): void {
  const { user } = useSession();
  const hasSchedule = usePermissions().hasPermission('classes.teach');

  useEffect(() => {
    async function syncAndPrefetch(): Promise<void> {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      // A schedule that is read during the sync could replace the synced rosters with older ones.
      await syncOutbox();
      if (hasSchedule) await queryClient.prefetchQuery(createQueryOptions('/teacher-schedule', {}));
    }
    const startSync = (): void => void syncAndPrefetch();
    startSync();
    const unsubscribers = [onlineManager.subscribe(startSync), focusManager.subscribe(startSync)];
    const interval = setInterval(() => onlineManager.isOnline() && void syncOutbox(), RETRY_INTERVAL_MS);
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearInterval(interval);
    };
  }, [user.id, hasSchedule]);
}
