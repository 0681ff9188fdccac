import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useColors, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const iconByTone: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon ?? iconByTone[tone] ?? 'information-circle-outline'} color={foreground} />
      <Text variant="secondary" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%' },
});
