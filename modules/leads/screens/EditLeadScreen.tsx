import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import type { FormChanges } from '@/common/forms/formChanges';
import { LeadForm } from '../components/LeadForm';
import type { LeadInput } from '../validation/leadForm';

export function EditLeadScreen(): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const path = { id: useLocalSearchParams<{ id: string }>().id };
  const leadQuery = useApiQuery('/leads/{id}', { path });
  const updateLead = useApiMutation('patch', '/leads/{id}');

  async function saveLead(_input: LeadInput, changes: FormChanges<LeadInput>): Promise<void> {
    if (changes) await updateLead.mutateAsync({ path, body: changes });
    showToast(t('common:saved'));
    goBack();
  }

  return (
    <EditScreenLoader query={leadQuery} title={t('editTitle')}>
      {(lead) => <LeadForm lead={lead} onSubmit={saveLead} />}
    </EditScreenLoader>
  );
}
