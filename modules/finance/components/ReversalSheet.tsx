import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/common/api/types';
import { useApiMutation } from '@/common/api/useApiMutation';
import { Notice } from '@/common/components/Notice';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';

const reversalSchema = z.object({ reason: requireText(300) });

export function ReversalSheet({
  payment,
  onClose,
}: {
  payment: Schemas['Payment'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('finance');
  const amount = useFormatter().formatMoney(payment.amount, { currency: payment.currency });
  const reversePayment = useApiMutation('post', '/payments/{id}/reverse');
  const form = useAppForm({
    schema: reversalSchema,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await reversePayment.mutateAsync({ path: { id: payment.id }, body });
      showToast(t('reversal.done'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('reversal.title')}
      subtitle={payment.studentName}
      form={form}
      submitLabel={t('reversal.submit', { amount })}
      submitVariant="danger"
      needsConnection
      onClose={onClose}
    >
      <Notice tone="warning" message={t('reversal.effect', { amount })} />
      <TextField
        control={form.control}
        name="reason"
        label={t('reversal.reason')}
        placeholder={t('reversal.reasonPlaceholder')}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
