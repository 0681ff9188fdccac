import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { spacing, type ColorRole } from '../../theme';
import { Card } from '../layout/Card';
import { Figure } from './Figure';
import { Text } from './Text';

// A third of the screen holds about one character of the value per this many points of its width.
const SCREEN_WIDTH_PER_CHARACTER = 47;
const SCREEN_WIDTH_PER_CAPTION_CHARACTER = 28;
const MIN_WIDTH = 88;

interface StatTileProps {
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
  caption?: string;
  /** An amount cannot wrap, so the tile also widens to fit it. */
  isCaptionAmount?: boolean;
  valueColor?: ColorRole;
  onPress?(): void;
}

/** One of two or three figures in a `<Row gap="sm" align="stretch" wraps>`. It widens to fit its value. */
export function StatTile({
  label,
  value = '–',
  caption = ' ',
  isCaptionAmount,
  valueColor,
  onPress,
}: StatTileProps): ReactElement {
  const fontScale = useFontScale();
  const { width } = useWindowDimensions();
  const isLong =
    value.length * fontScale > width / SCREEN_WIDTH_PER_CHARACTER ||
    (isCaptionAmount && caption.length * fontScale > width / SCREEN_WIDTH_PER_CAPTION_CHARACTER);
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, isLong ? styles.longTile : { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Text variant="secondary" color="secondaryText" numberOfLines={1}>
        {label}
      </Text>
      {isLong ? (
        <Figure variant="stat" value={value} color={valueColor} />
      ) : (
        <Text variant="stat" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      )}
      <Text variant="caption" color="secondaryText" numberOfLines={2}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xxs,
    paddingLeft: spacing.md,
    // At the minimum width, this leaves room for a label of ten letters.
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  longTile: { paddingRight: spacing.md },
});
