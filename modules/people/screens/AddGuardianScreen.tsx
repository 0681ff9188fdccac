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
import { getFirstName } from '@/common/format/text';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { GuardianFields } from '../components/guardians/GuardianFields';
import { PaymentFields } from '../components/guardians/PaymentFields';
import { toContactValues } from '../validation/contactForm';
import { addGuardianFormSchema, toLinkValues } from '../validation/guardianForm';

interface AddGuardianFormProps {
  title: string;
  studentId: string;
  overview: Schemas['StudentOverview'];
  replacesGuardianId?: string;
}

function AddGuardianForm({
  title,
  studentId,
  overview,
  replacesGuardianId,
}: AddGuardianFormProps): ReactElement {
  const { t } = useTranslation('people');
  const { guardians, studentName } = overview;
  const replaced = guardians.find(({ id }) => id === replacesGuardianId);
  const addGuardian = useApiMutation('post', '/people/{id}/guardians');
  const form = useAppForm({
    schema: addGuardianFormSchema,
    defaultValues: {
      ...toContactValues(),
      ...toLinkValues(),
      pays: replaced?.pays ?? guardians.length === 0,
      linked: null,
    },
    async onSubmit(input) {
      const guardian = await addGuardian.mutateAsync({
        path: { id: studentId },
        body: { ...input, replacesGuardianId },
      });
      showToast(t('family.added', { name: guardian.fullName }));
      goBack();
    },
  });

  return (
    <FormScreen form={form} title={title} subtitle={studentName} needsConnection>
      {replaced && (
        <Notice
          tone="warning"
          message={t('family.removalEffect', {
            name: replaced.fullName,
            studentName: getFirstName(studentName),
          })}
        />
      )}
      <FormProvider {...form}>
        <GuardianFields />
        <PaymentFields
          studentId={studentId}
          guardians={guardians}
          current={replaced}
          isReplacement={replaced !== undefined}
        />
      </FormProvider>
    </FormScreen>
  );
}

export function AddGuardianScreen(): ReactElement {
  const { t } = useTranslation('people');
  const { id, replacesGuardianId } = useLocalSearchParams<{ id: string; replacesGuardianId?: string }>();
  const overviewQuery = useApiQuery('/students/{id}/overview', { path: { id } });
  const title = t(replacesGuardianId ? 'family.replaceTitle' : 'family.addTitle');
  return (
    <EditScreenLoader query={overviewQuery} title={title}>
      {(overview) => (
        <AddGuardianForm
          title={title}
          studentId={id}
          overview={overview}
          replacesGuardianId={replacesGuardianId}
        />
      )}
    </EditScreenLoader>
  );
}
