import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import type { FormChanges } from '@/common/forms/formChanges';
import { FormScreen } from '@/common/forms/FormScreen';
import { SelectField } from '@/common/forms/SelectField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { DuplicateSheet, type DuplicateCheck } from '@/modules/merge';
import { getSourceLabel, leadSources } from '../leadSources';
import { leadFormSchema, toLeadFormValues, type LeadInput } from '../validation/leadForm';

interface LeadFormProps {
  /** The lead being edited. */
  lead?: Schemas['Lead'];
  duplicateCheck?: DuplicateCheck;
  onSubmit(input: LeadInput, changes: FormChanges<LeadInput>): Promise<void>;
}

export function LeadForm({ lead, duplicateCheck, onSubmit }: LeadFormProps): ReactElement {
  const { t } = useTranslation('leads');
  const defaultValues = toLeadFormValues(lead);
  const form = useAppForm({ schema: leadFormSchema, defaultValues, onSubmit });
  const { control } = form;
  const sources = [...new Set([...leadSources, defaultValues.source])];

  return (
    <FormScreen form={form} title={t(lead ? 'editTitle' : 'newTitle')}>
      <TextField control={control} name="name" label={t('fields.name')} kind="name" autoFocus={!lead} />
      <TextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('fields.phoneHint')}
        kind="phone"
      />
      <SelectField
        control={control}
        name="source"
        label={t('fields.source')}
        options={sources.map((value) => ({ value, label: getSourceLabel(value) }))}
      />
      <TextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('fields.notesPlaceholder')}
        kind="paragraph"
      />
      {duplicateCheck && <DuplicateSheet check={duplicateCheck} form={form} />}
    </FormScreen>
  );
}
