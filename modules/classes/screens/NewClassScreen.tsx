import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { getIsoWeekday } from '@/common/format/calendar';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { ClassFields } from '../components/ClassFields';
import { useCourseDefaults } from '../hooks/useCourseDefaults';
import { classFormSchema, emptySlotGroup, toClassFormValues } from '../validation/classForm';

function NewClassForm({ course }: { course?: Schemas['Course'] }): ReactElement {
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
      ...(course && { course, name: course.name, level: course.level, capacity: String(course.capacity) }),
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
  const courseDefaults = useCourseDefaults(form);

  return (
    <FormScreen
      form={form}
      title={t('form.newTitle')}
      submitLabel={t('form.create')}
      isSubmitDisabled={courseDefaults.isLoading}
    >
      <ClassFields control={form.control} autoFocus={!course} />
    </FormScreen>
  );
}

function CourseClassForm({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('classes');
  return (
    <EditScreenLoader query={useApiQuery('/courses/{id}', { path: { id } })} title={t('form.newTitle')}>
      {(course) => <NewClassForm course={course} />}
    </EditScreenLoader>
  );
}

/**
 * The `courseId` parameter of the route presets the course, `teacherId` with `teacherName` the teacher, `room` the
 * room, and `date` with `start` the first lesson. With `from=picker`, saving returns to the form that needs the class.
 */
export function NewClassScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId?: string }>();
  return courseId ? <CourseClassForm id={courseId} /> : <NewClassForm />;
}
