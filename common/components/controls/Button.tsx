import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { radii, sizes, spacing, useColors, type ColorRole } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  danger: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary', background: null },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole | null }>;

export interface ButtonProps extends Pick<TouchableProps, 'ignoresDoubleTap'> {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. */
  needsConnection?: boolean;
  /** Shares a row equally with its siblings. */
  grows?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'regular', icon, isLoading, needsConnection } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const isBlockedOffline = !useIsOnline() && needsConnection;
  const { foreground, background } = variants[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      accessibilityHint={isBlockedOffline ? t('offline.readOnly') : undefined}
      disabled={props.disabled || isBlockedOffline}
      ignoresDoubleTap={props.ignoresDoubleTap}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        background ? { backgroundColor: colors[background] } : styles.text,
        props.grows && styles.grows,
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 'sm' : 'md'} color={foreground} />}
      <Text variant={isSmall ? 'label' : 'button'} color={foreground} align="center" shrinks>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.md, borderRadius: radii.tile },
  text: { paddingHorizontal: 0 },
  grows: { flexGrow: 1, flexShrink: 1 },
});
