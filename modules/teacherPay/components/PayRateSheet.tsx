import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { showToast } from '@/common/feedback/toastStore';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { MoneyField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { ClassField } from '@/modules/classes';
import { rateFormSchema } from '../validation/payForms';

const scopes = ['all', 'private', 'class'] as const;

interface PayRateSheetProps {
  teacher: { teacherId: string; teacherName: string };
  defaultStartDate: string;
  onClose(): void;
}

export function PayRateSheet({ teacher, defaultStartDate, onClose }: PayRateSheetProps): ReactElement {
  const { t } = useTranslation('teacherPay');
  const setRate = useApiMutation('post', '/people/{id}/pay-rates');
  const form = useAppForm({
    schema: rateFormSchema,
    defaultValues: { hourlyRate: '', startDate: defaultStartDate, scope: 'all', schoolClass: null },
    async onSubmit({ scope, schoolClass, ...rate }) {
      const classId = scope === 'class' ? schoolClass?.id : undefined;
      await setRate.mutateAsync({
        path: { id: teacher.teacherId },
        body: { ...rate, classId, isPrivate: scope === 'private' },
      });
      showToast(t('rate.saved'));
      onClose();
    },
  });
  const { control } = form;
  const scope = useWatch({ control, name: 'scope' });

  return (
    <FormSheet
      title={t('rate.new')}
      subtitle={teacher.teacherName}
      form={form}
      needsConnection
      onClose={onClose}
    >
      <MoneyField control={control} name="hourlyRate" label={t('rate.perHour')} isLarge autoFocus />
      <ChoiceField
        control={control}
        name="scope"
        label={t('rate.scope')}
        options={scopes.map((value) => ({ value, label: t(`rate.scopes.${value}`) }))}
      />
      {scope === 'class' && <ClassField control={control} name="schoolClass" label={t('rate.class')} />}
      <DateField
        control={control}
        name="startDate"
        label={t('rate.startDate')}
        hint={t('rate.startDateHint')}
      />
    </FormSheet>
  );
}
