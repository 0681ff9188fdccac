import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { CourseFields } from '../components/CourseFields';
import { courseFormSchema, toCourseFormValues } from '../validation/courseForm';

function EditCourseForm({ course }: { course: Schemas['Course'] }): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const updateCourse = useApiMutation('patch', '/courses/{id}');
  const form = useAppForm({
    schema: courseFormSchema,
    defaultValues: toCourseFormValues(course),
    async onSubmit(_input, changes) {
      if (changes) await updateCourse.mutateAsync({ path: { id: course.id }, body: changes });
      showToast(t('common:saved'));
      goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('form.editTitle')}>
      <Notice message={t('form.editHint')} />
      <CourseFields control={form.control} />
    </FormScreen>
  );
}

export function EditCourseScreen(): ReactElement {
  const { t } = useTranslation('courses');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditScreenLoader query={useApiQuery('/courses/{id}', { path: { id } })} title={t('form.editTitle')}>
      {(course) => <EditCourseForm course={course} />}
    </EditScreenLoader>
  );
}
