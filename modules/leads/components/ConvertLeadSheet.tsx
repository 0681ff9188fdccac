import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';

const conversionSchema = z.object({ fullName: requireText() });

/** Confirms the name, because a WhatsApp profile name is often a nickname, then continues into enrolment. */
export function ConvertLeadSheet({
  lead,
  onClose,
}: {
  lead: Schemas['Lead'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('leads');
  const convertLead = useApiMutation('post', '/leads/{id}/convert');
  const form = useAppForm({
    schema: conversionSchema,
    defaultValues: { fullName: lead.name },
    async onSubmit(body) {
      const { studentId } = await convertLead.mutateAsync({ path: { id: lead.id }, body });
      playSuccessHaptic();
      showToast(t('toasts.converted', { name: body.fullName }));
      closeSheetThen(onClose, () => router.push(`/enrolments/new?studentId=${studentId}`));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('convert.action')}
      subtitle={t('convert.effect')}
      submitLabel={t('convert.submit')}
      onClose={onClose}
    >
      <TextField control={form.control} name="fullName" label={t('convert.fullName')} kind="name" />
    </FormSheet>
  );
}
