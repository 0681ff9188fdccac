import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { radii, spacing, tones, useColors, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// A message up to this length keeps its action beside it on a narrow screen too.
const SHORT_MESSAGE_LENGTH = 20;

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
  const isActionBelow = useIsNarrowScreen() && message.length > SHORT_MESSAGE_LENGTH;
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon ?? iconByTone[tone] ?? 'information-circle-outline'} color={foreground} />
      <View style={isActionBelow ? styles.column : styles.row}>
        <Text variant="secondary" color={foreground} shrinks style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            size="small"
            style={isActionBelow ? styles.actionBelow : styles.action}
            {...action}
          />
        )}
      </View>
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
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  column: { flex: 1 },
  message: { paddingVertical: 10 },
  action: { maxWidth: '45%' },
  actionBelow: { alignSelf: 'flex-start', marginTop: -spacing.md },
});
