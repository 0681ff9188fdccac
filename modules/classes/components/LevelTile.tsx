import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/common/components/content/Text';
import { radii, tones, useColors, type Tone } from '@/common/theme';

const MAX_LABEL_LENGTH = 3;
const toneByInitial: Record<string, Tone> = { A: 'success', B: 'primary', C: 'accent' };

/** CEFR bands have their own tones. */
export function getLevelTone(level: string): Tone {
  return (level.length <= MAX_LABEL_LENGTH && toneByInitial[level.charAt(0)]) || 'info';
}

/** A short level such as B1, or the first two letters of a longer one. */
export function LevelTile({
  level,
  size = 'regular',
}: {
  level: string;
  size?: 'regular' | 'large';
}): ReactElement {
  const characters = [...level];
  const isShort = characters.length <= MAX_LABEL_LENGTH;
  const { foreground, background } = tones[getLevelTone(level)];
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor: useColors()[background] }]}>
      <Text variant={size === 'large' ? 'title' : 'label'} color={foreground} allowFontScaling={false}>
        {isShort ? level : characters.slice(0, 2).join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 38, height: 38, borderRadius: radii.tile },
  large: { width: 60, height: 60, borderRadius: radii.card },
});
