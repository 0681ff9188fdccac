import type { ReactElement } from 'react';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Column } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { createStyles, radii, spacing } from '@/common/theme';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useStudentNames } from '../hooks/useStudentNames';
import { getRecordLink } from '../recordLinks';

/** A change to the coming lessons, for the top of a Home. */
export function ChangeNotice({ notification }: { notification: Schemas['Notification'] }): ReactElement {
  const styles = useStyles();
  const studentNames = useStudentNames(notification);
  return (
    <Touchable style={styles.notice} onPress={useOpenNotification(notification)}>
      <Icon name={getRecordLink(notification).icon} color="warning" />
      <Column gap="xxs" grows>
        <Text variant="label" color="warning">
          {joinDetails(notification.title, studentNames)}
        </Text>
        <Text variant="secondary" color="warning">
          {notification.text}
        </Text>
      </Column>
      <Icon name="chevron-forward" size="sm" color="warning" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.warningContainer,
  },
}));
