import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useColors, type Tone } from '../../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <Text variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
