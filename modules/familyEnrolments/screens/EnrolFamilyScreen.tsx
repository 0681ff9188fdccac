import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { QueryFallback } from '@/common/feedback/QueryView';
import { FamilyWizard } from '../components/FamilyWizard';

/** The `leadId` parameter of the route presets the contact and the learners. */
export function EnrolFamilyScreen(): ReactElement {
  const { t } = useTranslation('familyEnrolments');
  const { leadId = '' } = useLocalSearchParams<{ leadId?: string }>();
  const leadQuery = useApiQuery('/leads/{id}', { path: { id: leadId } }, { enabled: leadId !== '' });

  if (leadId === '' || leadQuery.data) return <FamilyWizard lead={leadQuery.data} />;
  return (
    <ScrollScreen title={t('title')} isModal>
      <QueryFallback query={leadQuery} skeleton={['form']} />
    </ScrollScreen>
  );
}
