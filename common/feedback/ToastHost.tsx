import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createStyles, durationsMs, radii, shadows, sizes, spacing } from '../theme';
import { useToastStore } from './toastStore';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 92;
const TOAST_DURATION_MS = 4_000;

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
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  return (
    <Overlay>
      <View style={[styles.container, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}>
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
