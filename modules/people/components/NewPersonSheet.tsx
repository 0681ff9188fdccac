import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { DuplicateSheet, useDuplicateCheck } from '@/modules/merge';
import { personFormSchema } from '../validation/personForm';

const shortFormSchema = personFormSchema.pick({ fullName: true, docId: true, phone: true });

interface NewPersonSheetProps {
  kind: Schemas['PersonKind'];
  fullName: string;
  /** Receives the new person, or the existing one whom the user chose instead. */
  onSelect(person: Pick<Schemas['Person'], 'id' | 'fullName'>): void;
  onClose(): void;
}

/** Registers a person without leaving the form that needs them. */
export function NewPersonSheet({ kind, fullName, onSelect, onClose }: NewPersonSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const createPerson = useApiMutation('post', '/people');
  const duplicateCheck = useDuplicateCheck();
  const form = useAppForm({
    schema: shortFormSchema,
    defaultValues: { fullName, docId: '', phone: '' },
    onSubmit: (input) =>
      duplicateCheck.submitRecord({
        createRecord: (allowDuplicate) =>
          createPerson.mutateAsync({ body: { ...input, kind, allowDuplicate } }).then(onSelect),
        selectExisting: ({ id, name }) => onSelect({ id, fullName: name }),
      }),
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={t(`newTitle.${kind}`)} subtitle={t('shortFormHint')} onClose={onClose}>
      <TextField control={control} name="fullName" label={t('fields.fullName')} kind="name" autoFocus />
      <TextField control={control} name="docId" label={t('fields.docId')} kind="code" />
      <TextField control={control} name="phone" label={t('fields.phone')} kind="phone" />
      <DuplicateSheet check={duplicateCheck} form={form} usableKind={kind} />
    </FormSheet>
  );
}
