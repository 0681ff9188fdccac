import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { joinDetails } from '@/common/format/text';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { FormSheet } from '@/common/forms/FormScreen';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { usePayLabels } from '../hooks/usePayLabels';
import { extraFormSchema } from '../validation/payForms';

interface PayExtraSheetProps {
  payMonth: Schemas['PayMonth'];
  onClose(): void;
}

export function PayExtraSheet({ payMonth, onClose }: PayExtraSheetProps): ReactElement {
  const { teacherId, teacherName, month } = payMonth;
  const { t } = useTranslation('teacherPay');
  const { formatMonth } = usePayLabels();
  const createExtra = useApiMutation('post', '/pay-extras');
  const form = useAppForm({
    schema: extraFormSchema,
    defaultValues: { isDeduction: false, amount: '', description: '' },
    async onSubmit(input) {
      await createExtra.mutateAsync({ body: { ...input, teacherId, month } });
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('extra.title')}
      subtitle={joinDetails(teacherName, formatMonth(month))}
      form={form}
      needsConnection
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="isDeduction"
        label={t('extra.kind')}
        options={[
          { value: false, label: t('types.extra'), icon: 'add' },
          { value: true, label: t('extra.deduction'), icon: 'remove' },
        ]}
      />
      <MoneyField control={control} name="amount" label={t('extra.amount')} isLarge autoFocus />
      <TextField
        control={control}
        name="description"
        label={t('extra.description')}
        hint={t('extra.descriptionHint')}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
