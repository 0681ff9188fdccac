import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { FormScreen } from '@/common/forms/FormScreen';
import { PickerField } from '@/common/forms/SelectField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireSelection, requireText } from '@/common/forms/validation';
import { DestinationSheet } from './DestinationSheet';
import { MoveEffects } from './MoveEffects';

const schema = z.object({
  unit: requireSelection<Schemas['MoveDestination']>(),
  note: allowBlank(requireText(500)),
});

interface MoveRequestFormProps {
  student: Schemas['Person'];
  /** How leaving settles the student's enrolments. */
  departureNotice: ReactNode;
}

export function MoveRequestForm({ student, departureNotice }: MoveRequestFormProps): ReactElement {
  const { t } = useTranslation('studentMoves');
  const requestMove = useApiMutation('post', '/students/{id}/move');
  const form = useAppForm({
    schema,
    defaultValues: { unit: null, note: '' },
    async onSubmit({ unit, note }) {
      await requestMove.mutateAsync({ path: { id: student.id }, body: { toUnitId: unit.id, note } });
      showToast(t('request.done', { unit: unit.name }));
      goBack();
    },
  });
  return (
    <FormScreen
      title={t('request.title')}
      subtitle={student.fullName}
      form={form}
      submitLabel={t('request.submit')}
      needsConnection
    >
      <PickerField
        control={form.control}
        name="unit"
        label={t('toUnit')}
        getValueLabel={(unit) => unit?.name}
        renderSheet={({ onSelect, onClose }) => <DestinationSheet onSelect={onSelect} onClose={onClose} />}
      />
      <TextField control={form.control} name="note" label={t('request.note')} />
      <MoveEffects />
      {departureNotice}
    </FormScreen>
  );
}
