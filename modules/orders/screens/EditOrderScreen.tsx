import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/useApiMutation';
import { useApiQuery } from '@/common/api/useApiQuery';
import { goBack } from '@/common/components/ScreenHeader';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { OrderForm, type OrderInput } from '../components/OrderForm';

export function EditOrderScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useApiQuery('/orders/{id}', { path: { id } });
  const updateOrder = useApiMutation('put', '/orders/{id}');
  const title = t('actions.edit.label');

  async function saveOrder(body: OrderInput): Promise<void> {
    await updateOrder.mutateAsync({ path: { id }, body });
    goBack();
  }

  return (
    <EditScreenLoader query={orderQuery} title={title}>
      {(order) => <OrderForm title={title} order={order} onSubmit={saveOrder} />}
    </EditScreenLoader>
  );
}
