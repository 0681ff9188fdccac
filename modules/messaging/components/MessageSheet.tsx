import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { showErrorToast, showUndoToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { MessageBubble } from './MessageBubble';
import { ResendButton } from './ResendButton';

export function MessageSheet({
  message,
  onClose,
}: {
  message: Schemas['OutboundMessage'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('messaging');
  const { formatDateTime, formatPhone } = useFormatter();
  const { id, conversationId, isDismissed, reason, phone, status, errorCode } = message;
  const updateMessage = useApiMutation('patch', '/messages/{id}', { onError: showErrorToast });
  const restoreMessage = (): Promise<unknown> =>
    updateMessage.mutateAsync({ path: { id }, body: { isDismissed: false } });
  const canResend = status === 'not_sent' && reason !== 'nothing_due' && reason !== 'superseded';

  function dismissMessage(): void {
    updateMessage.mutate(
      { path: { id }, body: { isDismissed: true } },
      {
        onSuccess: () => closeSheetThen(onClose, () => showUndoToast(t('failed.dismissed'), restoreMessage)),
      },
    );
  }

  return (
    <Sheet
      title={message.recipientName}
      subtitle={joinDetails(t(`kinds.${message.kind}`), formatDateTime(message.createdAt))}
      onClose={onClose}
      footer={
        <>
          {canResend && <ResendButton messageId={id} onQueued={onClose} />}
          {conversationId && (
            <Button
              label={t('openConversation')}
              variant="tonal"
              onPress={() => closeSheetThen(onClose, () => router.push(`/conversations/${conversationId}`))}
            />
          )}
          {canResend && !isDismissed && (
            <Button
              label={t('failed.dismiss')}
              variant="text"
              needsConnection
              isLoading={updateMessage.isPending}
              onPress={dismissMessage}
            />
          )}
        </>
      }
    >
      {reason && (
        <Notice
          tone={status === 'queued' ? 'warning' : 'error'}
          message={status === 'queued' ? t('willRetry') : t(`reasons.${reason}.help`)}
        />
      )}
      <MessageBubble sender="school" text={message.text} isFullWidth />
      <Column gap="sm">
        <DetailRow label={t('status')} value={t(`statuses.${status}`)} />
        {phone ? <DetailRow label={t('phone')} value={formatPhone(phone)} /> : null}
        <DetailRow label={t('attempts')} value={String(message.attemptCount)} />
        {errorCode !== null && <DetailRow label={t('errorCode')} value={String(errorCode)} />}
      </Column>
    </Sheet>
  );
}
