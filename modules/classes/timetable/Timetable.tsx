import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { EmptyState } from '@/common/feedback/EmptyState';
import { hasContent, QueryFallback, RefreshFailureNotice } from '@/common/feedback/QueryView';
import { spacing } from '@/common/theme';
import { useLessonActions } from '../hooks/useLessonActions';
import { listColumns, type GridColumn, type Grouping } from './columns';
import { overlapsLesson, type Interval } from './dayLayout';
import { TimetableColumn } from './TimetableColumn';
import { TimetableGrid } from './TimetableGrid';
import { useBooking } from './useBooking';

/** The teachers who are free in `gap` when the columns are rooms, and the other way round. */
function listFreeNames(timetable: Schemas['Timetable'], grouping: Grouping, gap: Interval): string[] {
  return listColumns(timetable, grouping === 'room' ? 'teacher' : 'room')
    .filter(({ preset }) => preset?.room ?? preset?.teacher)
    .filter(({ lessons }) => !lessons.some((lesson) => overlapsLesson(gap, lesson)))
    .map(({ title }) => title);
}

interface TimetableProps {
  date: string;
  grouping: Grouping;
  /** Shown above the grid. */
  notices: ReactNode;
}

export function Timetable({ date, grouping, notices }: TimetableProps): ReactElement {
  const { t } = useTranslation('timetable');
  const query = useApiQuery('/timetable', { query: { date } });
  const lessonActions = useLessonActions();
  const booking = useBooking();

  if (!hasContent(query)) {
    return (
      <ScrollView contentContainerStyle={styles.state}>
        <QueryFallback query={query} skeleton={[6]} />
      </ScrollView>
    );
  }
  const timetable = query.data;
  const columns = listColumns(timetable, grouping);
  if (columns.length === 0) {
    const href = grouping === 'room' ? '/rooms' : '/people/new?kind=teacher';
    return (
      <ScrollView contentContainerStyle={styles.state}>
        <EmptyState
          icon="grid"
          title={t(`grid.empty.${grouping}.title`)}
          message={t(`grid.empty.${grouping}.message`)}
          action={{ label: t(`grid.empty.${grouping}.action`), onPress: () => router.push(href) }}
        />
      </ScrollView>
    );
  }

  function selectGap(column: GridColumn, gap: Interval): void {
    booking.open({ date, gap, column, grouping, freeNames: listFreeNames(timetable, grouping, gap) });
  }

  return (
    <View style={styles.body}>
      <RefreshFailureNotice query={query} />
      {notices}
      <TimetableGrid
        key={`${date} ${grouping}`}
        date={date}
        columns={columns}
        renderColumn={(column, metrics) => (
          <TimetableColumn
            column={column}
            grouping={grouping}
            metrics={metrics}
            selectedStart={
              booking.selection?.column.id === column.id ? booking.selection.gap.start : undefined
            }
            onSelectGap={(gap) => selectGap(column, gap)}
            onOpenActions={(lesson) => lessonActions.openActions?.(lesson)}
          />
        )}
      />
      {booking.sheet}
      {lessonActions.sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  state: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
