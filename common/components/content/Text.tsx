import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, useColors, type ColorRole, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** In a row, wraps or truncates instead of pushing its siblings out. */
  shrinks?: boolean;
  /** Aligns digits in a column of figures. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  shrinks,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        shrinks && styles.shrinks,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({ shrinks: { flexShrink: 1 }, tabular: { fontVariant: ['tabular-nums'] } });
