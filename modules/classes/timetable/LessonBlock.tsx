import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { formatRoom } from '@/common/format/room';
import { getFirstName, joinDetails } from '@/common/format/text';
import { radii, spacing, tones, useColors } from '@/common/theme';
import { getLevelTone } from '../components/LevelTile';
import type { Grouping, TimetableLesson } from './columns';

// The height of a lesson in which one more line of text fits.
const LINE_MINUTES = 17;

interface LessonBlockProps {
  lesson: TimetableLesson;
  grouping: Grouping;
  frame: ViewStyle;
  onPress(): void;
  onLongPress(): void;
}

export function LessonBlock({ lesson, grouping, frame, ...pressHandlers }: LessonBlockProps): ReactElement {
  const { t } = useTranslation('timetable');
  const colors = useColors();
  const { className, start, end, minutes, isPrivate, studentCount, guestCount } = lesson;
  const { foreground, background } = tones[isPrivate ? 'warning' : getLevelTone(lesson.level)];
  const room = formatRoom(lesson.room) ?? (lesson.meetingUrl && t('grid.online'));
  const guests = guestCount > 0 && t('grid.guests', { count: guestCount });
  const details = [
    joinDetails(
      grouping === 'room' ? getFirstName(lesson.teacherName) : room,
      isPrivate ? t('grid.private') : String(studentCount),
    ),
    guests,
  ].filter((detail) => detail !== false);
  const detailLineCount = Math.max(0, Math.floor(minutes / LINE_MINUTES) - 1);

  return (
    <Touchable
      {...pressHandlers}
      aria-label={joinDetails(
        className,
        `${start}–${end}`,
        lesson.teacherName,
        room,
        t('grid.students', { count: studentCount }),
        guests,
      )}
      style={[styles.block, frame, { backgroundColor: colors[background], borderColor: colors[foreground] }]}
    >
      <Text variant="badge" color={foreground} numberOfLines={detailLineCount > details.length ? 2 : 1}>
        {className}
      </Text>
      {details.slice(0, detailLineCount).map((detail) => (
        <Text key={detail} variant="caption" color={foreground} numberOfLines={1}>
          {detail}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.xxs,
    borderLeftWidth: 3,
    borderRadius: radii.block,
  },
});
