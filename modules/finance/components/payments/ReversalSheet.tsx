import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';

const reversalSchema = z.object({ reason: requireText(300) });

function getDebtEffect(invoice: Schemas['Invoice']): 'reopened' | 'reinvoiced' | 'notOwed' {
  if (invoice.renegotiatedToInvoiceId) return 'reinvoiced';
  return invoice.status === 'cancelled' ? 'notOwed' : 'reopened';
}

export function ReversalSheet({
  payment,
  onClose,
}: {
  payment: Schemas['Payment'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('finance');
  const amount = useFormatter().formatMoney(payment.amount, { currency: payment.currency });
  const { data: invoice } = useApiQuery('/invoices/{id}', { path: { id: payment.invoiceId } });
  const effects = [t('reversal.effect', { amount }), invoice && t(`reversal.debt.${getDebtEffect(invoice)}`)];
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
      <Notice tone="warning" message={effects.filter(Boolean).join(' ')} />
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
