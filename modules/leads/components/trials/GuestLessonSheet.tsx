import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { FilterChips } from '@/common/components/controls/Chip';
import { SearchField } from '@/common/components/controls/SearchField';
import { PagedList } from '@/common/components/lists/PagedList';
import { Sheet } from '@/common/components/sheets/Sheet';
import { EmptyState, NoMatchState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import { useSearch } from '@/common/hooks/useSearch';
import { spacing } from '@/common/theme';
import { GuestLessonRow } from '@/modules/classes';

interface GuestLessonSheetProps {
  title: string;
  learner: Pick<Schemas['LeadLearner'], 'name' | 'level'>;
  excludedId?: string | null;
  onSelect(lessonId: string): void;
  onClose(): void;
}

/** Picks an upcoming lesson with a free seat, at first among those of the learner's level. */
export function GuestLessonSheet(props: GuestLessonSheetProps): ReactElement {
  const { title, learner, excludedId, onSelect, onClose } = props;
  const { t } = useTranslation('trials');
  const { formatRelativeDate } = useFormatter();
  const search = useSearch();
  const [level, setLevel] = useState(learner.level ?? undefined);
  const query = { level, search: search.query };
  const lessons = useApiList('/guest-lessons', { query }, { keepsPreviousData: true });

  function selectLesson(lessonId: string): void {
    onClose();
    onSelect(lessonId);
  }

  const emptyState = (
    <EmptyState
      icon="calendar"
      title={t('picker.emptyTitle')}
      message={t(level ? 'picker.emptyLevelMessage' : 'picker.emptyMessage', { level })}
      action={
        level
          ? { label: t('picker.showAllLevels'), icon: 'list-outline', onPress: () => setLevel(undefined) }
          : undefined
      }
    />
  );

  return (
    <Sheet layout="list" title={title} subtitle={learner.name} onClose={onClose}>
      <View style={styles.filters}>
        <SearchField value={search.text} onChange={search.setText} placeholder={t('picker.search')} />
        {learner.level ? (
          <FilterChips
            options={[
              { value: learner.level, label: t('learners.level', { level: learner.level }) },
              { value: undefined, label: t('picker.allLevels') },
            ]}
            value={level}
            onChange={setLevel}
          />
        ) : null}
      </View>
      <PagedList
        list={{ ...lessons, items: lessons.items.filter(({ id }) => id !== excludedId) }}
        getKey={(lesson) => lesson.id}
        getGroupTitle={(lesson) => formatRelativeDate(lesson.date)}
        renderRow={(lesson) => <GuestLessonRow lesson={lesson} onPress={() => selectLesson(lesson.id)} />}
        empty={search.query ? <NoMatchState onClear={() => search.setText('')} /> : emptyState}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
