import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { personFormSchema } from '../validation/personForm';

const shortFormSchema = personFormSchema.pick({ fullName: true, docId: true, phone: true });

interface NewPersonSheetProps {
  kind: Schemas['PersonKind'];
  fullName: string;
  onCreated(person: Schemas['Person']): void;
  onClose(): void;
}

/** Registers a person without leaving the form that needs them. */
export function NewPersonSheet({ kind, fullName, onCreated, onClose }: NewPersonSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const createPerson = useApiMutation('post', '/people');
  const form = useAppForm({
    schema: shortFormSchema,
    defaultValues: { fullName, docId: '', phone: '' },
    onSubmit: (input) => createPerson.mutateAsync({ body: { ...input, kind } }).then(onCreated),
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={t(`newTitle.${kind}`)} subtitle={t('shortFormHint')} onClose={onClose}>
      <TextField control={control} name="fullName" label={t('fields.fullName')} kind="name" autoFocus />
      <TextField control={control} name="docId" label={t('fields.docId')} kind="code" />
      <TextField control={control} name="phone" label={t('fields.phone')} kind="phone" />
    </FormSheet>
  );
}
