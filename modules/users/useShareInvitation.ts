import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useDevice } from '@/common/device/deviceAdapters';
import { showErrorToast } from '@/common/feedback/toastStore';

/** Returns a function that opens the share sheet with the link, in the invited user's language. */
export function useShareInvitation(): (user: Schemas['InvitedUser']) => Promise<void> {
  const { t } = useTranslation('users');
  const { shareText } = useDevice();
  return ({ language, unitName, email, invitationUrl: url }) =>
    shareText(t('shareText', { lng: language, unitName, email, url })).catch(showErrorToast);
}
