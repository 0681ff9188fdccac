import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { sizes, spacing, typography, type ColorRole } from '../../theme';
import { Text } from './Text';

const CARD_INSETS = 2 * (spacing.xl + spacing.lg);
// An upper bound for digits and separators in the figure's font, as a fraction of its size.
const CHARACTER_WIDTH_EM = 0.63;

interface FigureProps {
  value: string;
  color?: ColorRole;
  variant?: 'figure' | 'stat';
}

/** The main amount of a full-width card or a sheet. A long value gets a smaller size, so it is never cut. */
export function Figure({ value, color, variant = 'figure' }: FigureProps): ReactElement {
  const lineWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - CARD_INSETS;
  const { fontSize, lineHeight } = typography[variant];
  const scale = Math.min(useFontScale(), lineWidth / (value.length * CHARACTER_WIDTH_EM * fontSize));
  return (
    <Text
      variant={variant}
      color={color}
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    >
      {value}
    </Text>
  );
}
