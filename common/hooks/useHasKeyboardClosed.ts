import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

const KEYBOARD_ANIMATION_MS = 300;

/** Dismisses the keyboard on mount. True once it has closed, and at once when it was not open. */
export function useHasKeyboardClosed(): boolean {
  const [hasClosed, setHasClosed] = useState(() => !KeyboardController.isVisible());
  useEffect(() => {
    if (hasClosed) return undefined;
    Keyboard.dismiss();
    // A timer, unlike the keyboard's event, cannot be missed.
    const timer = setTimeout(() => setHasClosed(true), KEYBOARD_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [hasClosed]);
  return hasClosed;
}
