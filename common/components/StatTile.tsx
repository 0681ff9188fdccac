import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, type ColorRole } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

// A third of the screen holds about one character of the value per this many points of its width.
const SCREEN_WIDTH_PER_CHARACTER = 47;

interface StatTileProps {
  label: string;
  /** Undefined while it loads. */
  value: string | undefined;
  caption?: string;
  valueColor?: ColorRole;
  onPress?(): void;
}

/** One of two or three figures in a `<Row gap="sm" align="stretch" wraps>`. It widens to fit its value. */
export function StatTile({
  label,
  value = '–',
  caption = ' ',
  valueColor,
  onPress,
}: StatTileProps): ReactElement {
  const isLong = value.length > useWindowDimensions().width / SCREEN_WIDTH_PER_CHARACTER;
  return (
    <Card onPress={onPress} style={[styles.tile, isLong && styles.wideTile]}>
      <Text variant="secondary" color="secondaryText" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="stat" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="secondaryText" numberOfLines={2}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 88,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  wideTile: { flexBasis: 'auto' },
});
