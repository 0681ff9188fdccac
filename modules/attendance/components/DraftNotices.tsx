import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/common/components/Notice';
import { useFormatter } from '@/common/format/useFormatter';
import { useOutbox } from '../offline/outboxStore';

/** Links to each of the user's drafts, except those of the lessons that the screen already lists. */
export function DraftNotices({ listedLessonIds = [] }: { listedLessonIds?: string[] }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatter();
  const drafts = Object.entries(useOutbox().draftByLessonId).filter(([id]) => !listedLessonIds.includes(id));
  return (
    <>
      {drafts.map(([lessonId, { className, date }]) => (
        <Notice
          key={lessonId}
          icon="create-outline"
          tone="warning"
          message={t('draft.unsaved', { className, date: formatDate(date, 'short') })}
          action={{ label: t('draft.review'), onPress: () => router.push(`/lessons/${lessonId}`) }}
        />
      ))}
    </>
  );
}
