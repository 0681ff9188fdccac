import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { BrandCard } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { formatRoom } from '@/common/format/room';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { createStyles, radii, sizes, spacing } from '@/common/theme';
import type { SyncState } from '@/modules/attendance';

interface FeaturedLessonCardProps {
  roster: Schemas['Roster'];
  syncState: SyncState;
  hasStarted: boolean;
}

export function FeaturedLessonCard({ roster, syncState, hasStarted }: FeaturedLessonCardProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatRelativeDate, getToday } = useFormatter();
  const styles = useStyles();
  const studentCount = roster.students.filter((student) => !student.joinedOn).length;
  const isLaterDay = syncState === 'notTaken' && roster.date > getToday();

  return (
    <BrandCard onPress={() => router.push(`/lessons/${roster.id}`)}>
      <Text variant="secondary" color="onBrandSecondary">
        {hasStarted
          ? t('home.inProgress')
          : joinDetails(t('home.nextLesson'), formatRelativeDate(roster.date))}
      </Text>
      <Text variant="figure" color="onBrand" isTabular>
        {`${roster.start}–${roster.end}`}
      </Text>
      <Text variant="section" color="onBrand" numberOfLines={2}>
        {roster.className}
      </Text>
      <Text variant="detail" color="onBrandSecondary" numberOfLines={2}>
        {joinDetails(
          formatRoom(roster.room),
          t('home.studentCount', { count: studentCount }),
          roster.guests.length > 0 && t('home.guestCount', { count: roster.guests.length }),
          roster.topic,
        )}
      </Text>
      <Row justify="space-between" style={styles.action}>
        <Text variant="button" color="onBrand" shrinks>
          {isLaterDay ? t('home.openLesson') : t(`home.actions.${syncState}`)}
        </Text>
        <Icon name={syncState === 'synced' ? 'checkmark-circle' : 'arrow-forward'} color="onBrand" />
      </Row>
    </BrandCard>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.onBrandTint,
  },
}));
