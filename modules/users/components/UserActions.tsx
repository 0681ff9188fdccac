import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useSession } from '@/common/session/useSession';
import { useShareInvitation } from '../useShareInvitation';

export function UserActions({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation('users');
  const confirm = useConfirm();
  const isOwnAccount = useSession().user.id === user.id;
  const name = user.displayName;
  const updateUser = useApiMutation('patch', '/users/{id}', {
    onSuccess: ({ active }) => showToast(t(active ? 'toasts.enabled' : 'toasts.disabled', { name })),
    onError: showErrorToast,
  });
  const shareInvitation = useShareInvitation();
  // Only a link's hash is stored, so sharing needs a new link.
  const renewInvitation = useApiMutation('post', '/users/{id}/invitation', {
    onSuccess: shareInvitation,
    onError: showErrorToast,
  });
  const setActive = (active: boolean): void => updateUser.mutate({ path: { id: user.id }, body: { active } });

  async function confirmDisabling(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('disabling.title', { name }),
      message: t(isOwnAccount ? 'disabling.ownMessage' : 'disabling.message'),
      confirmLabel: t('disabling.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setActive(false);
  }

  if (!user.active)
    return <Button label={t('enable')} isLoading={updateUser.isPending} onPress={() => setActive(true)} />;
  return (
    <>
      {user.hasInvitationMailFailed && (
        <Button
          label={t('result.share')}
          icon="share-outline"
          isLoading={renewInvitation.isPending}
          onPress={() => renewInvitation.mutate({ path: { id: user.id }, body: {} })}
        />
      )}
      {user.allowedActions.includes('resend_invitation') && (
        <Button
          variant={user.hasInvitationMailFailed ? 'tonal' : undefined}
          label={t('resend.title')}
          icon="paper-plane-outline"
          onPress={() => router.push(`/users/${user.id}/resend`)}
        />
      )}
      <Button
        label={t('disabling.action')}
        variant="danger"
        isLoading={updateUser.isPending}
        onPress={confirmDisabling}
      />
    </>
  );
}
