import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { OrderForm, type OrderInput } from '../components/OrderForm';

export function NewOrderScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const createOrder = useApiMutation('post', '/orders');

  async function saveOrder(body: OrderInput): Promise<void> {
    const order = await createOrder.mutateAsync({ body });
    router.replace(`/orders/${order.id}`);
  }

  return <OrderForm title={t('newOrder')} onSubmit={saveOrder} />;
}
