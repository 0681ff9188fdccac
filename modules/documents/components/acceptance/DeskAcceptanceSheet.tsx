import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import { AgreementCheckbox } from './AgreementCheckbox';

const schema = z.object({ fullName: requireText() });

interface DeskAcceptanceSheetProps {
  id: string;
  contract: Schemas['Contract'];
  onClose(): void;
}

/** The payer fills it in on the school's phone. A company's representative types their own name. */
export function DeskAcceptanceSheet({ id, contract, onClose }: DeskAcceptanceSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const [hasAgreed, setHasAgreed] = useState(false);
  const acceptance = useApiMutation('post', '/documents/{id}/accept');
  const form = useAppForm({
    schema,
    defaultValues: { fullName: contract.isCompanyPayer ? '' : contract.payerName },
    async onSubmit(body) {
      await acceptance.mutateAsync({ path: { id }, body });
      showToast(t('acceptance.done'));
      onClose();
    },
  });
  const fullName = useWatch({ control: form.control, name: 'fullName' });
  return (
    <FormSheet
      title={t('acceptance.atDesk')}
      subtitle={t('acceptance.atDeskHint', { name: contract.payerName })}
      form={form}
      submitLabel={t('acceptance.accept')}
      isSubmitDisabled={!hasAgreed}
      needsConnection
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="fullName"
        label={t('tagFields.fullName')}
        autoCapitalize="words"
      />
      <AgreementCheckbox fullName={fullName.trim()} isChecked={hasAgreed} onChange={setHasAgreed} />
    </FormSheet>
  );
}
