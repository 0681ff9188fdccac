import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { Text } from '@/common/components/content/Text';
import { useFormatter } from '@/common/format/useFormatter';
import { useFontScale } from '@/common/hooks/useFontScale';
import { useNow } from '@/common/hooks/useNow';
import { usePullToRefresh } from '@/common/hooks/usePullToRefresh';
import { createStyles, radii, spacing, useColors } from '@/common/theme';
import type { GridColumn } from './columns';
import { formatMinuteOfDay, getDayInterval, HOUR_MINUTES, listHours, parseTime } from './dayLayout';
import type { GridMetrics } from './TimetableColumn';

const HOUR_HEIGHT = 64;
const GUTTER_WIDTH = 48;
const MIN_COLUMN_WIDTH = 80;
// The part of the next column that shows when the grid scrolls sideways.
const PEEK_FRACTION = 0.2;
const INITIAL_COLUMN_COUNT = 6;

function getColumnWidth(availableWidth: number, columnCount: number, minWidth: number): number {
  if (columnCount * minWidth <= availableWidth) return availableWidth / columnCount;
  const wholeColumnCount = Math.max(1, Math.floor(availableWidth / minWidth - PEEK_FRACTION));
  return availableWidth / (wholeColumnCount + PEEK_FRACTION);
}

function CurrentTimeLine({ metrics, left }: { metrics: GridMetrics; left: number }): ReactElement | null {
  useNow();
  const styles = useStyles();
  const minute = parseTime(useFormatter().getUnitTime());
  if (minute < metrics.day.start || minute > metrics.day.end) return null;
  return (
    <View style={[styles.currentTime, { left, top: (minute - metrics.day.start) * metrics.minuteHeight }]} />
  );
}

interface TimetableGridProps {
  date: string;
  columns: GridColumn[];
  renderColumn(column: GridColumn, metrics: GridMetrics): ReactElement;
}

/** Hours down and columns across. The hours and the column titles stay in view while it scrolls. */
export function TimetableGrid({ date, columns, renderColumn }: TimetableGridProps): ReactElement {
  const { t } = useTranslation('timetable');
  const styles = useStyles();
  const colors = useColors();
  const fontScale = useFontScale();
  const refreshProps = usePullToRefresh();
  const { getToday, getUnitTime } = useFormatter();
  const [width, setWidth] = useState(0);
  const scrollView = useRef<ScrollView>(null);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const titlesStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const lessons = columns.flatMap((column) => column.lessons);
  const isToday = date === getToday();
  const gutterWidth = GUTTER_WIDTH * fontScale;
  const metrics: GridMetrics = {
    day: getDayInterval(lessons),
    columnWidth: getColumnWidth(width - gutterWidth, columns.length, MIN_COLUMN_WIDTH * fontScale),
    minuteHeight: (HOUR_HEIGHT * fontScale) / HOUR_MINUTES,
  };

  function scrollToFirstLesson(): void {
    const remainingLessons = lessons.filter(({ end }) => !isToday || end > getUnitTime());
    const [firstStart = getUnitTime()] = remainingLessons.map(({ start }) => start).sort();
    const minute = (Math.ceil(parseTime(firstStart) / HOUR_MINUTES) - 1) * HOUR_MINUTES;
    scrollView.current?.scrollTo({
      y: Math.max(0, minute - metrics.day.start) * metrics.minuteHeight,
      animated: false,
    });
  }

  return (
    <View style={styles.card} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <>
          <View aria-hidden style={[styles.header, { marginLeft: gutterWidth }]}>
            <Animated.View
              style={[styles.titles, { width: columns.length * metrics.columnWidth }, titlesStyle]}
            >
              {columns.map(({ id, title }) => (
                <Text
                  key={id}
                  variant="label"
                  numberOfLines={2}
                  style={[styles.title, { width: metrics.columnWidth }]}
                >
                  {title}
                </Text>
              ))}
            </Animated.View>
          </View>
          <ScrollView
            ref={scrollView}
            onContentSizeChange={scrollToFirstLesson}
            refreshControl={<RefreshControl tintColor={colors.primary} {...refreshProps} />}
          >
            <View>
              {listHours(metrics.day).map((hour) => (
                <View
                  key={hour}
                  aria-hidden
                  style={[styles.hour, { height: HOUR_MINUTES * metrics.minuteHeight }]}
                >
                  <Text variant="caption" color="secondaryText" isTabular>
                    {formatMinuteOfDay(hour)}
                  </Text>
                </View>
              ))}
              <View style={[styles.columns, { left: gutterWidth }]}>
                <Animated.FlatList
                  horizontal
                  data={columns}
                  keyExtractor={({ id }) => id}
                  renderItem={({ item }) => renderColumn(item, metrics)}
                  initialNumToRender={INITIAL_COLUMN_COUNT}
                  windowSize={5}
                  showsHorizontalScrollIndicator={false}
                  onScroll={handleScroll}
                />
              </View>
              {isToday && <CurrentTimeLine metrics={metrics} left={gutterWidth - spacing.xs} />}
            </View>
          </ScrollView>
          <Text variant="caption" color="secondaryText" align="center" style={styles.hint}>
            {t('grid.hint')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  header: { overflow: 'hidden' },
  titles: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  title: { paddingHorizontal: spacing.xs },
  hour: { paddingTop: spacing.xs, paddingLeft: spacing.sm, borderTopWidth: 1, borderColor: colors.divider },
  hint: { padding: spacing.xs, borderTopWidth: 1, borderColor: colors.divider },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  currentTime: {
    position: 'absolute',
    right: 0,
    height: 2,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
