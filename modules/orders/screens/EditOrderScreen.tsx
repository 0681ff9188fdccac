import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import type { FormChanges } from '@/common/forms/formChanges';
import { OrderForm, type OrderInput } from '../components/OrderForm';
import { getLineChanges } from '../orderLineChanges';

export function EditOrderScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useApiQuery('/orders/{id}', { path: { id } });
  const updateOrder = useApiMutation('patch', '/orders/{id}');
  const title = t('actions.edit.label');

  async function saveOrder(order: Schemas['Order'], changes: FormChanges<OrderInput>): Promise<void> {
    const lines = changes?.lines && getLineChanges(order.lines, changes.lines);
    if (changes) await updateOrder.mutateAsync({ path: { id }, body: { ...changes, lines } });
    goBack();
  }

  return (
    <EditScreenLoader query={orderQuery} title={title}>
      {(order) => (
        <OrderForm title={title} order={order} onSubmit={(_input, changes) => saveOrder(order, changes)} />
      )}
    </EditScreenLoader>
  );
}
