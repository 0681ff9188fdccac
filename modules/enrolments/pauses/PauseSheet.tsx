import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { DateField } from '@/common/forms/DateField';
import { FieldRow } from '@/common/forms/FieldRow';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { usePermissions } from '@/common/session/usePermissions';
import { PreviewView } from '@/modules/finance';
import { PauseEffect } from './PauseEffect';
import {
  getNewPauseValues,
  pauseBillings,
  pauseDurations,
  pauseFormSchema,
  toPauseValues,
} from './pauseForm';
import { UndoPauseButton } from './UndoPauseButton';
import { useDescribePause } from './useDescribePause';

interface PauseSheetProps {
  enrolment: Schemas['Enrolment'];
  /** The pause to change. Without it, the sheet creates one. */
  pause?: Schemas['Pause'];
  /** Runs in place of `onClose` after saving. */
  onSaved?(): void;
  onClose(): void;
}

export function PauseSheet({ enrolment, pause, onClose, onSaved = onClose }: PauseSheetProps): ReactElement {
  const { t } = useTranslation('pauses');
  const today = useFormatter().getToday();
  const describePause = useDescribePause();
  const canWaive = usePermissions().hasPermission('debts.reduce') || pause?.billing === 'waive';
  const path = { id: enrolment.id };
  const createPause = useApiMutation('post', '/enrolments/{id}/pauses');
  const updatePause = useApiMutation('patch', '/pauses/{id}');
  const form = useAppForm({
    schema: pauseFormSchema,
    defaultValues: pause ? toPauseValues(pause, today) : getNewPauseValues(enrolment, today),
    async onSubmit(body) {
      const savedPause = pause
        ? await updatePause.mutateAsync({ path: { id: pause.id }, body })
        : await createPause.mutateAsync({ path, body });
      showToast(describePause(savedPause));
      onSaved();
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const { duration, billing = 'keep' } = values;
  const body = pauseFormSchema.safeParse(values).data;
  const preview = useApiPreview(
    '/enrolments/{id}/pause-preview',
    body ? { path, body: { ...body, pauseId: pause?.id } } : null,
  );
  const startDateField = <DateField control={control} name="startDate" label={t('startDate')} />;

  return (
    <FormSheet
      form={form}
      title={t(pause ? 'change' : 'title')}
      subtitle={joinDetails(enrolment.studentName, enrolment.className)}
      submitLabel={pause ? undefined : t('submit')}
      isSubmitDisabled={body !== undefined && !preview.isCurrent}
      needsConnection
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="duration"
        label={t('duration')}
        options={pauseDurations.map((value) => ({ value, label: t(`durations.${value}`) }))}
      />
      {duration === 'date' ? (
        <FieldRow>
          {startDateField}
          <DateField control={control} name="endDate" label={t('endDate')} />
        </FieldRow>
      ) : (
        startDateField
      )}
      <ChoiceField
        control={control}
        name="billing"
        label={t('billing')}
        hint={t(`billingHints.${duration === 'open' && billing !== 'keep' ? 'open' : billing}`)}
        options={pauseBillings
          .filter((value) => canWaive || value !== 'waive')
          .map((value) => ({ value, label: t(`billings.${value}`) }))}
      />
      {body && <PreviewView preview={preview}>{(effect) => <PauseEffect effect={effect} />}</PreviewView>}
      {pause && <UndoPauseButton pause={pause} onUndone={onClose} />}
    </FormSheet>
  );
}
