import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { AssessmentForm } from '../components/AssessmentForm';

export function EditAssessmentScreen(): ReactElement {
  const { t } = useTranslation('grades');
  const path = { id: useLocalSearchParams<{ id: string }>().id };
  const sheetQuery = useApiQuery('/assessments/{id}/grades', { path });
  const updateAssessment = useApiMutation('patch', '/assessments/{id}');

  return (
    <EditScreenLoader query={sheetQuery} title={t('assessment.edit')}>
      {(sheet) => (
        <AssessmentForm
          assessment={sheet}
          onSubmit={async (_input, changes) => {
            if (changes) await updateAssessment.mutateAsync({ path, body: changes });
            goBack();
          }}
        />
      )}
    </EditScreenLoader>
  );
}
