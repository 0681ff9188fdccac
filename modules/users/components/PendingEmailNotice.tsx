import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { showErrorToast } from '@/common/feedback/toastStore';
import { formatEmail } from '@/common/format/text';

export function PendingEmailNotice({ user }: { user: Schemas['User'] }): ReactElement | null {
  const { t } = useTranslation('security');
  const changeEmail = useApiMutation('put', '/users/{id}/email');
  if (!user.pendingEmail) return null;

  // Saving the current email cancels the pending one.
  function cancelChange(): Promise<unknown> {
    return changeEmail
      .mutateAsync({ path: { id: user.id }, body: { email: user.email } })
      .catch(showErrorToast);
  }

  const canCancel = user.isLowerRank && user.allowedActions.includes('change_email');
  const cancelAction = { label: t('email.cancel'), isLoading: changeEmail.isPending, onPress: cancelChange };
  return (
    <Notice
      icon="mail-unread-outline"
      message={t('email.pending', { email: formatEmail(user.pendingEmail) })}
      action={canCancel ? cancelAction : undefined}
    />
  );
}
