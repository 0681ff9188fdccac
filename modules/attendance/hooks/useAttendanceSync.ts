import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '@/common/api/queryClient';
import { createQueryOptions } from '@/common/api/useApiQuery';
import { useSession } from '@/common/session/useSession';
import { syncOutbox } from '../offline/syncOutbox';

const RETRY_INTERVAL_MS = 30_000;

/** Sends queued attendance, and keeps a teacher's rosters cached, whichever screen is open. */
export function useAttendanceSync(): void {
  const { user, audience } = useSession();

  useEffect(() => {
    function startSync(): void {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      void syncOutbox();
      if (audience === 'teacher') void queryClient.prefetchQuery(createQueryOptions('/teacher-schedule', {}));
    }
    startSync();
    const unsubscribers = [onlineManager.subscribe(startSync), focusManager.subscribe(startSync)];
    const interval = setInterval(() => onlineManager.isOnline() && void syncOutbox(), RETRY_INTERVAL_MS);
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearInterval(interval);
    };
  }, [user.id, audience]);
}
