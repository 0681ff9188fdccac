import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Notice } from '@/common/components/content/Notice';
import { showToast } from '@/common/feedback/toastStore';
import { addCalendarDays } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireDate } from '@/common/forms/validation';

const lockSchema = z.object({ lockedThrough: allowBlank(requireDate()) });

function LockEffect({
  savedDate,
  newDate,
}: {
  savedDate: string | null;
  newDate: string | null;
}): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { formatDate } = useFormatter();
  if (newDate === null) return <Notice tone="warning" message={t('lock.removeEffect')} />;
  if (savedDate !== null && newDate < savedDate) {
    return (
      <Notice
        tone="warning"
        message={t('lock.unlockEffect', { date: formatDate(addCalendarDays(newDate, 1)) })}
      />
    );
  }
  return <Notice icon="lock-closed-outline" message={t('lock.lockEffect', { date: formatDate(newDate) })} />;
}

interface LockSheetProps {
  savedDate: string | null;
  suggestedDate: string;
  onClose(): void;
}

export function LockSheet({ savedDate, suggestedDate, onClose }: LockSheetProps): ReactElement {
  const { t } = useTranslation(['monthEnd', 'common']);
  const updateSettings = useApiMutation('patch', '/settings');
  const form = useAppForm({
    schema: lockSchema,
    defaultValues: { lockedThrough: suggestedDate },
    async onSubmit(body) {
      await updateSettings.mutateAsync({ body });
      showToast(t('common:saved'));
      onClose();
    },
  });
  const values = lockSchema.safeParse(useWatch({ control: form.control })).data;
  return (
    <FormSheet
      title={t('lock.title')}
      form={form}
      submitLabel={t('common:save')}
      needsConnection
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="lockedThrough"
        label={t('lock.field')}
        hint={t('lock.fieldHint')}
      />
      {values && <LockEffect savedDate={savedDate} newDate={values.lockedThrough} />}
    </FormSheet>
  );
}
