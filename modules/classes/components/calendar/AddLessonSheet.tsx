import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import type { PersonReference } from '@/modules/people';
import { LessonFormSheet } from './LessonFormSheet';

interface AddLessonSheetProps {
  schoolClass: Schemas['ClassSummary'];
  /** Replaces the class's own time, room or teacher. */
  preset?: { date: string; start: string; room?: string; teacher?: PersonReference };
  onClose(): void;
}

export function AddLessonSheet({ schoolClass, preset, onClose }: AddLessonSheetProps): ReactElement {
  const { t } = useTranslation('classes');
  const createLesson = useApiMutation('post', '/classes/{id}/lessons');
  const [slot] = schoolClass.slots;
  return (
    <LessonFormSheet
      title={t('calendar.add.title')}
      subtitle={schoolClass.name}
      submitLabel={t('calendar.add.submit')}
      fields="all"
      lesson={{
        classId: schoolClass.id,
        date: preset?.date ?? '',
        start: preset?.start ?? slot?.start ?? '',
        minutes: slot?.minutes ?? 60,
        room: preset?.room ?? schoolClass.room,
        teacherId: preset?.teacher?.id ?? schoolClass.teacherId,
        teacherName: preset?.teacher?.fullName ?? schoolClass.teacherName,
      }}
      onSubmit={async (body) => {
        await createLesson.mutateAsync({ path: { id: schoolClass.id }, body });
        showToast(t('calendar.add.done'));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
