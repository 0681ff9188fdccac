import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../api/connectivity';
import { OfflineBanner } from '../../feedback/OfflineBanner';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles, sizes, spacing, useColors } from '../../theme';
import { ScreenHeader, useIsTabScreen, type ScreenHeaderProps } from './ScreenHeader';

// Keeps a focused field clear of the footer, which moves up with the keyboard.
const KEYBOARD_CLEARANCE = 120;

export interface ScreenProps extends ScreenHeaderProps {
  /** Fixed under the header: a SegmentedControl, a SearchField, chips. */
  toolbar?: ReactNode;
  /** Fixed at the bottom and above the keyboard: the main button. */
  footer?: ReactNode;
  /** Replaces the offline banner's text. */
  offlineMessage?: string;
  /** The offline banner also says why the screen's actions are disabled. */
  isReadOnlyOffline?: boolean;
  children: ReactNode;
}

/** The frame of `toolbar`. A screen's body can also render one, for the controls whose state it owns. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().toolbar}>{children}</View>;
}

/** The frame of a screen whose body scrolls by itself, such as a PagedList. */
export function Screen({
  toolbar,
  footer,
  offlineMessage,
  isReadOnlyOffline,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  // The tab bar already covers the bottom inset.
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}>
      <View style={styles.column}>
        <ScreenHeader {...headerProps} />
        {(toolbar || !isOnline) && (
          <Toolbar>
            <OfflineBanner message={offlineMessage} isReadOnly={isReadOnlyOffline} />
            {toolbar}
          </Toolbar>
        )}
        <View style={styles.body}>{children}</View>
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** A new value remounts the content, scrolled to the top. */
  contentKey?: string;
}

/** A screen of cards or fields that scroll together. Unless it is modal, pulling refreshes it. */
export function ScrollScreen({ children, contentKey, ...screenProps }: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const refreshProps = usePullToRefresh();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollView);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        key={contentKey}
        ref={scrollView}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, screenProps.isModal && styles.formContent]}
        refreshControl={
          screenProps.isModal ? undefined : <RefreshControl tintColor={colors.primary} {...refreshProps} />
        }
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xs },
  formContent: { gap: spacing.lg },
  footer: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  footerContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
}));
