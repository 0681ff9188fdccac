import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreClockOffset } from '@/common/api/serverClock';
import { iconFont } from '@/common/components/content/Icon';
import { useDevice } from '@/common/device/deviceAdapters';
import { monitorPendingSignOuts, restorePendingSignOuts } from '@/common/session/pendingSignOuts';
import { restorePreferences } from '@/common/session/preferences';
import { restoreSession } from '@/common/session/sessionStore';
import { fontAssets } from '@/common/theme';
import { restoreOutboxes } from '@/modules/attendance';

/** Loads the fonts, the session and other stored state behind the splash screen. Returns whether that is done. */
export function useAppStartup(): boolean {
  const { secureStorage } = useDevice();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFont });
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    // If the stored session cannot be read, the user signs in again.
    void Promise.allSettled([
      restoreSession(secureStorage),
      restorePendingSignOuts(secureStorage),
      restorePreferences(),
      restoreClockOffset(),
      restoreOutboxes(),
    ]).then(() => setIsStateRestored(true));
  }, [secureStorage]);

  useEffect(() => (isStateRestored ? monitorPendingSignOuts() : undefined), [isStateRestored]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return isReady;
}
