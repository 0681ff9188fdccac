import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/common/components/content/Text';
import { useFormatter } from '@/common/format/useFormatter';
import { radii, spacing, tones, useColors } from '@/common/theme';

interface ScoreBadgeProps {
  score: number | null;
  /** A score under it takes the error tone. */
  passingGrade?: number;
}

export function ScoreBadge({ score, passingGrade = 0 }: ScoreBadgeProps): ReactElement {
  const { formatScore } = useFormatter();
  const scoreTone = score !== null && score < passingGrade ? 'error' : 'primary';
  const { foreground, background } = tones[score === null ? 'neutral' : scoreTone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <Text variant="button" color={foreground} align="center" isTabular>
        {formatScore(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 48, padding: spacing.sm, borderRadius: radii.tile } });
