import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, useColors, type ColorRole } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
}

/** Decorative. The text beside it states the value. */
export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: useColors()[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.tint },
  fill: { height: 6, borderRadius: radii.pill },
}));
