import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import type { FormChanges } from '@/common/forms/formChanges';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { assessmentFormSchema, type AssessmentInput } from '../validation/assessmentForm';

interface AssessmentFormProps {
  assessment?: Schemas['ScoreSheet'];
  onSubmit(input: AssessmentInput, changes: FormChanges<AssessmentInput>): Promise<void>;
}

export function AssessmentForm({ assessment, onSubmit }: AssessmentFormProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDecimalInput, getToday } = useFormatter();
  const form = useAppForm({
    schema: assessmentFormSchema,
    defaultValues: {
      title: assessment?.title ?? '',
      weight: formatDecimalInput(assessment?.weight ?? 1),
      date: assessment?.date ?? getToday(),
    },
    onSubmit,
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(assessment ? 'assessment.edit' : 'assessment.new')}
      subtitle={assessment?.className}
      form={form}
    >
      <TextField
        control={control}
        name="title"
        label={t('assessment.title')}
        placeholder={t('assessment.titlePlaceholder')}
        autoFocus={!assessment}
      />
      <TextField
        control={control}
        name="weight"
        kind="decimal"
        label={t('assessment.weight')}
        hint={t('assessment.weightHint')}
      />
      <DateField control={control} name="date" label={t('assessment.date')} />
    </FormScreen>
  );
}
