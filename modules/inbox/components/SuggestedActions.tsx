import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { Row } from '@/common/components/layout/Layout';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '@/modules/finance';

interface SuggestedActionsProps {
  conversation: Schemas['Conversation'];
  /** The loaded messages, the latest first. */
  messages: Schemas['ConversationMessage'][];
  account: Schemas['PayerAccount'] | undefined;
  onRecordPayment?(): void;
}

/** Whether the contact has sent a photo or a PDF, such as a proof of payment, since staff last wrote. */
function hasRecentProof(messages: Schemas['ConversationMessage'][]): boolean {
  const message = messages.find(
    ({ sender, fileKey, mediaType }) => sender === 'staff' || (fileKey && mediaType !== 'audio'),
  );
  return message?.sender === 'contact';
}

/** Under a message that needs a reply: what staff may do instead of writing. */
export function SuggestedActions({
  conversation,
  messages,
  account,
  onRecordPayment,
}: SuggestedActionsProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { formatMoney } = useFormatter();
  const markHandled = useApiMutation('post', '/conversations/{id}/handled', { onError: showErrorToast });
  const dueAmount = account && isPositiveAmount(account.dueNowAmount) ? account.dueNowAmount : undefined;
  return (
    <Row gap="sm" wraps>
      {onRecordPayment && hasRecentProof(messages) && (
        <Button
          label={dueAmount ? t('recordAmount', { amount: formatMoney(dueAmount) }) : t('recordPayment')}
          icon="cash-outline"
          variant="tonal"
          size="small"
          needsConnection
          onPress={onRecordPayment}
        />
      )}
      <Button
        label={t('markHandled')}
        icon="checkmark"
        variant="tonal"
        size="small"
        needsConnection
        isLoading={markHandled.isPending}
        onPress={() => markHandled.mutate({ path: { id: conversation.id } })}
      />
    </Row>
  );
}
