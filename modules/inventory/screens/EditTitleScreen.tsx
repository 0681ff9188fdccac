import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { MoneyField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireAmount } from '@/common/forms/validation';
import { BookFields } from '../components/BookFields';
import { bookFieldSchemas, toBookFieldValues } from '../validation/bookFields';

const schema = z.object({ ...bookFieldSchemas, price: requireAmount({ allowsZero: true }) });

function TitleForm({ book }: { book: Schemas['MaterialTitle'] }): ReactElement {
  const { t } = useTranslation('inventory');
  const { formatDecimalInput } = useFormatter();
  const updateTitle = useApiMutation('patch', '/material-titles/{id}');
  const form = useAppForm({
    schema,
    defaultValues: { ...toBookFieldValues(book), price: formatDecimalInput(book.price) },
    async onSubmit(_input, changes) {
      if (changes) await updateTitle.mutateAsync({ path: { id: book.id }, body: changes });
      showToast(t('saved', { ns: 'common' }));
      goBack();
    },
  });
  return (
    <FormScreen title={t('editTitle')} form={form} needsConnection>
      <BookFields control={form.control} isNew={false} />
      <MoneyField control={form.control} name="price" label={t('fields.price')} />
      <Notice message={t('editTitleEffect')} />
    </FormScreen>
  );
}

export function EditTitleScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const { id } = useLocalSearchParams<{ id: string }>();
  const titleQuery = useApiQuery('/material-titles/{id}', { path: { id } });
  return (
    <EditScreenLoader query={titleQuery} title={t('editTitle')}>
      {(book) => <TitleForm book={book} />}
    </EditScreenLoader>
  );
}
