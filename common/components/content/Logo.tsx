import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { darkColors, useColors } from '../../theme';

/** Two speech bubbles that overlap, for use on the brand gradient. */
export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 52 52">
      <Rect width={52} height={52} rx={15} fill={colors.onBrandTint} />
      <Path d="M10 34V22a12 12 0 1 1 12 12z" fill={colors.onBrand} />
      <Path d="M42 41H32a10 10 0 1 1 10-10z" fill={darkColors.primary} opacity={0.92} />
    </Svg>
  );
}
