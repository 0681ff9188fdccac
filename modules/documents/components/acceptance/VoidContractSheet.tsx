import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { joinDetails } from '@/common/format/text';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';

const schema = z.object({ reason: requireText(500) });

interface VoidContractSheetProps {
  document: Schemas['Document'];
  onClose(): void;
}

export function VoidContractSheet({ document, onClose }: VoidContractSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const voidContract = useApiMutation('post', '/documents/{id}/void');
  const form = useAppForm({
    schema,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await voidContract.mutateAsync({ path: { id: document.id }, body });
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('voiding.title')}
      subtitle={joinDetails(document.studentName, document.className)}
      form={form}
      submitLabel={t('voiding.action')}
      submitVariant="danger"
      needsConnection
      onClose={onClose}
    >
      <Notice
        tone="warning"
        message={t(document.contract?.acceptance ? 'voiding.acceptedEffect' : 'voiding.effect')}
      />
      <TextField control={form.control} name="reason" label={t('voiding.reason')} autoFocus />
    </FormSheet>
  );
}
