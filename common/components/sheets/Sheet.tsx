import { use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { ToastHost } from '../../feedback/ToastHost';
import { useHasKeyboardClosed } from '../../hooks/useHasKeyboardClosed';
import { createStyles, durationsMs, radii, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { SheetContext } from './SheetContext';
import { SheetScrollView } from './SheetScrollView';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const slideIn = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Asked before a swipe, the backdrop or the back button closes the sheet. */
  confirmClose?(): Promise<boolean>;
  /** Fixed under the content: the main button. */
  footer?: ReactNode;
  /** `padded` and `rows` scroll and fit their content. `list` is tall, for a child that scrolls by itself. */
  layout?: 'padded' | 'rows' | 'list';
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. A sheet that opens from it must be rendered inside it. */
export function Sheet({
  title,
  subtitle,
  onClose,
  confirmClose,
  footer,
  layout = 'padded',
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  // On Android a modal that opens while the keyboard is closing can get the wrong size.
  const isVisible = useHasKeyboardClosed();
  const [hasOpened, setHasOpened] = useState(false);
  const [isCovered, setIsCovered] = useState(false);
  const sheetContext = useMemo(() => ({ hasOpened, setIsCovered }), [hasOpened]);
  const setIsParentCovered = use(SheetContext)?.setIsCovered;

  useEffect(() => {
    if (isVisible) offset.set(withTiming(0, slideIn, () => scheduleOnRN(setHasOpened, true)));
  }, [isVisible, offset]);

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  async function dismissSheet(): Promise<void> {
    if (confirmClose && !(await confirmClose())) return offset.set(withTiming(0, slideIn));
    offset.set(
      withTiming(windowHeight, { duration: durationsMs.fast }, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const swipeGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(dismissSheet);
      else offset.set(withTiming(0, { duration: durationsMs.fast }));
    });

  return (
    <Modal
      aria-label={title}
      aria-hidden={isCovered}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismissSheet}
    >
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
          <Pressable role="button" aria-label={t('close')} onPress={dismissSheet} style={styles.backdrop} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { marginTop: insets.top + spacing.xxl }]}
        >
          <Animated.View
            style={[
              styles.panel,
              layout === 'list' && styles.listPanel,
              { paddingBottom: insets.bottom },
              panelStyle,
            ]}
          >
            <GestureDetector gesture={swipeGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Text variant="headline" role="heading" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="detail" color="secondaryText" numberOfLines={3}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
            </GestureDetector>
            <SheetContext value={sheetContext}>
              {layout === 'list' ? (
                children
              ) : (
                <SheetScrollView contentStyle={styles[layout]}>{children}</SheetScrollView>
              )}
              {footer && (
                <View style={[styles.footer, layout === 'list' && styles.listFooter]}>{footer}</View>
              )}
            </SheetContext>
          </Animated.View>
        </KeyboardAvoidingView>
        {/* On Android a modal is a window of its own, which covers the app's toasts. */}
        {Platform.OS === 'android' && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  listPanel: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  rows: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  listFooter: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.divider },
}));
