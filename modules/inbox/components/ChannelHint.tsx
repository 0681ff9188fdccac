import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Row } from '@/common/components/layout/Layout';
import { useFormatter } from '@/common/format/useFormatter';
import { spacing } from '@/common/theme';

interface ChannelHintProps {
  conversation: Schemas['Conversation'];
  channel: Schemas['ConversationChannel'];
  onChange(channel: Schemas['ConversationChannel']): void;
}

/** Says how a reply will go out, and offers the other channel when there is one. */
export function ChannelHint({ conversation, channel, onChange }: ChannelHintProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { formatDateTime } = useFormatter();
  const { channels, whatsappState, replyWindowEndsAt } = conversation;
  const otherChannel = channels.find((candidate) => candidate !== channel);
  const whatsAppHint =
    whatsappState === 'open' && replyWindowEndsAt
      ? t('composer.hints.open', { time: formatDateTime(replyWindowEndsAt) })
      : t('composer.hints.template');
  return (
    <Row gap="sm">
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {channel === 'app' ? t('composer.hints.app') : whatsAppHint}
      </Text>
      {otherChannel && (
        <Button
          label={t(`composer.switchTo.${otherChannel}`)}
          variant="text"
          size="small"
          style={styles.button}
          onPress={() => onChange(otherChannel)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
  button: { maxWidth: '50%', marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
