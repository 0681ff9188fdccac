import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { joinDetails } from '@/common/format/text';
import { LessonRow } from '@/modules/classes';
import { getLessonName } from '../getLessonName';
import { useChildNames } from '../hooks/useChildNames';

export function FamilyLessonRow({
  lesson,
  layout,
}: {
  lesson: Schemas['FamilyLesson'];
  layout: 'date' | 'time';
}): ReactElement {
  const { t } = useTranslation('absences');
  const getChildNames = useChildNames();
  const { studentIds, absentStudentIds, holidayName, status } = lesson;
  const hasAbsence = status === 'scheduled' && absentStudentIds.length > 0;
  const absenceRemark = joinDetails(
    absentStudentIds.length < studentIds.length && getChildNames(absentStudentIds),
    t('lessons.reported'),
  );
  return (
    <LessonRow
      lesson={lesson}
      title={joinDetails(getChildNames(studentIds), getLessonName(lesson))}
      remark={hasAbsence ? absenceRemark : holidayName}
      layout={layout}
      onPress={() => router.push(`/my-lessons/${lesson.id}`)}
    />
  );
}
