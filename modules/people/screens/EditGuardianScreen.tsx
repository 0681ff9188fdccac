import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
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
import { GuardianContactFields } from '../components/guardians/GuardianContactFields';
import { contactFormSchema, toContactValues } from '../validation/contactForm';

function GuardianForm({ guardian }: { guardian: Schemas['GuardianRecord'] }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const updateGuardian = useApiMutation('patch', '/guardians/{id}');
  const form = useAppForm({
    schema: contactFormSchema,
    defaultValues: toContactValues(guardian),
    async onSubmit(_output, changes) {
      if (changes) await updateGuardian.mutateAsync({ path: { id: guardian.id }, body: changes });
      showToast(t('common:saved'));
      goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('guardian.editTitle')}>
      <Notice message={t('guardian.editNotice', { name: guardian.fullName })} />
      <FormProvider {...form}>
        <GuardianContactFields />
      </FormProvider>
    </FormScreen>
  );
}

export function EditGuardianScreen(): ReactElement {
  const { t } = useTranslation('people');
  const { id } = useLocalSearchParams<{ id: string }>();
  const guardianQuery = useApiQuery('/guardians/{id}', { path: { id } });
  return (
    <EditScreenLoader query={guardianQuery} title={t('guardian.editTitle')}>
      {(guardian) => <GuardianForm guardian={guardian} />}
    </EditScreenLoader>
  );
}
