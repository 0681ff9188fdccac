import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { createStyles, radii, spacing } from '@/common/theme';
import type { GridColumn, Grouping, TimetableLesson } from './columns';
import { formatMinuteOfDay, listGaps, placeLessons, type Interval, type PlacedLesson } from './dayLayout';
import { LessonBlock } from './LessonBlock';

export interface GridMetrics {
  day: Interval;
  columnWidth: number;
  minuteHeight: number;
}

interface TimetableColumnProps {
  column: GridColumn;
  grouping: Grouping;
  metrics: GridMetrics;
  /** The start of the gap that is being booked. */
  selectedStart: number | undefined;
  onSelectGap(gap: Interval): void;
  onOpenActions(lesson: TimetableLesson): void;
}

function getFrame(
  { day, columnWidth, minuteHeight }: GridMetrics,
  { start, end, laneIndex = 0, laneCount = 1 }: Interval & { laneIndex?: number; laneCount?: number },
): ViewStyle {
  const laneWidth = (columnWidth - spacing.xxs) / laneCount;
  return {
    position: 'absolute',
    top: (start - day.start) * minuteHeight + 1,
    height: (end - start) * minuteHeight - spacing.xxs,
    left: laneIndex * laneWidth + 1,
    width: laneWidth - spacing.xxs,
  };
}

export function TimetableColumn(props: TimetableColumnProps): ReactElement {
  const { column, grouping, metrics, selectedStart, onSelectGap, onOpenActions } = props;
  const { t } = useTranslation('timetable');
  const styles = useStyles();
  const gaps = column.preset ? listGaps(column.lessons, metrics.day) : [];

  function renderGap(gap: Interval): ReactElement {
    const time = formatMinuteOfDay(gap.start);
    const isSelected = gap.start === selectedStart;
    return (
      <Touchable
        key={time}
        aria-label={t('grid.gapLabel', { name: column.title, time })}
        onPress={() => onSelectGap(gap)}
        style={[getFrame(metrics, gap), isSelected && styles.selectedGap]}
      >
        {isSelected && (
          <Text variant="caption" color="primary" align="center">
            {t('grid.book', { time })}
          </Text>
        )}
      </Touchable>
    );
  }

  function renderLesson(placed: PlacedLesson<TimetableLesson>): ReactElement {
    const { lesson } = placed;
    return (
      <LessonBlock
        key={lesson.id}
        lesson={lesson}
        grouping={grouping}
        frame={getFrame(metrics, placed)}
        onPress={() => router.push(`/lessons/${lesson.id}`)}
        onLongPress={() => onOpenActions(lesson)}
      />
    );
  }

  // A screen reader follows the order of the elements.
  const cells = [...gaps, ...placeLessons(column.lessons)].sort(
    (first, second) => first.start - second.start,
  );
  return (
    <View
      style={[
        styles.column,
        { width: metrics.columnWidth, height: (metrics.day.end - metrics.day.start) * metrics.minuteHeight },
      ]}
    >
      {cells.map((cell: Interval | PlacedLesson<TimetableLesson>) =>
        'lesson' in cell ? renderLesson(cell) : renderGap(cell),
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: { borderLeftWidth: 1, borderColor: colors.divider },
  selectedGap: {
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.block,
    backgroundColor: colors.card,
  },
}));
