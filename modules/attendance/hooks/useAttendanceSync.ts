import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createQueryOptions } from '@/common/api/hooks/useApiQuery';
import { queryClient } from '@/common/api/queryClient';
import { useDevice } from '@/common/device/deviceAdapters';
import { listSessions } from '@/common/session/sessionStore';
import { useSessionUserIds } from '@/common/session/useSession';
import { setQueuedFileStorage } from '../offline/queuedFiles';
import { syncOutbox } from '../offline/syncOutbox';

const RETRY_INTERVAL_MS = 30_000;

async function prefetchSchedules(): Promise<void> {
  const teacherSessions = listSessions().filter(({ user }) => user.permissions.includes('classes.teach'));
  await Promise.all(
    teacherSessions.map((session) =>
      queryClient.prefetchQuery(createQueryOptions('/teacher-schedule', {}, session)),
    ),
  );
}

/** Sends queued attendance, and keeps a teacher's rosters cached, whichever screen and membership is open. */
export function useAttendanceSync(): void {
  const userIds = useSessionUserIds();
  const { queuedFiles } = useDevice();

  useEffect(() => setQueuedFileStorage(queuedFiles), [queuedFiles]);

  useEffect(() => {
    async function syncAndPrefetch(): Promise<void> {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      // A schedule that is read during the sync could replace the synced rosters with older ones.
      await syncOutbox();
      await prefetchSchedules();
    }
    const startSync = (): void => void syncAndPrefetch();
    startSync();
    const unsubscribers = [onlineManager.subscribe(startSync), focusManager.subscribe(startSync)];
    const interval = setInterval(() => onlineManager.isOnline() && void syncOutbox(), RETRY_INTERVAL_MS);
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearInterval(interval);
    };
  }, [userIds]);
}
