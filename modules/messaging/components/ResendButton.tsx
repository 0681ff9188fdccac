import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Button, type ButtonProps } from '@/common/components/controls/Button';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';

interface ResendButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  messageId: string;
  onQueued?(): void;
}

export function ResendButton({ messageId, onQueued, ...buttonProps }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('messaging');
  const resendMessage = useApiMutation('post', '/messages/{id}/resend', {
    onSuccess() {
      showToast(t('failed.queued', { count: 1 }));
      onQueued?.();
    },
    onError: showErrorToast,
  });
  return (
    <Button
      label={t('failed.resend')}
      icon="refresh"
      needsConnection
      ignoresDoubleTap
      isLoading={resendMessage.isPending}
      onPress={() => resendMessage.mutate({ path: { id: messageId } })}
      {...buttonProps}
    />
  );
}
