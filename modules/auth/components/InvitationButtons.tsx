import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { switchMembership } from '@/common/session/membershipActions';
import { NewPasswordSheet } from './NewPasswordSheet';

/** Accepts or declines by the link's `token` or a listed invitation's `userId`. */
export function InvitationButtons(reference: { token: string } | { userId: string }): ReactElement {
  const { t } = useTranslation('auth');
  const confirm = useConfirm();
  const passwordSheet = useDisclosure();
  // Staff may know the password of a login whose email is not verified.
  const needsNewPassword = !useApiQuery('/auth/memberships', {}).data?.isEmailVerified;
  const acceptInvitation = useApiMutation('post', '/auth/invitations/accept', {
    // With gcTime 0, the query client drops both passwords when the screen closes.
    gcTime: 0,
    async onSuccess({ userId, unitName }) {
      passwordSheet.close();
      showToast(t('invitation.accepted', { unitName }));
      router.dismissTo('/');
      await switchMembership(userId).catch(showErrorToast);
    },
  });
  const declineInvitation = useApiMutation('post', '/auth/invitations/decline', {
    onSuccess() {
      showToast(t('invitation.declined'));
      router.dismissTo('/');
    },
    onError: showErrorToast,
  });

  function startAccepting(): void {
    if (needsNewPassword) passwordSheet.open();
    else acceptInvitation.mutate({ body: reference }, { onError: showErrorToast });
  }

  async function confirmDeclining(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invitation.declineTitle'),
      message: t('invitation.declineMessage'),
      confirmLabel: t('invitation.decline'),
      isDestructive: true,
    });
    if (isConfirmed) declineInvitation.mutate({ body: reference });
  }

  return (
    <Column gap="sm">
      <Button
        label={t('invitation.accept')}
        isLoading={acceptInvitation.isPending}
        onPress={startAccepting}
      />
      <Button
        label={t('invitation.decline')}
        variant="text"
        isLoading={declineInvitation.isPending}
        onPress={confirmDeclining}
      />
      {passwordSheet.isOpen && (
        <NewPasswordSheet
          onSubmit={(passwords) => acceptInvitation.mutateAsync({ body: { ...reference, ...passwords } })}
          onClose={passwordSheet.close}
        />
      )}
    </Column>
  );
}
