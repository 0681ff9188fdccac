import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { sizes, spacing, type ColorRole } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';

// A `trailing` or an `action` that would leave the text less than this width moves under it.
const MIN_TEXT_WIDTH = 104;
const LEADING_WIDTH = 50;
const TITLE_DIGIT_WIDTH = 9;

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  /** An amount cannot wrap, so the text keeps the width that it needs. */
  isTitleAmount?: boolean;
  subtitle?: string | null;
  /** A line under the subtitle that is never truncated, for the consequence of `action`. */
  footnote?: string | null;
  titleColor?: ColorRole;
  subtitleColor?: ColorRole;
  footnoteColor?: ColorRole;
  /** The line limit of the title and of the subtitle. A narrow screen allows one more. */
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
    isTitleAmount,
    subtitle,
    footnote,
    titleColor,
    subtitleColor,
    footnoteColor,
    lineCount = 1,
    leading,
    trailing,
    action,
    leadingAction,
    ...pressProps
  } = props;
  const hasChevron = pressProps.onPress && trailing === undefined && !action;
  const lineLimit = useIsNarrowScreen() ? lineCount + 1 : lineCount;
  const minTitleWidth = isTitleAmount ? title.length * TITLE_DIGIT_WIDTH : 0;
  const minTextWidth = Math.max(MIN_TEXT_WIDTH, minTitleWidth) * useFontScale();
  const contentStyle = [styles.content, { flexBasis: minTextWidth + (leading ? LEADING_WIDTH : 0) }];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <Text variant="row" color={titleColor} numberOfLines={lineLimit}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color={subtitleColor ?? 'secondaryText'} numberOfLines={lineLimit}>
              {subtitle}
            </Text>
          ) : null}
          {footnote ? (
            <Text variant="secondary" color={footnoteColor}>
              {footnote}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" size="sm" />}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingAction}
      {pressProps.onPress ? (
        <Touchable {...pressProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row - 1,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
