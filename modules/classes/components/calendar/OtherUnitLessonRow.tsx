import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { switchMembership } from '@/common/session/membershipActions';
import { LessonRow } from './LessonRow';

/** A lesson of another membership of the teacher. Opening it switches to that membership. */
export function OtherUnitLessonRow({ lesson }: { lesson: Schemas['OtherUnitLesson'] }): ReactElement {
  const { t } = useTranslation('auth');
  const { id, userId, unitName } = lesson;

  async function openLesson(): Promise<void> {
    await switchMembership(userId);
    showToast(t('memberships.switched', { unitName }));
    router.push(`/lessons/${id}`);
  }

  return (
    <LessonRow
      lesson={lesson}
      unitName={unitName}
      hidesTeacher
      onPress={() => openLesson().catch(showErrorToast)}
    />
  );
}
