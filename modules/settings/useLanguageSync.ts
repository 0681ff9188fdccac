import { useEffect } from 'react';
import { useIsOnline } from '@/common/api/connectivity';
import { requestApi } from '@/common/api/requestApi';
import { reloadUser } from '@/common/session/sessionActions';
import { useSession } from '@/common/session/useSession';
import { useLanguage } from '@/i18n';

/** Stores the app's language in the account, so that the server writes to the user in the same one. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isStored = useSession().user.language === language;

  useEffect(() => {
    if (isStored || !isOnline) return;
    // After a failure the languages still differ, so the next start or reconnection tries again.
    requestApi('patch', '/auth/me', { body: { language } })
      .then(reloadUser)
      .catch(() => undefined);
  }, [language, isOnline, isStored]);
}
