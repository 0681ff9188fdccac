import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { LessonTimeFields } from '@/modules/classes';
import { useLessonFormatter } from '../hooks/useLessonFormatter';
import { lessonTimeSchema } from '../validation/packageForms';
import { BookingWarnings } from './BookingEffect';

export function MoveLessonSheet({
  lesson,
  onClose,
}: {
  lesson: Schemas['PrivateLesson'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['hourPackages', 'classes']);
  const { formatLessonTime } = useLessonFormatter();
  const moveLesson = useApiMutation('post', '/private-lessons/{id}/move');
  const form = useAppForm({
    schema: lessonTimeSchema,
    defaultValues: { date: lesson.date, start: lesson.start, minutes: String(lesson.minutes) },
    async onSubmit(body) {
      await moveLesson.mutateAsync({ path: { id: lesson.id }, body });
      showToast(t('classes:calendar.move.done'));
      onClose();
    },
  });
  const { control } = form;
  const time = lessonTimeSchema.safeParse(useWatch({ control })).data;
  const { teacherId, room } = lesson;
  const preview = useApiPreview(
    '/hour-packages/{id}/lesson-preview',
    time ? { path: { id: lesson.classId }, body: { ...time, teacherId, room } } : null,
  );

  return (
    <FormSheet
      form={form}
      title={t('classes:calendar.move.title')}
      subtitle={formatLessonTime(lesson)}
      submitLabel={t('classes:calendar.move.submit')}
      needsConnection
      onClose={onClose}
    >
      <DateField control={control} name="date" label={t('classes:calendar.fields.date')} />
      <LessonTimeFields control={control} startName="start" minutesName="minutes" />
      {time && preview.query.data && <BookingWarnings preview={preview.query.data} />}
    </FormSheet>
  );
}
