import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors } from '../../theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone: 'primary' | 'error';
  /** Read by screen readers instead of the number. */
  label?: string;
}

/** A number of unread items, in a filled circle. */
export function CountBadge({ count, tone, label }: CountBadgeProps): ReactElement {
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.badge, { backgroundColor: useColors()[tone] }]}
    >
      <Text variant="tab" color="card" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
