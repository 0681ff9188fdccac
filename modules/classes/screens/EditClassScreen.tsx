import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { ClassFields } from '../components/ClassFields';
import { classFormSchema, toClassFormValues } from '../validation/classForm';

function EditClassForm({ schoolClass }: { schoolClass: Schemas['Class'] }): ReactElement {
  const { t } = useTranslation(['classes', 'common']);
  const updateClass = useApiMutation('patch', '/classes/{id}');
  const form = useAppForm({
    schema: classFormSchema,
    defaultValues: toClassFormValues(schoolClass),
    async onSubmit(_input, changes) {
      if (changes) await updateClass.mutateAsync({ path: { id: schoolClass.id }, body: changes });
      showToast(t('common:saved'));
      goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('form.editTitle')}>
      <ClassFields control={form.control} classId={schoolClass.id} />
    </FormScreen>
  );
}

export function EditClassScreen(): ReactElement {
  const { t } = useTranslation('classes');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditScreenLoader query={useApiQuery('/classes/{id}', { path: { id } })} title={t('form.editTitle')}>
      {(schoolClass) => <EditClassForm schoolClass={schoolClass} />}
    </EditScreenLoader>
  );
}
