import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Notice } from '@/common/components/content/Notice';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireDate, requireText } from '@/common/forms/validation';

const holidayFormSchema = z.object({
  name: requireText(120),
  startDate: requireDate(),
  endDate: allowBlank(requireDate()),
});

export function HolidayFormSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('classes');
  const createHoliday = useApiMutation('post', '/holidays');
  const form = useAppForm({
    schema: holidayFormSchema,
    defaultValues: { name: '', startDate: '', endDate: '' },
    async onSubmit({ name, startDate, endDate }) {
      const holiday = await createHoliday.mutateAsync({
        body: { name, startDate, endDate: endDate ?? startDate },
      });
      const count = holiday.cancelledLessonCount;
      showToast(
        joinDetails(
          t('calendar.holidays.added'),
          count > 0 && t('calendar.holidays.cancelledLessons', { count }),
        ),
      );
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t('calendar.holidays.add')}
      submitLabel={t('calendar.holidays.submit')}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('calendar.holidays.name')} />
      <DateField control={control} name="startDate" label={t('calendar.holidays.firstDay')} />
      <DateField
        control={control}
        name="endDate"
        label={t('calendar.holidays.lastDay')}
        hint={t('calendar.holidays.lastDayHint')}
      />
      <Notice message={t('calendar.holidays.effect')} />
    </FormSheet>
  );
}
