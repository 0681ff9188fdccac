import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { switchMembership } from '@/common/session/membershipActions';

/** Accepts by the link's `token` or a listed invitation's `userId`, and opens the new membership's Home. */
export function AcceptInvitationButton(body: { token: string } | { userId: string }): ReactElement {
  const { t } = useTranslation('auth');
  const acceptInvitation = useApiMutation('post', '/auth/invitations/accept', {
    async onSuccess({ userId, unitName }) {
      showToast(t('invitation.accepted', { unitName }));
      router.dismissTo('/');
      await switchMembership(userId).catch(showErrorToast);
    },
    onError: showErrorToast,
  });
  return (
    <Button
      label={t('invitation.accept')}
      isLoading={acceptInvitation.isPending}
      onPress={() => acceptInvitation.mutate({ body })}
    />
  );
}
