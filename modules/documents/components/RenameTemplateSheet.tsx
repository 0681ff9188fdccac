import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';

const schema = z.object({ name: requireText(120) });

interface RenameTemplateSheetProps {
  template: Schemas['Template'];
  onClose(): void;
}

export function RenameTemplateSheet({ template, onClose }: RenameTemplateSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const updateTemplate = useApiMutation('patch', '/templates/{id}');
  const form = useAppForm({
    schema,
    defaultValues: { name: template.name },
    async onSubmit(_input, changes) {
      if (changes) await updateTemplate.mutateAsync({ path: { id: template.id }, body: changes });
      onClose();
    },
  });
  return (
    <FormSheet title={t('actions.rename')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('template.name')}
        hint={t('template.nameHint')}
        autoFocus
      />
    </FormSheet>
  );
}
