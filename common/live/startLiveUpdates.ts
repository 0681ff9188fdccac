import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { invalidateAllQueries, queryClient } from '../api/queryClient';
import { reloadUser } from '../session/sessionActions';
import { getSession } from '../session/sessionStore';
import { isQueryAffected, type LiveEvent } from './affectedQueries';
import { LiveConnection } from './LiveConnection';
import { purgeErasedRecords } from './purgeErasedRecords';

export const COALESCING_DELAY_MS = 300;

const erasableEntities = ['person', 'guardian', 'payer', 'lead'];

/** After a failure, the next connection checks again. */
function checkForErasure(): void {
  const userId = getSession()?.user.id;
  if (userId) purgeErasedRecords(userId).catch(() => undefined);
}

/** Invalidates once per burst of events. A burst waits for the refetches of the previous one to finish. */
function createEventQueue(): (event: LiveEvent) => void {
  const pendingEvents: LiveEvent[] = [];
  let isFlushing = false;

  async function flushEvents(): Promise<void> {
    isFlushing = true;
    while (pendingEvents.length > 0) {
      await new Promise((resolve) => setTimeout(resolve, COALESCING_DELAY_MS));
      const events = pendingEvents.splice(0);
      await queryClient.invalidateQueries({
        predicate: ({ queryKey }) => events.some((event) => isQueryAffected(queryKey, event)),
      });
    }
    isFlushing = false;
  }

  return (event) => {
    pendingEvents.push(event);
    if (!isFlushing) void flushEvents();
  };
}

/** Keeps the cache current while the app is in the foreground. Returns the cleanup. */
export function startLiveUpdates(): () => void {
  const enqueueEvent = createEventQueue();
  const connection = new LiveConnection((message) => {
    // The server replays nothing, so any query may have missed an event.
    if (message.type === 'ready' || message.type === 'resync') {
      invalidateAllQueries();
      checkForErasure();
    }
    if (message.type === 'activity' && erasableEntities.includes(message.entity)) checkForErasure();
    if (!('unitId' in message)) return;
    const session = getSession();
    if (!session?.selectedUnitId || session.selectedUnitId === message.unitId) enqueueEvent(message);
    // The session holds the active unit's name, currency and time zone.
    if (message.type === 'activity' && message.entityId === session?.user.unit.id) {
      reloadUser().catch(() => undefined);
    }
  });

  // The system suspends a socket in the background without closing it.
  function updateConnection(): void {
    if (AppState.currentState === 'background') connection.disconnect();
    else connection.connect();
  }

  updateConnection();
  const appStateSubscription = AppState.addEventListener('change', updateConnection);
  const unsubscribeFromConnectivity = onlineManager.subscribe((isOnline) => isOnline && updateConnection());
  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    connection.disconnect();
  };
}
