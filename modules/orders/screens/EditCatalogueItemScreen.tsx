import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { CatalogueItemForm } from '../components/CatalogueItemForm';

export function EditCatalogueItemScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const { id } = useLocalSearchParams<{ id: string }>();
  const itemQuery = useApiQuery('/catalogue-items/{id}', { path: { id } });
  const updateItem = useApiMutation('patch', '/catalogue-items/{id}');
  return (
    <EditScreenLoader query={itemQuery} title={t('editTitle')}>
      {(item) => (
        <CatalogueItemForm
          title={t('editTitle')}
          item={item}
          saveItem={async (_input, changes) => {
            if (changes) await updateItem.mutateAsync({ path: { id }, body: changes });
          }}
        />
      )}
    </EditScreenLoader>
  );
}
