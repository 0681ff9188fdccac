import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { MessageBubble, ResendButton } from '@/modules/messaging';
import { iconBySender } from '../inboxLabels';
import { MessageAttachment } from './MessageAttachment';

interface ConversationBubbleProps {
  message: Schemas['ConversationMessage'];
  /** The reader is on the school's side. */
  isOffice: boolean;
  /** The contact has several students, so the bubble names the one that it is about. */
  namesStudent: boolean;
  onRecordPayment?(): void;
}

export function ConversationBubble({
  message,
  isOffice,
  namesStudent,
  onRecordPayment,
}: ConversationBubbleProps): ReactElement {
  const { t } = useTranslation(['inbox', 'messaging']);
  const { formatTime } = useFormatter();
  const { sender, authorName, studentName, channel, status, failureReason, outboundMessageId } = message;
  const isFromContact = sender === 'contact';
  const isOwn = isFromContact !== isOffice;
  const ownSender = sender === 'assistant' || sender === 'automatic' ? 'assistant' : 'school';
  const label = isFromContact || sender === 'staff' ? authorName : t(`senders.${sender}`);
  const isOtherChannel = channel === (isOffice ? 'app' : 'whatsapp');
  return (
    <MessageBubble
      sender={isOwn ? ownSender : 'contact'}
      label={label}
      labelIcon={iconBySender[sender]}
      attachment={
        <MessageAttachment message={message} onRecordPayment={isFromContact ? onRecordPayment : undefined} />
      }
      text={message.text}
      caption={joinDetails(
        namesStudent &&
          isFromContact &&
          studentName &&
          t('aboutStudent', { name: getFirstName(studentName) }),
        formatTime(message.at),
        isOtherChannel && t(`channels.${channel}`),
        isOwn && status && t(`messaging:statuses.${status}`),
        failureReason && t(`messaging:reasons.${failureReason}.title`),
      )}
      hasFailed={status === 'not_sent'}
      action={
        message.isFailed &&
        outboundMessageId && <ResendButton messageId={outboundMessageId} variant="text" size="small" />
      }
    />
  );
}
