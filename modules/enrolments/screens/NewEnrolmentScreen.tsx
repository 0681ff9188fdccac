import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { QueryFallback } from '@/common/feedback/QueryView';
import { EnrolmentForm } from '../components/EnrolmentForm';

/** The `studentId` and `classId` parameters of the route preset their fields. */
export function NewEnrolmentScreen(): ReactElement {
  const { t } = useTranslation('enrolments');
  const { studentId = '', classId = '' } = useLocalSearchParams<{ studentId?: string; classId?: string }>();
  const studentQuery = useApiQuery(
    '/people/{id}',
    { path: { id: studentId } },
    { enabled: studentId !== '' },
  );
  const classQuery = useApiQuery('/classes/{id}', { path: { id: classId } }, { enabled: classId !== '' });
  const pendingQuery = [studentQuery, classQuery].find((query) => query.isEnabled && !query.data);

  if (!pendingQuery) return <EnrolmentForm student={studentQuery.data} schoolClass={classQuery.data} />;
  return (
    <ScrollScreen title={t('title')} isModal>
      <QueryFallback query={pendingQuery} skeleton={['form']} />
    </ScrollScreen>
  );
}
