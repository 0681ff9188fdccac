import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reloadUser } from '@/common/session/sessionActions';

/** Keeps the stored user and unit current. Offline, the stored ones remain in use. */
export function useUserReload(): void {
  useEffect(() => {
    const reloadUserIgnoringErrors = (): void => void reloadUser().catch(() => undefined);
    reloadUserIgnoringErrors();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && reloadUserIgnoringErrors(),
    );
    return () => subscription.remove();
  }, []);
}
