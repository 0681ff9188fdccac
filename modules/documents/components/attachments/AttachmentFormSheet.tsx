import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';

const schema = z.object({ name: requireText(120), isShared: z.boolean() });
type AttachmentValues = z.infer<typeof schema>;

interface AttachmentFormSheetProps {
  title: string;
  subtitle: string;
  defaultValues: AttachmentValues;
  onSave(values: AttachmentValues, changes?: Partial<AttachmentValues> | null): unknown;
  onClose(): void;
}

/** An attachment's name, and who sees it. */
export function AttachmentFormSheet({
  defaultValues,
  onSave,
  ...sheetProps
}: AttachmentFormSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const form = useAppForm({
    schema,
    defaultValues,
    async onSubmit(values, changes) {
      await onSave(values, changes);
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet {...sheetProps} form={form} needsConnection>
      <TextField
        control={form.control}
        name="name"
        label={t('template.name')}
        hint={t('attachment.nameHint')}
        autoFocus={!defaultValues.name}
      />
      <SwitchField
        control={form.control}
        name="isShared"
        label={t('attachment.share')}
        hint={t('attachment.shareHint')}
      />
    </FormSheet>
  );
}
