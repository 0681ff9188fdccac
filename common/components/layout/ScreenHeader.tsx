import { DrawerActions } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelectedUnitName } from '../../session/useSelectedUnitName';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { IconButton } from '../controls/IconButton';

const HEADER_PADDING = 10;

export interface ScreenHeaderProps {
  title?: string;
  /** Defaults to the name of the unit that a franchisor has opened. */
  subtitle?: string;
  logo?: ReactNode;
  /** IconButtons, or one HeaderButton. */
  actions?: ReactNode;
  /** Shows a close icon instead of the back arrow. */
  isModal?: boolean;
}

/** Returns to the previous screen, or to Home when a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function useIsTabScreen(): boolean {
  return useNavigation().getState()?.type === 'tab';
}

/** A labelled header action, aligned with the page margin. */
export function HeaderButton(props: Omit<ButtonProps, 'size' | 'style'>): ReactElement {
  return <Button variant="tonal" size="small" style={styles.button} {...props} />;
}

export function ScreenHeader({ title, subtitle, logo, actions, isModal }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const selectedUnitName = useSelectedUnitName();
  const shownSubtitle = subtitle ?? selectedUnitName;

  return (
    <View style={styles.header}>
      {isTabScreen ? (
        <IconButton
          icon="menu-outline"
          label={t('menu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={t(isModal ? 'close' : 'back')}
          onPress={goBack}
        />
      )}
      {logo}
      <View style={styles.titles}>
        {title ? (
          <Text variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {shownSubtitle ? (
          <Text
            variant="secondary"
            color="secondaryText"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {shownSubtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: HEADER_PADDING,
  },
  button: { marginRight: spacing.xl - HEADER_PADDING },
  titles: { flex: 1, paddingHorizontal: 6, paddingVertical: spacing.xs },
});
