import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type ColorRole } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): unknown;
  color?: ColorRole;
  size?: 'md' | 'lg';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 'lg',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
