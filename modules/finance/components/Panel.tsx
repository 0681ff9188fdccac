import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '@/common/theme';

/** A tinted group inside a sheet, where a card would not stand out. */
export function Panel({ isPadded, children }: PropsWithChildren<{ isPadded?: boolean }>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, isPadded && styles.padded]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  panel: { borderRadius: radii.control, backgroundColor: colors.page },
  padded: { gap: spacing.sm, padding: spacing.lg },
}));
