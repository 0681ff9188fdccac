import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireCopyCount } from '../validation/bookFields';

const schema = z.object({ quantity: requireCopyCount() });

/** Adds copies to a title that the unit already has. */
export function ReceiveCopiesSheet({
  book,
  onClose,
}: {
  book: Schemas['MaterialTitle'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('inventory');
  const receiveMaterials = useApiMutation('post', '/material-titles/{id}/copies');
  const form = useAppForm({
    schema,
    defaultValues: { quantity: '1' },
    async onSubmit({ quantity }) {
      await receiveMaterials.mutateAsync({ path: { id: book.id }, body: { quantity } });
      onClose();
      showToast(t('receive.done', { count: quantity }));
    },
  });
  return (
    <FormSheet
      title={t('receive.title')}
      subtitle={book.title}
      form={form}
      submitLabel={t('receive.submit')}
      needsConnection
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="quantity"
        kind="integer"
        label={t('fields.quantity')}
        isLarge
        autoFocus
      />
    </FormSheet>
  );
}
