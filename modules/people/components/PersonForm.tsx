import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Column } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { DateField } from '@/common/forms/DateField';
import type { FormChanges } from '@/common/forms/formChanges';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { DuplicateSheet, type DuplicateCheck } from '@/modules/merge';
import { personStatuses } from '../personStatuses';
import { personFormSchema, toPersonFormValues, type PersonInput } from '../validation/personForm';
import { GuardianFields } from './guardians/GuardianFields';

interface PersonFormProps {
  kind: Schemas['PersonKind'];
  /** The person being edited. */
  person?: Schemas['Person'];
  /** The student whose guardians and address a new student takes. */
  sibling?: Schemas['Person'];
  /** Shown while a student's status is being changed to `left`. */
  departureNotice?: ReactNode;
  duplicateCheck?: DuplicateCheck;
  onSubmit(input: PersonInput, changes: FormChanges<PersonInput>): Promise<void>;
}

export function PersonForm({
  kind,
  person,
  sibling,
  departureNotice,
  duplicateCheck,
  onSubmit,
}: PersonFormProps): ReactElement {
  const { t } = useTranslation('people');
  const defaultValues = { ...toPersonFormValues(person), address: (person ?? sibling)?.address ?? '' };
  const form = useAppForm({ schema: personFormSchema, defaultValues, onSubmit });
  const { control } = form;
  const status = useWatch({ control, name: 'status' });
  const isLeaving = person !== undefined && person.status !== 'left' && status === 'left';
  const statusOptions = personStatuses.map((value) => ({ value, label: t(`status.${value}`) }));

  return (
    <FormScreen form={form} title={t(person ? `editTitle.${kind}` : `newTitle.${kind}`)}>
      {sibling && (
        <Notice icon="people-outline" message={t('family.siblingNotice', { name: sibling.fullName })} />
      )}
      <TextField
        control={control}
        name="fullName"
        label={t('fields.fullName')}
        kind="name"
        autoFocus={!person}
      />
      <TextField control={control} name="docId" label={t('fields.docId')} kind="code" />
      <DateField control={control} name="birthDate" label={t('fields.birthDate')} />
      <TextField control={control} name="phone" label={t('fields.phone')} kind="phone" />
      <TextField control={control} name="email" label={t('fields.email')} kind="email" />
      <TextField control={control} name="address" label={t('fields.address')} />
      {kind === 'student' && (
        <TextField control={control} name="careNote" label={t('fields.careNote')} hint={t('careNoteHint')} />
      )}
      {kind === 'student' && !person && !sibling && (
        <FormProvider {...form}>
          <GuardianFields prefix="guardian." nameHint={t('guardian.hint')} />
        </FormProvider>
      )}
      <Section title={t('moreDetails')}>
        <Column gap="lg">
          <ChoiceField control={control} name="status" label={t('fields.status')} options={statusOptions} />
          {isLeaving && kind === 'student' && departureNotice}
          {isLeaving && kind === 'teacher' && <Notice tone="warning" message={t('departure.teacherLeft')} />}
          <TextField
            control={control}
            name="notes"
            label={t('fields.notes')}
            hint={t('notesHint')}
            kind="paragraph"
          />
          {kind === 'student' && (
            <SwitchField control={control} name="whatsappOptOut" label={t('fields.whatsappOptOut')} />
          )}
        </Column>
      </Section>
      {duplicateCheck && <DuplicateSheet check={duplicateCheck} form={form} />}
    </FormScreen>
  );
}
