import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Row } from '@/common/components/layout/Layout';
import { spacing, useColors, type ColorRole } from '@/common/theme';

const backgroundBySender = {
  contact: 'card',
  school: 'primaryContainer',
  assistant: 'accentContainer',
} satisfies Record<string, ColorRole>;

interface MessageBubbleProps {
  sender: keyof typeof backgroundBySender;
  text: string;
  /** Names the author, above the text. */
  label?: string | null;
  labelIcon?: IconName;
  /** Above the text. */
  attachment?: ReactNode;
  caption?: string;
  /** Under the caption. */
  action?: ReactNode;
  hasFailed?: boolean;
  /** For a preview, which is not one side of a conversation. */
  isFullWidth?: boolean;
}

export function MessageBubble({
  sender,
  text,
  label,
  labelIcon = sender === 'assistant' ? 'sparkles' : undefined,
  attachment,
  caption,
  action,
  hasFailed,
  isFullWidth,
}: MessageBubbleProps): ReactElement {
  const backgroundColor = useColors()[backgroundBySender[sender]];
  const labelColor = sender === 'assistant' ? 'accent' : 'primary';
  const side = sender === 'contact' ? styles.inbound : styles.outbound;
  return (
    <View style={[styles.bubble, side, isFullWidth && styles.fullWidth, { backgroundColor }]}>
      {label ? (
        <Row gap="xs">
          {labelIcon && <Icon name={labelIcon} size="sm" color={labelColor} />}
          <Text variant="badge" color={labelColor} shrinks>
            {label}
          </Text>
        </Row>
      ) : null}
      {attachment}
      {text ? (
        <Text variant="detail" selectable>
          {text}
        </Text>
      ) : null}
      {caption ? (
        <Text variant="caption" color={hasFailed ? 'error' : 'secondaryText'} align="right">
          {caption}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: spacing.lg,
  },
  inbound: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  outbound: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  fullWidth: { alignSelf: 'stretch', maxWidth: '100%' },
});
