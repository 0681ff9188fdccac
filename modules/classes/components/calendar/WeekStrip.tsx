import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { Touchable } from '@/common/components/controls/Touchable';
import { Row } from '@/common/components/layout/Layout';
import { addCalendarDays, getIsoWeekday, getWeekStart } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useFontScale } from '@/common/hooks/useFontScale';
import { createStyles, radii, shadows, spacing, useColors, type ColorRole } from '@/common/theme';

const MAX_DOT_COUNT = 3;

interface DayButtonProps {
  date: string;
  isSelected: boolean;
  lessonCount: number;
  onPress(): void;
}

function DayButton({ date, isSelected, lessonCount, onPress }: DayButtonProps): ReactElement {
  const { t } = useTranslation('classes');
  const styles = useStyles();
  const { getToday, formatDate, formatWeekday } = useFormatter();
  const hasLargeText = useFontScale() > 1;
  const isToday = date === getToday();
  const selectColor = (color: ColorRole): ColorRole => (isSelected ? 'onPrimary' : color);
  const dotColor = useColors()[selectColor('primary')];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('calendar.dayLabel', { date: formatDate(date, 'weekday'), count: lessonCount })}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Text variant="caption" color={selectColor('secondaryText')} numberOfLines={1}>
        {formatWeekday(getIsoWeekday(date), hasLargeText ? 'narrow' : 'short')}
      </Text>
      <Text variant="section" color={selectColor(isToday ? 'primary' : 'text')} isTabular>
        {Number(date.slice(8))}
      </Text>
      <Row gap="xxs" style={styles.dots}>
        {Array.from({ length: Math.min(lessonCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: dotColor }]} />
        ))}
      </Row>
    </Touchable>
  );
}

interface WeekStripProps {
  date: string;
  /** False when the agenda shows the whole week. */
  highlightsDate: boolean;
  countLessons(date: string): number;
  onChange(date: string): void;
  onSelectDay(date: string): void;
}

export function WeekStrip({
  date,
  highlightsDate,
  countLessons,
  onChange,
  onSelectDay,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation(['classes', 'common']);
  const styles = useStyles();
  const { getToday, formatDate } = useFormatter();
  const today = getToday();
  const weekDates = Array.from({ length: 7 }, (_, index) => addCalendarDays(getWeekStart(date), index));

  return (
    <View style={styles.card}>
      <Row gap="none" style={styles.header}>
        <Text variant="row" role="heading" numberOfLines={1} style={styles.month}>
          {formatDate(date, 'month')}
        </Text>
        {date !== today && (
          <Button
            label={t('common:time.today')}
            variant="text"
            size="small"
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          size="md"
          label={t('calendar.previousWeek')}
          onPress={() => onChange(addCalendarDays(date, -7))}
        />
        <IconButton
          icon="chevron-forward"
          size="md"
          label={t('calendar.nextWeek')}
          onPress={() => onChange(addCalendarDays(date, 7))}
        />
      </Row>
      <Row role="radiogroup" aria-label={t('calendar.day')} gap="xxs">
        {weekDates.map((weekDate) => (
          <DayButton
            key={weekDate}
            date={weekDate}
            isSelected={highlightsDate && weekDate === date}
            lessonCount={countLessons(weekDate)}
            onPress={() => onSelectDay(weekDate)}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  header: { paddingLeft: spacing.sm },
  month: { flex: 1 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.control },
  today: { backgroundColor: colors.primaryContainer },
  selectedDay: { backgroundColor: colors.primary },
  dots: { height: 6 },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
}));
