import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { joinDetails } from '@/common/format/text';
import { PendingRequestRow } from './PendingRequestRow';

interface PendingRequestSectionProps {
  requests: Schemas['PendingRequest'][];
  totalCount: number;
}

export function PendingRequestSection({
  requests,
  totalCount,
}: PendingRequestSectionProps): ReactElement | null {
  const { t } = useTranslation(['dashboard', 'common']);
  if (requests.length === 0) return null;
  return (
    <Section
      title={t('requests.title')}
      action={{
        label: joinDetails(t('common:seeAll'), totalCount > requests.length && `${totalCount}`),
        onPress: () => router.push('/pending-requests'),
      }}
    >
      <RowGroup>
        {requests.map((request) => (
          <PendingRequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}
