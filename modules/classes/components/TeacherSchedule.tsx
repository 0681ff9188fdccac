import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import { useLessonActions } from '../hooks/useLessonActions';
import { LessonRow } from './calendar/LessonRow';
import { ClassRow } from './ClassRow';

const NEXT_LESSON_COUNT = 4;

/** A teacher's current classes and next lessons, for the person detail screen. */
export function TeacherSchedule({ teacher }: { teacher: Schemas['Person'] }): ReactElement {
  const { id: teacherId, fullName: teacherName } = teacher;
  const { t } = useTranslation('classes');
  const today = useFormatter().getToday();
  const { openActions, sheet } = useLessonActions();
  const classes = useApiList('/classes', { query: { teacherId, status: 'open' } });
  const lessons = useApiList('/lessons', {
    query: { teacherId, from: today, status: 'scheduled', limit: NEXT_LESSON_COUNT },
  });

  return (
    <>
      <Section title={t('title')}>
        <QueryView query={classes.query} skeleton={[2]}>
          {() => (
            <RowGroup>
              {classes.items.map((schoolClass) => (
                <ClassRow
                  key={schoolClass.id}
                  schoolClass={schoolClass}
                  hidesTeacher
                  onPress={() => router.push(`/classes/${schoolClass.id}`)}
                />
              ))}
              {classes.items.length === 0 && (
                <Notice
                  tone="neutral"
                  message={t('teacher.noClasses')}
                  action={{
                    label: t('create'),
                    onPress: () =>
                      router.push({ pathname: '/classes/new', params: { teacherId, teacherName } }),
                  }}
                />
              )}
            </RowGroup>
          )}
        </QueryView>
        <LoadMoreButton list={classes} />
      </Section>
      <Section
        title={t('teacher.nextLessons')}
        action={{ label: t('calendar.agenda'), onPress: () => router.push(`/people/${teacherId}/agenda`) }}
      >
        <QueryView query={lessons.query} skeleton={[2]}>
          {() => (
            <RowGroup>
              {lessons.items.map((lesson) => (
                <LessonRow
                  key={lesson.id}
                  lesson={lesson}
                  layout="date"
                  onPress={() => router.push(`/lessons/${lesson.id}`)}
                  onOpenActions={openActions}
                />
              ))}
              {lessons.items.length === 0 && <Notice tone="neutral" message={t('teacher.noLessons')} />}
            </RowGroup>
          )}
        </QueryView>
      </Section>
      {sheet}
    </>
  );
}
