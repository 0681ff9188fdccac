import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { CatalogueItemForm } from '../components/CatalogueItemForm';

export function NewCatalogueItemScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const createItem = useApiMutation('post', '/catalogue-items');
  return (
    <CatalogueItemForm title={t('catalogue.add')} saveItem={(body) => createItem.mutateAsync({ body })} />
  );
}
