import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Badge } from '@/common/components/content/Badge';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useStudentLabel } from '../hooks/useStudentLabel';
import { AbsenceReportSheet } from './AbsenceReportSheet';

interface ReportableLessonsProps {
  studentId?: string;
  /** Opens this lesson's sheet at once, unless several of the students attend it. */
  lessonId?: string;
  onEarnMakeUp(): void;
}

function LinkedLessonSheet({
  studentId,
  lessonId,
  onEarnMakeUp,
}: ReportableLessonsProps): ReactElement | null {
  const { data } = useApiQuery('/reportable-lessons', { query: { studentId, lessonId } });
  const [lesson, ...otherLessons] = data?.items ?? [];
  if (!lesson || otherLessons.length > 0) return null;
  return (
    <AbsenceReportSheet
      lesson={lesson}
      onEarnMakeUp={onEarnMakeUp}
      onClose={() => router.setParams({ lessonId: undefined })}
    />
  );
}

export function ReportableLessons(props: ReportableLessonsProps): ReactElement {
  const { studentId, lessonId, onEarnMakeUp } = props;
  const { t } = useTranslation('absences');
  const { formatRelativeDate } = useFormatter();
  const getStudentLabel = useStudentLabel();
  const lessons = useApiList('/reportable-lessons', { query: { studentId } });
  const [selectedLesson, setSelectedLesson] = useState<Schemas['ReportableLesson'] | null>(null);

  return (
    <>
      <PagedList
        list={lessons}
        getKey={(lesson) => `${lesson.lessonId} ${lesson.studentId}`}
        getGroupTitle={(lesson) => formatRelativeDate(lesson.date)}
        renderRow={(lesson) => (
          <ListRow
            title={joinDetails(!studentId && getStudentLabel(lesson), lesson.className)}
            subtitle={joinDetails(
              lesson.start,
              lesson.reportedAbsence?.reason && t(`reasons.${lesson.reportedAbsence.reason}`),
            )}
            leading={<Avatar name={lesson.studentName} />}
            trailing={
              lesson.reportedAbsence ? <Badge tone="info" label={t('lessons.reported')} /> : undefined
            }
            onPress={() => setSelectedLesson(lesson)}
          />
        )}
        empty={
          <EmptyState icon="calendar" title={t('lessons.emptyTitle')} message={t('lessons.emptyMessage')} />
        }
      />
      {selectedLesson && (
        <AbsenceReportSheet
          lesson={selectedLesson}
          onEarnMakeUp={onEarnMakeUp}
          onClose={() => setSelectedLesson(null)}
        />
      )}
      {lessonId && !selectedLesson ? <LinkedLessonSheet {...props} /> : null}
    </>
  );
}
