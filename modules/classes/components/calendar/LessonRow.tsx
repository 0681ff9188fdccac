import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServerTime } from '@/common/api/serverClock';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { RowMenuButton } from '@/common/components/controls/IconButton';
import { ListRow } from '@/common/components/lists/ListRow';
import { getIsoWeekday } from '@/common/format/calendar';
import { formatRoom } from '@/common/format/room';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { usePermissions } from '@/common/session/usePermissions';
import { createStyles, radii, spacing } from '@/common/theme';

type Lesson = Schemas['Lesson'];

interface LessonRowProps {
  lesson: Lesson;
  /** Replaces the class's name. */
  title?: string;
  /** Replaces the details, such as with the holiday that cancelled the lesson. */
  remark?: string | null;
  /** `time` suits a list grouped by day, `date` one that spans days, and `class` the lessons of one class. */
  layout?: 'time' | 'date' | 'class';
  /** Leaves the teacher's name out of the `time` layout, for one teacher's agenda. */
  hidesTeacher?: boolean;
  /** Names the unit in the `time` layout, for a lesson outside the active one. */
  unitName?: string;
  onPress?(): void;
  /** Shows the button for `useLessonActions`, unless the class is closed. */
  onOpenActions?(lesson: Lesson): void;
}

const statusColors = {
  held: 'success',
  cancelled: 'error',
  unmarked: 'warning',
  substitute: 'accent',
  replacement: 'info',
} as const;

function getNotableStatus(lesson: Lesson, takesAttendance: boolean): keyof typeof statusColors | undefined {
  if (lesson.status !== 'scheduled') return lesson.status;
  const hasEnded = new Date(lesson.endsAt) < getServerTime();
  if (hasEnded && takesAttendance) return 'unmarked';
  if (hasEnded) return undefined;
  if (lesson.isReplacement) return 'replacement';
  return lesson.hasSubstitute ? 'substitute' : undefined;
}

export function LessonRow({
  lesson,
  title = lesson.className,
  remark,
  layout = 'time',
  hidesTeacher,
  unitName,
  onPress,
  onOpenActions,
}: LessonRowProps): ReactElement {
  const { t } = useTranslation(['classes', 'timetable']);
  const styles = useStyles();
  const { hasPermission } = usePermissions();
  const { formatDate, formatWeekday } = useFormatter();
  const status = getNotableStatus(lesson, hasPermission('attendance.record'));
  // A held lesson shows a check, except where the check would wrap onto a line of its own.
  const hasCheck = !useIsNarrowScreen() && status === 'held';
  const textStatus = hasCheck ? undefined : status;
  const isCancelled = status === 'cancelled';
  const weekdayAndTime = `${formatWeekday(getIsoWeekday(lesson.date))} ${lesson.start}–${lesson.end}`;
  const [primaryText, secondaryText] =
    layout === 'time'
      ? [lesson.start, lesson.end]
      : [String(Number(lesson.date.slice(8))), formatDate(lesson.date, 'shortMonth')];
  const location = joinDetails(formatRoom(lesson.room), lesson.meetingUrl && t('timetable:grid.online'));
  const details = {
    time: joinDetails(unitName, !hidesTeacher && lesson.teacherName, location),
    date: joinDetails(weekdayAndTime, location),
    class: lesson.topic ?? lesson.teacherName,
  };

  const actionsButton = onOpenActions && lesson.allowedActions.length > 0 && (
    <RowMenuButton
      label={t('calendar.lesson.actionsLabel', {
        className: lesson.className,
        date: formatDate(lesson.date),
      })}
      onPress={() => onOpenActions(lesson)}
    />
  );

  return (
    <ListRow
      title={layout === 'class' ? weekdayAndTime : title}
      titleColor={isCancelled ? 'secondaryText' : 'text'}
      subtitle={joinDetails(textStatus && t(`calendar.lesson.${textStatus}`), remark ?? details[layout])}
      subtitleColor={textStatus && statusColors[textStatus]}
      lineCount={2}
      leading={
        <View style={styles.tile}>
          <Text
            variant="label"
            color={isCancelled ? 'secondaryText' : 'primary'}
            style={isCancelled && styles.cancelled}
          >
            {primaryText}
          </Text>
          <Text variant="caption" color="secondaryText">
            {secondaryText}
          </Text>
        </View>
      }
      trailing={
        hasCheck ? (
          <View role="img" aria-label={t('calendar.lesson.held')}>
            <Icon name="checkmark-circle" color="success" />
          </View>
        ) : undefined
      }
      action={actionsButton}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    alignItems: 'center',
    minWidth: 54,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
  },
  cancelled: { textDecorationLine: 'line-through' },
}));
