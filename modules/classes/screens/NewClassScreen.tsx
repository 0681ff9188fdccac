import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { getIsoWeekday } from '@/common/format/calendar';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { ClassFields } from '../components/ClassFields';
import { classFormSchema, emptySlotGroup, toClassFormValues } from '../validation/classForm';

/**
 * The `teacherId` and `teacherName` parameters of the route preset the teacher, `room` the room, and `date`
 * with `start` the first lesson. With `from=picker`, saving
 * returns to the form that needs the class.
 */
export function NewClassScreen(): ReactElement {
  const { t } = useTranslation('classes');
  const {
    teacherId,
    teacherName = '',
    room = '',
    date,
    start,
    from,
  } = useLocalSearchParams<{
    teacherId?: string;
    teacherName?: string;
    room?: string;
    date?: string;
    start?: string;
    from?: 'picker';
  }>();
  const createClass = useApiMutation('post', '/classes');
  const form = useAppForm({
    schema: classFormSchema,
    defaultValues: {
      ...toClassFormValues(),
      teacher: teacherId ? { id: teacherId, fullName: teacherName } : null,
      room,
      ...(date &&
        start && { startDate: date, slots: [{ ...emptySlotGroup, weekdays: [getIsoWeekday(date)], start }] }),
    },
    async onSubmit(body) {
      const { id, lessonCount } = await createClass.mutateAsync({ body });
      showToast(t('form.created', { count: lessonCount }));
      if (from === 'picker') goBack();
      else router.replace(`/classes/${id}`);
    },
  });

  return (
    <FormScreen form={form} title={t('form.newTitle')} submitLabel={t('form.create')}>
      <ClassFields control={form.control} autoFocus />
    </FormScreen>
  );
}
