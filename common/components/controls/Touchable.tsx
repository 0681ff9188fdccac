import type { ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../../theme';
import { isSecondTap, recordFirstTap } from './doubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** For an action that removes or moves its row: no control responds to the second tap of a double tap. */
  ignoresDoubleTap?: boolean;
  onPress?(): unknown;
}

/** A Pressable with the button role and the app's pressed and disabled looks. */
export function Touchable({
  style,
  disabled,
  ignoresDoubleTap,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  function handlePress(event?: GestureResponderEvent): void {
    if (isSecondTap(event?.nativeEvent)) return;
    if (ignoresDoubleTap) recordFirstTap(event?.nativeEvent);
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && handlePress}
      style={({ pressed }) => [
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
        style,
      ]}
      {...props}
    />
  );
}
