import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { CourseFields } from '../components/CourseFields';
import { courseFormSchema, toCourseFormValues } from '../validation/courseForm';

function NewCourseForm({ original }: { original?: Schemas['Course'] }): ReactElement {
  const { t } = useTranslation('courses');
  const createCourse = useApiMutation('post', '/courses');
  const form = useAppForm({
    schema: courseFormSchema,
    defaultValues: toCourseFormValues(
      original && { ...original, name: t('form.copyName', { name: original.name }) },
    ),
    async onSubmit(input) {
      const { id } = await createCourse.mutateAsync({ body: { ...input, copiedFromCourseId: original?.id } });
      showToast(t('done.create'));
      router.replace(`/courses/${id}`);
    },
  });

  return (
    <FormScreen form={form} title={t('form.newTitle')} submitLabel={t('form.create')}>
      <CourseFields control={form.control} autoFocus />
    </FormScreen>
  );
}

function CourseCopyForm({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('courses');
  return (
    <EditScreenLoader query={useApiQuery('/courses/{id}', { path: { id } })} title={t('form.newTitle')}>
      {(course) => <NewCourseForm original={course} />}
    </EditScreenLoader>
  );
}

/** The `copiedFromCourseId` parameter of the route fills the form from that course. */
export function NewCourseScreen(): ReactElement {
  const { copiedFromCourseId } = useLocalSearchParams<{ copiedFromCourseId?: string }>();
  return copiedFromCourseId ? <CourseCopyForm id={copiedFromCourseId} /> : <NewCourseForm />;
}
