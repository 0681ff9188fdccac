import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

export function ResendAllButton(): ReactElement {
  const { t } = useTranslation('messaging');
  const confirm = useConfirm();
  const resendAll = useApiMutation('post', '/messages/resend', {
    onSuccess: ({ messageCount }) =>
      showToast(messageCount > 0 ? t('failed.queued', { count: messageCount }) : t('failed.noneQueued')),
    onError: showErrorToast,
  });

  async function confirmResend(): Promise<void> {
    const question = { title: t('failed.confirmTitle'), message: t('failed.confirmMessage') };
    if (await confirm({ ...question, confirmLabel: t('failed.resend') })) resendAll.mutate({});
  }

  return (
    <Button
      label={t('failed.resendAll')}
      icon="refresh"
      needsConnection
      isLoading={resendAll.isPending}
      onPress={confirmResend}
    />
  );
}
