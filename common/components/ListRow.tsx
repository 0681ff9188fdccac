import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorRole } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorRole;
  subtitleColor?: ColorRole;
  /** The line limit of the title and of the subtitle. */
  lineCount?: number;
  /** An Avatar, IconTile or Icon. */
  leading?: ReactNode;
  /** A Badge or a value. Without it, a pressable row shows a chevron; null shows nothing. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's pressable area. */
  action?: ReactNode;
  /** Like `action`, at the start of the row. */
  leadingAction?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    titleColor,
    subtitleColor,
    lineCount = 1,
    leading,
    trailing,
    action,
    leadingAction,
    ...pressProps
  } = props;
  const hasChevron = pressProps.onPress && trailing === undefined && !action;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="row" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor ?? 'secondaryText'} numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size="sm" />}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingAction}
      {pressProps.onPress ? (
        <Touchable {...pressProps} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row - 1,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs },
});
