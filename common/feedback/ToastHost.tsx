import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Icon } from '../components/content/Icon';
import { Text } from '../components/content/Text';
import { Touchable } from '../components/controls/Touchable';
import { createStyles, durationsMs, radii, shadows, sizes, spacing } from '../theme';
import { hideToast, useToastStore } from './toastStore';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 92;
const TOAST_DURATION_MS = 4_000;
const ACTION_TOAST_DURATION_MS = 8_000;

/** On iOS a modal screen would cover a plain view. VoiceOver still reaches the screen under the overlay. */
function Overlay({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => hideToast(toast),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  return (
    <Overlay>
      <View
        style={[
          styles.container,
          toast.action && styles.interactive,
          { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET },
        ]}
      >
        <Animated.View
          key={toast.message}
          entering={FadeInDown.duration(durationsMs.fast)}
          role="status"
          style={styles.toast}
        >
          <Icon
            name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
            color={toast.tone === 'error' ? 'errorContainer' : 'successContainer'}
          />
          <Text variant="label" color="page" shrinks>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable ignoresDoubleTap onPress={toast.action.onPress} style={styles.action}>
              <Text variant="button" color="primaryContainer">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  interactive: { pointerEvents: 'box-none' },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
}));
