import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { MoveRequestForm } from '@/modules/studentMoves';
import { DepartureNotice } from '../components/DepartureNotice';

export function MoveStudentScreen(): ReactElement {
  const { t } = useTranslation('studentMoves');
  const { id } = useLocalSearchParams<{ id: string }>();
  const personQuery = useApiQuery('/people/{id}', { path: { id } });
  return (
    <EditScreenLoader query={personQuery} title={t('request.title')}>
      {(student) => (
        <MoveRequestForm
          student={student}
          departureNotice={<DepartureNotice studentId={id} heading={t('request.ifAcceptedToday')} />}
        />
      )}
    </EditScreenLoader>
  );
}
