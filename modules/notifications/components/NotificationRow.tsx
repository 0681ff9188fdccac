import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Column } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useNow } from '@/common/hooks/useNow';
import { createStyles, spacing } from '@/common/theme';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useStudentNames } from '../hooks/useStudentNames';
import { getRecordLink } from '../recordLinks';

const DOT_SIZE = 10;

export function NotificationRow({ notification }: { notification: Schemas['Notification'] }): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatTimeAgo } = useFormatter();
  const styles = useStyles();
  const now = useNow();
  const studentNames = useStudentNames(notification);
  const { icon, tone } = getRecordLink(notification);
  const { title, text, kind, isRead, createdAt } = notification;

  return (
    <Touchable style={styles.row} onPress={useOpenNotification(notification)}>
      <IconTile icon={icon} tone={tone} />
      <Column gap="xxs" grows>
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        {/* Only an announcement has more text on its record. */}
        <Text
          variant="secondary"
          color={isRead ? 'secondaryText' : 'text'}
          numberOfLines={kind === 'announcement' ? 2 : undefined}
        >
          {text}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinDetails(studentNames, formatTimeAgo(createdAt, now))}
        </Text>
      </Column>
      {!isRead && <View role="img" aria-label={t('unread')} style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: spacing.xs,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.primary,
  },
}));
