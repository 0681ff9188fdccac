import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { LeadForm } from '../components/LeadForm';
import type { LeadInput } from '../validation/leadForm';

export function NewLeadScreen(): ReactElement {
  const { t } = useTranslation('leads');
  const createLead = useApiMutation('post', '/leads');

  async function saveLead(body: LeadInput): Promise<void> {
    const lead = await createLead.mutateAsync({ body });
    showToast(t('toasts.created', { name: lead.name }));
    goBack();
  }

  return <LeadForm onSubmit={saveLead} />;
}
