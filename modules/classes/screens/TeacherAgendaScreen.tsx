import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Screen } from '@/common/components/layout/Screen';
import { Agenda } from '../components/calendar/Agenda';

export function TeacherAgendaScreen(): ReactElement {
  const { t } = useTranslation('classes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const teacher = useApiQuery('/people/{id}', { path: { id } }).data;
  return (
    <Screen title={t('calendar.agenda')} subtitle={teacher?.fullName}>
      <Agenda teacherId={id} />
    </Screen>
  );
}
