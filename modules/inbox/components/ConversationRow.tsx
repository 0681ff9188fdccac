import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { CountBadge } from '@/common/components/content/CountBadge';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Column, Row } from '@/common/components/layout/Layout';
import { toCalendarDate } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { spacing } from '@/common/theme';
import { describeContact, describeMedia, iconBySender } from '../inboxLabels';

interface ConversationProps {
  conversation: Schemas['ConversationSummary'];
}

function MessagePreview({ conversation }: ConversationProps): ReactElement | null {
  const { t } = useTranslation('inbox');
  const { lastMessage, unreadCount } = conversation;
  if (!lastMessage) return null;
  const { sender, isFailed, mediaType } = lastMessage;
  const media = mediaType ? describeMedia(mediaType) : undefined;
  const content = lastMessage.text || media?.label;
  const sentText = sender === 'staff' ? t('preview.staff', { text: content }) : content;
  const icon = isFailed ? 'alert-circle-outline' : (media?.icon ?? iconBySender[sender]);
  const readColor = isFailed ? 'error' : 'secondaryText';
  const color = unreadCount > 0 && !isFailed ? 'text' : readColor;
  return (
    <Row gap="xs" style={styles.preview}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant={unreadCount > 0 ? 'label' : 'detail'} color={color} numberOfLines={1} shrinks>
        {isFailed ? t(sender === 'reminder' ? 'preview.reminderFailed' : 'preview.messageFailed') : sentText}
      </Text>
    </Row>
  );
}

export function ConversationRow({ conversation }: ConversationProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { formatTime, formatRelativeDate, getToday } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { id, name, leadStage, lastMessageAt, unreadCount, needsReply } = conversation;

  function formatMessageTime(instant: string): string {
    const date = toCalendarDate(new Date(instant));
    return date === getToday() ? formatTime(instant) : formatRelativeDate(date);
  }

  return (
    <Touchable style={styles.row} onPress={() => router.push(`/conversations/${id}`)}>
      {!isNarrow && <Avatar name={name} />}
      <Column gap="xxs" grows>
        <Row gap="sm">
          <Text variant="row" numberOfLines={isNarrow ? 2 : 1} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color={unreadCount > 0 ? 'primary' : 'secondaryText'}>
            {lastMessageAt && formatMessageTime(lastMessageAt)}
          </Text>
        </Row>
        <Row gap="sm">
          <MessagePreview conversation={conversation} />
          {unreadCount > 0 && (
            <CountBadge count={unreadCount} tone="primary" label={t('unreadCount', { count: unreadCount })} />
          )}
          {unreadCount === 0 && needsReply && <Badge label={t('replyBadge')} tone="warning" />}
        </Row>
        <Text variant="secondary" color="secondaryText" numberOfLines={1}>
          {describeContact(conversation, leadStage)}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
  preview: { flex: 1 },
});
