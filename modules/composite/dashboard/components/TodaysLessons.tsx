import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useNow } from '@/common/hooks/useNow';
import { LessonRow, useLessonActions } from '@/modules/classes';
import { selectCurrentLessons } from '../selectCurrentLessons';

export function TodaysLessons({ lessons }: { lessons: Schemas['Lesson'][] }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { openActions, sheet } = useLessonActions();
  const shownLessons = selectCurrentLessons(lessons, useNow());
  return (
    <Section
      title={t('lessons.title')}
      action={{
        label: joinDetails(t('common:seeAll'), lessons.length > shownLessons.length && `${lessons.length}`),
        onPress: () => router.navigate('/classes?view=agenda'),
      }}
    >
      <RowGroup>
        {lessons.length === 0 && (
          <ListRow title={t('lessons.none')} leading={<IconTile icon="calendar-outline" tone="neutral" />} />
        )}
        {shownLessons.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            onPress={() => router.push(`/lessons/${lesson.id}`)}
            onOpenActions={openActions}
          />
        ))}
      </RowGroup>
      {sheet}
    </Section>
  );
}
