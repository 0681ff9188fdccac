import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireDate } from '@/common/forms/validation';
import { isPositiveAmount } from '../../invoiceLabels';

const dueDateSchema = z.object({ dueDate: requireDate() });

export function DueDateSheet({
  installment,
  onClose,
}: {
  installment: Schemas['Installment'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('finance');
  const changeDueDate = useApiMutation('patch', '/installments/{id}');
  const form = useAppForm({
    schema: dueDateSchema,
    defaultValues: { dueDate: installment.dueDate },
    async onSubmit(body, changes) {
      if (!changes) return onClose();
      await changeDueDate.mutateAsync({ path: { id: installment.id }, body });
      showToast(t('dueDate.changed'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('dueDate.change')}
      subtitle={t('installment.numbered', { number: installment.number })}
      form={form}
      needsConnection
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="dueDate"
        label={t('dueDate.label')}
        hint={t(isPositiveAmount(installment.lateFee) ? 'dueDate.feeHint' : 'dueDate.hint')}
      />
    </FormSheet>
  );
}
