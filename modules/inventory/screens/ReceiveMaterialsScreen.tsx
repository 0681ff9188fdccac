import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Notice } from '@/common/components/content/Notice';
import { showToast } from '@/common/feedback/toastStore';
import { FieldRow } from '@/common/forms/FieldRow';
import { FormScreen } from '@/common/forms/FormScreen';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireAmount } from '@/common/forms/validation';
import { BookFields } from '../components/BookFields';
import { bookFieldSchemas, requireCopyCount, toBookFieldValues } from '../validation/bookFields';

const schema = z.object({
  ...bookFieldSchemas,
  quantity: requireCopyCount(),
  price: requireAmount({ allowsZero: true }),
});

export function ReceiveMaterialsScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const receiveMaterials = useApiMutation('post', '/materials');
  const form = useAppForm({
    schema,
    defaultValues: { ...toBookFieldValues(), quantity: '1', price: '' },
    async onSubmit(body) {
      const { items } = await receiveMaterials.mutateAsync({ body });
      showToast(t('receive.done', { count: items.length }));
      router.replace(`/inventory/${items[0]?.titleId}`);
    },
  });
  return (
    <FormScreen title={t('receive.title')} form={form} submitLabel={t('receive.submit')} needsConnection>
      <BookFields control={form.control} isNew />
      <FieldRow>
        <TextField control={form.control} name="quantity" kind="integer" label={t('fields.quantity')} />
        <MoneyField control={form.control} name="price" label={t('fields.price')} />
      </FieldRow>
      <Notice message={t('existingTitleHint')} />
    </FormScreen>
  );
}
