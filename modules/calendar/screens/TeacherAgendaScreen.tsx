import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/useApiQuery';
import { Screen } from '@/common/components/Screen';
import { Agenda } from '../components/Agenda';

export function TeacherAgendaScreen(): ReactElement {
  const { t } = useTranslation('calendar');
  const { id } = useLocalSearchParams<{ id: string }>();
  const teacher = useApiQuery('/people/{id}', { path: { id } }).data;
  return (
    <Screen title={t('agenda')} subtitle={teacher?.fullName}>
      <Agenda teacherId={id} />
    </Screen>
  );
}
