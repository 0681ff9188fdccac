import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../components/content/Icon';
import { IconTile } from '../components/content/IconTile';
import { Button, type ButtonProps } from '../components/controls/Button';
import { Column } from '../components/layout/Layout';
import { createStyles, radii, shadows, spacing } from '../theme';
import { StateMessage } from './StateMessage';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The create action. */
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({ icon, title, message, action, secondaryAction }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const illustration = (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.backCard} />
      <View style={styles.frontCard}>
        <IconTile icon={icon} />
        <View style={styles.longLine} />
        <View style={styles.shortLine} />
      </View>
    </View>
  );
  return (
    <StateMessage
      illustration={illustration}
      title={title}
      message={message}
      action={
        action && (
          <Column gap="xs">
            <Button icon="add" {...action} />
            {secondaryAction && <Button variant="text" size="small" {...secondaryAction} />}
          </Column>
        )
      }
    />
  );
}

/** For a search or filter that matches nothing. */
export function NoMatchState({
  onClear,
  secondaryAction,
}: { onClear(): void } & Pick<EmptyStateProps, 'secondaryAction'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.clear'), icon: 'close', variant: 'tonal', onPress: onClear }}
      secondaryAction={secondaryAction}
    />
  );
}

const useStyles = createStyles((colors) => ({
  illustration: { width: 160, height: 104 },
  backCard: {
    width: 130,
    height: 84,
    marginTop: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
    transform: [{ rotate: '-7deg' }],
  },
  frontCard: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 136,
    gap: 6,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  longLine: { width: 96, height: 8, borderRadius: radii.pill, backgroundColor: colors.tint },
  shortLine: { width: 58, height: 8, borderRadius: radii.pill, backgroundColor: colors.tint },
}));
