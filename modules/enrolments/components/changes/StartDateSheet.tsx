import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireDate } from '@/common/forms/validation';

interface StartDateSheetProps {
  enrolment: Schemas['Enrolment'];
  onClose(): void;
}

export function StartDateSheet({ enrolment, onClose }: StartDateSheetProps): ReactElement {
  const { t } = useTranslation('enrolments');
  const { formatDate } = useFormatter();
  const updateEnrolment = useApiMutation('patch', '/enrolments/{id}');
  const form = useAppForm({
    schema: z.object({ startDate: requireDate() }),
    defaultValues: { startDate: enrolment.startDate },
    async onSubmit(body, changes) {
      if (!changes) return onClose();
      const { startDate } = await updateEnrolment.mutateAsync({ path: { id: enrolment.id }, body });
      showToast(t('startDate.done', { date: formatDate(startDate) }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('startDate.title')}
      subtitle={joinDetails(enrolment.studentName, enrolment.className)}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="startDate"
        label={t('fields.startDate')}
        hint={t('startDate.hint')}
      />
    </FormSheet>
  );
}
