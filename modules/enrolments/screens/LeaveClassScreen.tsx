import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { LeavingForm } from '../components/changes/LeavingForm';

export function LeaveClassScreen(): ReactElement {
  const { t } = useTranslation('enrolmentChanges');
  const { id } = useLocalSearchParams<{ id: string }>();
  const enrolmentQuery = useApiQuery('/enrolments/{id}', { path: { id } });
  return (
    <EditScreenLoader query={enrolmentQuery} title={t('leaving.action')}>
      {(enrolment) => <LeavingForm enrolment={enrolment} />}
    </EditScreenLoader>
  );
}
