import { router } from 'expo-router';
import type { ReactElement } from 'react';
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
  const childNames = useChildNames()(lesson.studentIds);
  return (
    <LessonRow
      lesson={lesson}
      title={joinDetails(childNames, getLessonName(lesson))}
      remark={lesson.holidayName}
      layout={layout}
      onPress={() => router.push(`/my-lessons/${lesson.id}`)}
    />
  );
}
