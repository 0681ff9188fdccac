import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useStudentLabel } from '../hooks/useStudentLabel';
import { AbsenceReportSheet } from './AbsenceReportSheet';

/** A row for each of the family's students who can still report an absence from the lesson. */
export function LessonAbsences({ lessonId }: { lessonId: string }): ReactElement | null {
  const { t } = useTranslation('absences');
  const getStudentLabel = useStudentLabel();
  const lessons = useApiQuery('/reportable-lessons', { query: { lessonId } }).data?.items ?? [];
  const [selectedStudentId, setSelectedStudentId] = useState<string | null>(null);
  const selectedLesson = lessons.find(({ studentId }) => studentId === selectedStudentId);
  if (lessons.length === 0) return null;

  return (
    <>
      <RowGroup>
        {lessons.map((lesson) => (
          <ListRow
            key={lesson.studentId}
            title={t(lesson.reportedAbsence ? 'report.reportedTitle' : 'cantCome')}
            subtitle={joinDetails(
              getStudentLabel(lesson),
              lesson.reportedAbsence
                ? t(`reasons.${lesson.reportedAbsence.reason ?? 'other'}`)
                : t('report.submit'),
            )}
            leading={
              <IconTile icon="person-remove-outline" tone={lesson.reportedAbsence ? 'info' : 'warning'} />
            }
            onPress={() => setSelectedStudentId(lesson.studentId)}
          />
        ))}
      </RowGroup>
      {selectedLesson && (
        <AbsenceReportSheet
          lesson={selectedLesson}
          onEarnMakeUp={() => router.push('/absences?view=makeUps')}
          onClose={() => setSelectedStudentId(null)}
        />
      )}
    </>
  );
}
