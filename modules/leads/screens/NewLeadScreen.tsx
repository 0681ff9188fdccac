import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { useDuplicateCheck } from '@/modules/merge';
import { LeadForm } from '../components/LeadForm';
import type { LeadInput } from '../validation/leadForm';

export function NewLeadScreen(): ReactElement {
  const { t } = useTranslation('leads');
  const createLead = useApiMutation('post', '/leads');
  const duplicateCheck = useDuplicateCheck();

  function saveLead(input: LeadInput): Promise<void> {
    return duplicateCheck.submitRecord({
      async createRecord(allowDuplicate) {
        const lead = await createLead.mutateAsync({ body: { ...input, allowDuplicate } });
        showToast(t('toasts.created', { name: lead.name }));
        goBack();
      },
      selectExisting: ({ id }) => router.replace(`/leads/${id}`),
    });
  }

  return <LeadForm duplicateCheck={duplicateCheck} onSubmit={saveLead} />;
}
