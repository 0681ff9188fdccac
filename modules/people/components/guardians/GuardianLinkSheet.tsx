import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { linkFormSchema, toLinkValues } from '../../validation/guardianForm';
import { PaymentFields } from './PaymentFields';
import { RelationshipField } from './RelationshipField';

interface GuardianLinkSheetProps {
  studentId: string;
  guardian: Schemas['StudentGuardian'];
  guardians: Schemas['StudentGuardian'][];
  onClose(): void;
}

export function GuardianLinkSheet({
  studentId,
  guardian,
  guardians,
  onClose,
}: GuardianLinkSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const updateLink = useApiMutation('patch', '/people/{id}/guardians/{guardianId}');
  const form = useAppForm({
    schema: linkFormSchema,
    defaultValues: toLinkValues(guardian),
    async onSubmit({ pays, moveOpenInvoices }, changes) {
      const isDefaultPayer = (pays && changes?.isDefaultPayer) || undefined;
      const path = { id: studentId, guardianId: guardian.id };
      if (changes)
        await updateLink.mutateAsync({ path, body: { ...changes, isDefaultPayer, moveOpenInvoices } });
      showToast(t('common:saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('family.editLink')}
      subtitle={guardian.fullName}
      needsConnection
      onClose={onClose}
    >
      <FormProvider {...form}>
        <RelationshipField control={form.control} name="relationship" />
        <PaymentFields studentId={studentId} guardians={guardians} current={guardian} />
      </FormProvider>
    </FormSheet>
  );
}
