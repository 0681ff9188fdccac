import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { showToast } from '@/common/feedback/toastStore';
import { formatDuration } from '@/common/format/duration';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { useLessonFormatter } from '../hooks/useLessonFormatter';

interface CancelSheetProps {
  lesson: Schemas['PrivateLesson'];
  noticeHours: number;
  onClose(): void;
}

const cancelledBySchema = z.enum(['student', 'school']);

function CancellationEffect({
  lesson,
  noticeHours,
  usesHours,
}: Omit<CancelSheetProps, 'onClose'> & { usesHours: boolean }): ReactElement {
  const { t } = useTranslation('hourPackages');
  const duration = formatDuration(lesson.minutes);
  return usesHours ? (
    <Notice tone="warning" message={t('cancel.usesHours', { duration, noticeHours })} />
  ) : (
    <Notice tone="success" message={t('cancel.keepsHours', { duration })} />
  );
}

/** For the teacher and the office, whose cancellation applies at once. */
export function CancelPrivateLessonSheet({ lesson, noticeHours, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatLessonTime } = useLessonFormatter();
  const cancelLesson = useApiMutation('post', '/private-lessons/{id}/cancel');
  const form = useAppForm({
    schema: z.object({ cancelledBy: cancelledBySchema }),
    defaultValues: { cancelledBy: 'student' },
    async onSubmit(body) {
      await cancelLesson.mutateAsync({ path: { id: lesson.id }, body });
      showToast(t('cancel.done'));
      onClose();
    },
  });
  const cancelledBy = useWatch({ control: form.control, name: 'cancelledBy' });

  return (
    <FormSheet
      form={{ ...form, hasUnsavedChanges: false }}
      title={t('cancel.title')}
      subtitle={formatLessonTime(lesson)}
      submitLabel={t('cancel.title')}
      submitVariant="danger"
      needsConnection
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="cancelledBy"
        label={t('cancel.who')}
        options={cancelledBySchema.options.map((value) => ({ value, label: t(`cancel.by.${value}`) }))}
      />
      <CancellationEffect
        lesson={lesson}
        noticeHours={noticeHours}
        usesHours={cancelledBy === 'student' && lesson.isInNoticePeriod}
      />
    </FormSheet>
  );
}

/** For a student or guardian. */
export function RequestCancellationSheet({ lesson, noticeHours, onClose }: CancelSheetProps): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatLessonTime } = useLessonFormatter();
  const createRequest = useApiMutation('post', '/hour-packages/{id}/requests');
  const form = useAppForm({
    schema: z.object({}),
    defaultValues: {},
    async onSubmit() {
      await createRequest.mutateAsync({
        path: { id: lesson.classId },
        body: { kind: 'cancel', lessonId: lesson.id },
      });
      showToast(t('request.sent'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('cancel.title')}
      subtitle={formatLessonTime(lesson)}
      submitLabel={t('cancel.ask')}
      submitVariant="danger"
      needsConnection
      onClose={onClose}
    >
      <CancellationEffect lesson={lesson} noticeHours={noticeHours} usesHours={lesson.isInNoticePeriod} />
      <Text color="secondaryText">{t('cancel.askHint', { name: lesson.teacherName })}</Text>
    </FormSheet>
  );
}
