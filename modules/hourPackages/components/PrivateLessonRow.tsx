import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { formatDuration } from '@/common/format/duration';
import { formatRoom } from '@/common/format/room';
import { joinDetails } from '@/common/format/text';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import type { Tone } from '@/common/theme';
import { useLessonFormatter } from '../hooks/useLessonFormatter';

type PrivateLesson = Schemas['PrivateLesson'];

const tileByOutcome: Record<PrivateLesson['outcome'], { icon: IconName; tone: Tone }> = {
  booked: { icon: 'person-outline', tone: 'accent' },
  unmarked: { icon: 'alert-outline', tone: 'warning' },
  attended: { icon: 'checkmark', tone: 'success' },
  missed: { icon: 'close', tone: 'error' },
  cancelled_late: { icon: 'close', tone: 'warning' },
  cancelled_in_time: { icon: 'calendar-clear-outline', tone: 'neutral' },
  cancelled_by_school: { icon: 'calendar-clear-outline', tone: 'neutral' },
};

interface LessonRowProps {
  lesson: PrivateLesson;
  /** Undefined when the user can do nothing with the lesson. */
  onPress?(): void;
}

export function BookedLessonRow({
  lesson,
  onPress,
  onMove,
}: LessonRowProps & { onMove(): void }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatLessonTime } = useLessonFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const time = formatLessonTime(lesson);
  const isBooked = lesson.outcome === 'booked';
  const isOnline = isBooked && lesson.meetingUrl !== null;
  const showsMove = isBooked && !isNarrowScreen && lesson.packageActions.includes('move');
  return (
    <ListRow
      title={time}
      subtitle={joinDetails(
        formatDuration(lesson.minutes),
        formatRoom(lesson.room) ?? (isOnline && t('lesson.online')),
        lesson.hasSubstitute && lesson.teacherName,
      )}
      footnote={isBooked ? null : t('outcomes.unmarked')}
      footnoteColor="warning"
      lineCount={2}
      leading={
        <IconTile {...tileByOutcome[lesson.outcome]} {...(isOnline && { icon: 'videocam-outline' })} />
      }
      trailing={showsMove ? null : undefined}
      action={
        showsMove && (
          <Button
            label={t('lesson.move')}
            accessibilityLabel={t('lesson.moveLabel', { time })}
            variant="text"
            size="small"
            needsConnection
            onPress={onMove}
          />
        )
      }
      onPress={onPress}
    />
  );
}

export function PastLessonRow({ lesson, onPress }: LessonRowProps): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatLessonDate } = useLessonFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { outcome, topic, usedMinutes, noticeMinutes } = lesson;

  function describeOutcome(): string {
    if (outcome === 'attended' && topic) return topic;
    if (outcome !== 'cancelled_late' || !noticeMinutes) return t(`outcomes.${outcome}`);
    const roundedMinutes = noticeMinutes < 60 ? noticeMinutes : noticeMinutes - (noticeMinutes % 60);
    return t('lesson.cancelledBefore', { duration: formatDuration(roundedMinutes) });
  }

  return (
    <ListRow
      title={formatLessonDate(lesson.date)}
      subtitle={describeOutcome()}
      lineCount={2}
      leading={!isNarrowScreen && <IconTile {...tileByOutcome[outcome]} />}
      trailing={<RowValue value={formatDuration(-usedMinutes)} />}
      onPress={onPress}
    />
  );
}
