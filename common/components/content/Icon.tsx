import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { iconSizes, useColors, type ColorRole } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorRole;
}

export const iconFont = Ionicons.font;

/** Decorative. The control that contains it carries the label. */
/** `name` is undefined when a lookup by a newer server's enum value finds nothing. */
export function Icon({
  name = 'ellipse-outline',
  size = 'md',
  color = 'secondaryText',
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={useColors()[color]} />;
}
