import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Chip, ChipRow } from '@/common/components/controls/Chip';
import { RowGroup } from '@/common/components/layout/Card';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { QueryView } from '@/common/feedback/QueryView';
import { addCalendarDays } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useLessonActions } from '../hooks/useLessonActions';
import { AddLessonSheet } from './calendar/AddLessonSheet';
import { LessonRow } from './calendar/LessonRow';

const PAGE_SIZE = 20;
const periods = ['upcoming', 'past'] as const;

export function ClassLessons({ schoolClass }: { schoolClass: Schemas['Class'] }): ReactElement {
  const { t } = useTranslation('classes');
  const today = useFormatter().getToday();
  const { id, status } = schoolClass;
  const [period, setPeriod] = useState<(typeof periods)[number]>(
    status === 'ended' || status === 'closed' ? 'past' : 'upcoming',
  );
  const { openActions, sheet } = useLessonActions();
  const addSheet = useDisclosure();
  const periodQuery =
    period === 'upcoming' ? { from: today } : { to: addCalendarDays(today, -1), order: 'desc' as const };
  const lessons = useApiList('/classes/{id}/lessons', {
    path: { id },
    query: { ...periodQuery, limit: PAGE_SIZE },
  });

  return (
    <>
      <ChipRow>
        {periods.map((value) => (
          <Chip
            key={value}
            label={t(`detail.${value}`)}
            isSelected={value === period}
            onPress={() => setPeriod(value)}
          />
        ))}
        {schoolClass.allowedActions.includes('edit') && (
          <Chip label={t('calendar.add.chip')} icon="add" onPress={addSheet.open} />
        )}
      </ChipRow>
      <QueryView query={lessons.query}>
        {() =>
          lessons.items.length === 0 ? (
            <Notice tone="neutral" icon="calendar-outline" message={t(`detail.noLessons.${period}`)} />
          ) : (
            <RowGroup>
              {lessons.items.map((lesson) => (
                <LessonRow
                  key={lesson.id}
                  lesson={lesson}
                  layout="class"
                  onPress={() => router.push(`/lessons/${lesson.id}`)}
                  onOpenActions={openActions}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <LoadMoreButton list={lessons} />
      {sheet}
      {addSheet.isOpen && <AddLessonSheet schoolClass={schoolClass} onClose={addSheet.close} />}
    </>
  );
}
