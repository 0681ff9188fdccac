import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { startLiveUpdates } from '@/common/live/startLiveUpdates';
import { useSessionStore } from '@/common/session/sessionStore';
import { useSession } from '@/common/session/useSession';
import { useAttendanceSync } from '@/modules/attendance';
import { MembershipSessions } from '@/modules/auth';
import { useLostAccessPurge } from '@/modules/composite/portal';
import { useLanguageSync } from '@/modules/settings';
import { useUserReload } from '../hooks/useUserReload';
import { canOpenScreen, screenAccess } from '../screenAccess';
import { TwoFactorRequiredScreen } from '../screens/TwoFactorRequiredScreen';

function SignedInStack(): ReactElement {
  const session = useSession();
  useUserReload();
  useAttendanceSync();
  useLanguageSync();
  useLostAccessPurge();
  useEffect(startLiveUpdates, []);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(drawer)" />
      {Object.entries(screenAccess).map(([name, access]) => (
        <Stack.Protected key={name} guard={canOpenScreen(session, access)}>
          <Stack.Screen
            name={name}
            options={access.isModal ? { presentation: 'fullScreenModal' } : undefined}
          />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

/** Unmounts every screen as soon as its session ends or is switched, so none outlives its user. */
export function AppLayout(): ReactElement | null {
  const userId = useSessionStore(({ session }) => session?.user.id);
  const needsTwoFactorSetup = useSessionStore(({ session }) => session?.user.needsTwoFactorSetup);
  if (!userId) return null;
  return (
    <>
      <MembershipSessions />
      {needsTwoFactorSetup ? <TwoFactorRequiredScreen key={userId} /> : <SignedInStack key={userId} />}
    </>
  );
}
