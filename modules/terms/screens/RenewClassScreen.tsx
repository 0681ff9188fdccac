import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { QueryFallback } from '@/common/feedback/QueryView';
import { RenewalForm } from '../components/RenewalForm';

export function RenewClassScreen(): ReactElement {
  const { t } = useTranslation('terms');
  const { id } = useLocalSearchParams<{ id: string }>();
  const classQuery = useApiQuery('/classes/{id}', { path: { id } });
  const candidateQuery = useApiQuery('/classes/{id}/renewal-candidates', { path: { id } });
  // The form takes its first selection from the candidates, so it waits until they are current.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && candidateQuery.data && !candidateQuery.isFetching) setIsReady(true);

  if (isReady && classQuery.data && candidateQuery.data) {
    return (
      <RenewalForm
        schoolClass={classQuery.data}
        candidates={candidateQuery.data.items}
        proposedCourse={candidateQuery.data.proposedCourse}
      />
    );
  }
  return (
    <ScrollScreen title={t('renewal.title')} isModal>
      <QueryFallback query={classQuery.data ? candidateQuery : classQuery} skeleton={['card', 8]} />
    </ScrollScreen>
  );
}
