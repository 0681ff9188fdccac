import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { MessageAttachment } from '@/modules/inbox';
import { MessageBubble } from '@/modules/messaging';

const iconByChannel: Record<Schemas['InteractionChannel'], IconName> = {
  call: 'call-outline',
  visit: 'walk-outline',
  whatsapp: 'logo-whatsapp',
  ai: 'sparkles-outline',
};

interface InteractionProps {
  interaction: Schemas['Interaction'];
}

function LogEntry({ interaction }: InteractionProps): ReactElement {
  const { t } = useTranslation('leads');
  const { formatTime } = useFormatter();
  const { channel, authorName, text, at } = interaction;
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={iconByChannel[channel]} tone="info" />
        <Column gap="xxs" grows>
          <Text variant="caption" color="secondaryText">
            {joinDetails(t(`channels.${channel}`), authorName, formatTime(at))}
          </Text>
          <Text variant="detail" selectable>
            {text}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function ChatMessage({ interaction }: InteractionProps): ReactElement {
  const { t } = useTranslation(['leads', 'messaging']);
  const { formatTime } = useFormatter();
  const { direction, byAi, authorName, messageStatus, failureReason, text, at } = interaction;
  const staffOrAi = byAi ? 'assistant' : 'school';
  return (
    <MessageBubble
      sender={direction === 'inbound' ? 'contact' : staffOrAi}
      label={byAi ? t('assistantName') : authorName}
      attachment={<MessageAttachment message={interaction} />}
      text={text}
      caption={joinDetails(
        formatTime(at),
        messageStatus && t(`messaging:statuses.${messageStatus}`),
        failureReason && t(`messaging:reasons.${failureReason}.title`),
      )}
      hasFailed={messageStatus === 'not_sent'}
    />
  );
}

/** A WhatsApp message as a bubble, or an entry that staff logged as a card. */
export function InteractionItem({ interaction }: InteractionProps): ReactElement {
  return interaction.direction ? (
    <ChatMessage interaction={interaction} />
  ) : (
    <LogEntry interaction={interaction} />
  );
}
