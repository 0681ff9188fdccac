import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreClockOffset } from '@/common/api/serverClock';
import { iconFont } from '@/common/components/content/Icon';
import { useDevice, type SecureStorage } from '@/common/device/deviceAdapters';
import { showErrorToast } from '@/common/feedback/toastStore';
import { monitorServerInfo } from '@/common/server/serverInfo';
import { restoreServer, useServerStore } from '@/common/server/serverStore';
import { monitorPendingSignOuts, restorePendingSignOuts } from '@/common/session/pendingSignOuts';
import { restorePreferences } from '@/common/session/preferences';
import { restoreSession, saveSession } from '@/common/session/sessionStore';
import { fontAssets } from '@/common/theme';
import { restoreOutboxes } from '@/modules/attendance';

/** If the stored server or session cannot be read, the user signs in again. */
async function restoreState(secureStorage: SecureStorage): Promise<void> {
  await Promise.allSettled([
    restoreServer(secureStorage),
    restoreSession(secureStorage),
    restorePendingSignOuts(secureStorage),
    restorePreferences(),
    restoreClockOffset(),
  ]);
  // The outbox belongs to a server, and a session without one cannot be used.
  await Promise.allSettled([useServerStore.getState().url ? restoreOutboxes() : saveSession(null)]);
}

/** Loads the outbox of each newly selected server. Returns the cleanup. */
function monitorServerChanges(): () => void {
  return useServerStore.subscribe(({ url }, previousState) => {
    if (url !== previousState.url) restoreOutboxes().catch(showErrorToast);
  });
}

/** Loads the fonts, the session and other stored state behind the splash screen. Returns whether that is done. */
export function useAppStartup(): boolean {
  const { secureStorage } = useDevice();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFont });
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreState(secureStorage).then(() => setIsStateRestored(true));
  }, [secureStorage]);

  useEffect(() => {
    if (!isStateRestored) return;
    const cleanups = [monitorPendingSignOuts(), monitorServerInfo(), monitorServerChanges()];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [isStateRestored]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return isReady;
}
