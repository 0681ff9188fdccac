import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { BrandCardLink } from './BrandCardLink';

/** Homework on the gradient card of the lesson at which it is due. */
export function LessonHomeworkLink({ homework }: { homework: Schemas['HomeworkSummary'] }): ReactElement {
  const { t } = useTranslation('homework');
  const isPending = homework.students.some(({ status }) => status === 'pending');
  return (
    <BrandCardLink
      icon={isPending ? 'document-text-outline' : 'checkmark-circle'}
      label={t('labelled', { text: homework.text })}
      onPress={() => router.push(`/homework/${homework.id}`)}
    />
  );
}
