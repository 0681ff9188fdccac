import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { QueryFallback } from '@/common/feedback/QueryView';
import { useEnrolments } from '@/modules/enrolments';
import { RenewalForm } from '../components/RenewalForm';

export function RenewClassScreen(): ReactElement {
  const { t } = useTranslation('terms');
  const { id } = useLocalSearchParams<{ id: string }>();
  const classQuery = useApiQuery('/classes/{id}', { path: { id } });
  const { items, query: enrolmentQuery } = useEnrolments({ classId: id });
  // The form takes its first selection from the roster, so it waits until the roster is current and whole.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && enrolmentQuery.data && !enrolmentQuery.isFetching && !enrolmentQuery.hasNextPage)
    setIsReady(true);

  if (isReady && classQuery.data) {
    return (
      <RenewalForm
        schoolClass={classQuery.data}
        enrolments={items.filter(({ status, hasStudentLeft }) => status !== 'cancelled' && !hasStudentLeft)}
      />
    );
  }
  return (
    <ScrollScreen title={t('renewal.title')} isModal>
      <QueryFallback query={classQuery.data ? enrolmentQuery : classQuery} skeleton={['card', 8]} />
    </ScrollScreen>
  );
}
